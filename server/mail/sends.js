import {randomUUID} from 'node:crypto';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import {
  getDefaults,
  listUndelivered,
  nextUpdatedAt,
  toNextTry,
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

export async function writeRecords(store, type, records) {
  const previous = keyBy(
    await store.readVersions(records.map(({id}) => ({type, id}))),
    'record.id',
  );
  await store.write(
    records.map(record => ({
      type,
      record,
      updatedAt: nextUpdatedAt(previous[record.id], Date.now()),
      changeId: randomUUID(),
      deleted: false,
      source: 'server',
    })),
  );
}

export const writeSends = (store, sends) =>
  writeRecords(store, 'emailSend', sends);

/** Everyone who is still waiting for one of an email's sends. */
export const listWaiting = sends => uniq(sends.flatMap(listUndelivered));

export const failSend = (send, error, failureKind = null) => ({
  ...send,
  status: 'failed',
  error,
  failureKind,
});

const isRetry = (previous, requestId) =>
  previous.status === 'failed' &&
  previous.failureKind !== 'superseded' &&
  Boolean(requestId) &&
  !previous.requestIds.includes(requestId);

/** The send's next try, or nothing if the request has been dealt with. */
function makeTry({requestId, ...asked}, previous) {
  if (previous && previous.reportId !== asked.reportId) {
    throw new Refusal(400, errors.sendOfAnother);
  }
  if (previous && !isRetry(previous, requestId)) {
    return [];
  }
  const requestedAt = new Date().toISOString();
  const send = previous ?? {...getDefaults('emailSend'), ...asked, requestedAt};
  return toNextTry(send, requestId);
}

/** Sends that no longer go to the same addresses part into emails of their own. */
async function addToQueue(context, account, sends) {
  const emails = Object.values(
    groupBy(sends, it => (it.notice ? it.id : listUndelivered(it))),
  );
  // Notices that are over the limit wait, where reports are refused.
  if (!sends[0].notice) {
    const count = sumBy(emails, email => listWaiting(email).length);
    await checkRecipients(context, account, count);
  }
  const rows = emails.map(([first, ...others]) => ({
    accountId: account.id,
    sendId: first.id,
    otherSendIds: JSON.stringify(others.map(({id}) => id)),
    leasedUntil: 0,
  }));
  await context.db
    .insertInto('mailQueue')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return rows.map(({accountId, sendId}) => ({accountId, sendId}));
}

function findObstacle({mailer}, account) {
  if (!mailer.configured) {
    return errors.noMail;
  }
  return account.verified ? null : errors.unverified;
}

/**
 * Queues the sends that are `asked` for, or with a new `requestId` the next try of those
 * that failed. Any other request changes nothing. Gives what `deliverNext` knows each email by.
 *
 * What an email is about is left to `address(store, sends)`, which gives each send
 * the recipients that it has by now, or fails it.
 */
export const queueEmail = (
  context,
  account,
  {asked, address = (store, sends) => sends},
) =>
  withAccountLock(context.db, account.id, async store => {
    const stored = await readSends(
      store,
      asked.map(({id}) => id),
    );
    const tries = uniqBy(asked, 'id').flatMap(it =>
      makeTry(it, stored[it.id]?.record),
    );
    if (tries.length === 0) {
      return [];
    }
    const isQueued = send => send.status === 'queued';
    const obstacle = findObstacle(context, account);
    const sends = (await address(store, tries)).map(send =>
      obstacle && isQueued(send) ? failSend(send, obstacle) : send,
    );
    await writeSends(store, sends);
    return sends.some(isQueued)
      ? addToQueue({...context, db: store.db}, account, sends.filter(isQueued))
      : [];
  });
