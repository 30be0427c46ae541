import {LIFETIMES} from '../limits.js';
import {Refusal} from '../refusal.js';
import {withAccountLock} from '../sync/accountLock.js';
import {RecordStore} from '../sync/store.js';
import {reportMail} from './reportMail.js';
import {readSend, waitingFor, writeSend} from './sends.js';

/** Takes a queued send for this process alone. A dead process's lease runs out. */
async function lease(db, only = {}) {
  const now = Date.now();
  const free = eb => eb.and([eb('leasedUntil', '<=', now), eb.and(only)]);
  for (const candidate of await db
    .selectFrom('mailQueue')
    .select(['accountId', 'sendId'])
    .where(free)
    .limit(10)
    .execute()) {
    const won = await db
      .updateTable('mailQueue')
      .set({leasedUntil: now + LIFETIMES.lease})
      .where(eb => eb.and(candidate))
      .where(free)
      .returningAll()
      .executeTakeFirst();
    if (won) {
      return candidate;
    }
  }
  return null;
}

/** Hands a send to the mail server, and returns what became of it. */
async function attempt({db, mailer}, accountId, send) {
  const to = waitingFor(send);
  const {email} = await db
    .selectFrom('accounts')
    .select('email')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const mail = await reportMail(new RecordStore(db, accountId), send);
  try {
    const refused = await mailer.send({...mail, to, replyTo: email});
    const isRefused = address =>
      refused.some(it => it.address.toLowerCase() === address.toLowerCase());
    const delivered = [
      ...send.delivered,
      ...to.filter(address => !isRefused(address)),
    ];
    return refused.length === 0
      ? {status: 'sent', delivered, sentAt: new Date().toISOString()}
      : {
          status: 'failed',
          delivered,
          error: refused.map(it => `${it.address}: ${it.cause}`).join('\n'),
        };
  } catch (error) {
    if (error instanceof Refusal) {
      return {status: 'failed', error: error.message};
    }
    throw error;
  }
}

/** Delivers one queued send, or the one that `only` names. False if there was none. */
export async function deliverNext(context, only) {
  const leased = await lease(context.db, only);
  if (!leased) {
    return false;
  }
  const {accountId, sendId} = leased;
  const {record} = await readSend(
    new RecordStore(context.db, accountId),
    sendId,
  );
  const outcome =
    record.status === 'queued' && (await attempt(context, accountId, record));
  await withAccountLock(context.db, accountId, async store => {
    if (outcome) {
      await writeSend(
        store,
        {...record, ...outcome},
        await readSend(store, sendId),
      );
    }
    await store.db
      .deleteFrom('mailQueue')
      .where(eb => eb.and(leased))
      .execute();
  });
  return true;
}
