import {readDateCell} from '../cells/dates.js';
import {tidyCell} from '../cells/readers.js';
import {isNothing} from '../cells/textGuard.js';
import {readStatusCell, readTypeCell} from '../cells/words.js';
import {matchColumns} from './match.js';

// What a column's values say of it, where its heading misleads or says too little.

const SAMPLE_ROWS = 200;
const SAMPLE_COLUMNS = 300;

const NOT_A_TEST_DATE =
  /gauge|calib|cert|licen|expir|creat|updat|modif|invoic|paid|sent/i;

const isMostly = (cells, test) => cells.filter(test).length > cells.length / 2;

/** The place of each of a table's columns, with those that the tester has `chosen`. */
export function matchTable({headings, rows}, chosen, today) {
  const columns = {...matchColumns(headings), ...chosen};
  const sample = place =>
    rows
      .slice(0, SAMPLE_ROWS)
      .map(({cells}) => tidyCell(cells[place]))
      .filter(cell => !isNothing(cell));
  const free = [...headings.slice(0, SAMPLE_COLUMNS).keys()].filter(
    place => !Object.values(columns).includes(place),
  );

  // A "Unit" may be one of measure, as in our export of reports.
  if (
    sample(columns.address2).some(cell => /^(psid?|kpa|mm|inch)$/i.test(cell))
  ) {
    delete columns.address2;
  }

  // A "Type" may be "Fire" or "Domestic", with the device's under another heading.
  if (!sample(columns.type).some(readTypeCell)) {
    const holdsTypes = place => isMostly(sample(place), readTypeCell);
    columns.type = [columns.protects, ...free].find(holdsTypes) ?? columns.type;
    if (columns.protects === columns.type) {
      delete columns.protects;
    }
  }

  // A log's only date is its test date. A bare number is more likely an account's.
  const serials = sample(columns.serial);
  const isLog =
    sample(columns.lastResult).length > 0 ||
    sample(columns.status).some(cell => readStatusCell(cell)?.result) ||
    new Set(serials).size < serials.length;
  const isPastDate = cell =>
    Number.isNaN(Number(cell)) &&
    Object.values(readDateCell(cell, {today})).some(day => day && day <= today);
  const dated = free.filter(
    place =>
      !NOT_A_TEST_DATE.test(headings[place]) &&
      isMostly(sample(place), isPastDate),
  );
  if (isLog && dated.length === 1) {
    columns.lastTest ??= dated[0];
  }
  return {...columns, ...chosen};
}
