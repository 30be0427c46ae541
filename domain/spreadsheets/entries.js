import {inSlices} from '../slices.js';
import {
  settleDates,
  settleShortDates,
  settleSizes,
} from './cells/conventions.js';
import {createCellReader, tidyCell} from './cells/readers.js';
import {isNothing, unguardText} from './cells/textGuard.js';
import {listMissingColumns} from './columns/match.js';
import {COLUMNS, listColumnsOfKind} from './columns/table.js';
import {matchTable} from './columns/values.js';
import {remember} from './remember.js';
import {nameColumn, readRow, shorten} from './row.js';
import {headings, words} from './wording.js';

const DATE_COLUMNS = listColumnsOfKind(
  'pastDate',
  'testDate',
  'dueDate',
  'deadline',
);
const SIZE_COLUMNS = listColumnsOfKind('size');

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
  const dateCells = listCells(DATE_COLUMNS);
  const order = settleDates(
    dateCells,
    DATE_COLUMNS.map(getHeading),
    choices.dateOrder,
    {today, from1904: table.from1904},
  );
  return {
    order,
    dates: settleShortDates(dateCells, choices.shortDates, order),
    sizes: settleSizes(
      listCells(SIZE_COLUMNS),
      getHeading('size'),
      choices.sizeUnit,
    ),
    meanings: choices.meanings,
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
 * of unused columns for the device's notes), `dateOrder`, `shortDates`, `sizeUnit`,
 * and the `meanings` of `unknownWords`, by their keys.
 * While there are `questions`, nothing is guessed and no entry is given.
 */
export async function readEntries(table, choices, {today, onProgress}) {
  const columns = matchTable(table, choices.columns, today);
  const fileColumns = listFileColumns(table);
  const used = Object.values(columns);
  const unused = fileColumns.filter(({place}) => !used.includes(place));
  const conventions = settleConventions(table, columns, choices, today);
  const {order, dates, sizes} = conventions;
  const questions = [
    ...listMissingColumns(columns).map(column => ({
      name: 'columns',
      column,
      message: words.questions.column(headings[column]),
    })),
    order.question,
    dates.question,
    sizes.question,
  ].filter(Boolean);

  const readCell = createCellReader(conventions);
  const unknownWords = new Map();
  const layout = {
    table,
    columns,
    today,
    unitHeading: table.headings[columns.address2],
    readCell,
    noteWord: word =>
      unknownWords.set(word.key, unknownWords.get(word.key) ?? word),
    matched: listMatched(columns, readCell),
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
    unknownWords: [...unknownWords.values()],
    dateOrder: order.value ?? null,
    sizeUnit: sizes.value ?? null,
    entries,
    problems,
  };
}
