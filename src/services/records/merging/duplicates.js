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
import uniq from 'lodash/uniq';
import {pageClause} from 'services/database/sql';
import {readListedCustomers} from 'services/records/entry/customers';

const SHOWN = 3;

/** The columns of `customers` in which two can be alike, each with the reason that is shown. */
const REASONS = {
  nameKey: 'name',
  nameWordsKey: 'name',
  phoneKey: 'phone',
  otherPhoneKey: 'phone',
  emailKey: 'email',
};

const parseReasons = text =>
  ['name', 'address', 'phone', 'email'].filter(it => text.includes(it));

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
  const rows = await db.select(
    `SELECT id, group_concat(DISTINCT reason) AS reasons FROM (
      ${forEachColumn(
        ([column, reason]) => `SELECT id, '${reason}' AS reason FROM customers
        WHERE ${column} IN (${keys[reason].map(() => "nullif(?, '')")}) AND +deleted = 0`,
      )}
      UNION ALL SELECT customerId, 'address' FROM sites
      WHERE addressKey = nullif(?, '') AND deleted = 0 AND (? = '' OR townKey IN ('', ?)))
    WHERE id != ? GROUP BY id ORDER BY count(DISTINCT reason) DESC, id LIMIT ${SHOWN}`,
    [
      ...Object.values(REASONS).flatMap(reason => keys[reason]),
      ...[toAddressKey(address), town, town, id],
    ],
  );
  const found = await readCustomersById(
    db,
    rows.map(row => row.id),
  );
  return rows.map(row => ({
    ...found[row.id],
    reasons: parseReasons(row.reasons),
  }));
}

const CLUES = `${forEachColumn(
  ([column, reason]) => `SELECT id, '${reason}' AS reason, ${column} AS clue
  FROM customers WHERE +deleted = 0 AND ${column} != ''`,
)}
  UNION ALL SELECT customerId, 'address', addressKey || '|' || townKey
  FROM sites WHERE deleted = 0 AND addressKey != ''`;

/**
 * A page of the pairs of customers that are likely one, the most alike first. All who share a
 * clue give one pair, and the next once that is merged, so the work grows only with the list.
 */
export async function listDuplicates(db, {page}) {
  const rows = await db.select(
    `SELECT keptId, otherId, group_concat(DISTINCT reason) AS reasons
    FROM (SELECT reason, min(id) AS keptId, max(id) AS otherId FROM (${CLUES})
      GROUP BY clue, reason HAVING min(id) != max(id))
    GROUP BY keptId, otherId ORDER BY count(DISTINCT reason) DESC,
      (SELECT sortKey FROM customers WHERE id = keptId), otherId ${pageClause(page)}`,
  );
  const found = await readCustomersById(
    db,
    uniq(rows.flatMap(row => [row.keptId, row.otherId])),
  );
  return rows.map(({keptId, otherId, reasons}) => ({
    id: `${keptId} ${otherId}`,
    kept: found[keptId],
    other: found[otherId],
    reasons: parseReasons(reasons),
  }));
}
