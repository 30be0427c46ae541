import memoize from 'lodash/memoize.js';
import {fold} from '../search.js';
import {headings} from './wording.js';

export const COLUMNS = Object.keys(headings);

export const REQUIRED_COLUMNS = ['customer', 'serial', 'type'];

/** Other usual headings, the surest first. See `keyOf` for what is ignored. */
const ALIASES = {
  customer:
    'customer name, client, client name, account name, business name, business, company name, company, owner name, owner, property owner, name',
  contactName:
    'contact, contact person, customer contact, client contact, site contact',
  email:
    'customer email, client email, contact email, email address, owner email',
  phone:
    'customer phone, client phone, contact phone, contact number, telephone, tel, mobile, cell',
  billingAddress:
    'mailing address, postal address, customer address, billing address line 1',
  notes: 'client notes, notes, comments',
  label:
    'site name, site, service location name, facility name, facility, property name, premises',
  address:
    'site address, service address, service location address line 1, service location address, property address, location address, address, address line 1, address 1, street, customer address',
  city: 'service location city, service city, site city, site suburb, suburb, city, town, locality',
  postcode:
    'service location zip, service zip, site zip, site postcode, postal code, zip code, zip',
  accessNotes: 'access, access instructions, site notes, gate code',
  authority:
    'authority, water purveyor, purveyor, water supplier, water utility, utility, water district, water company, water provider, council',
  authorityEmail: 'water authority email, purveyor email',
  type: 'type of device, type of assembly',
  make: 'manufacturer, mfr, mfg, brand',
  model: '',
  serial: 'serial, sn, ser',
  size: 'diameter, dn, pipe size, nominal size, line size',
  locationDesc:
    'location, location description, location of device, location of assembly',
  hazard: 'hazard, hazard level, degree of hazard, risk',
  installDate: 'installed, installed on, installation',
  meterNo: 'meter, water meter',
  lastTest:
    'last tested, last tested on, of last test, tested, tested on, test',
  nextDue:
    'next test due, next test, test due, due, due on, retest due, retest',
  archived: '',
};

const IGNORED_WORDS = /\b(device|assembly|backflow|date|mm|in|inch|inches)\b/g;

/** "Serial" and "Serial No." are one column; "Customer" and "Customer No." are not. */
const NUMBERED = ['serial', 'meterNo', 'model', 'phone'];

/** "Serial No.", "serial_number" and "AssemblySerial #" all give "serial#". */
const keyOf = heading =>
  fold(heading.slice(0, 100).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\(.*?\)/g, '')
    .replace(/[^a-z0-9#]+/g, ' ')
    .replace(/\b(number|num|no|nr)\b/g, '#')
    .replace(IGNORED_WORDS, '')
    .replace(/ /g, '');

const keysOf = memoize(column =>
  [headings[column], ...ALIASES[column].split(',')]
    .map(keyOf)
    .filter(Boolean)
    .flatMap(key => (NUMBERED.includes(column) ? [key, `${key}#`] : [key])),
);

/** The index of the cell that heads each column that a row of headings has. */
export function matchColumns(cells) {
  const keys = cells.map(keyOf);
  const matched = {};
  // The site's address first: "Customer address" is that, when it is the only one.
  for (const column of ['address', ...COLUMNS]) {
    for (const key of keysOf(column)) {
      const place = keys.indexOf(key);
      if (place >= 0 && matched[column] === undefined) {
        matched[column] = place;
        keys[place] = null;
      }
    }
  }
  return matched;
}
