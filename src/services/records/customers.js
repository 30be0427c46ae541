import {toNameKey} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {bodyOf, readRecords} from './reads';
import {customerSearch} from './search';
import {NO_DUE_DATE} from './tables/standing';

/** A page of customers by name, each with its device count and soonest due date. */
export async function listCustomers(db, {search = '', page}) {
  const match = customerSearch(search);
  const devices = `FROM sites s CROSS JOIN devices d ON d.siteId = s.id
    WHERE s.customerId = c.id AND +d.listed = 1`;
  const rows = await db.select(
    `SELECT c.body, (SELECT count(*) ${devices}) AS deviceCount,
      (SELECT nullif(min(dueKey), '${NO_DUE_DATE}') ${devices}) AS nextDue
    FROM (SELECT id FROM customers WHERE deleted = 0 ${match.sql}
      ORDER BY sortKey, id ${pageClause(page)}) p
    CROSS JOIN customers c ON c.id = p.id ORDER BY c.sortKey, c.id`,
    match.params,
  );
  return rows.map(({body, ...counts}) => ({...bodyOf({body}), ...counts}));
}

/** Other customers whose name differs only in case, punctuation or "Inc". */
export async function findLikeCustomers(db, {id, name}) {
  const key = toNameKey(name);
  return key
    ? readRecords(db, 'customer', 'AND nameKey = ? AND id != ? LIMIT 3', [
        key,
        id,
      ])
    : [];
}
