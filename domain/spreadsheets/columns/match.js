import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import {readResultCell} from '../cells/words.js';
import {headings} from '../wording.js';
import {findAddressColumns} from './addressColumns.js';
import {ALIASES, NUMBERED} from './aliases.js';
import {indexHeadings, listHeadingKeys} from './headingKeys.js';

export const COLUMNS = Object.keys(headings);

const getLookup = once(() =>
  indexHeadings(
    Object.entries(ALIASES)
      .concat(COLUMNS.filter(it => !ALIASES[it]).map(it => [it, '']))
      .map(([column, aliases]) => [
        [headings[column] ?? '', ...aliases.split(',')]
          .filter(Boolean)
          .flatMap(name =>
            NUMBERED.includes(column) ? [name, `${name} #`] : name,
          ),
        {column},
      ]),
  ),
);

/** A list with a company column leaves it blank for a homeowner, whose name is in another. */
function settleNames({company, ...matched}) {
  if (matched.customer !== undefined) {
    return matched;
  }
  const {fullName, ...others} = matched;
  if (company === undefined) {
    return fullName === undefined ? matched : {...others, customer: fullName};
  }
  const person = fullName ?? matched.contactName;
  const hasPerson = person !== undefined && matched.lastName === undefined;
  return {...matched, customer: company, ...(hasPerson && {fullName: person})};
}

/** The place of each column that a row of headings has. */
export function matchColumns(cells) {
  const keysByPlace = cells.map(cell => (cell ? listHeadingKeys(cell) : []));
  const addresses = findAddressColumns(keysByPlace);
  const taken = new Set(addresses.map(it => it.place));
  const others = keysByPlace
    .map((keys, place) => ({...getLookup()(keys), place}))
    .filter(({column, place}) => column && !taken.has(place));
  const matched = {};
  for (const {column, place} of sortBy([...addresses, ...others], 'rank')) {
    matched[column] ??= place;
  }
  return settleNames(matched);
}

const SAMPLE_ROWS = 200;

/** `matchColumns`, where a heading with two meanings is settled by the cells under it. */
export function matchTable(table) {
  const matched = matchColumns(table.headings);
  function mostlyHolds(column, test) {
    const texts = table.rows
      .slice(0, SAMPLE_ROWS)
      .map(({cells}) => cells[matched[column]]?.trim())
      .filter(Boolean);
    return texts.filter(test).length > texts.length / 2;
  }
  if (
    mostlyHolds('status', text => /^[pf]/i.test(text) && readResultCell(text))
  ) {
    matched.lastResult ??= matched.status;
    delete matched.status;
  }
  if (mostlyHolds('address2', text => /^(psid?|kpa|mm|in|inch)$/i.test(text))) {
    delete matched.address2;
  }
  return matched;
}

/** The columns without which no row can be imported, as far as they are not matched. */
export const listMissingColumns = columns =>
  [['customer', 'fullName', 'lastName', 'firstName'], ['serial'], ['type']]
    .filter(choices => !choices.some(it => Number.isInteger(columns[it])))
    .map(([column]) => column);
