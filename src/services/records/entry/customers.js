import {formatAddress, toNameKey} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {edit} from 'services/storage/edits';
import {parseBody} from 'services/storage/reads';
import {customerSearch, siteRanking} from 'services/records/search/search';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';

/**
 * Customers as lists show them, by name: each with its counts, its soonest due
 * date, and the `site` that fits `search` best. `match` and `limit` choose them.
 */
export async function readListedCustomers(db, {search, match, limit}) {
  const ranking = siteRanking(search);
  const sites = 'FROM sites WHERE customerId = c.id AND deleted = 0';
  const devices = `FROM sites s CROSS JOIN devices d ON d.siteId = s.id
    WHERE s.customerId = c.id AND +d.listed = 1`;
  const rows = await db.select(
    `SELECT c.body, (SELECT count(*) ${sites}) AS siteCount,
      (SELECT body ${sites} ORDER BY ${ranking.sql}, sortKey, id LIMIT 1) AS site,
      (SELECT count(*) ${devices}) AS deviceCount,
      (SELECT nullif(min(dueKey), '${NO_DUE_DATE}') ${devices}) AS nextDue
    FROM (SELECT id FROM customers WHERE deleted = 0 ${match.sql}
      ORDER BY sortKey, id ${limit}) p
    CROSS JOIN customers c ON c.id = p.id ORDER BY c.sortKey, c.id`,
    [...ranking.params, ...match.params],
  );
  return rows.map(({body, site, ...counts}) => ({
    ...parseBody({body}),
    ...counts,
    site: site ? JSON.parse(site) : null,
  }));
}

/** A page of the customers that `search` finds, without the one whose id is `except`. */
export async function listCustomers(db, {search = '', except = '', page}) {
  const {sql, params} = await customerSearch(db, search);
  return readListedCustomers(db, {
    search,
    match: {sql: `AND id != ? ${sql}`, params: [except, ...params]},
    limit: pageClause(page),
  });
}

/** Other customers whose name differs only in case, punctuation or "Inc". */
export async function findSimilarCustomers(db, {id, name}) {
  const key = toNameKey(name);
  return key
    ? readListedCustomers(db, {
        search: '',
        match: {
          sql: 'AND id IN (SELECT id FROM customers WHERE nameKey = ?) AND id != ?',
          params: [key, id],
        },
        limit: 'LIMIT 3',
      })
    : [];
}

/** Stores a new customer with a site and a device, all or none. They are billed at the site. */
export const addCustomerWithDevice = (db, {customer, site, device}) =>
  edit(db, () => [
    {type: 'customer', record: {...customer, address: formatAddress(site)}},
    {type: 'site', record: site},
    {type: 'device', record: device},
  ]);
