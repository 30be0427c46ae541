import {formatAddress, toNameKey} from 'domain/index';
import {orderTerms} from 'services/database/sorting';
import {pageClause} from 'services/database/sql';
import {edit} from 'services/storage/edits';
import {parseBody} from 'services/storage/reads';
import {customerSearch, siteRanking} from 'services/records/search/search';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';

const SITES = 'FROM sites WHERE customerId = c.id AND deleted = 0';
const DEVICES = `FROM sites s CROSS JOIN devices d ON d.siteId = s.id
  WHERE s.customerId = c.id AND +d.listed = 1`;

const ORDERS = {
  name: [],
  sites: [`(SELECT count(*) ${SITES})`],
  devices: [`(SELECT count(*) ${DEVICES})`],
  due: [`(SELECT coalesce(min(dueKey), '${NO_DUE_DATE}') ${DEVICES})`],
};

/**
 * Customers as lists show them: each with its counts, its soonest due
 * date, and the `site` that fits `search` best. `match` and `limit` choose them.
 */
export async function readListedCustomers(
  db,
  {search, match, limit, sort = {by: 'name'}},
) {
  const ranking = siteRanking(search);
  const order = orderTerms(ORDERS, sort, ['c.sortKey', 'c.id']);
  const rows = await db.select(
    `SELECT c.body, (SELECT count(*) ${SITES}) AS siteCount,
      (SELECT body ${SITES} ORDER BY ${ranking.sql}, sortKey, id LIMIT 1) AS site,
      (SELECT count(*) ${DEVICES}) AS deviceCount,
      (SELECT nullif(min(dueKey), '${NO_DUE_DATE}') ${DEVICES}) AS nextDue
    FROM (SELECT id FROM customers c WHERE deleted = 0 ${match.sql}
      ORDER BY ${order} ${limit}) p
    CROSS JOIN customers c ON c.id = p.id ORDER BY ${order}`,
    [...ranking.params, ...match.params],
  );
  return rows.map(({body, site, ...counts}) => ({
    ...parseBody({body}),
    ...counts,
    site: site ? JSON.parse(site) : null,
  }));
}

/** A page of the customers that `search` finds, without the one whose id is `except`. */
export async function listCustomers(
  db,
  {search = '', except = '', sort, page},
) {
  const {sql, params} = await customerSearch(db, search);
  return readListedCustomers(db, {
    search,
    match: {sql: `AND id != ? ${sql}`, params: [except, ...params]},
    sort,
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
