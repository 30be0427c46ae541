import orderBy from 'lodash/orderBy.js';
import {words} from '../wording.js';
import {readCsv} from './csv.js';
import {findHeadings} from './headingRow.js';
import {
  checkFileSize,
  FileError,
  MAX_ROWS,
  ROWS_ABOVE_HEADINGS,
} from './limits.js';
import {isWorkbook, readWorkbook} from './workbook.js';

/** `width` is a workbook's, in which a column can hold values with no heading. */
function findTable({rows, width, ...sheet}) {
  const {index, score} = findHeadings(
    rows.slice(0, ROWS_ABOVE_HEADINGS).map(({cells}) => cells),
  );
  if (score === 0) {
    return null;
  }
  const top = rows[index];
  // Lists that were pasted together repeat their headings.
  const repeatsHeadings = cells =>
    cells.length === top.cells.length &&
    top.cells.every((cell, place) => cell === cells[place]);
  return {
    ...sheet,
    score,
    headings: Array.from(
      {length: width ?? top.width},
      (_, place) => top.cells[place]?.trim() ?? '',
    ),
    rows: rows.slice(index + 1).filter(({cells}) => !repeatsHeadings(cells)),
  };
}

/**
 * The tables in a CSV or XLSX file, one for each sheet that has one, the
 * likeliest first and hidden ones last.
 * Each is `{name, headings, rows}`, and a row is `{row, cells}`,
 * counted from 1 as in a spreadsheet. Throws a message for the tester if there is none.
 */
export async function readTables(bytes) {
  checkFileSize(bytes.length);
  const sheets = await (isWorkbook(bytes) ? readWorkbook : readCsv)(bytes);
  const found = sheets.map(findTable).filter(Boolean);
  const tables = found.filter(table => table.rows.length > 0);
  if (tables.length === 0) {
    throw new FileError(words.file[found.length > 0 ? 'noRows' : 'noTable']);
  }
  if (tables.every(table => table.hidden)) {
    throw new FileError(words.file.onlyHidden(tables[0].name));
  }
  if (tables.some(table => table.rows.length > MAX_ROWS)) {
    throw new FileError(words.file.tooManyRows(MAX_ROWS));
  }
  return orderBy(tables, ['hidden', 'score'], ['asc', 'desc']);
}
