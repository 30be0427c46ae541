import {MERGEABLE_TYPES, TYPE_NAMES} from 'domain/index';
import {forAll, replaceRows} from 'services/database/sql';
import {TABLES} from './tables/index';
import {FROM_CONFLICTS} from './twins';

// The `unsent` table has a row for each record that the server has yet to take.
// A row leaves only when the server answers for that very change.

const LAST = 3 * TYPE_NAMES.length;

/** An email goes to an endpoint of its own, after everything else. */
export const OUTBOX = 100;

/**
 * Parents go before children, and then deleted children before deleted parents.
 * A merged record goes after the kept one, and before the reports that still name it.
 */
function getPosition({type, record, deleted}) {
  if (type === 'emailSend' && record.status === 'queued') {
    return OUTBOX;
  }
  const rank = TYPE_NAMES.indexOf(type);
  if (record.mergedInto) {
    return 2 * rank + 1;
  }
  return deleted ? LAST - rank : 2 * rank;
}

export const queueStatements = versions =>
  replaceRows(
    'unsent',
    versions.map(version => ({
      type: version.type,
      id: version.record.id,
      changeId: version.changeId,
      position: getPosition(version),
    })),
  );

export const settleStatements = (type, ids) =>
  forAll(`DELETE FROM unsent WHERE type = '${type}' AND id IN (?)`, ids);

/** The SQL for `getPosition` a row of a type's table. */
function positionSql(type) {
  const at = (deleted, record = {}) => getPosition({type, deleted, record});
  const live =
    type === 'emailSend'
      ? `CASE status WHEN 'queued' THEN ${OUTBOX} ELSE ${at(false)} END`
      : at(false);
  const merged = MERGEABLE_TYPES.includes(type)
    ? `WHEN mergedInto > '' THEN ${at(true, {mergedInto: true})}`
    : '';
  return `CASE ${merged} WHEN deleted THEN ${at(true)} ELSE ${live} END`;
}

/** The statements that queue every record again, for a server that was restored. */
export const requeueStatements = () =>
  TYPE_NAMES.map(type => [
    `INSERT OR REPLACE INTO unsent (type, id, changeId, position)
    SELECT '${type}', id, changeId, ${positionSql(type)} FROM ${TABLES[type].name}`,
    [],
  ]);

/** The statements that put the queue in order, for a release with other record types. */
export const reorderStatements = () =>
  TYPE_NAMES.map(type => [
    `UPDATE unsent SET position = (SELECT ${positionSql(type)} FROM ${TABLES[type].name} r
      WHERE r.id = unsent.id) WHERE type = '${type}'`,
    [],
  ]);

/** All that waits for the tester, each with its `kind` and its cause. `dismissedSends` holds only what was dismissed before 0.3.0. */
export const PROBLEMS = `
  SELECT 'refused' AS kind, type, id, problem, position FROM unsent WHERE problem IS NOT NULL
  UNION ALL SELECT 'conflict', 'report', min(reportId), message, -2 ${FROM_CONFLICTS}
  UNION ALL SELECT 'failedSend', 'emailSend', min(id), NULL, -1 FROM emailSends
    WHERE status = 'failed' AND (failureKind IS NULL OR failureKind = 'mayHaveArrived')
    AND NOT EXISTS (SELECT 1 FROM reports WHERE id = reportId
      AND coalesce(state != reportState, state = 'replaced'))
    AND dismissed = 0 AND changeId NOT IN (SELECT changeId FROM dismissedSends) GROUP BY emailId`;

/** To the tester, a report and the deletion of its draft are one change. */
const IS_COMPLETED_DRAFT = `(position = ${getPosition({type: 'report', record: {}, deleted: true})}
  AND id IN (SELECT draftId FROM unsent u CROSS JOIN reports r ON r.id = u.id WHERE draftId NOT NULL))`;

/**
 * `pending` waits its turn, `attention` waits for the tester, `sending` for a
 * mail server. `changes` and `emails` are what only this phone holds.
 */
export async function readSyncCounts(db) {
  const [{refused, ...counts}] = await db.select(
    `SELECT (SELECT count(*) FROM unsent WHERE position < ${OUTBOX} AND NOT ${IS_COMPLETED_DRAFT}) AS changes,
      (SELECT count(*) FROM unsent WHERE problem IS NOT NULL) AS refused,
      (SELECT count(DISTINCT emailId) FROM unsent u CROSS JOIN emailSends s ON s.id = u.id
        WHERE position = ${OUTBOX}) AS emails,
      (SELECT count(DISTINCT emailId) FROM emailSends WHERE status = 'queued') AS sending,
      count(*) AS attention, total(kind = 'failedSend') AS failedEmails
    FROM (${PROBLEMS})`,
  );
  return {...counts, pending: counts.changes - refused + counts.emails};
}
