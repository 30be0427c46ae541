import {emailRequestSchema} from 'domain/index';
import {edit} from 'services/records/edits';
import {readRecord, readRecords} from 'services/records/reads';
import {storeAnswers} from './answers';
import {OUTBOX} from './unsent';

// A send waits in `unsent` as a queued record, so it survives a restart. Its id
// and attempt number make a repeated request harmless.

export const queueEmail = (db, reportId, request) =>
  edit(db, () => [
    {
      type: 'emailSend',
      record: {
        ...request,
        reportId,
        status: 'queued',
        delivered: [],
        error: null,
        requestedAt: new Date().toISOString(),
        sentAt: null,
      },
    },
  ]);

const changeSend = (db, id, change) =>
  edit(db, async () => {
    const send = await readRecord(db, 'emailSend', id);
    return [{type: 'emailSend', record: {...send, ...change(send)}}];
  });

export const retryEmail = (db, id) =>
  changeSend(db, id, ({attempt}) => ({
    status: 'queued',
    error: null,
    attempt: attempt + 1,
  }));

/** A report's sends, the newest first. */
export async function readSends(db, reportId) {
  const sends = await readRecords(db, 'emailSend', 'AND reportId = ?', [
    reportId,
  ]);
  return sends.sort((one, other) =>
    one.requestedAt < other.requestedAt ? 1 : -1,
  );
}

/** Refusals that waiting will not cure. The tester sees them, with Retry. */
const FINAL = [400, 404, 429];

/** Asks the server for each queued send whose report it has. */
export async function sendOutbox({db, api}) {
  const rows = await db.select(
    `SELECT type, u.id, u.changeId, s.body FROM unsent u CROSS JOIN emailSends s ON s.id = u.id
    WHERE position = ${OUTBOX} AND s.reportId NOT IN (SELECT id FROM unsent WHERE type = 'report')
    ORDER BY s.updatedAt`,
  );
  for (const row of rows) {
    const send = JSON.parse(row.body);
    try {
      const {version} = await api.emailReport(
        send.reportId,
        emailRequestSchema.parse(send),
      );
      await storeAnswers(db, [row], [{status: 200, version}]);
    } catch (error) {
      if (!FINAL.includes(error.status)) {
        throw error;
      }
      await changeSend(db, send.id, () => ({
        status: 'failed',
        error: error.message,
      }));
    }
  }
}
