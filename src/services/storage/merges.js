import {makeKeptIdFinder, MERGEABLE_TYPES} from 'domain/index';
import {readRecord} from './reads';
import {TABLES} from './tables/index';

const SELECT_MERGES = MERGEABLE_TYPES.map(
  type =>
    `SELECT id, mergedInto FROM ${TABLES[type].name} WHERE mergedInto > '' AND mergedInto != id`,
).join(' UNION ALL ');

/** A Map from each merged id to the one that it was merged into. Merges are made by hand, and so are few. */
export async function readMerges(db) {
  const rows = await db.select(SELECT_MERGES);
  return new Map(rows.map(row => [row.id, row.mergedInto]));
}

/**
 * Gives a function from an id to that of the record that now stands for it. It is needed
 * only for an id that is never rewritten, such as a completed report's `deviceId`.
 */
export const readKeptIds = async db => makeKeptIdFinder(await readMerges(db));

export const readKeptId = async (db, id) => (await readKeptIds(db))(id);

/** As `readRecord`, but for a merged record it gives the kept one. */
export const readKeptRecord = async (db, type, id) =>
  (await readRecord(db, type, id)) ??
  readRecord(db, type, id && (await readKeptId(db, id)));
