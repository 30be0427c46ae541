import {utf8toString} from '@exodus/bytes/utf8.js';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import {breathe} from '../slices.js';
import {matchColumns} from './columns.js';
import {sheetWords} from './wording.js';
import {isWorkbook, readSheets} from './workbook.js';

const MAX_FILE_MB = 30;
export const MAX_ROWS = 60_000;

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_ABOVE_HEADINGS = 50;

/** The row with the most known headings; among equals, the first of the fullest. */
function findHeadings(rows) {
  const candidates = rows.slice(0, ROWS_ABOVE_HEADINGS).map((cells, index) => {
    const filled = cells.filter(cell => cell.trim()).length;
    const known = Object.keys(matchColumns(cells)).length;
    return {index, score: filled < 3 ? 0 : known * 10 + Math.min(filled, 3)};
  });
  return maxBy(candidates, 'score') ?? {score: 0};
}

function textOf(bytes) {
  try {
    return utf8toString(bytes);
  } catch {
    throw new Error(sheetWords.notText);
  }
}

/** The separator is the one that gives the best headings, whatever stands above them. */
function readCsv(bytes) {
  const text = textOf(bytes).replace(/\r\n?/g, '\n');
  const parse = (delimiter, preview) =>
    Papa.parse(text, {delimiter, preview, newline: '\n'});
  const separator = maxBy(
    SEPARATORS,
    each => findHeadings(parse(each, ROWS_ABOVE_HEADINGS).data).score,
  );
  const {data, errors} = parse(separator);
  if (errors.length > 0) {
    throw new Error(sheetWords.openQuote(errors[0].row + 1));
  }
  return [{name: '', rows: data}];
}

function tableOf({name, rows}) {
  const {index, score} = findHeadings(rows);
  if (score === 0) {
    return null;
  }
  const cellsOfHeadings = rows[index].join();
  return {
    name,
    score,
    headings: rows[index].map(cell => cell.trim()),
    // `row` counts from 1, as a spreadsheet does. Pasted lists repeat their headings.
    rows: rows
      .map((cells, place) => ({row: place + 1, cells}))
      .slice(index + 1)
      .filter(
        ({cells}) =>
          cells.some(cell => cell.trim()) && cells.join() !== cellsOfHeadings,
      ),
  };
}

export function checkFileSize(bytes) {
  if (bytes > MAX_FILE_MB * 1e6) {
    throw new Error(sheetWords.tooLarge(MAX_FILE_MB));
  }
}

/**
 * The tables in a CSV or XLSX file, one for each sheet that has one, the
 * likeliest first. Throws a message for the tester if there is none.
 */
export async function readTables(bytes) {
  checkFileSize(bytes.length);
  const sheets = isWorkbook(bytes) ? await readSheets(bytes) : readCsv(bytes);
  await breathe();
  const found = sheets.map(tableOf).filter(Boolean);
  const tables = found.filter(table => table.rows.length > 0);
  if (tables.length === 0) {
    throw new Error(found.length > 0 ? sheetWords.noRows : sheetWords.noTable);
  }
  if (tables.some(table => table.rows.length > MAX_ROWS)) {
    throw new Error(sheetWords.tooManyRows(MAX_ROWS));
  }
  return tables.sort((one, other) => other.score - one.score);
}
