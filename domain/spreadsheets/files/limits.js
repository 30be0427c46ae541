import {words} from '../wording.js';

const MAX_FILE_MB = 30;
export const MAX_ROWS = 60_000;

// As many as a spreadsheet has. One that is saved as CSV may list them all, empty.
const MAX_LINES = 2 ** 20;
const MAX_CELLS = 5_000_000;

// A row takes about as much memory as this many cells.
const ROW_COST = 10;

export const ROWS_ABOVE_HEADINGS = 50;

/** A refusal whose message is for the tester. */
export class FileError extends Error {}

export function checkFileSize(bytes) {
  if (bytes > MAX_FILE_MB * 1e6) {
    throw new FileError(words.file.tooLarge(MAX_FILE_MB));
  }
}

/** Counts what is kept of one file, and throws past a limit, so that none can fill the memory. */
export function createBudget() {
  let spent = 0;

  function spend(cellCount) {
    spent += cellCount;
    if (spent > MAX_CELLS) {
      throw new FileError(words.file.tooManyCells(MAX_CELLS));
    }
  }

  /** Adds a row to a sheet's `rows` without the blanks at its end, unless it is all blank. */
  function keepRow(rows, row, cells) {
    let end = cells.length;
    while (end > 0 && !cells[end - 1]?.trim()) {
      end -= 1;
    }
    if (end > 0) {
      spend(end + ROW_COST);
      rows.push({row, cells: cells.slice(0, end), width: cells.length});
    }
    if (rows.length > MAX_ROWS + ROWS_ABOVE_HEADINGS) {
      throw new FileError(words.file.tooManyRows(MAX_ROWS));
    }
    if (row > MAX_LINES) {
      throw new FileError(words.file.tooManyLines);
    }
  }

  return {spend, keepRow};
}
