import groupBy from 'lodash/groupBy';
import intersectionBy from 'lodash/intersectionBy';
import last from 'lodash/last';
import pick from 'lodash/pick';
import {changeSends} from 'services/records/sending';
import {storeAnswers} from './answers';
import {OUTBOX} from './unsent';

/** Refusals that waiting will not cure. The tester sees them, with Retry. */
const FINAL = [400, 404, 429];

async function requestEmail({db, api}, rows) {
  const sends = rows.map(row => JSON.parse(row.body));
  const [first, ...others] = sends;
  try {
    const {version, alongside = []} = await api.emailReport(first.reportId, {
      ...pick(first, ['id', 'recipients', 'message', 'attempt', 'batchId']),
      requestId: last(first.requestIds),
      alongside: others.map(send => pick(send, ['id', 'reportId'])),
    });
    const results = [version, ...alongside].map(each => ({
      status: 200,
      version: each,
    }));
    await storeAnswers(db, rows, results);
  } catch (error) {
    if (!FINAL.includes(error.status)) {
      throw error;
    }
    await changeSends(db, first, 'queued', () => ({
      status: 'failed',
      error: error.message,
    }));
  }
}

const readWaiting = db =>
  db.select(
    `SELECT type, u.id, u.changeId, s.emailId, s.body
    FROM unsent u CROSS JOIN emailSends s ON s.id = u.id
    WHERE position = ${OUTBOX} AND s.reportId NOT IN (SELECT id FROM unsent WHERE type = 'report')
    ORDER BY s.updatedAt, s.rowid`,
  );

/**
 * Asks the server for each waiting email, with those of its reports that the
 * server has. Emails wait here until the tester's own address is confirmed.
 * False if there was none to ask for.
 */
export async function sendOutbox(context) {
  const {db, api} = context;
  const emails = Object.values(groupBy(await readWaiting(db), 'emailId'));
  if (emails.length === 0) {
    return false;
  }
  const {account, canMail} = await api.readSession();
  if (canMail && !account.verified) {
    return false;
  }
  for (const rows of emails) {
    // The tester may have cancelled it, or withdrawn a report of it, while those before it went.
    const unsent = await db.select(
      `SELECT id, changeId FROM unsent WHERE position = ${OUTBOX}`,
    );
    const waiting = intersectionBy(
      rows,
      unsent,
      row => `${row.id} ${row.changeId}`,
    );
    if (waiting.length > 0) {
      await requestEmail(context, waiting);
    }
  }
  return true;
}

/** What a queued send is waiting for: a refused 'report', a 'connection' or the 'mailServer'. */
export async function readHoldUp(db, {id, reportId}) {
  const rows = await db.select(
    'SELECT id, problem FROM unsent WHERE id IN (?, ?)',
    [id, reportId],
  );
  if (!rows.some(row => row.id === id)) {
    return 'mailServer';
  }
  return rows.some(row => row.problem) ? 'report' : 'connection';
}
