import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import {headings} from '../wording.js';
import {findAddressColumns} from './addressColumns.js';
import {indexHeadings, listHeadingKeys} from './headingKeys.js';
import {COLUMN_TABLE} from './table.js';

const COMPANY_HEADINGS =
  'business name, business, company name, company, organisation, organization';

const getLookup = once(() =>
  indexHeadings([
    [COMPANY_HEADINGS.split(','), {column: 'company'}],
    ...Object.values(COLUMN_TABLE).map(({name, also = '', numbered}) => [
      [headings[name], ...also.split(',')]
        .filter(Boolean)
        .flatMap(heading => (numbered ? [heading, `${heading} #`] : heading)),
      {column: name},
    ]),
  ]),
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
    const isSecondPhone = column === 'phone' && 'phone' in matched;
    matched[isSecondPhone ? 'otherPhone' : column] ??= place;
  }
  const {retestBy, ...rest} = matched;
  // A list with no other due column means the yearly test by "Retest by".
  const isYearly = retestBy !== undefined && rest.nextDue === undefined;
  return settleNames(isYearly ? {...rest, nextDue: retestBy} : matched);
}

/** The columns without which no row can be imported, as far as they are not matched. */
export const listMissingColumns = columns =>
  [['customer', 'fullName', 'lastName', 'firstName'], ['serial'], ['type']]
    .filter(choices => !choices.some(it => Number.isInteger(columns[it])))
    .map(([column]) => column);
