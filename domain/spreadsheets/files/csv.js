import {utf8toString} from '@exodus/bytes/utf8.js';
import maxBy from 'lodash/maxBy.js';
import Papa from 'papaparse';
import {yieldToUi} from '../../slices.js';
import {words} from '../wording.js';
import {findHeadings} from './headingRow.js';
import {createBudget, FileError, ROWS_ABOVE_HEADINGS} from './limits.js';

const SEPARATORS = [',', ';', '\t', '|'];

/** The text is parsed this many characters at a time, and no row is longer. */
const PIECE = 200_000;

function decode(bytes) {
  try {
    return utf8toString(bytes).replace(/^\uFEFF/, '');
  } catch {
    throw new FileError(words.file.notText);
  }
}

const unifyLineEnds = text => text.replace(/\r\n?/g, '\n');

/** The separator that gives the best headings, whatever stands above them. */
function findSeparator(text) {
  const start = unifyLineEnds(text.slice(0, PIECE));
  return maxBy(SEPARATORS, delimiter => {
    const {data} = Papa.parse(start, {
      delimiter,
      newline: '\n',
      preview: ROWS_ABOVE_HEADINGS,
    });
    return findHeadings(data).score;
  });
}

/** The rows of some text, and where the last one starts, which may be cut short. */
function parsePiece(text, delimiter) {
  const parsed = [];
  let lastStart = 0;
  let end = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({data, errors, meta}) {
      parsed.push({cells: data, broken: errors.length > 0});
      [lastStart, end] = [end, meta.cursor];
    },
  });
  return {parsed, lastStart};
}

/** The one sheet of a CSV file, as `readWorkbook` gives them. */
export async function readCsv(bytes) {
  const text = decode(bytes);
  const separator = findSeparator(text);
  const {keepRow} = createBudget();
  const rows = [];
  let row = 1;
  let rest = '';
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = start + PIECE + Number(text[start + PIECE - 1] === '\r');
    const piece = rest + unifyLineEnds(text.slice(start, end));
    const {parsed, lastStart} = parsePiece(piece, separator);
    const isLast = end >= text.length;
    for (const {cells, broken} of isLast ? parsed : parsed.slice(0, -1)) {
      if (broken) {
        throw new FileError(words.file.openQuote(row));
      }
      keepRow(rows, row++, cells);
    }
    rest = isLast ? '' : piece.slice(lastStart);
    if (rest.length > PIECE) {
      throw new FileError(words.file.longRow(row, PIECE));
    }
    await yieldToUi();
  }
  return [{name: '', rows}];
}
