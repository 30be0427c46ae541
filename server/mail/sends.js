import {randomUUID} from 'node:crypto';
import difference from 'lodash/difference.js';
import uniqBy from 'lodash/uniqBy.js';
import {isLocked} from '../../domain/index.js';
import {spend} from '../accounts/allowances.js';
import {Refusal} from '../refusal.js';
import {withAccountLock} from '../sync/accountLock.js';
import {errors} from '../wording.js';

// A send is a record like any other, so every phone learns how it went.

export async function readSend(store, id) {
  const [version] = await store.readVersions([{type: 'emailSend', id}]);
  return version;
}

export function writeSend(store, record, previous) {
  const updatedAt = Math.max(Date.now(), (previous?.updatedAt ?? 0) + 1);
  return store.write([
    {
      type: 'emailSend',
      record,
      updatedAt,
      changeId: randomUUID(),
      deleted: false,
      source: 'server',
    },
  ]);
}

/** Those who have not had it yet. */
export const waitingFor = ({recipients, delivered}) =>
  difference(recipients, delivered);

function newSend({recipients, ...request}) {
  return {
    ...request,
    recipients: uniqBy(recipients, address => address.toLowerCase()),
    delivered: [],
    requestedAt: new Date().toISOString(),
    sentAt: null,
  };
}

/** Queues a send, or a failed one's next attempt. Any other request changes nothing. */
export const queueSend = ({db, mailer}, account, request) =>
  withAccountLock(db, account.id, async store => {
    const [report] = await store.readRecords('report', [request.reportId]);
    if (!report || !isLocked('report', report)) {
      throw new Refusal(404, errors.noReport);
    }
    const previous = await readSend(store, request.id);
    if (previous && previous.record.reportId !== request.reportId) {
      throw new Refusal(400, errors.sendOfAnother);
    }
    if (
      previous &&
      (previous.record.status !== 'failed' ||
        previous.record.attempt >= request.attempt)
    ) {
      return;
    }
    const send = {
      ...(previous?.record ?? newSend(request)),
      attempt: request.attempt,
    };
    if (!mailer.configured || !account.verified) {
      const error = mailer.configured ? errors.unverified : errors.noMail;
      await writeSend(store, {...send, status: 'failed', error}, previous);
      return;
    }
    await spend(store.db, 'recipients', account.id, waitingFor(send).length);
    await writeSend(store, {...send, status: 'queued', error: null}, previous);
    await store.db
      .insertInto('mailQueue')
      .values({accountId: account.id, sendId: send.id, leasedUntil: 0})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
