import {pageClause} from 'services/database/sql';
import {listCustomers} from 'services/records/entry/customers';
import {listDevices, readListed} from 'services/records/entry/devices';
import {customerSearch, countMisses} from 'services/records/search/search';
import {parseBody, readFirst, readRecord} from 'services/storage/reads';
import {findSimilarCustomers} from './duplicates';

// Pages of the records to pick from for a move or a merge. Each leaves out the
// one whose id is `except`, and starts with those that are most like it.

export async function listSiteCandidates(db, {except, search, page}) {
  const match = customerSearch(search);
  const misses = countMisses(search, 'phrases');
  const shares = column =>
    `${column} = (SELECT ${column} FROM sites WHERE id = ?) DESC`;
  const rows = await db.select(
    `SELECT body, (SELECT body FROM customers WHERE id = customerId) AS customer
    FROM sites WHERE deleted = 0 AND id != ?
      AND customerId IN (SELECT id FROM customers WHERE deleted = 0 ${match.sql})
    ORDER BY ${misses.sql}, ${shares('addressKey')}, ${shares('customerId')}, sortKey, id
    ${pageClause(page)}`,
    [except, ...match.params, ...misses.params, except, except],
  );
  return rows.map(row => ({
    ...parseBody(row),
    customer: JSON.parse(row.customer),
  }));
}

/** Until there is a search, the list is only of the likely ones, if there are any. */
const likelyFirst = (readLikely, list) => async (db, filter) => {
  const likely = filter.search ? [] : await readLikely(db, filter.except);
  return likely.length > 0
    ? likely.map(record => ({...record, likely: true}))
    : list(db, filter);
};

export const listCustomerCandidates = likelyFirst(
  async (db, id) =>
    findSimilarCustomers(
      db,
      await readRecord(db, 'customer', id),
      await readFirst(db, 'site', 'AND customerId = ?', [id]),
    ),
  listCustomers,
);

export const listDeviceCandidates = likelyFirst(
  (db, id) =>
    readListed(
      db,
      `SELECT d.id, d.serialKey = o.serialKey AS same FROM devices o CROSS JOIN devices d
      WHERE o.id = ? AND (d.serialKey = o.serialKey OR d.siteId = o.siteId)
        AND d.id != o.id AND +d.deleted = 0 ORDER BY same DESC LIMIT 10`,
      [id],
      'p.same DESC, d.locationKey',
    ),
  listDevices,
);
