import {dueAfter} from '../due/dueDates.js';
import {email, LINE_LENGTH, NOTE_LENGTH} from '../schemas/fields.js';
import {inSlices} from '../slices.js';
import {refusals} from '../wording/index.js';
import {COLUMNS, matchColumns, REQUIRED_COLUMNS} from './columns.js';
import {settleDates, settleSizes} from './conventions.js';
import {unguardText} from './textGuard.js';
import {readHazardCell, readTypeCell, readYesNoCell} from './wordCells.js';
import {headings, sheetWords} from './wording.js';

const words = sheetWords.problems;

const NOTHING = /^(-+|–|—|n\/a|na|none|never|unknown|tbd|tba|\?)$/i;
const SPREADSHEET_ERROR = /^#(#+|ref!|n\/a|value!|name\?|div\/0!|num!|null!)$/i;
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;

const NOTES = ['billingAddress', 'notes', 'accessNotes'];
const CODES = ['serial', 'meterNo', 'phone', 'postcode', 'model'];

/** A reader gives `{value}`, or `{cause}` when the text cannot be used. */
const unless = (value, cause) => ((value ?? null) === null ? {cause} : {value});

function readText(column, text) {
  const max = NOTES.includes(column) ? NOTE_LENGTH : LINE_LENGTH;
  if (text.length > max) {
    return {cause: refusals.tooLong(max).toLowerCase()};
  }
  return CODES.includes(column) && ROUNDED_NUMBER.test(text)
    ? {cause: words.damaged}
    : {value: text};
}

/** The readers of the columns that hold more than free text. */
function readersFor({dates, sizes, today}) {
  const address = text =>
    unless(email.safeParse(text).data, refusals.email.toLowerCase());
  const date = column => text => unless(dates.read(column, text), words.date);
  return {
    email: address,
    authorityEmail: address,
    type: text => unless(readTypeCell(text), words.type),
    hazard: text => unless(readHazardCell(text), words.hazard),
    archived: text => unless(readYesNoCell(text), words.yesOrNo),
    size: text => unless(sizes.read(text), sizes.refusal(text)),
    installDate: date('installDate'),
    nextDue: date('nextDue'),
    lastTest(text) {
      const read = date('lastTest')(text);
      return read.value > today ? {cause: words.future} : read;
    },
  };
}

const VARIANT_CHARACTERS =
  /[\u00a0\u202f\uff10-\uff19\uff21-\uff3a\uff41-\uff5a]/g;

/** No-break spaces, and full-width letters and digits, become ordinary ones. */
const textAt = (cells, place) =>
  !cells[place]
    ? ''
    : unguardText(
        cells[place]
          .replace(VARIANT_CHARACTERS, char => char.normalize('NFKC'))
          .trim(),
      );

function readCell(column, text, reader) {
  if (text === '' || (reader && NOTHING.test(text))) {
    return REQUIRED_COLUMNS.includes(column)
      ? {problem: words.missing(headings[column])}
      : {value: reader ? null : ''};
  }
  const {value, cause} = SPREADSHEET_ERROR.test(text)
    ? {cause: words.damaged}
    : (reader?.(text) ?? readText(column, text));
  return {
    value,
    problem: cause && words.about(headings[column], text.slice(0, 60), cause),
  };
}

function readRow({row, cells}, {columns, readers, width}) {
  if (cells.slice(width).some(cell => cell.trim())) {
    return {problem: {row, message: words.extraCells}};
  }
  const entry = {row};
  const problems = [];
  for (const column of COLUMNS) {
    const {value, problem} = readCell(
      column,
      textAt(cells, columns[column]),
      readers[column],
    );
    entry[column] = value;
    if (problem) {
      problems.push(problem);
    }
  }
  entry.nextDue ??= entry.lastTest ? dueAfter(entry.lastTest) : null;
  return problems.length > 0
    ? {problem: {row, message: problems.join('\n')}}
    : {entry};
}

/**
 * Reads a table's rows as one entry a device. `choices` may hold `columns`
 * (indexes or nulls that overrule the match), `dateOrder` and `sizeUnit`.
 * While there are `questions`, nothing is guessed and no entry is given.
 */
export async function readEntries(table, choices, {today, onProgress}) {
  const columns = {...matchColumns(table.headings), ...choices.columns};
  const isMatched = column => Number.isInteger(columns[column]);
  const cellsOf = column =>
    isMatched(column)
      ? table.rows.map(({row, cells}) => ({
          row,
          text: textAt(cells, columns[column]).slice(0, 60),
        }))
      : [];
  const dates = settleDates(cellsOf, choices.dateOrder, today);
  const sizes = settleSizes(
    cellsOf('size'),
    table.headings[columns.size] ?? '',
    choices.sizeUnit,
  );
  const questions = [
    ...REQUIRED_COLUMNS.filter(column => !isMatched(column)).map(column => ({
      name: 'columns',
      column,
      message: sheetWords.questions.column(headings[column]),
    })),
    dates.question,
    sizes.question,
  ].filter(Boolean);

  const layout = {
    columns,
    readers: readersFor({dates, sizes, today}),
    width: table.headings.length,
  };
  const entries = [];
  const problems = [];
  const readSlice = rows =>
    rows.forEach(each => {
      const {entry, problem} = readRow(each, layout);
      (entry ? entries : problems).push(entry ?? problem);
    });
  await inSlices(questions.length > 0 ? [] : table.rows, readSlice, onProgress);
  return {columns, questions, entries, problems};
}
