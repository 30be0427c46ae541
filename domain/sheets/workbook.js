import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import {breathe} from '../slices.js';
import {digitMasksOf, withCellsAsShown} from './shownCells.js';
import {sheetWords} from './wording.js';

const MAX_UNPACKED_MB = 200;

export const isWorkbook = bytes =>
  [0x50, 0x4b, 3, 4].every((byte, place) => bytes[place] === byte);

function unpack(bytes) {
  let size = 0;
  function filter({name, originalSize}) {
    size += originalSize;
    if (size > MAX_UNPACKED_MB * 1e6) {
      throw new RangeError(sheetWords.tooLarge(MAX_UNPACKED_MB));
    }
    return /\.(xml|rels)$/.test(name);
  }
  return unzipSync(bytes, {filter});
}

// The reader fills in every blank up to the farthest cell, so one stray value
// past column ZZ or row 99,999 would take gigabytes.
const FAR_CELL = /c r="([A-Z]{3}\d+|[A-Z]+\d{6,})"(?:[^<>]*[^/])?>\s*<[^/]/;

/**
 * The workbook with its cells as they show, and not compressed: the reader
 * would unpack large parts in a worker, which a phone lacks.
 */
async function prepare(bytes) {
  const parts = unpack(bytes);
  const masks = digitMasksOf(
    strFromU8(parts['xl/styles.xml'] ?? Uint8Array.of()),
  );
  const isSheet = name => /^xl\/worksheets\/[^/]+$/.test(name);
  for (const name of Object.keys(parts).filter(isSheet)) {
    await breathe();
    const xml = strFromU8(parts[name]);
    const [, far] = FAR_CELL.exec(xml) ?? [];
    if (far) {
      throw new RangeError(sheetWords.farCell(far));
    }
    parts[name] = strToU8(withCellsAsShown(xml, masks));
  }
  await breathe();
  return zipSync(parts, {level: 0});
}

// A workbook's dates have no time zone; the reader gives them as UTC.
const cellText = cell =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

// Past 15 digits a spreadsheet has already lost the rest, so that has to show.
const numberText = raw =>
  Math.abs(raw) < 1e15 ? String(Number(raw)) : Number(raw).toExponential();

/** The sheets of an .xlsx file, each `{name, rows}` with every cell as text. */
export async function readSheets(bytes) {
  try {
    const archive = await prepare(bytes);
    await breathe();
    const sheets = await readWorkbook(archive, {
      parseNumber: numberText,
    });
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      rows: data.map(row => row.map(cellText)),
    }));
  } catch (error) {
    throw error instanceof RangeError
      ? error
      : new Error(sheetWords.notWorkbook(error.message));
  }
}
