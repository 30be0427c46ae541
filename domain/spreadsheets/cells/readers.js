import memoize from 'lodash/memoize.js';
import {plusMonths} from '../../dates.js';
import {MAX_OTHER_EMAILS} from '../../schemas/customer.js';
import {email, LINE_LENGTH, NOTE_LENGTH} from '../../schemas/fields.js';
import {refusals} from '../../wording/index.js';
import {words} from '../wording.js';
import {isNothing, unguardText} from './textGuard.js';
import {
  readDaysCell,
  readHazardCell,
  readIntervalCell,
  readResultCell,
  readStatusCell,
  readTypeCell,
  readYesNoCell,
} from './words.js';

// A reader takes a cell's text and gives `{value}`, or the `{cause}` for which
// it cannot be used, or both if only a part can.

const {causes} = words;

const SPREADSHEET_ERROR = /^#(#+|ref!|n\/a|value!|name\?|div\/0!|num!|null!)$/i;
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;

// Some programs save the postcode 19973 as 19973.0.
const WHOLE_NUMBER = /^(\d+)\.0$/;

const NOTES = ['billingAddress', 'notes', 'accessNotes', 'deviceNotes'];

// A list has no better way to say that a device's plate cannot be read.
const UNKNOWN_SERIAL = /^(unknown|none)$/i;

const DUE_WITHIN_YEARS = 10;
const TESTED_WITHIN_YEARS = 30;
const INSTALLED_WITHIN_YEARS = 100;

const VARIANT_CHARACTERS =
  /[\u00a0\u202f\uff10-\uff19\uff21-\uff3a\uff41-\uff5a]/g;
const ACCENTED = /[A-Za-z][\u0300-\u036f]+/g;
const INVISIBLE_CHARACTERS = /[^\t\n -~\u00a0-\uffff]|[\u200b\u2060\ufeff]/g;

/** A cell's text. No-break spaces, full-width characters and loose accents become ordinary ones. */
export const tidyCell = cell =>
  cell
    ? cell
        .replace(VARIANT_CHARACTERS, char => char.normalize('NFKC'))
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(ACCENTED, letter => letter.normalize('NFC'))
        .trim()
    : '';

/** Takes one or more addresses, with or without names beside them. */
const readEmails = max => text => {
  const candidates = text
    .replace(/mailto:/gi, '')
    .split(/[\s,;<>()[\]"/|:]+/)
    .filter(word => word.includes('@'))
    .map(word => word.replace(/^'|['.]$/g, ''));
  const addresses = candidates.filter(word => email.safeParse(word).success);
  const value = addresses.slice(0, max);
  if (addresses.length < Math.max(1, candidates.length)) {
    return {value, cause: causes.email};
  }
  return addresses.length > max
    ? {value, cause: causes.manyEmails(max)}
    : {value};
};

const orElse = (read, cause) => text => {
  const value = read(text);
  return value === undefined ? {cause} : {value};
};

function listReaders({dates, sizes, today, intervalHeading}) {
  const yearsAway = memoize(years => plusMonths(today, years * 12));
  const readDate = (years, {past}) =>
    function (text) {
      const read = dates.read(text);
      if (past && read.value > today) {
        return {cause: causes.future};
      }
      return read.value < yearsAway(-years) || read.value > yearsAway(years)
        ? {cause: causes.yearsAway(years)}
        : read;
    };
  const yesOrNo = orElse(readYesNoCell, causes.yesOrNo);
  return {
    email: readEmails(MAX_OTHER_EMAILS + 1),
    otherEmails: readEmails(MAX_OTHER_EMAILS),
    siteEmail: readEmails(1),
    authorityEmail: readEmails(1),
    fixedDueDates: yesOrNo,
    repairDays: orElse(readDaysCell, causes.days),
    filingDays: orElse(readDaysCell, causes.days),
    type: orElse(readTypeCell, causes.type),
    size: sizes.read,
    bypassSize: sizes.read,
    hazard: orElse(readHazardCell, causes.hazard),
    installDate: readDate(INSTALLED_WITHIN_YEARS, {past: true}),
    lastTest: readDate(TESTED_WITHIN_YEARS, {past: true}),
    nextDue: readDate(DUE_WITHIN_YEARS, {past: false}),
    intervalMonths: orElse(
      text => readIntervalCell(text, intervalHeading),
      causes.interval,
    ),
    lastResult: orElse(readResultCell, causes.result),
    status: orElse(readStatusCell, causes.status),
    archived: yesOrNo,
  };
}

/** Gives `readCell(column, text)`, which gives `{}` for a cell that says nothing. */
export function createCellReader(conventions) {
  const readers = listReaders(conventions);
  return function readCell(column, cell) {
    if (
      isNothing(cell) &&
      !(column === 'serial' && UNKNOWN_SERIAL.test(cell))
    ) {
      return {};
    }
    if (SPREADSHEET_ERROR.test(cell) || ROUNDED_NUMBER.test(cell)) {
      return {cause: causes.damaged};
    }
    const text = unguardText(
      column === 'model' ? cell : cell.replace(WHOLE_NUMBER, '$1'),
    ).trim();
    const isLong = NOTES.includes(column) || readers[column];
    const max = isLong ? NOTE_LENGTH : LINE_LENGTH;
    if (text.length > max) {
      return {cause: refusals.tooLong(max).toLowerCase()};
    }
    if (readers[column]) {
      return readers[column](text);
    }
    const lineBreak = column === 'address' ? ', ' : ' ';
    const line = () => text.replace(/,?\s*\n\s*/g, lineBreak).slice(0, max);
    return {value: (isLong ? text : line()) || undefined};
  };
}
