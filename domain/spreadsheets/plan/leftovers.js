import {headings, words} from '../wording.js';
import {toContactKey} from './contacts.js';

const ofCustomer = (field, siteField) => ({
  getValue: entry => entry.customer[field],
  listKept: (site, customer) => [
    site.fields[siteField],
    customer.fields[field],
    customer.stored?.[field],
  ],
});

const ofSite = field => ({
  getValue: entry => entry.site[field],
  listKept: site => [site.fields[field]],
});

/** The columns in which a site's rows may well differ, and the values that were kept of each. */
const COLUMNS = Object.entries({
  contactName: ofCustomer('contactName', 'contactName'),
  phone: ofCustomer('phone', 'contactPhone'),
  otherPhone: ofCustomer('otherPhone', 'contactPhone'),
  siteContact: ofSite('contactName'),
  sitePhone: ofSite('contactPhone'),
  siteEmail: ofSite('contactEmail'),
  authority: {
    getValue: entry => entry.authority?.name,
    listKept: site => [site.authority.fields.name],
  },
});

const isAmong = (value, kept) =>
  kept.includes(value) || kept.map(toContactKey).includes(toContactKey(value));

/** Notes of what a row says that its site and customer have no room for, such as a second contact. */
export function listLeftovers(entry, getGroup) {
  const [site, customer] = [getGroup.site(entry), getGroup.customer(entry)];
  return COLUMNS.filter(
    ([, {getValue, listKept}]) =>
      getValue(entry) && !isAmong(getValue(entry), listKept(site, customer)),
  ).map(([column, {getValue}]) =>
    words.note(headings[column], getValue(entry)),
  );
}
