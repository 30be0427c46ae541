import {pageClause} from 'services/database/sql';
import {readKeptRecord} from 'services/storage/merges';
import {parseBody} from 'services/storage/reads';
import {cancelSends, retrySends} from './sending';

// A due notice is a send with no report.

const IS_NOTICE = '+reportId IS NULL';

const IS_OPEN = `${IS_NOTICE} AND status IN ('queued', 'failed') AND dismissed = 0
  AND (failureKind IS NULL OR failureKind = 'mayHaveArrived')`;

/** The notices that wait to go, or for the tester. Those that wait to go come last. */
export const readOpenNotices = async db =>
  (
    await db.select(
      `SELECT body FROM emailSends WHERE ${IS_OPEN} ORDER BY status`,
    )
  ).map(parseBody);

export const toRoundKey = ({id, dueOn}) => `${id} ${dueOn}`;

/** By `toRoundKey`, the state of the last of these sends to name a device. */
export const findNoticeStates = sends =>
  new Map(
    sends.flatMap(({notice, status, failureKind}) =>
      notice.devices.map(it => [toRoundKey(it), failureKind ?? status]),
    ),
  );

/** How many notices are `queued`, how many of those are `stoppable`, and how many have `failed` for certain. */
export async function countNotices(db) {
  const [counts] = await db.select(
    `SELECT total(status = 'queued') AS queued, total(status = 'failed' AND failureKind IS NULL) AS failed,
      total(status = 'queued' AND id IN (SELECT id FROM unsent WHERE requested IS NULL)) AS stoppable
    FROM emailSends WHERE ${IS_OPEN}`,
  );
  return counts;
}

/** A page of notices, each with its `customer`: the failed, the queued, and then the newest. */
export async function listNotices(db, {page}) {
  const rows = await db.select(
    `SELECT body FROM emailSends WHERE reportId IS NULL AND +deleted = 0
    ORDER BY CASE WHEN ${IS_OPEN} THEN status ELSE 'settled' END, updatedAt DESC, id ${pageClause(page)}`,
  );
  return Promise.all(
    rows.map(parseBody).map(async send => ({
      ...send,
      customer: await readKeptRecord(db, 'customer', send.notice.customerId),
    })),
  );
}

/** One that may have arrived is sent again only from its own row. */
export const retryNotices = db =>
  retrySends(db, `${IS_OPEN} AND failureKind IS NULL`);

export const cancelNotices = db => cancelSends(db, IS_NOTICE);
