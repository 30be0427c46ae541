import keyBy from 'lodash/keyBy';
import {selectForAll} from 'services/database/sql';
import {parseBody} from './reads';
import {TABLES} from './tables/index';

export const PAGE_LIMIT = 'LIMIT 500';

/**
 * Reads a whole table a page at a time, so that the screen keeps answering.
 * `readAfter(id)` gives the next rows by id, and `convert` what to keep of them.
 */
export async function readAllPages(readAfter, convert = page => page) {
  const all = [];
  let page = await readAfter('');
  while (page.length > 0) {
    all.push(...(await convert(page)));
    page = await readAfter(page[page.length - 1].id);
  }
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
