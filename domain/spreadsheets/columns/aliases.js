/** Each column's other usual headings, the surest first. Addresses are in addressColumns.js. */
export const ALIASES = {
  customer: 'customer name, client, client name, account name',
  company:
    'business name, business, company name, company, organisation, organization',
  fullName: 'owner name, owner, property owner, homeowner, name',
  firstName:
    'first, given name, customer first name, client first name, owner first name, contact first name',
  lastName:
    'last, surname, family name, customer last name, client last name, owner last name, contact last name',
  contactName: 'contact, contact person, customer contact, client contact',
  email:
    'customer email, client email, contact email, email address, owner email, emails, email 1, main email',
  otherEmails: 'other email, email 2, second email, alternate email, cc email',
  phone:
    'customer phone, client phone, contact phone, contact number, owner phone, main phone, phone 1, telephone, tel, mobile, mobile phone, cell, cell phone, work phone, home phone',
  notes: 'client notes',
  label:
    'site name, site, service location name, facility name, facility, property name, premises',
  accountNo: 'acct no, water account, water account no, utility account no',
  siteContact: 'site contact name, onsite contact, service location contact',
  sitePhone: 'site contact phone, onsite phone, service location phone',
  siteEmail: 'site contact email, service location email',
  accessNotes: 'access, access instructions, site notes, gate code',
  authority:
    'authority, water purveyor, purveyor, water supplier, water utility, utility, water district, water company, water co, water provider, council',
  authorityEmail: 'water authority email, purveyor email',
  type: 'valve type, preventer type',
  make: 'manufacturer, mfr, mfg, brand',
  serial: 'serial, sn, s/n, ser',
  size: 'diameter, dn, pipe size, nominal size, line size',
  locationDesc: 'location, location description',
  hazard: 'hazard, hazard level, degree of hazard, risk',
  protects: 'service type, protection, protection type, use, purpose',
  installDate: 'installed, installation',
  meterNo: 'meter, water meter, meter serial',
  authorityRef: 'purveyor id, utility id, hazard id, ccn',
  bypassMake: 'bypass manufacturer, bypass mfr',
  bypassSerial: 'bypass serial, bypass sn',
  replacedSerial: 'replaces serial, replaces, old serial, previous serial',
  deviceNotes: 'note, comments, comment, remarks',
  intervalMonths:
    'testing frequency, test frequency, frequency, freq, test freq, interval, inspection frequency, test cycle, frequency months, interval months, frequency years, interval years',
  lastTest:
    'last tested, last inspection, last inspected, latest test, most recent test, tested, test, inspection, inspected, previous test',
  lastResult:
    'last test result, test result, result, results, pass fail, passed, outcome, last test status, test status',
  nextDue:
    'next test due, next test, test due, next inspection, next inspection due, inspection due, due, due by, next service, retest due, next retest, retest, month due, renewal, expires, expiry, expiration',
  status: 'active',
  archived: 'inactive, removed, retired',
};

/** "Serial" and "Serial No." are one column; "Customer" and "Customer No." are not. */
export const NUMBERED = [
  'serial',
  'bypassSerial',
  'replacedSerial',
  'model',
  'bypassModel',
  'meterNo',
  'phone',
  'sitePhone',
];
