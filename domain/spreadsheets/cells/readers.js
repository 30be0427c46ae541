import memoize from 'lodash/memoize.js';
import {plusMonths} from '../../dates.js';
import {MAX_OTHER_EMAILS} from '../../schemas/customer.js';
import {email, LINE_LENGTH, NOTE_LENGTH} from '../../schemas/fields.js';
import {refusals} from '../../wording/index.js';
import {COLUMN_TABLE} from '../columns/table.js';
import {words} from '../wording.js';
import {isNothing, UNCALCULATED, unguardText} from './textGuard.js';
import {
  MEANINGS,
  readDaysCell,
  readHazardCell,
  readIntervalCell,
  readResultCell,
  readStatusCell,
  readTypeCell,
  readYesNoCell,
  toWordKey,
} from './words.js';

// A reader takes a cell's text and gives `{value}`, or the `{cause}` for which
// it cannot be used, or both if only a part can. It adds the `word` that the
// tester has to explain, if any.

const {causes} = words;

const SPREADSHEET_ERROR = /^#(#+|ref!|n\/a|value!|name\?|div\/0!|num!|null!)$/i;
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;

// Some programs save the postcode 19973 as 19973.0.
const WHOLE_NUMBER = /^(\d+)\.0$/;

const DUE_WITHIN_YEARS = 10;
const TESTED_WITHIN_YEARS = 30;
const PAST_WITHIN_YEARS = 100;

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

/** The reader of each kind of column. */
function listReaders({dates, sizes, today, intervalHeading, meanings}) {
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
  const orAsk = (topic, read, cause) => text => {
    const known = read(text);
    if (known) {
      return {value: known};
    }
    const word = {topic, text, key: toWordKey(topic, text)};
    const value = MEANINGS[topic][meanings?.[word.key]];
    return value ? {value, word} : {cause, word};
  };
  return {
    emails: readEmails(MAX_OTHER_EMAILS + 1),
    email(text) {
      const read = readEmails(1)(text);
      return {...read, value: read.value[0]};
    },
    flag: orElse(readYesNoCell, causes.yesOrNo),
    days: orElse(readDaysCell, causes.days),
    type: orAsk('type', readTypeCell, causes.type),
    size: sizes.read,
    hazard: orElse(readHazardCell, causes.hazard),
    pastDate: readDate(PAST_WITHIN_YEARS, {past: true}),
    testDate: readDate(TESTED_WITHIN_YEARS, {past: true}),
    dueDate: readDate(DUE_WITHIN_YEARS, {past: false}),
    deadline: readDate(TESTED_WITHIN_YEARS, {past: false}),
    interval: orElse(
      text => readIntervalCell(text, intervalHeading),
      causes.interval,
    ),
    result: orAsk('result', readResultCell, causes.result),
    status: orAsk('result', readStatusCell, causes.status),
  };
}

/** Gives `readCell(column, text)`, which gives `{}` for a cell that says nothing. */
export function createCellReader(conventions) {
  const readers = listReaders(conventions);
  return function readCell(column, cell) {
    // A list has no better way than "N/A" to say that a device's plate cannot be read.
    if (column === 'serial' ? !cell : isNothing(cell)) {
      return {};
    }
    if (cell === UNCALCULATED) {
      return {cause: causes.uncalculated};
    }
    if (SPREADSHEET_ERROR.test(cell) || ROUNDED_NUMBER.test(cell)) {
      return {cause: causes.damaged};
    }
    const text = unguardText(
      column === 'model' ? cell : cell.replace(WHOLE_NUMBER, '$1'),
    ).trim();
    const {kind} = COLUMN_TABLE[column];
    const max = kind ? NOTE_LENGTH : LINE_LENGTH;
    if (text.length > max) {
      return {cause: refusals.tooLong(max).toLowerCase()};
    }
    if (readers[kind]) {
      return readers[kind](text);
    }
    const lineBreak = column === 'address' ? ', ' : ' ';
    const line = () => text.replace(/,?\s*\n\s*/g, lineBreak).slice(0, max);
    return {value: (kind === 'note' ? text : line()) || undefined};
  };
}
