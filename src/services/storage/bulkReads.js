import {parseVersion} from 'domain/index';
import keyBy from 'lodash/keyBy';
import {selectForAll} from 'services/database/sql';
import {parseBody} from './reads';
import {TABLES} from './tables/index';

export const PAGE_LIMIT = 'LIMIT 500';

/**
 * Runs `work` on a whole table a page at a time, so that the screen keeps
 * answering. `readAfter(id)` gives the next rows by id.
 */
export async function forEachPage(readAfter, work) {
  let page = await readAfter('');
  while (page.length > 0) {
    await work(page);
    page = await readAfter(page[page.length - 1].id);
  }
}

/** All that `convert` keeps of those pages. */
export async function readAllPages(readAfter, convert = page => page) {
  const all = [];
  await forEachPage(readAfter, async page =>
    all.push(...(await convert(page))),
  );
  return all;
}

/** Those of many records that are not deleted, by id. */
export async function readRecordsById(db, type, ids) {
  const rows = await selectForAll(
    db,
    `SELECT body FROM ${TABLES[type].name} WHERE id IN (?) AND +deleted = 0`,
    ids,
  );
  return keyBy(rows.map(parseBody), 'id');
}

export const VERSION_COLUMNS = 'updatedAt, changeId, deleted, clock, body';

/** The stored versions, tombstones too, that have one of `values` in a column. */
export async function readVersionsBy(db, type, column, values) {
  const rows = await selectForAll(
    db,
    `SELECT ${VERSION_COLUMNS} FROM ${TABLES[type].name} WHERE ${column} IN (?)`,
    values,
  );
  return rows.map(row => parseVersion({...row, type}));
}
