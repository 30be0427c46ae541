import {pageClause} from 'services/database/sql';
import {readKeptRecord} from 'services/storage/merges';
import {parseBody} from 'services/storage/reads';
import {retrySends} from './sending';

// A due notice is a send with no report.

const IS_OPEN = `+reportId IS NULL AND status IN ('queued', 'failed') AND dismissed = 0
  AND (failureKind IS NULL OR failureKind = 'mayHaveArrived')`;

/** The notices that wait to go, or for the tester. */
export const readOpenNotices = async db =>
  (await db.select(`SELECT body FROM emailSends WHERE ${IS_OPEN}`)).map(
    parseBody,
  );

/** How many notices are `queued`, and how many have `failed` for certain. */
export async function countNotices(db) {
  const [counts] = await db.select(
    `SELECT total(status = 'queued') AS queued, total(status = 'failed' AND failureKind IS NULL) AS failed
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
