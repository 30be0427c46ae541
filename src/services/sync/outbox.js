import {
  askedNoticeSchema,
  askedSchema,
  envelopeSchema,
  MAX_NOTICES_A_REQUEST,
} from 'domain/index';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import last from 'lodash/last';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import {forAll, selectForAll, selectValue} from 'services/database/sql';
import {edit} from 'services/storage/edits';
import {parseBody} from 'services/storage/reads';
import {storeAnswers} from './answers';
import {pushAll} from './push';
import {OUTBOX} from 'services/storage/unsent';

/** Refusals that waiting will not cure. The tester sees them, with Retry. */
const FINAL = [400, 404, 429];

const pickFields = (send, schema) => pick(send, Object.keys(schema.shape));

/** Resolves with the server's version of each send. */
async function askServer(api, rows) {
  const sends = rows.map(parseBody);
  const [first, ...others] = sends;
  if (first.notice) {
    const {versions} = await api.sendNotices(
      sends.map(send => ({
        ...pickFields(send, askedNoticeSchema),
        requestId: last(send.requestIds),
      })),
    );
    return versions;
  }
  const {version, alongside = []} = await api.emailReport(first.reportId, {
    ...pickFields(first, askedSchema),
    ...pickFields(first, envelopeSchema),
    // What 0.1.0 left waiting has no request of its own.
    requestId: last(first.requestIds) ?? rows[0].changeId,
    alongside: others.map(send => pickFields(send, askedSchema)),
  });
  return [version, ...alongside];
}

async function requestEmail({db, api}, rows) {
  try {
    const versions = await askServer(api, rows);
    const results = versions.map(version => ({status: 200, version}));
    await storeAnswers(db, rows, results);
  } catch (error) {
    if (!FINAL.includes(error.status)) {
      throw error;
    }
    await edit(db, () =>
      rows.map(row => ({
        type: row.type,
        record: {...parseBody(row), status: 'failed', error: error.message},
      })),
    );
  }
}

const WAITING = `FROM unsent u CROSS JOIN emailSends s ON s.id = u.id
  WHERE position = ${OUTBOX} AND ifnull(s.reportId, '') NOT IN (SELECT id FROM unsent WHERE type = 'report')`;

const OLDEST_FIRST = 'ORDER BY s.updatedAt, s.rowid';

/** The rows of those sends that have not been cancelled. From here on it is too late to. */
const handOver = (db, ids) =>
  db.exclusively(async () => {
    await db.batch(
      forAll(
        `UPDATE unsent SET requested = 1 WHERE +position = ${OUTBOX} AND id IN (?)`,
        ids,
      ),
    );
    return selectForAll(
      db,
      `SELECT type, u.id, u.changeId, s.body ${WAITING} AND u.id IN (?) ${OLDEST_FIRST}`,
      ids,
    );
  });

/**
 * Asks the server for each waiting email, with those of its reports that the
 * server has, and then for the due notices. Emails wait here until the tester's own
 * address is confirmed. False if there was none to ask for.
 */
export async function sendOutbox(context) {
  const {db, api} = context;
  const sends = await db.select(
    `SELECT s.id, s.emailId, s.reportId ${WAITING} ${OLDEST_FIRST}`,
  );
  if (sends.length === 0) {
    return false;
  }
  const {account, canMail} = await api.readSession();
  if (canMail && !account.verified) {
    return false;
  }
  const [reports, notices] = partition(sends, 'reportId');
  for (const ofRequest of [
    ...Object.values(groupBy(reports, 'emailId')),
    ...chunk(notices, MAX_NOTICES_A_REQUEST),
  ]) {
    // The tester may have fixed an address while the emails before this one went.
    await pushAll(context);
    const rows = await handOver(
      db,
      ofRequest.map(send => send.id),
    );
    if (rows.length > 0) {
      await requestEmail(context, rows);
    }
  }
  return true;
}

const HOLD_UP = `CASE WHEN u.id IS NULL AND s.overLimit THEN 'limit'
  WHEN u.id IS NULL THEN 'mailServer' WHEN u.requested THEN 'answer'
  WHEN EXISTS (SELECT 1 FROM unsent WHERE id = s.reportId AND type = 'report' AND problem IS NOT NULL)
  THEN 'report' ELSE 'connection' END`;

const QUEUED =
  "FROM emailSends s LEFT JOIN unsent u ON u.id = s.id WHERE s.status = 'queued'";

/**
 * What a queued send is waiting for: a refused 'report', a 'connection', the
 * server's 'answer', the next day's 'limit' or the 'mailServer'. Null if it no longer waits.
 */
export const readHoldUp = (db, {id}) =>
  selectValue(db, `SELECT ${HOLD_UP} ${QUEUED} AND s.id = ?`, [id]);

/** Each `holdUp` with the `count` of emails that wait for it. */
export const countHoldUps = db =>
  db.select(
    `SELECT ${HOLD_UP} AS holdUp, count(DISTINCT emailId) AS count ${QUEUED} GROUP BY 1`,
  );
