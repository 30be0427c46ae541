import {includesAddress} from '../../domain/index.js';
import {OverLimit} from '../accounts/allowances.js';
import {sendForAccount} from '../accounts/mailAllowances.js';
import {LIFETIMES} from '../limits.js';
import {Refusal} from '../refusal.js';
import {withAccountLock} from '../sync/accountLock.js';
import {RecordStore} from '../sync/store.js';
import {prepareNotice} from './noticeSends.js';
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

async function prepareReports(db, account, sends) {
  const mail = await reportMail(new RecordStore(db, account.id), {
    reportIds: sends.map(send => send.reportId),
    message: sends[0].message,
    part: sends[0].part,
  });
  const finish = async (store, tried) =>
    writeSends(store, await findSuperseded(store, tried));
  return {sends, mail, finish};
}

/** Hands an email to the mail server. Gives those who `got` it and, unless that is all, the failure. */
async function trySending(context, account, {sends, mail, allowance}) {
  const to = listWaiting(sends);
  try {
    const message = {...mail, to, replyTo: account.email};
    const refused = await sendForAccount(context, account, message, allowance);
    const addresses = refused.map(({address}) => address);
    return {
      got: to.filter(address => !includesAddress(addresses, address)),
      error: explainRefusals(refused),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    if (error instanceof OverLimit && sends[0].notice) {
      return {retryAt: error.retryAt};
    }
    return {
      got: [],
      error: explainRefusals(error.refused ?? []) || error.message,
      failureKind: error.mayHaveArrived ? 'mayHaveArrived' : null,
    };
  }
}

function applyOutcome(
  {overLimit, ...send},
  {got, error, failureKind = null, retryAt},
) {
  if (retryAt) {
    return {...send, overLimit: true};
  }
  const delivered = send.recipients.filter(
    address => send.delivered.includes(address) || got.includes(address),
  );
  return delivered.length === send.recipients.length
    ? {...send, delivered, status: 'sent', sentAt: new Date().toISOString()}
    : {...send, delivered, status: 'failed', error, failureKind};
}

/**
 * Delivers one queued email, or the one that `only` names. False if there was none. It is first
 * prepared: as its `sends`, the `mail`, and `finish(store, tried)`, which stores what follows from them.
 */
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
  const account = await db
    .selectFrom('accounts')
    .select(['id', 'email', 'timeZone'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  const prepare = queued[0]?.notice ? prepareNotice : prepareReports;
  const email = queued.length > 0 && (await prepare(db, account, queued));
  const outcome = email && (await trySending(context, account, email));
  await withAccountLock(db, accountId, async store => {
    if (email) {
      const tried = email.sends.map(send => applyOutcome(send, outcome));
      await writeSends(store, tried);
      await email.finish(store, tried);
    }
    const change = outcome?.retryAt
      ? store.db.updateTable('mailQueue').set({leasedUntil: outcome.retryAt})
      : store.db.deleteFrom('mailQueue');
    await change.where(eb => eb.and({accountId, sendId})).execute();
  });
  return true;
}
