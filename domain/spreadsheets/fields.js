import {formatAddress, joinParts} from '../naming.js';
import {LINE_LENGTH, NOTE_LENGTH} from '../schemas/fields.js';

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

function toCustomer(values) {
  const name = getCustomerName(values);
  const person = getPersonName(values);
  const contactName = values.contactName ?? person;
  return {
    name,
    contactName: !values.customer && contactName === name ? '' : contactName,
    emails: [...(values.email ?? []), ...(values.otherEmails ?? [])],
    phone: values.phone,
    address: formatAddress({
      address: joinParts([values.billingAddress, values.billingAddress2]),
      city: values.billingCity,
      region: values.billingRegion,
      postcode: values.billingPostcode,
    }).slice(0, NOTE_LENGTH),
    notes: values.notes,
  };
}

const toSite = (values, unitHeading) => ({
  label: values.label,
  address: joinStreet(values, unitHeading),
  city: values.city,
  region: values.region,
  postcode: values.postcode,
  accountNo: values.accountNo,
  contactName: values.siteContact,
  contactPhone: values.sitePhone,
  contactEmail: values.siteEmail?.[0],
  accessNotes: values.accessNotes,
});

const toAuthority = values =>
  values.authority && {
    name: values.authority,
    reportEmail: values.authorityEmail?.[0],
    fixedDueDates: values.fixedDueDates,
    repairDays: values.repairDays,
    filingDays: values.filingDays,
    licenceNo: values.testerNo,
  };

function toBypass({bypassMake, bypassModel, bypassSerial, bypassSize}) {
  return (
    (bypassMake || bypassModel || bypassSerial || bypassSize) && {
      make: bypassMake ?? '',
      model: bypassModel ?? '',
      serial: bypassSerial ?? '',
      sizeMm: bypassSize ?? null,
    }
  );
}

const toDevice = values => ({
  type: values.type,
  typeName: values.typeName,
  make: values.make,
  model: values.model,
  serial: values.serial,
  sizeMm: values.size,
  locationDesc: values.locationDesc,
  hazard: values.hazard,
  protects: values.protects,
  installDate: values.installDate,
  meterNo: values.meterNo,
  authorityRef: values.authorityRef,
  bypass: toBypass(values),
  intervalMonths: values.intervalMonths,
});

export const toFields = (values, unitHeading) => ({
  customer: toCustomer(values),
  site: toSite(values, unitHeading),
  authority: toAuthority(values),
  device: toDevice(values),
  replacedSerial: values.replacedSerial,
  // Where the device stood as of this row.
  dueStatus: {
    testDate: values.lastTest,
    result: getResult(values),
    dueOn: values.nextDue,
    archived:
      values.archived ?? values.status?.archived ?? values.lastResult?.archived,
  },
});
