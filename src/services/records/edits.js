import {
  explainIssue,
  inSlices,
  isLocked,
  keyOf,
  RECORD_TYPES,
} from 'domain/index';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import {readLink} from 'services/sync/link';
import {queueStatements} from 'services/sync/unsent';
import {readVersions, versionStatements} from './versions';

export class LockedError extends Error {}

function checked(type, record) {
  const {data, error} = RECORD_TYPES[type].schema.safeParse(record);
  if (error) {
    throw new Error(explainIssue(error));
  }
  return data;
}

/**
 * The statements that store edits (`{type, record, deleted}`) and queue them
 * for sync. Each is stamped by the server's clock as last seen, and always
 * later than the version that it edits.
 */
async function editStatements(db, edits) {
  const [stored, {clockOffset}] = await Promise.all([
    readVersions(
      db,
      edits.map(({type, record}) => ({type, id: record.id})),
    ),
    readLink(db),
  ]);
  const now = Date.now() + clockOffset;
  const changeId = newId();
  const versions = edits.map(({type, record, deleted = false}) => {
    const previous = stored.get(keyOf(type, record.id));
    if (previous && isLocked(type, previous.record)) {
      throw new LockedError(strings.report.locked);
    }
    const updatedAt = Math.max(now, (previous?.updatedAt ?? 0) + 1);
    return {type, record: checked(type, record), updatedAt, changeId, deleted};
  });
  return [
    ...(await versionStatements(db, versions)),
    ...queueStatements(versions),
  ];
}

/**
 * The one way in which the tester changes records. `plan` may read, and
 * returns the edits; no other write comes between. All are stored, or none.
 */
export const edit = (db, plan, {onProgress, ...news} = {}) =>
  db.exclusively(async () => {
    const statements = [];
    await inSlices(
      await plan(),
      async edits => statements.push(...(await editStatements(db, edits))),
      onProgress,
    );
    await db.batch(statements, {edited: true, ...news});
  });

export const saveRecord = (db, type, record) =>
  edit(db, () => [{type, record}]);
