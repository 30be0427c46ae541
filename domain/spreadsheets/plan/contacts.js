import {toKey} from '../../keys.js';

/** A customer's field, and the site's field that takes it where it differs by site. */
const CONTACT_FIELDS = {
  contactName: 'contactName',
  phone: 'contactPhone',
};

/** Equal for one name, or for one number with and without its area code. */
export const toContactKey = text =>
  toKey(text).replace(/^\d{1,8}(\d{7})$/, '$1');

/**
 * Shares a customer's contacts and phones out between it and its `sites`, whose
 * `fields` are filled in. One that all its sites agree on is the customer's own.
 */
export function placeContacts(customer, sites) {
  for (const [field, siteField] of Object.entries(CONTACT_FIELDS)) {
    const given = sites
      .map(site => ({
        site,
        value: site.entries.find(it => it.customer[field])?.customer[field],
      }))
      .filter(({value}) => value);
    const isShared =
      new Set(given.map(it => toContactKey(it.value))).size === 1;
    if (isShared) {
      customer.fields[field] = given[0].value;
    }
    const own = toContactKey(
      customer.stored?.[field] || customer.fields[field],
    );
    for (const {site, value} of given) {
      // A number that the tester has corrected does not come back on a stored site.
      if (toContactKey(value) !== own && !(isShared && site.stored)) {
        site.fields[siteField] ||= value;
      }
    }
  }
}
