import {hasBypass, isInspected} from '../devices.js';
import {inSlices} from '../slices.js';
import {settleDates, settleSizes} from './cells/conventions.js';
import {createCellReader, tidyCell} from './cells/readers.js';
import {isNothing, unguardText} from './cells/textGuard.js';
import {COLUMNS, listMissingColumns, matchTable} from './columns/match.js';
import {getCustomerName, getResult, toFields} from './fields.js';
import {remember} from './remember.js';
import {headings, words} from './wording.js';

const DATE_COLUMNS = ['installDate', 'lastTest', 'nextDue'];
const SIZE_COLUMNS = ['size', 'bypassSize'];

const shorten = text => text.slice(0, 60);

const nameColumn = (table, place) =>
  shorten(table.headings[place]) || words.column(place + 1);

/** Such a date is the one that the last test met. After a failure, it is still open. */
const isDueDateMet = values =>
  values.nextDue <= values.lastTest && getResult(values) !== 'fail';

/** A row's `values` by column, and its `faults`: the cells that could not be read. */
function readCells(cells, {matched, columns}) {
  const values = {};
  const faults = [];
  for (const {column, place, read} of matched) {
    const cell = read(cells[place]);
    const {text} = cell;
    const {value, cause} =
      column.startsWith('bypass') && !hasBypass(values.type) && !isNothing(text)
        ? {cause: words.causes.noBypass}
        : cell;
    values[column] = value;
    if (cause) {
      faults.push({column, text, cause});
    }
  }
  if (isDueDateMet(values)) {
    const text = tidyCell(cells[columns.nextDue]);
    values.nextDue = undefined;
    faults.push({column: 'nextDue', text, cause: words.causes.dueDateMet});
  }
  return {values, faults};
}

const explain = ({column, text, cause}) =>
  words.row.about(headings[column], shorten(text), cause);

/** Why a row cannot be imported, if it cannot. */
function listProblems(values, faults) {
  const required = {
    // A person's name does not stand in for a company's that is damaged.
    customer:
      !faults.some(it => it.column === 'customer') && getCustomerName(values),
    serial: values.serial || isInspected(values.type),
    type: values.type,
  };
  return Object.keys(required)
    .filter(column => !required[column])
    .map(column => {
      const fault = faults.find(it => it.column === column);
      return fault ? explain(fault) : words.row.missing(headings[column]);
    });
}

function readRow({row, cells}, layout) {
  const {table, columns, toNotes} = layout;
  if (cells.length > table.headings.length) {
    return {problem: {row, message: words.row.extraCells}};
  }
  const {values, faults} = readCells(cells, layout);
  const problems = listProblems(values, faults);
  if (problems.length > 0) {
    return {problem: {row, message: problems.join('\n')}};
  }
  const notes = [
    ...faults.map(({column, text}) => [headings[column], text]),
    ...toNotes.map(at => [nameColumn(table, at), tidyCell(cells[at])]),
  ]
    .filter(([, text]) => !isNothing(text))
    .map(([name, text]) => words.note(name, unguardText(text)));
  const unitHeading = table.headings[columns.address2];
  return {
    entry: {
      row,
      ...toFields(values, unitHeading),
      notes: [values.deviceNotes, ...notes].filter(Boolean),
      warnings: faults.map(explain),
    },
  };
}

/** The `{place, name, example}` of each of a table's columns that holds something. */
function listFileColumns(table) {
  const examples = [];
  for (const {cells} of table.rows) {
    cells.forEach((cell, place) => {
      if (!examples[place] && !isNothing(cell.trim())) {
        examples[place] = shorten(cell.trim());
      }
    });
  }
  return table.headings
    .map((heading, place) => ({
      place,
      name: nameColumn(table, place),
      example: examples[place],
    }))
    .filter(({example}) => example);
}

function settleConventions(table, columns, choices, today) {
  const getHeading = column => table.headings[columns[column]] ?? '';
  const getText = remember(cell => unguardText(tidyCell(cell)));
  const listCells = names =>
    names
      .filter(column => Number.isInteger(columns[column]))
      .flatMap(column =>
        table.rows.map(({row, cells}) => ({
          row,
          text: getText(cells[columns[column]]),
        })),
      );
  return {
    dates: settleDates(
      listCells(DATE_COLUMNS),
      DATE_COLUMNS.map(getHeading),
      choices.dateOrder,
      today,
    ),
    sizes: settleSizes(
      listCells(SIZE_COLUMNS),
      getHeading('size'),
      choices.sizeUnit,
    ),
    intervalHeading: getHeading('intervalMonths'),
    today,
  };
}

/** Each column that has a place. Its cells repeat, so `read(cell)` works each out once. */
const listMatched = (columns, readCell) =>
  COLUMNS.filter(column => Number.isInteger(columns[column])).map(column => ({
    column,
    place: columns[column],
    read: remember(cell => {
      const text = tidyCell(cell);
      return {text, ...readCell(column, text)};
    }),
  }));

/**
 * Reads each of a table's rows as an entry (see fields.js) or a problem. `choices`
 * may hold `columns` (places or nulls that overrule the match), `toNotes` (places
 * of unused columns for the device's notes), `dateOrder` and `sizeUnit`.
 * While there are `questions`, nothing is guessed and no entry is given.
 */
export async function readEntries(table, choices, {today, onProgress}) {
  const columns = {...matchTable(table), ...choices.columns};
  const fileColumns = listFileColumns(table);
  const used = Object.values(columns);
  const unused = fileColumns.filter(({place}) => !used.includes(place));
  const conventions = settleConventions(table, columns, choices, today);
  const {dates, sizes} = conventions;
  const questions = [
    ...listMissingColumns(columns).map(column => ({
      name: 'columns',
      column,
      message: words.questions.column(headings[column]),
    })),
    dates.question,
    sizes.question,
  ].filter(Boolean);

  const layout = {
    table,
    columns,
    matched: listMatched(columns, createCellReader(conventions)),
    toNotes: unused
      .map(({place}) => place)
      .filter(place => choices.toNotes?.includes(place)),
  };
  const entries = [];
  const problems = [];
  const readSlice = rows =>
    rows.forEach(each => {
      const {entry, problem} = readRow(each, layout);
      (entry ? entries : problems).push(entry ?? problem);
    });
  await inSlices(questions.length > 0 ? [] : table.rows, readSlice, onProgress);
  return {
    columns,
    fileColumns,
    unused,
    questions,
    dateOrder: dates.value ?? null,
    sizeUnit: sizes.value ?? null,
    entries,
    problems,
  };
}
