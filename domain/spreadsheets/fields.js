import set from 'lodash/set.js';
import {formatAddress, joinParts} from '../naming.js';
import {NO_BYPASS} from '../schemas/device.js';
import {LINE_LENGTH, NOTE_LENGTH} from '../schemas/fields.js';
import {COLUMN_TABLE} from './columns/table.js';
import {words} from './wording.js';

// From a row's values by column to the fields of its records. A field that the
// row does not give is undefined or ''.

const getPersonName = ({fullName, firstName, lastName}) =>
  fullName ?? joinParts([firstName, lastName], ' ').slice(0, LINE_LENGTH);

export const getCustomerName = values =>
  values.customer ?? getPersonName(values);

export const getResult = values =>
  values.lastResult?.result ?? values.status?.result;

/** A bare "100" under the heading "Suite" is "Suite 100". */
function nameUnit(unit, heading = '') {
  const [word] = /suite|unit|apt|apartment/i.exec(heading) ?? [];
  return word && /^[a-z]?-?\d*[a-z]?$/i.test(unit)
    ? `${word[0].toUpperCase()}${word.slice(1).toLowerCase()} ${unit}`
    : unit;
}

function joinStreet(values, unitHeading) {
  const {
    streetNo,
    streetDirection,
    address = '',
    streetType,
    address2,
  } = values;
  // Some lists have the number in a column of its own as well as in the street.
  const number = address.startsWith(`${streetNo} `) ? '' : streetNo;
  return joinParts([
    joinParts([number, streetDirection, address, streetType], ' '),
    address2 && nameUnit(address2, unitHeading),
  ]).slice(0, LINE_LENGTH);
}

/** Each value in its place in the table of columns. */
function placeValues(values) {
  const records = {customer: {}, site: {}, device: {}, dueStatus: {}};
  for (const column of Object.keys(values)) {
    const {record, path} = COLUMN_TABLE[column];
    if (values[column] !== undefined) {
      set((records[record] ??= {}), path, values[column]);
    }
  }
  return records;
}

function toCustomer({email = [], otherEmails = [], ...customer}, values) {
  const name = getCustomerName(values);
  const contactName = values.contactName ?? getPersonName(values);
  return {
    ...customer,
    name,
    contactName: !values.customer && contactName === name ? '' : contactName,
    emails: [...email, ...otherEmails],
    address: formatAddress({
      address: joinParts([values.billingAddress, values.billingAddress2]),
      city: values.billingCity,
      region: values.billingRegion,
      postcode: values.billingPostcode,
    }).slice(0, NOTE_LENGTH),
  };
}

export function toFields(values, {unitHeading, today}) {
  const {customer, site, authority, device, dueStatus} = placeValues(values);
  const {replacedSerial, bypass, ...deviceFields} = device;
  for (const record of [customer, site].filter(it => it.former)) {
    record.former = {since: today, reason: words.noReason, ...record.former};
  }
  return {
    customer: toCustomer(customer, values),
    site: {...site, address: joinStreet(values, unitHeading)},
    authority: values.authority && authority,
    device: {...deviceFields, bypass: bypass && {...NO_BYPASS, ...bypass}},
    replacedSerial,
    dueStatus: {
      ...dueStatus,
      lastResult: getResult(values),
      archived:
        values.archived ??
        values.status?.archived ??
        values.lastResult?.archived,
    },
  };
}
