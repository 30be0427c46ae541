import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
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

/** `matchColumns`, but for a "Unit" that holds a unit of measure, as in our export of reports. */
export function matchTable({headings: cells, rows}) {
  const {address2, ...others} = matchColumns(cells);
  const isMeasure = rows.some(row =>
    /^(psid?|kpa|mm|inch)$/i.test(row.cells[address2]),
  );
  return isMeasure ? others : {...others, address2};
}

/** The columns without which no row can be imported, as far as they are not matched. */
export const listMissingColumns = columns =>
  [['customer', 'fullName', 'lastName', 'firstName'], ['serial'], ['type']]
    .filter(choices => !choices.some(it => Number.isInteger(columns[it])))
    .map(([column]) => column);
