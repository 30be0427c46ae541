import * as z from 'zod';
import {splitAddress} from './naming.js';
import {
  customerFormSchema,
  makeDeviceFormSchema,
  siteSchema,
} from './schemas/index.js';
import {fold, isPhoneNumber} from './search.js';

/** The form that adds a customer, a site and a device at once. */
export const makeQuickEntrySchema = today =>
  z.object({
    customer: customerFormSchema,
    site: siteSchema,
    device: makeDeviceFormSchema(today),
  });

const STREET =
  /^\d\S* .*\b(st|street|rd|road|ave?|avenue|dr|drive|ln|lane|way|blvd|boulevard|hwy|highway|ct|court|pl|place|pde|parade|cres|crescent|tce|terrace|cir|circle|pkwy|parkway)\b/;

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
  if (/^\S+$/.test(text) && text.replace(/\D/g, '').length >= 3) {
    return {device: {serial: text.toUpperCase()}};
  }
  if (STREET.test(fold(text))) {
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
