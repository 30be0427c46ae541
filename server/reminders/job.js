import chunk from 'lodash/chunk.js';
import {latestDayOnEarth} from '../../domain/index.js';
import {LIFETIMES} from '../limits.js';
import {RecordStore} from '../sync/store.js';
import {planReminders, readTester} from './planning.js';
import {dayIn} from './timeZone.js';

const dueBy = (db, day) =>
  db.selectFrom('reminders').where('sent', '=', 0).where('fireOn', '<=', day);

/** Hands over all that is due, and only then marks it sent. Returns how many. */
async function remind({db, notifier}, account, today) {
  const store = new RecordStore(db, account.id);
  const recipient = {account, tester: await readTester(store)};
  if ((await notifier.getStatus(recipient)) !== 'granted') {
    return 0;
  }
  const reminders = await dueBy(db, today)
    .selectAll()
    .where('accountId', '=', account.id)
    .execute();
  if (reminders.length === 0) {
    return 0;
  }
  await notifier.schedule({...recipient, reminders, today, store});
  await db.transaction().execute(async trx => {
    for (const part of chunk(reminders, 1000)) {
      await trx
        .updateTable('reminders')
        .set({sent: 1})
        .where('accountId', '=', account.id)
        .where(
          'id',
          'in',
          part.map(it => it.id),
        )
        .execute();
    }
    await trx
      .updateTable('accounts')
      .set({remindedOn: today})
      .where('id', '=', account.id)
      .execute();
  });
  return reminders.length;
}

/** Reminds an account unless it was today already, or another process is doing so. */
async function remindOnce(context, account, now) {
  const today = dayIn(account.timeZone, now);
  if (account.remindedOn === today) {
    return 0;
  }
  const row = context.db.updateTable('accounts').where('id', '=', account.id);
  const leased = await row
    .set({leasedUntil: Date.now() + LIFETIMES.lease})
    .where('leasedUntil', '<=', Date.now())
    .where('remindedOn', '!=', today)
    .returning('id')
    .executeTakeFirst();
  if (!leased) {
    return 0;
  }
  try {
    return await remind(context, account, today);
  } finally {
    await row.set({leasedUntil: 0}).execute();
  }
}

/**
 * Gives each tester every reminder that is due in their time zone, missed ones
 * too, in one call to the notifier a day. One tester's failure stops no other's.
 */
export async function runReminderJob({db, notifier, signal, now = new Date()}) {
  await planReminders(db, signal);
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'email', 'verifiedAt', 'timeZone', 'remindedOn'])
    // One that is half planned waits for the next run.
    .whereRef('lastStamp', '=', 'plannedStamp')
    .where('id', 'in', dueBy(db, latestDayOnEarth(now)).select('accountId'))
    .execute();
  const outcome = {reminders: 0, testers: 0, failures: []};
  for (const account of accounts) {
    try {
      const count = signal?.aborted
        ? 0
        : await remindOnce({db, notifier}, account, now);
      outcome.reminders += count;
      outcome.testers += Math.sign(count);
    } catch (error) {
      outcome.failures.push(`${account.email}: ${error.message}`);
    }
  }
  return outcome;
}
