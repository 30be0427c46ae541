import {
  isOpenFailure,
  isRepeat,
  listChoices,
  planEmails,
  toAddressees,
  toNextTry,
} from 'domain/index';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import {edit} from 'services/storage/edits';
import {parseBody, readRecords} from 'services/storage/reads';
import {readDeliveries, readDelivery} from './deliveries';

// A send waits in `unsent` as a queued record, so it survives a restart. Its id
// and its request's make a repeated request harmless.

const toEdit = record => ({type: 'emailSend', record});

/** The edits that put one email in the outbox, given the fields of each of its sends. */
export function planQueuing(sends) {
  const batchId = sends.length > 1 ? newId() : null;
  const requestId = newId();
  const requestedAt = new Date().toISOString();
  return sends.map(({id = newId(), ...send}) =>
    toEdit(toNextTry({id, ...send, batchId, requestedAt}, requestId)),
  );
}

/** Only what this phone knows to be a repeat is sent `again`. */
const describeSend = (item, addressees) => ({
  reportId: item.report.id,
  reportState: item.state,
  recipients: addressees.map(it => it.address),
  addressees: addressees.map(it => ({
    ...it,
    again: isRepeat(it.address, item),
  })),
});

/** Queues one report. `seen` is its item as the tester saw it, where sync may have changed it since. */
export const queueEmail = (db, report, {id, recipients, message}, seen) =>
  edit(db, async () => {
    const item = await readDelivery(db, report.id);
    if (!item) {
      throw new Error(strings.gone.text);
    }
    const known = {...(seen ?? item), state: item.state};
    const addressees = toAddressees(recipients, listChoices(known));
    return planQueuing([{id, message, ...describeSend(known, addressees)}]);
  });

/** Queues many reports for those of some `groups` who are owed them. */
export const queueEmails = (db, reports, {groups, message}) =>
  edit(db, async () =>
    planEmails(await readDeliveries(db, reports), groups).flatMap(email =>
      planQueuing(
        email.map(({item, addressee, part}) => ({
          ...describeSend(item, [addressee]),
          message,
          part,
        })),
      ),
    ),
  );

/** Changes the sends that meet a condition, where they failed and may be tried again. */
const changeFailures = (db, condition, params, change) =>
  edit(db, async () => {
    const rows = await db.select(
      `SELECT body, (SELECT state FROM reports WHERE id = reportId) AS state
      FROM emailSends WHERE status = 'failed' AND ${condition}`,
      params,
    );
    return rows
      .filter(row => isOpenFailure(parseBody(row), row.state))
      .map(parseBody)
      .map(send => toEdit({...send, ...change(send)}));
  });

export function retrySends(db, condition, params) {
  const requestId = newId();
  return changeFailures(db, condition, params, send =>
    toNextTry(send, requestId),
  );
}

const inEmailOf = ({id, batchId}) => ['emailId = ?', [batchId ?? id]];

export const retryEmail = (db, send) => retrySends(db, ...inEmailOf(send));

export const dismissEmail = (db, send) =>
  changeFailures(db, ...inEmailOf(send), () => ({dismissed: true}));

export const CANCELLED = {status: 'failed', failureKind: 'cancelled'};

/** The sends that can still be stopped: the server has not been asked for them. */
const readStoppable = (db, condition, params) =>
  readRecords(
    db,
    'emailSend',
    `AND status = 'queued' AND ${condition} AND EXISTS (SELECT 1 FROM unsent u
      WHERE u.type = 'emailSend' AND u.id = emailSends.id AND u.requested IS NULL)`,
    params,
  );

const toCancelled = send => toEdit({...send, ...CANCELLED});

/** Stops a waiting email. False if it is too late. */
export async function cancelEmail(db, send) {
  const written = await edit(db, async () =>
    (await readStoppable(db, ...inEmailOf(send))).map(toCancelled),
  );
  return written.length > 0;
}

/** A report's sends that have not left this phone. */
export const listWaitingSends = (db, reportId) =>
  readStoppable(db, 'reportId = ?', [reportId]);

/** The edits that take a report out of the emails that wait, once it no longer counts. */
export const planCancelling = async (db, reportId) =>
  (await listWaitingSends(db, reportId)).map(toCancelled);
