import {includesAddress} from '../../domain/index.js';
import {sendForAccount} from '../accounts/mailAllowances.js';
import {LIFETIMES} from '../limits.js';
import {Refusal} from '../refusal.js';
import {withAccountLock} from '../sync/accountLock.js';
import {RecordStore} from '../sync/store.js';
import {reportMail} from './reportMail.js';
import {findSuperseded} from './reportSends.js';
import {listWaiting, readSends, writeSends} from './sends.js';

/** Takes a queued email for this process alone. A dead process's lease runs out. */
async function leaseNextEmail(db, only = {}) {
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
      return won;
    }
  }
  return null;
}

const explainRefusals = refused =>
  refused.map(({address, cause}) => `${address}: ${cause}`).join('\n');

/** Hands an email to the mail server. Gives those who `got` it and, unless that is all, the failure. */
async function trySending(context, accountId, sends) {
  const {db} = context;
  const to = listWaiting(sends);
  const account = await db
    .selectFrom('accounts')
    .select('email')
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const mail = await reportMail(new RecordStore(db, accountId), {
    reportIds: sends.map(send => send.reportId),
    message: sends[0].message,
    part: sends[0].part,
  });
  try {
    const refused = await sendForAccount(context, account, {
      ...mail,
      to,
      replyTo: account.email,
    });
    const addresses = refused.map(({address}) => address);
    return {
      got: to.filter(address => !includesAddress(addresses, address)),
      error: explainRefusals(refused),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    return {
      got: [],
      error: explainRefusals(error.refused ?? []) || error.message,
      failureKind: error.mayHaveArrived ? 'mayHaveArrived' : null,
    };
  }
}

function applyOutcome(send, {got, error, failureKind = null}) {
  const delivered = send.recipients.filter(
    address => send.delivered.includes(address) || got.includes(address),
  );
  return delivered.length === send.recipients.length
    ? {...send, delivered, status: 'sent', sentAt: new Date().toISOString()}
    : {...send, delivered, status: 'failed', error, failureKind};
}

/** Delivers one queued email, or the one that `only` names. False if there was none. */
export async function deliverNext(context, only) {
  const {db} = context;
  const leased = await leaseNextEmail(db, only);
  if (!leased) {
    return false;
  }
  const {accountId, sendId, otherSendIds} = leased;
  const ids = [sendId, ...JSON.parse(otherSendIds)];
  const stored = await readSends(new RecordStore(db, accountId), ids);
  const queued = ids
    .map(id => stored[id]?.record)
    .filter(send => send?.status === 'queued');
  const outcome =
    queued.length > 0 && (await trySending(context, accountId, queued));
  await withAccountLock(db, accountId, async store => {
    const sends = queued.map(send => applyOutcome(send, outcome));
    await writeSends(store, sends);
    await writeSends(store, await findSuperseded(store, sends));
    await store.db
      .deleteFrom('mailQueue')
      .where(eb => eb.and({accountId, sendId}))
      .execute();
  });
  return true;
}
