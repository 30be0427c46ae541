import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import uniqBy from 'lodash/uniqBy.js';
import {latestDayOnEarth} from '../../domain/index.js';
import {LIFETIMES} from '../limits.js';
import {RecordStore} from '../sync/store.js';
import {yieldToRequests} from '../yieldToRequests.js';
import {listUnplannedAccounts, planAccount} from './planning.js';
import {getDayInZone} from './timeZone.js';
import {readTester} from '../sync/reads.js';

const TESTERS_AT_ONCE = 10;

/** The wait after the first failure in a row, the second, and so on. */
const RETRY_HOURS = [0.5, 2, 8, 24];

const selectDueReminders = (db, day) =>
  db.selectFrom('reminders').where('sent', '=', 0).where('fireOn', '<=', day);

async function markSent(db, accountId, reminders) {
  for (const part of chunk(reminders, 1000)) {
    await db
      .updateTable('reminders')
      .set({sent: 1})
      .where('accountId', '=', accountId)
      .where(
        'id',
        'in',
        part.map(it => it.id),
      )
      .execute();
    await yieldToRequests();
  }
}

/** Hands over all that is due, and only then marks it sent. Returns how many. */
async function remind({db, notifier}, account, today) {
  const store = new RecordStore(db, account.id);
  const recipient = {account, tester: await readTester(store)};
  if ((await notifier.getStatus(recipient)) !== 'granted') {
    return 0;
  }
  const due = await selectDueReminders(db, today)
    .select(['id', 'kind', 'targetId', 'dueOn', 'fireOn'])
    .where('accountId', '=', account.id)
    .execute();
  // An early reminder that comes no sooner than the one on the day is not said twice.
  const reminders = uniqBy(due, it => it.kind + it.targetId);
  if (reminders.length > 0) {
    await notifier.schedule({...recipient, reminders, today, store});
    await markSent(db, account.id, due);
  }
  return reminders.length;
}

function backOff({digestFailures}, now) {
  const hours = RETRY_HOURS[digestFailures] ?? RETRY_HOURS.at(-1);
  return {
    digestFailures: digestFailures + 1,
    digestRetryAt: Number(now) + hours * 3600 * 1000,
  };
}

/** Reminds an account unless it was today already, or another process is doing so. */
async function remindOnce(context, account, now) {
  const today = getDayInZone(account.timeZone, now);
  if (account.remindedOn === today) {
    return 0;
  }
  const row = context.db.updateTable('accounts').where('id', '=', account.id);
  const leased = await row
    .set({leasedUntil: Date.now() + LIFETIMES.lease})
    .where('leasedUntil', '<=', Date.now())
    .where('remindedOn', '!=', today)
    .where('digestRetryAt', '<=', Number(now))
    .returning('digestFailures')
    .executeTakeFirst();
  if (!leased) {
    return 0;
  }
  const release = fields => row.set({...fields, leasedUntil: 0}).execute();
  try {
    const count = await remind(context, account, today);
    await release(count > 0 ? {remindedOn: today, digestFailures: 0} : {});
    return count;
  } catch (error) {
    await release(backOff(leased, now));
    throw error;
  }
}

/** Those whose last digest failed come last, since theirs may hang again. */
const listAccountsToRemind = (db, now) =>
  db
    .selectFrom('accounts')
    .select(['id', 'email', 'verifiedAt', 'timeZone', 'remindedOn'])
    // One that is half planned waits for the next run.
    .whereRef('lastStamp', '=', 'plannedStamp')
    .where('digestRetryAt', '<=', Number(now))
    .where(
      'id',
      'in',
      selectDueReminders(db, latestDayOnEarth(now)).select('accountId'),
    )
    .orderBy('digestFailures')
    .execute();

/**
 * Gives each tester every reminder that is due in their time zone, missed ones
 * too, in one call to the notifier a day. One tester's failure stops no other's.
 */
export async function runReminderJob({db, notifier, signal, now = new Date()}) {
  const outcome = {reminders: 0, testers: 0, failures: []};

  async function forEachAccount(accounts, work) {
    for (const account of accounts) {
      if (signal?.aborted) {
        return;
      }
      await work(account).catch(error =>
        outcome.failures.push(`${account.email}: ${error.message}`),
      );
      await yieldToRequests();
    }
  }

  await forEachAccount(await listUnplannedAccounts(db), account =>
    planAccount(db, account, signal),
  );
  // The workers share one iterator, so each takes the next tester when it is free.
  const waiting = (await listAccountsToRemind(db, now)).values();
  await Promise.all(
    times(TESTERS_AT_ONCE, () =>
      forEachAccount(waiting, async account => {
        const count = await remindOnce({db, notifier}, account, now);
        outcome.reminders += count;
        outcome.testers += Math.sign(count);
      }),
    ),
  );
  return outcome;
}
