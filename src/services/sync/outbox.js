import groupBy from 'lodash/groupBy';
import last from 'lodash/last';
import pick from 'lodash/pick';
import {selectForAll} from 'services/database/sql';
import {changeSends} from 'services/records/sending/sending';
import {storeAnswers} from './answers';
import {OUTBOX} from 'services/storage/unsent';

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

const WAITING = `FROM unsent u CROSS JOIN emailSends s ON s.id = u.id
  WHERE position = ${OUTBOX} AND s.reportId NOT IN (SELECT id FROM unsent WHERE type = 'report')`;

const OLDEST_FIRST = 'ORDER BY s.updatedAt, s.rowid';

/**
 * Asks the server for each waiting email, with those of its reports that the
 * server has. Emails wait here until the tester's own address is confirmed.
 * False if there was none to ask for.
 */
export async function sendOutbox(context) {
  const {db, api} = context;
  const sends = await db.select(
    `SELECT s.id, s.emailId ${WAITING} ${OLDEST_FIRST}`,
  );
  if (sends.length === 0) {
    return false;
  }
  const {account, canMail} = await api.readSession();
  if (canMail && !account.verified) {
    return false;
  }
  for (const ofEmail of Object.values(groupBy(sends, 'emailId'))) {
    // Read only now: it may have been cancelled while those before it went.
    const rows = await selectForAll(
      db,
      `SELECT type, u.id, u.changeId, s.body ${WAITING} AND u.id IN (?) ${OLDEST_FIRST}`,
      ofEmail.map(send => send.id),
    );
    if (rows.length > 0) {
      await requestEmail(context, rows);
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
