import {MAX_REQUEST_IDS, planEmails} from 'domain/index';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import {readDeliveries} from './deliveries';
import {edit} from './edits';
import {readFirst, readRecords} from './reads';

// A send waits in `unsent` as a queued record, so it survives a restart. Its id
// and its request's make a repeated request harmless.

const makeSend = (reportId, fields) => ({
  type: 'emailSend',
  record: {
    id: newId(),
    requestIds: [newId()],
    ...fields,
    reportId,
    status: 'queued',
    delivered: [],
    error: null,
    requestedAt: new Date().toISOString(),
    sentAt: null,
  },
});

/** Queues one report. It is found by its completion, for sync may just have given it a new id. */
export const queueEmail = (db, {id, deviceId, completedAt}, request) =>
  edit(db, async () => {
    const report = await readFirst(
      db,
      'report',
      'AND deviceId = ? AND completedAt = ? ORDER BY id != ?',
      [deviceId, completedAt, id],
    );
    if (!report) {
      throw new Error(strings.gone.text);
    }
    return [makeSend(report.id, request)];
  });

/** Queues many reports for those of `roles` who do not have them. */
export const queueEmails = (db, reports, {roles, message}) =>
  edit(db, async () => {
    const items = await readDeliveries(db, reports);
    return roles
      .flatMap(role => planEmails(items, role))
      .flatMap(({address, reportIds}) => {
        const email = {
          batchId: newId(),
          requestIds: [newId()],
          recipients: [address],
          message,
        };
        return reportIds.map(reportId => makeSend(reportId, email));
      });
  });

/** Changes all the sends of the email that `send` is in, where they have this `status`. */
export const changeSends = (db, {id, batchId}, status, change) =>
  edit(db, async () => {
    const sends = await readRecords(
      db,
      'emailSend',
      "AND status = ? AND emailId = ? AND failureKind IS NOT 'superseded'",
      [status, batchId ?? id],
    );
    return sends.map(send => ({
      type: 'emailSend',
      record: {...send, ...change(send)},
    }));
  });

export function retryEmail(db, send) {
  const requestId = newId();
  return changeSends(db, send, 'failed', ({attempt, requestIds}) => ({
    status: 'queued',
    failureKind: null,
    error: null,
    attempt: attempt + 1,
    requestIds: [...requestIds, requestId].slice(-MAX_REQUEST_IDS),
  }));
}

export const CANCELLED = {
  status: 'failed',
  failureKind: 'cancelled',
  error: strings.email.statuses.cancelled,
};

export const cancelEmail = (db, send) =>
  changeSends(db, send, 'queued', () => CANCELLED);
