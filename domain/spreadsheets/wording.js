import {localize} from '../locale.js';
import {enUS} from '../wording/enUS.js';
import {labels} from '../wording/labels.js';
import {printed} from '../wording/printed.js';

const HEADINGS = {
  ...labels,
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  billingAddress2: 'Billing address line 2',
  billingCity: 'Billing city',
  billingRegion: 'Billing state',
  billingPostcode: 'Billing postcode',
  notes: 'Customer notes',
  noNotices: 'No notices',
  customerLeftOn: 'Former customer since',
  customerLeftWhy: 'Former customer: reason',
  label: 'Site label',
  streetNo: 'Street number',
  streetDirection: 'Street direction',
  address: labels.streetAddress,
  streetType: 'Street type',
  address2: 'Suite or unit',
  siteLeftOn: 'Former site since',
  siteLeftWhy: 'Former site: reason',
  authorityEmail: 'Authority email',
  locationDesc: labels.location,
  deviceAccountNo: 'Device’s own account number',
  nextDue: 'Next due',
  retestBy: printed.retestBy,
  status: 'Status',
  archived: 'Archived',
};

/** Each column's heading in an export, and its name in messages. An import knows every locale's. */
export const headings = localize(HEADINGS, {
  ...enUS.labels,
  billingPostcode: 'Billing ZIP code',
});

const SAVE_AS = 'Save it as “CSV UTF-8” or as an .xlsx workbook.';
const SPLIT = 'Split it into several.';

export const words = {
  unnamedSite: 'Main site',
  noReason: 'No reason given',
  column: number => `Column ${number}`,
  note: (name, value) => `${name}: ${value}`,
  exported: {
    yes: 'Yes',
    unit: 'Unit',
    limit: 'Minimum',
    mark: 'Seal',
    replaced: 'Replaced',
    withdrawn: 'Withdrawn',
    customerHasIt: 'Customer has it',
    authorityHasIt: 'Authority has it',
    deliveries: {
      sent: 'Emailed',
      filed: 'Filed',
      waiting: 'Queued',
      oldAddress: 'Emailed to an old address',
      elsewhere: 'An earlier one has it',
      none: 'No',
    },
    oldCopies: {
      standing: 'Has it without this correction',
      withdrawn: 'Got it before it was withdrawn',
    },
    filedOn: labels.filedOn,
    confirmation: labels.confirmation,
    toldOn: 'Told on',
    toldBy: 'Told by',
    bookedFor: 'Booked for',
    withdrawalReason: 'Reason for withdrawal',
  },
  file: {
    tooLarge: mb => `The file holds more than ${mb} MB. ${SPLIT}`,
    tooManyRows: max => `The file has more than ${max} rows. ${SPLIT}`,
    tooManyCells: max => `The file has more than ${max} cells. ${SPLIT}`,
    tooManySheets: max => `The workbook has more than ${max} sheets. ${SPLIT}`,
    tooManyLines:
      'The file has more lines than a spreadsheet can hold. Delete the empty ones.',
    notText: `The file is not UTF-8 text. ${SAVE_AS}`,
    notWorkbook: cause => `The workbook cannot be read (${cause}). ${SAVE_AS}`,
    noSheets: 'it has no Excel sheets',
    missingSheet: 'one of its sheets is missing',
    tooComplex: 'its markup is too long or too deep',
    badCell: reference => `there is no cell “${reference}”`,
    openQuote: row =>
      `Row ${row} has a quotation mark that is not closed. Correct it, or save the file from a spreadsheet.`,
    longRow: (row, max) =>
      `Row ${row} has more than ${max} characters, or a quotation mark that is not closed.`,
    noTable: `No table was found. It needs a row of headings, with columns for customer, serial number and device type. ${SAVE_AS}`,
    onlyHidden: name =>
      `The only list is on the hidden sheet “${name}”. Unhide it if you want to import it.`,
    noRows: 'There are no rows under the headings.',
  },
  questions: {
    column: name => `Which column holds “${name}”?`,
    dateOrder: (value, row) =>
      `Is the day or the month first in “${value}” (row ${row})?`,
    shortDates: (value, row) =>
      `Does “${value}” (row ${row}) end in a year or a day?`,
    sizeUnit: (value, row) =>
      `Is the size “${value}” (row ${row}) in mm or inches?`,
  },
  row: {
    missing: name => `${name} is blank`,
    about: (name, value, cause) => `${name} “${value}”: ${cause}`,
    extraCells:
      'It has more cells than there are headings. A value may hold a separator without quotation marks.',
    otherType: (row, type) =>
      `It is the same device as row ${row}, whose type, ${type}, is used.`,
    sharedSerial: (serial, row) =>
      `“${serial}” is also the serial in row ${row}.`,
    longNotes: max => `Only the first ${max} characters of its notes are kept.`,
  },
  causes: {
    damaged:
      'a spreadsheet has turned it into a number or an error. Type it again in a cell formatted as text.',
    uncalculated:
      'its formula was never calculated. Open the file in a spreadsheet and save it again.',
    type: 'not a known type. Say which type it means.',
    noBypass: 'only a detector assembly has a bypass',
    size: 'not a nominal size from 8 to 300 mm, or ¼ to 12 inches',
    sizeIn: unit => `not a nominal size in ${unit === 'mm' ? 'mm' : 'inches'}`,
    hazard: 'use high, medium or low',
    yesOrNo: 'use yes or no',
    result: 'use pass or fail',
    status: 'use active or removed',
    interval: 'use a time such as “annually”, “6 months” or “2 years”',
    days: 'not a number of days from 1 to 365',
    email: 'not an email address',
    manyEmails: max => `it has room for ${max} at most`,
    date: 'not a date',
    dateOrder: order =>
      `not a date with the ${order === 'dmy' ? 'day' : 'month'} first`,
    noYear: 'it has no year',
    future: 'it is in the future',
    dueDateMet:
      'it is not after the last test, so the due date follows from that test',
    yearsAway: years => `it is more than ${years} years away`,
  },
};
