import * as z from 'zod';
import {STREET_TYPES} from './abbreviations.js';
import {splitAddress} from './naming.js';
import {line, requiredLine} from './schemas/fields.js';
import {
  customerFormSchema,
  makeDeviceFormSchema,
  siteFormSchema,
} from './schemas/index.js';
import {fold, isPhoneNumber} from './search.js';

/** The form that adds a customer, a site and a device at once. */
export const makeQuickEntrySchema = today =>
  z.object({
    customer: customerFormSchema,
    site: z.object({...siteFormSchema.shape, address: requiredLine}),
    device: makeDeviceFormSchema(today),
  });

/** What a move asks. `customer` is a new owner who is added with it. */
export const moveSchema = z.object({
  customer: customerFormSchema.optional(),
  keepContact: z.boolean().default(false),
  keepAccountNo: z.boolean().default(false),
  accountNo: line,
});

// "123 main", "14 dock" and "1200 north lamar", but not "24 hour fitness" or "7 eleven".
const HOUSE_NUMBER = /^(\d{2,}[a-z]? \D\S*$|\d{3,} \D)/;

const STREET = new RegExp(`^\\d\\S* .*\\b(way|${STREET_TYPES.join('|')})\\b`);

// The search box starts no word with a capital.
const capitalize = text =>
  text === text.toLowerCase()
    ? text.replace(/(^|[\s-])\S/g, start => start.toUpperCase())
    : text;

/**
 * What a search that found nothing says about a new `{customer, site, device}`.
 * It is the customer's name, unless it is plainly something else.
 */
export function guessFromSearch(search) {
  const text = search.trim().replace(/\s+/g, ' ');
  if (isPhoneNumber(text)) {
    return {customer: {phone: text}};
  }
  if (/^\S+@\S+\.\S+$/.test(text)) {
    return {customer: {email: text}};
  }
  if (/^\S+$/.test(text) && /\d{3}|(\d\D*){4}/.test(text)) {
    return {device: {serial: text.toUpperCase()}};
  }
  if (STREET.test(fold(text)) || HOUSE_NUMBER.test(fold(text))) {
    return {site: splitAddress(capitalize(text))};
  }
  return {customer: {name: capitalize(text)}};
}

/** Why to ask before a device is archived: 'failed', 'overdue' or null. */
export function getArchiveWarning({lastResult, nextDue}, today) {
  if (lastResult === 'fail') {
    return 'failed';
  }
  return nextDue && nextDue < today ? 'overdue' : null;
}

/** Whether the devices at a site are off the lists and reminders: "No longer a customer". */
export const isFormerPlace = ({site, customer}) =>
  Boolean(site?.former || customer?.former);

export const USUAL_MAKES =
  'Ames, Apollo, ARI, Backflow Direct, Cash Acme, Cla-Val, Conbraco, Febco, Flomatic, Hersey, Neptune, Watts, Wilkins'.split(
    ', ',
  );
