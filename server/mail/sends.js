import {randomUUID} from 'node:crypto';
import keyBy from 'lodash/keyBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  findRoles,
  getDefaults,
  isLocked,
  listUndelivered,
  MAX_REQUEST_IDS,
  nextUpdatedAt,
} from '../../domain/index.js';
import {checkRecipients} from '../accounts/mailAllowances.js';
import {Refusal} from '../refusal.js';
import {withAccountLock} from '../sync/accountLock.js';
import {errors} from '../wording.js';

// A send is a record like any other, so every phone learns how it went.

/** The versions of sends, by id. */
export async function readSends(store, ids) {
  const versions = await store.readVersions(
    ids.map(id => ({type: 'emailSend', id})),
  );
  return keyBy(
    versions.map(version => ({
      ...version,
      record: {...getDefaults('emailSend'), ...version.record},
    })),
    'record.id',
  );
}

export async function writeSends(store, records) {
  const previous = await readSends(
    store,
    records.map(({id}) => id),
  );
  await store.write(
    records.map(record => ({
      type: 'emailSend',
      record,
      updatedAt: nextUpdatedAt(previous[record.id], Date.now()),
      changeId: randomUUID(),
      deleted: false,
      source: 'server',
    })),
  );
}

/** Everyone who is still waiting for one of an email's sends. */
export const listWaiting = sends => uniq(sends.flatMap(listUndelivered));

export async function readParties(store, reportId) {
  const read = async (type, id) =>
    id ? (await store.readRecords(type, [id]))[0] : null;
  const report = await read('report', reportId);
  if (!report || !isLocked('report', report)) {
    throw new Refusal(404, errors.noReport);
  }
  const device = await read('device', report.deviceId);
  const site = await read('site', device.siteId);
  return {
    site,
    customer: await read('customer', site.customerId),
    authority: await read('authority', site.authorityId),
  };
}

function makeSend({id, reportId}, {recipients, message, batchId}, parties) {
  const distinct = uniqBy(recipients, address => address.toLowerCase());
  return {
    id,
    reportId,
    batchId: batchId ?? null,
    recipients: distinct,
    roles: findRoles(distinct, parties),
    message,
    attempt: 0,
    requestIds: [],
    delivered: [],
    requestedAt: new Date().toISOString(),
    sentAt: null,
  };
}

/** A phone that missed another's retry has the same attempt, but a request of its own. */
const isRetry = (previous, {requestId, attempt}) =>
  previous.status === 'failed' &&
  previous.failureKind !== 'superseded' &&
  (requestId
    ? !previous.requestIds.includes(requestId)
    : attempt > previous.attempt);

/** The send's next attempt, or nothing if the request has been dealt with. */
async function makeAttempt(store, item, request, previous) {
  const parties = await readParties(store, item.reportId);
  if (previous && previous.reportId !== item.reportId) {
    throw new Refusal(400, errors.sendOfAnother);
  }
  if (previous && !isRetry(previous, request)) {
    return [];
  }
  const send = previous ?? makeSend(item, request, parties);
  return {
    ...send,
    roles: send.roles ?? findRoles(send.recipients, parties),
    attempt: Math.max(request.attempt, send.attempt + 1),
    requestIds: [...send.requestIds, request.requestId]
      .filter(Boolean)
      .slice(-MAX_REQUEST_IDS),
    status: 'queued',
    failureKind: null,
    error: null,
  };
}

/** Queues an email, or a failed one's next attempt. Any other request changes nothing. */
export const queueEmail = (context, account, {items, ...request}) =>
  withAccountLock(context.db, account.id, async store => {
    const stored = await readSends(
      store,
      items.map(({id}) => id),
    );
    let sends = [];
    for (const item of uniqBy(items, 'id')) {
      sends = sends.concat(
        await makeAttempt(store, item, request, stored[item.id]?.record),
      );
    }
    if (sends.length === 0) {
      return;
    }
    const {configured} = context.mailer;
    if (!configured || !account.verified) {
      const error = configured ? errors.unverified : errors.noMail;
      await writeSends(
        store,
        sends.map(send => ({...send, status: 'failed', error})),
      );
      return;
    }
    const {db} = store;
    await checkRecipients({...context, db}, account, listWaiting(sends).length);
    await writeSends(store, sends);
    const [sendId, ...others] = sends.map(({id}) => id);
    await db
      .insertInto('mailQueue')
      .values({
        accountId: account.id,
        sendId,
        otherSendIds: JSON.stringify(others),
        leasedUntil: 0,
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
