import sortBy from 'lodash/sortBy.js';
import Papa from 'papaparse';
import {fold} from '../../search.js';
import {guardText} from '../cells/textGuard.js';
import {words} from '../wording.js';

// A column is [heading, row → value]. Text that a person typed is guarded; a
// date or number of ours is left for the spreadsheet to read as one.

export const text = (heading, getValue) => [
  heading,
  row => guardText(getValue(row) ?? ''),
];

export const plain = (heading, getValue) => [
  heading,
  row => getValue(row) ?? '',
];

export const flag = (heading, getValue) =>
  plain(heading, row => (getValue(row) ? words.exported.yes : ''));

// `join` makes one string of a line's many pieces now, and not of all lines' at the end.
const toLine = cells => [Papa.unparse([cells]), '\r\n'].join('');

/** Sorts without case or accents, and "9 Elm St" before "10 Elm St". */
const toSortKey = parts =>
  parts
    .map(part => fold(part ?? ''))
    .join('\t')
    .replace(/\d+/g, digits => digits.padStart(12, '0'));

/**
 * An export, made a page at a time: `toLines(rows)` for each, then `toCsv` of
 * all their lines, which are sorted by the texts that `getOrder(row)` lists.
 */
export const defineExport = (listColumns, getOrder) => ({
  toLines(rows) {
    const columns = listColumns();
    return rows.map(row => ({
      sortKey: toSortKey(getOrder(row)),
      line: toLine(columns.map(([, getValue]) => getValue(row))),
    }));
  },
  toCsv: lines =>
    [
      // The byte order mark tells Excel that the file is UTF-8.
      `\uFEFF${toLine(listColumns().map(([heading]) => heading))}`,
      ...sortBy(lines, 'sortKey').map(({line}) => line),
    ].join(''),
});
