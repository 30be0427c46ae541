import {hasBypass, isInspected, isNamedByTester} from '../devices.js';
import {tidyCell} from './cells/readers.js';
import {isNothing, unguardText} from './cells/textGuard.js';
import {resemblesRating} from './cells/words.js';
import {getCustomerName, getResult, toFields} from './fields.js';
import {headings, words} from './wording.js';

export const shorten = text => text.slice(0, 60);

export const nameColumn = (table, place) =>
  shorten(table.headings[place]) || words.column(place + 1);

/** Such a date is the one that the last test met. After a failure, it is still open. */
const isDueDateMet = values =>
  values.nextDue <= values.lastTest && getResult(values) !== 'fail';

/** Puts right the values whose meaning depends on the type, or differs from their heading's. */
function settleValues(values, faults, getText, readCell) {
  const readAs = (column, from) => readCell(column, getText(from)).value;
  if (isInspected(values.type) && isNothing(getText('serial'))) {
    values.serial = undefined;
  }
  if (isNamedByTester(values.type)) {
    values.typeName ??= readAs('typeName', 'type')?.replace(/^other$/i, '');
  }
  // Many lists mean by "Hazard" what the device protects.
  const hazard = faults.findIndex(
    it =>
      it.column === 'hazard' &&
      /[a-z]/i.test(it.text) &&
      !resemblesRating(it.text),
  );
  if (hazard >= 0 && !values.protects && readAs('protects', 'hazard')) {
    values.protects = readAs('protects', 'hazard');
    faults.splice(hazard, 1);
  }
}

/** A row's `values` by column, and its `faults`: the cells that could not be read. */
function readCells(cells, {matched, columns, readCell, noteWord}) {
  const values = {};
  const faults = [];
  for (const {column, place, read} of matched) {
    const cell = read(cells[place]);
    const {text, word} = cell;
    if (word) {
      noteWord(word);
    }
    const {value, cause} =
      column.startsWith('bypass') && !hasBypass(values.type) && !isNothing(text)
        ? {cause: words.causes.noBypass}
        : cell;
    values[column] = value;
    if (cause) {
      faults.push({column, text, cause});
    }
  }
  const getText = column => tidyCell(cells[columns[column]]);
  settleValues(values, faults, getText, readCell);
  if (isDueDateMet(values)) {
    const text = getText('nextDue');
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

/** Gives a row's `{entry}` or its `{problem}`. */
export function readRow({row, cells}, layout) {
  const {table, toNotes} = layout;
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
  return {
    entry: {
      row,
      ...toFields(values, layout),
      notes: [values.deviceNotes, ...notes].filter(Boolean),
      warnings: faults.map(explain),
    },
  };
}
