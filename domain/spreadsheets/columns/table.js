import keyBy from 'lodash/keyBy.js';

/**
 * Every column of the import and of the device export, by the record that it fills.
 * Its heading is the label of the same name, unless wording.js has another.
 *
 * - `field`: its path in the record, if that is not its name
 * - `kind`: how it is read and written, if not as a line of text
 * - `also`: other usual headings, the surest first. An address's are in addressColumns.js.
 * - `numbered`: "Serial" and "Serial No." are one column; "Customer" and "Customer No." are not.
 */
const TABLE = {
  customer: {
    customer: {
      field: 'name',
      also: 'customer name, client, client name, account name',
    },
    contactName: {
      also: 'contact, contact person, customer contact, client contact',
    },
    email: {
      kind: 'emails',
      also: 'customer email, client email, contact email, email address, owner email, emails, email 1, main email',
    },
    otherEmails: {
      kind: 'emails',
      also: 'other email, email 2, second email, alternate email, cc email',
    },
    phone: {
      numbered: true,
      also: 'customer phone, client phone, contact phone, contact number, owner phone, main phone, phone 1, telephone, tel, mobile, mobile phone, cell, cell phone, work phone, home phone',
    },
    otherPhone: {numbered: true, also: 'phone 2, other phone, alternate phone'},
    notes: {kind: 'note', also: 'client notes'},
    billingAddress: {field: 'address', kind: 'note'},
    noNotices: {kind: 'flag', also: 'do not contact'},
    customerLeftOn: {field: 'former.since', kind: 'pastDate'},
    customerLeftWhy: {field: 'former.reason'},
  },
  site: {
    label: {
      also: 'site name, site, service location name, facility name, facility, property name, premises name, premise name, premises, premise',
    },
    address: {},
    city: {},
    region: {},
    postcode: {},
    accountNo: {
      also: 'acct no, water account, water account no, utility account no, city account no, town account no',
    },
    siteContact: {
      field: 'contactName',
      also: 'site contact name, onsite contact, service location contact',
    },
    sitePhone: {
      field: 'contactPhone',
      numbered: true,
      also: 'site contact phone, onsite phone, service location phone',
    },
    siteEmail: {
      field: 'contactEmail',
      kind: 'email',
      also: 'site contact email, service location email',
    },
    accessNotes: {
      kind: 'note',
      also: 'access, access instructions, site notes, gate code',
    },
    siteLeftOn: {field: 'former.since', kind: 'pastDate'},
    siteLeftWhy: {field: 'former.reason'},
  },
  authority: {
    authority: {
      field: 'name',
      also: 'authority, water purveyor, purveyor, water supplier, water utility, utility, water district, water company, water co, water provider, water system, council, ahj, authority having jurisdiction, jurisdiction',
    },
    authorityEmail: {
      field: 'reportEmail',
      kind: 'email',
      also: 'water authority email, purveyor email',
    },
    fixedDueDates: {kind: 'flag'},
    repairDays: {kind: 'days'},
    filingDays: {kind: 'days'},
    testerNo: {field: 'licenceNo'},
    testerNoExpiry: {field: 'licenceExpiry', kind: 'deadline'},
  },
  device: {
    type: {kind: 'type', also: 'valve type, preventer type'},
    typeName: {},
    make: {also: 'manufacturer, mfr, mfg, brand'},
    model: {numbered: true},
    serial: {numbered: true, also: 'serial, sn, s/n, ser'},
    locationDesc: {also: 'location, location description, physical location'},
    hazard: {
      kind: 'hazard',
      also: 'hazard level, degree of hazard, hazard, risk',
    },
    meterNo: {numbered: true, also: 'meter, water meter, meter serial'},
    size: {
      field: 'sizeMm',
      kind: 'size',
      also: 'diameter, dn, pipe size, nominal size, line size',
    },
    bypassMake: {field: 'bypass.make', also: 'bypass manufacturer, bypass mfr'},
    bypassModel: {field: 'bypass.model', numbered: true},
    bypassSerial: {
      field: 'bypass.serial',
      numbered: true,
      also: 'bypass serial, bypass sn',
    },
    bypassSize: {field: 'bypass.sizeMm', kind: 'size'},
    protects: {
      also: 'service type, protection, protection type, use, purpose, hazard type',
    },
    authorityRef: {also: 'purveyor id, utility id, hazard id, ccn'},
    deviceAccountNo: {field: 'accountNo'},
    replacedSerial: {
      numbered: true,
      also: 'replaces serial, replaces, old serial, previous serial',
    },
    deviceNotes: {
      field: 'notes',
      kind: 'note',
      also: 'note, comments, comment, remarks',
    },
    installDate: {kind: 'pastDate', also: 'installed, installation'},
    intervalMonths: {
      kind: 'interval',
      also: 'testing frequency, test frequency, frequency, freq, test freq, interval, inspection frequency, test cycle, frequency months, interval months, frequency years, interval years',
    },
  },
  // Where the device stood as of the row.
  dueStatus: {
    lastTest: {
      field: 'lastTestedOn',
      kind: 'testDate',
      also: 'last tested, last inspection, last inspected, latest test, most recent test, tested, test, inspection, inspected, previous test',
    },
    lastResult: {
      kind: 'result',
      also: 'last test result, test result, result, results, pass fail, p/f, passed, outcome, last test status, test status',
    },
    nextDue: {
      kind: 'dueDate',
      also: 'next test due, next test, test due, next inspection, next inspection due, inspection due, due, due by, next service, retest due, next retest, retest, month due, renewal, expires, expiry, expiration',
    },
    retestBy: {kind: 'deadline', also: 'retest deadline, repair by'},
    archived: {kind: 'flag', also: 'inactive, removed, retired'},
  },
  // Only an import has these. fields.js makes the fields above from them.
  parts: {
    status: {kind: 'status', also: 'active'},
    fullName: {also: 'owner name, owner, property owner, homeowner, name'},
    firstName: {
      also: 'first, given name, customer first name, client first name, owner first name, contact first name',
    },
    lastName: {
      also: 'last, surname, family name, customer last name, client last name, owner last name, contact last name',
    },
    billingAddress2: {},
    billingCity: {},
    billingRegion: {},
    billingPostcode: {},
    streetNo: {},
    streetDirection: {},
    streetType: {},
    address2: {},
  },
};

/** Each column by its name, with its `record` and the `path` of its field. */
export const COLUMN_TABLE = keyBy(
  Object.entries(TABLE).flatMap(([record, columns]) =>
    Object.entries(columns).map(([name, {field = name, ...column}]) => ({
      ...column,
      name,
      record,
      path: field.split('.'),
    })),
  ),
  'name',
);

export const COLUMNS = Object.keys(COLUMN_TABLE);

export const listColumnsOfKind = (...kinds) =>
  COLUMNS.filter(name => kinds.includes(COLUMN_TABLE[name].kind));
