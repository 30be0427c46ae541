import {labels} from '../wording/index.js';

/** Each column's heading in an export, and its name in messages. */
export const headings = {
  customer: labels.customer,
  contactName: 'Contact name',
  email: labels.email,
  phone: labels.phone,
  billingAddress: labels.billingAddress,
  notes: 'Customer notes',
  label: 'Site label',
  address: 'Street address',
  city: 'Suburb or city',
  postcode: 'Postcode',
  accessNotes: 'Access notes',
  authority: labels.authority,
  authorityEmail: 'Authority email',
  type: labels.type,
  make: labels.make,
  model: labels.model,
  serial: labels.serial,
  size: labels.size,
  locationDesc: labels.location,
  hazard: labels.hazard,
  installDate: labels.installDate,
  meterNo: labels.meterNo,
  lastTest: 'Last test',
  nextDue: 'Next due',
  archived: 'Archived',
};

const SAVE_AS = 'Save it as “CSV UTF-8” or as an .xlsx workbook.';

export const sheetWords = {
  unnamedSite: 'Main site',
  yes: 'Yes',
  unit: 'Unit',
  replaced: 'Replaced',
  tooLarge: mb => `The file holds more than ${mb} MB. Split it into several.`,
  tooManyRows: max =>
    `The file has more than ${max} rows. Split it into several.`,
  farCell: cell =>
    `Cell ${cell} is past column ZZ or row 99,999. Clear it, or copy the table to a new workbook.`,
  notText: `The file is not UTF-8 text. ${SAVE_AS}`,
  notWorkbook: cause => `The workbook cannot be read (${cause}). ${SAVE_AS}`,
  openQuote: row =>
    `Row ${row} has a quotation mark that is not closed. Correct it, or save the file from a spreadsheet.`,
  noTable: `No table was found. It needs a row of headings, with columns for customer, serial number and device type. ${SAVE_AS}`,
  noRows: 'There are no rows under the headings.',
  questions: {
    column: name => `Which column holds “${name}”?`,
    dateOrder: (value, row) =>
      `Is the day or the month first in “${value}” (row ${row})?`,
    sizeUnit: (value, row) =>
      `Is the size “${value}” (row ${row}) in mm or inches?`,
  },
  problems: {
    missing: name => `${name} is blank`,
    about: (name, value, cause) => `${name} “${value}”: ${cause}`,
    extraCells:
      'It has more cells than there are headings. A value may hold a separator without quotation marks.',
    repeats: row => `It is the same device as row ${row}`,
    damaged:
      'a spreadsheet has turned it into a number or an error. Type it again in a cell formatted as text.',
    type: 'not supported. The types are RPZ, double check, PVB and SVB.',
    size: 'not a nominal size from 8 to 300 mm, or ¼ to 12 inches',
    sizeIn: unit => `not a nominal size in ${unit === 'mm' ? 'mm' : 'inches'}`,
    hazard: 'use high, medium or low',
    yesOrNo: 'use yes or no',
    date: 'not a date with a day, month and year',
    future: 'it is in the future',
  },
};
