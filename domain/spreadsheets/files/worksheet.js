import sortedIndexBy from 'lodash/sortedIndexBy.js';
import {UNCALCULATED} from '../cells/textGuard.js';
import {words} from '../wording.js';
import {isTrue} from './xmlArchive.js';

const MAX_COLUMNS = 2 ** 14;

// A merged range takes about as much memory as this many cells.
const MERGE_COST = 10;

const BEFORE_A = 'A'.charCodeAt(0) - 1;

/** "C7" gives `{place: 2, row: 7}`. */
function parseReference(reference) {
  if (!/^[A-Z]{1,3}\d+$/.test(reference)) {
    throw new Error(words.file.badCell(reference.slice(0, 20)));
  }
  let column = 0;
  let at = 0;
  for (; reference.charCodeAt(at) > BEFORE_A; at++) {
    column = column * 26 + reference.charCodeAt(at) - BEFORE_A;
  }
  return {place: column - 1, row: Number(reference.slice(at))};
}

/** A workbook writes a control character as in _x000D_. */
const unescapeText = text =>
  text.includes('_x')
    ? text.replace(/_x([\dA-Fa-f]{4})_/g, (_, code) =>
        String.fromCharCode(parseInt(code, 16)),
      )
    : text;

/** Collects the text of a string, which may be in runs, without its phonetic guide. */
export function createTextCollector() {
  let text = '';
  let inGuide = false;
  return {
    open(name, parent) {
      inGuide = name === 't' && parent === 'rPh';
    },
    add(more, name) {
      text += (name === 't' || name === 'v') && !inGuide ? more : '';
    },
    take() {
      const whole = text;
      text = '';
      return whole;
    },
  };
}

function showCell({type, style, hasFormula}, value, workbook) {
  const {strings, showNumber, awaitsCalculation} = workbook;
  // A program that cannot calculate saves a formula with no result, or with 0.
  const lacksResult =
    (value === '' && type !== 'str') || (value === '0' && awaitsCalculation);
  if (hasFormula && lacksResult) {
    return UNCALCULATED;
  }
  if (value === '') {
    return '';
  }
  if (type === 's') {
    return unescapeText(strings[value] ?? '#REF!');
  }
  if (type === 'b') {
    return isTrue(value) ? 'TRUE' : 'FALSE';
  }
  return type === 'n' && Number.isFinite(Number(value))
    ? showNumber(Number(value), style)
    : unescapeText(value);
}

/** A merged cell stands for every row that it covers. */
function fillMerged(rows, merges, budget) {
  for (const [first, last] of merges) {
    const top = sortedIndexBy(rows, first, 'row');
    const value = rows[top]?.row === first.row && rows[top].cells[first.place];
    for (let at = top + 1; value && rows[at]?.row <= last.row; at += 1) {
      const {cells} = rows[at];
      if (cells[first.place]) {
        break;
      }
      budget.spend(Math.max(1, first.place + 1 - cells.length));
      cells[first.place] = value;
    }
  }
}

/** The `{rows, width}` of a sheet, with each cell as the text that it shows. */
export async function readWorksheet(readPart, path, workbook) {
  const rows = [];
  const merges = [];
  const collector = createTextCollector();
  let [row, cells, cell] = [0, [], null];

  function open(name, getAttribute, parent) {
    collector.open(name, parent);
    if (name === 'c') {
      const reference = getAttribute('r');
      cell = {
        place: reference ? parseReference(reference).place : cell.place + 1,
        type: getAttribute('t') ?? 'n',
        style: getAttribute('s'),
      };
      if (cell.place >= MAX_COLUMNS) {
        throw new Error(words.file.tooComplex);
      }
    } else if (name === 'f' && parent === 'c') {
      cell.hasFormula = true;
    } else if (name === 'row' && parent === 'sheetData') {
      row = Number(getAttribute('r') ?? row + 1);
      [cells, cell] = [[], {place: -1}];
    } else if (name === 'mergeCell') {
      const corners = getAttribute('ref').split(':', 2).map(parseReference);
      if (corners[1]?.row > corners[0].row) {
        workbook.budget.spend(MERGE_COST);
        merges.push(corners);
      }
    }
  }

  function close(name) {
    if (name === 'c') {
      const text = showCell(cell, collector.take(), workbook);
      if (text.trim()) {
        cells[cell.place] = text;
      }
    } else if (name === 'row') {
      workbook.budget.keepRow(rows, row, cells);
    }
  }

  if (!(await readPart(path, {open, text: collector.add, close}))) {
    throw new Error(words.file.missingSheet);
  }
  fillMerged(rows, merges, workbook.budget);
  const width = rows.reduce((most, it) => Math.max(most, it.cells.length), 0);
  return {rows, width};
}
