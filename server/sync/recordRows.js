import chunk from 'lodash/chunk.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import {getDefaults, RECORD_TYPES, SUMMARY_FIELDS} from '../../domain/index.js';

// The rows of the `records` table. Besides a version's own columns, each has the
// ids of its first two parents and, for a report, a `summary`.

/** A record is found by these when its parent is deleted. A third parent, such as a signature, has to be of a type that never is. */
export const PARENT_COLUMNS = ['parentId', 'otherParentId'];

const KEY_COLUMNS = ['accountId', 'type', 'id'];

const ROWS_A_STATEMENT = 100;

/** The columns that are copied from a version's record, as it is `placed` after any merge. */
export function copyColumns({type, record, placed = record}) {
  const [parentId = null, otherParentId = null] = Object.keys(
    RECORD_TYPES[type].parents,
  ).map(field => placed[field]);
  const summary =
    type === 'report' ? JSON.stringify(record, SUMMARY_FIELDS) : null;
  return {parentId, otherParentId, summary};
}

/** The records in rows of one type that are not deleted, with today's defaults. */
export function toRecords(type, rows) {
  const defaults = getDefaults(type);
  return rows
    .filter(row => !row.deleted)
    .map(row => ({...defaults, ...JSON.parse(row.body)}));
}

export const SUMMARY_COLUMNS = ['id', 'parentId', 'deleted', 'summary'];

/** The summaries in reports' rows that are not deleted. */
export const toSummaries = rows =>
  rows
    .filter(row => !row.deleted)
    .map(({id, parentId, summary}) =>
      Object.assign(JSON.parse(summary), {id, deviceId: parentId}),
    );

/** Inserts or replaces rows, which all have the same keys. */
export async function upsertRows(db, rows) {
  const fromNewRow = eb =>
    mapValues(omit(rows[0], KEY_COLUMNS), (value, name) =>
      eb.ref(`excluded.${name}`),
    );
  for (const part of chunk(rows, ROWS_A_STATEMENT)) {
    await db
      .insertInto('records')
      .values(part)
      .onConflict(conflict =>
        conflict.columns(KEY_COLUMNS).doUpdateSet(fromNewRow),
      )
      .execute();
  }
}
