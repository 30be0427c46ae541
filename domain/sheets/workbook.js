import {unzipSync, zipSync} from 'fflate';
import readWorkbook from 'read-excel-file/universal';
import {breathe} from '../slices.js';
import {sheetWords} from './wording.js';

const MAX_UNPACKED_MB = 200;

export const isWorkbook = bytes =>
  [0x50, 0x4b, 3, 4].every((byte, place) => bytes[place] === byte);

/**
 * The reader unpacks large parts in a worker, which a phone lacks. So they are
 * unpacked here, up to a limit, and handed over in an uncompressed archive.
 */
function uncompressed(bytes) {
  let size = 0;
  function filter({name, originalSize}) {
    size += originalSize;
    if (size > MAX_UNPACKED_MB * 1e6) {
      throw new RangeError(sheetWords.tooLarge(MAX_UNPACKED_MB));
    }
    return /\.(xml|rels)$/.test(name);
  }
  return zipSync(unzipSync(bytes, {filter}), {level: 0});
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
    const archive = uncompressed(bytes);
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
