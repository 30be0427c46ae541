import {mayBeReportNumber, splitSearch} from 'domain/index';

// In a search's SQL, each ? is the word that is looked for.

const MAX_WORDS = 8;

/** A word that is in no more records than this is rare. */
const MAX_RARE = 100;

/** The longest word is likely the rarest, so it comes first. */
export const listWords = search =>
  splitSearch(search)
    .slice(0, MAX_WORDS)
    .sort((one, other) => other.length - one.length);

export const repeatFor = (sql, word) =>
  Array(sql.split('?').length - 1).fill(word);

// A number's second half is the start of the report's id, so both use an index.
export const selectByNumber = column => `
  SELECT ${column} FROM reports WHERE numberKey BETWEEN ? AND ? || 'z' UNION ALL
  SELECT ${column} FROM reports WHERE id BETWEEN ? AND ? || 'z' AND +numberKey IS NOT NULL`;

const selectOwners = condition =>
  `SELECT (SELECT customerId FROM sites WHERE id = siteId) FROM devices WHERE ${condition}`;

const OWNERS_BY_TEXT = `SELECT id FROM customers WHERE instr(searchText, ?)
  UNION ALL SELECT customerId FROM sites WHERE instr(searchText, ?)
  UNION ALL ${selectOwners('instr(searchText, ?)')}`;

const OWNERS_BY_NUMBER = selectOwners(`id IN (${selectByNumber('deviceId')})`);

async function readOwners(db, words) {
  for (const word of words) {
    const sql = `SELECT quote(id) AS id FROM (${OWNERS_BY_TEXT}
      ${mayBeReportNumber(word) ? `UNION ALL ${OWNERS_BY_NUMBER}` : ''}) LIMIT ${MAX_RARE + 1}`;
    const rows = await db.select(sql, repeatFor(sql, word));
    if (rows.length <= MAX_RARE) {
      return rows.map(row => row.id);
    }
  }
  return null;
}

const lastSearches = new WeakMap();

/**
 * The ids, as SQL, of the only customers that a search can concern; or null if
 * none of its words is rare. This is the one read of all the text that a search
 * needs, so the queries of one screen share it.
 */
export function findOwners(db, words) {
  const key = `${db.revision()} ${words}`;
  if (lastSearches.get(db)?.key !== key) {
    const owners = readOwners(db, words);
    lastSearches.set(db, {key, owners});
    owners.catch(() => lastSearches.delete(db));
  }
  return lastSearches.get(db).owners;
}
