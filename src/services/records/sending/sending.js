import {
  isOpenFailure,
  listCorrectedAddresses,
  MAX_REQUEST_IDS,
  planEmails,
} from 'domain/index';
import strings from 'localization/strings';
import isEqual from 'lodash/isEqual';
import {newId} from 'services/ids';
import {readDeliveries, readDelivery} from './deliveries';
import {edit} from 'services/storage/edits';
import {readFirst, readRecords} from 'services/storage/reads';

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

const makeBatch = (reportIds, {recipients, message}) => {
  const email = {
    batchId: reportIds.length > 1 ? newId() : null,
    requestIds: [newId()],
    recipients,
    message,
  };
  return reportIds.map(reportId => makeSend(reportId, email));
};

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
      .flatMap(({address, reportIds}) =>
        makeBatch(reportIds, {recipients: [address], message}),
      );
  });

/** The sends of the email that `send` is in, where they are still 'queued' or 'failed'. */
async function readEmailSends(db, {id, batchId}, status) {
  const sends = await readRecords(
    db,
    'emailSend',
    'AND status = ? AND emailId = ?',
    [status, batchId ?? id],
  );
  return status === 'failed' ? sends.filter(isOpenFailure) : sends;
}

/** Queues all of a failed email again, for the `recipients` that have taken its address's place. */
export const redirectEmail = (db, send, recipients) =>
  edit(db, async () => {
    const reportIds = [];
    for (const {id, reportId} of await readEmailSends(db, send, 'failed')) {
      const item = await readDelivery(db, reportId);
      const failed = item.sends.find(each => each.id === id);
      if (isEqual(listCorrectedAddresses(failed, item), recipients)) {
        reportIds.push(reportId);
      }
    }
    return makeBatch(reportIds, {recipients, message: send.message});
  });

const toEdit = (send, fields) => ({
  type: 'emailSend',
  record: {...send, ...fields},
});

/** Changes all the sends of the email that `send` is in, where they have this `status`. */
export const changeSends = (db, send, status, change) =>
  edit(db, async () =>
    (await readEmailSends(db, send, status)).map(each =>
      toEdit(each, change(each)),
    ),
  );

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

/** A report's sends that have not left this phone. */
export const listWaitingSends = (db, reportId) =>
  readRecords(
    db,
    'emailSend',
    `AND reportId = ? AND +status = 'queued'
    AND EXISTS (SELECT 1 FROM unsent u WHERE u.type = 'emailSend' AND u.id = emailSends.id)`,
    [reportId],
  );

/** The edits that take a report out of the emails that wait, once it no longer counts. */
export const planCancelling = async (db, reportId) =>
  (await listWaitingSends(db, reportId)).map(send => toEdit(send, CANCELLED));
