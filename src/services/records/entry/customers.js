import {combineRecords, formatAddress, pairDuplicates} from 'domain/index';
import {orderTerms} from 'services/database/sorting';
import {pageClause, selectValue} from 'services/database/sql';
import {edit} from 'services/storage/edits';
import {parseBody, readRecord, readRecords} from 'services/storage/reads';
import {customerSearch, countMisses} from 'services/records/search/search';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';

const SITES = 'FROM sites WHERE customerId = c.id AND deleted = 0';
const DEVICES = `FROM sites s CROSS JOIN devices d ON d.siteId = s.id
  WHERE s.customerId = c.id AND +d.listed = 1`;

const ORDERS = {
  name: [],
  fit: ['misses', 'ownMisses'],
  sites: [`(SELECT count(*) ${SITES})`],
  devices: [`(SELECT count(*) ${DEVICES})`],
  due: [`(SELECT coalesce(min(dueKey), '${NO_DUE_DATE}') ${DEVICES})`],
};

/**
 * Customers as lists show them: each with its counts, its soonest due
 * date, and the `site` that fits `search` best. `match` and `limit` choose them.
 * With no `sort`, those that fit best come first, by their own text before their sites'.
 */
export async function readListedCustomers(db, {search, match, limit, sort}) {
  const siteMisses = countMisses(search, 'phrases');
  const misses = countMisses(
    search,
    "c.phrases || coalesce(group_concat(phrases), '')",
  );
  const ownMisses = countMisses(search, 'c.phrases');
  const by = search ? 'fit' : 'name';
  const order = orderTerms(ORDERS, sort ?? {by}, ['c.sortKey', 'c.id']);
  const rows = await db.select(
    `SELECT c.body, (SELECT count(*) ${SITES}) AS siteCount,
      (SELECT body ${SITES} ORDER BY ${siteMisses.sql}, sortKey, id LIMIT 1) AS site,
      (SELECT count(*) ${DEVICES}) AS deviceCount,
      (SELECT nullif(min(dueKey), '${NO_DUE_DATE}') ${DEVICES}) AS nextDue
    FROM (SELECT id, (SELECT ${misses.sql} ${SITES}) AS misses, ${ownMisses.sql} AS ownMisses
      FROM customers c WHERE deleted = 0 ${match.sql}
      ORDER BY ${order} ${limit}) p
    CROSS JOIN customers c ON c.id = p.id ORDER BY ${order}`,
    [
      ...siteMisses.params,
      ...misses.params,
      ...ownMisses.params,
      ...match.params,
    ],
  );
  return rows.map(({body, site, ...counts}) => ({
    ...parseBody({body}),
    ...counts,
    site: site ? JSON.parse(site) : null,
  }));
}

/** A page of the customers that `search` finds, without the one whose id is `except`. `former` keeps only, or no, former ones. */
export function listCustomers(
  db,
  {search = '', except = '', former, sort, page},
) {
  const {sql, params} = customerSearch(search);
  return readListedCustomers(db, {
    search,
    match: {
      sql: `${former === undefined ? '' : `AND former = ${Number(former)}`} AND id != ? ${sql}`,
      params: [except, ...params],
    },
    sort,
    limit: pageClause(page),
  });
}

export const hasCustomers = async db =>
  Boolean(
    await selectValue(db, 'SELECT 1 FROM customers WHERE deleted = 0 LIMIT 1'),
  );

export const hasFormerCustomers = async db =>
  Boolean(
    await selectValue(
      db,
      'SELECT 1 FROM customers WHERE deleted = 0 AND former LIMIT 1',
    ),
  );

/** A customer who is renamed is still found by the old name. */
export const saveCustomer = (db, customer, base) =>
  edit(db, async () => {
    const {name} = (await readRecord(db, 'customer', customer.id)) ?? customer;
    const isRenamed = ![name, base?.name].includes(customer.name);
    const {aliases} = isRenamed
      ? combineRecords('customer', customer, {...customer, name})
      : customer;
    return [{type: 'customer', record: {...customer, aliases}, base}];
  });

/**
 * Stores a customer with a site and a device, all or none. A new one is billed at the
 * site. For one who has a site at that address already, the device goes there.
 */
export const addCustomerWithDevice = (db, {customer, site, device}) =>
  edit(db, async () => {
    const sites = await readRecords(db, 'site', 'AND customerId = ?', [
      customer.id,
    ]);
    const [pair] = pairDuplicates('site', sites, [site]);
    const place = pair
      ? combineRecords('site', pair.kept, site)
      : {...site, customerId: customer.id};
    const address =
      customer.address || (sites.length > 0 ? '' : formatAddress(site));
    return [
      {type: 'customer', record: {...customer, address}},
      {type: 'site', record: place},
      {type: 'device', record: {...device, siteId: place.id}},
    ];
  });
