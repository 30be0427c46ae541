import {
  fold,
  splitAddress,
  toAddressKey,
  toNameKey,
  toNameWordsKey,
  toPhoneKey,
  toSearchKey,
} from 'domain/index';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {PAGE_SIZE} from 'services/database/sql';
import {readListedCustomers} from 'services/records/entry/customers';
import {readDistinctPairs} from './distinctPairs';

const SHOWN = 3;

/** More customers than this with one phone, email or address have one property manager, or one building. */
const MAX_ALIKE = 5;

/** The columns of `customers` in which two can be alike, each with the reason that is shown. */
const REASONS = {
  nameKey: 'name',
  nameWordsKey: 'name',
  phoneKey: 'phone',
  otherPhoneKey: 'phone',
  emailKey: 'email',
};

const sortReasons = reasons =>
  ['name', 'address', 'phone', 'email'].filter(it => reasons.includes(it));

const forEachColumn = select =>
  Object.entries(REASONS).map(select).join(' UNION ALL ');

async function readCustomersById(db, ids) {
  const match = {sql: `AND id IN (${ids.map(() => '?')})`, params: ids};
  return keyBy(
    await readListedCustomers(db, {search: '', match, limit: ''}),
    'id',
  );
}

/**
 * The first few other customers who share this one's name, phone number or email address, or
 * have a site at the address of `site`, or else at this one's billing address. Each has its
 * `reasons`, and the most alike is first.
 */
export async function findSimilarCustomers(db, customer, site) {
  const {id, name, phone = '', otherPhone = '', email} = customer;
  const keys = {
    name: [toNameKey(name), toNameWordsKey(name)],
    phone: [phone, otherPhone].map(toPhoneKey),
    email: [fold(email ?? '')],
  };
  const {address, city} = site ?? splitAddress(customer.address ?? '');
  const town = toSearchKey(city);
  const distinct = (await readDistinctPairs(db)).filter(it => it.includes(id));
  const alike = await db.select(
    `SELECT id, group_concat(DISTINCT reason) AS reasons FROM (
      ${forEachColumn(
        ([column, reason]) => `SELECT id, '${reason}' AS reason FROM customers
        WHERE ${column} IN (${keys[reason].map(() => "nullif(?, '')")}) AND +deleted = 0`,
      )}
      UNION ALL SELECT customerId, 'address' FROM sites
      WHERE addressKey = nullif(?, '') AND deleted = 0 AND (? = '' OR townKey IN ('', ?)))
    WHERE id != ? GROUP BY id ORDER BY count(DISTINCT reason) DESC, id LIMIT ${SHOWN + distinct.length}`,
    [
      ...Object.values(REASONS).flatMap(reason => keys[reason]),
      ...[toAddressKey(address), town, town, id],
    ],
  );
  const rows = alike
    .filter(row => !distinct.some(pair => pair.includes(row.id)))
    .slice(0, SHOWN);
  const found = await readCustomersById(
    db,
    rows.map(row => row.id),
  );
  return rows.map(row => ({
    ...found[row.id],
    reasons: sortReasons(row.reasons.split(',')),
  }));
}

const CLUES = `${forEachColumn(
  ([column, reason]) => `SELECT id, '${reason}' AS reason, ${column} AS clue
  FROM customers WHERE +deleted = 0 AND ${column} != ''`,
)}
  UNION ALL SELECT customerId, 'address', addressKey || '|' || townKey
  FROM sites WHERE deleted = 0 AND addressKey != ''`;

/** Every pair among a few ids. Of many, each goes with the next, so that the work grows only with the list. */
function listPairs(ids) {
  const reach = ids.length > MAX_ALIKE ? 1 : MAX_ALIKE;
  return ids.flatMap((id, place) =>
    ids.slice(place + 1, place + 1 + reach).map(other => [id, other]),
  );
}

/** A page of the pairs of customers that are likely one, the most alike first. */
export async function listDuplicates(db, {page}) {
  const groups = await db.select(
    `SELECT reason, ids FROM (
      SELECT reason, group_concat(DISTINCT id) AS ids, min(id) AS firstId
      FROM (${CLUES}) GROUP BY clue, reason
      HAVING min(id) != max(id) AND (reason = 'name' OR count(DISTINCT id) <= ${MAX_ALIKE}))
    ORDER BY (SELECT sortKey FROM customers WHERE id = firstId), firstId`,
  );
  const pairs = new Map();
  for (const group of groups) {
    for (const ids of listPairs(group.ids.split(',').sort())) {
      const known = pairs.get(ids.join())?.reasons ?? [];
      pairs.set(ids.join(), {
        ids,
        reasons: sortReasons([...known, group.reason]),
      });
    }
  }
  (await readDistinctPairs(db)).forEach(ids => pairs.delete(ids.join()));
  const ranked = sortBy([...pairs.values()], pair => -pair.reasons.length);
  const shown = ranked.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE);
  const found = await readCustomersById(db, uniq(shown.flatMap(it => it.ids)));
  return shown.map(({ids, reasons}) => ({
    id: ids.join(),
    kept: found[ids[0]],
    other: found[ids[1]],
    reasons,
  }));
}
