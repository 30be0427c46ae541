import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {
  calibrationDueOf,
  remindersFor,
  standingOf,
  testerSchema,
} from '../../domain/index.js';
import {withAccountLock} from '../sync/store.js';

// Reminder rows follow the records, a page of changes at a time. This runs in
// the job and not in a push, so that sync does not wait for it.

const PAGE = 1000;

export async function readTester(store) {
  const [tester] = await store.readRecords('tester', [store.accountId]);
  return tester ?? testerSchema.parse({id: store.accountId});
}

async function dueDatesOf(store, rows) {
  const idsOf = (type, column) =>
    rows.filter(row => row.type === type).map(row => row[column]);
  const deviceIds = uniq([
    ...idsOf('device', 'id'),
    ...idsOf('report', 'parentId'),
  ]);
  const gaugeIds = idsOf('gauge', 'id');
  const devices = (await store.readRecords('device', deviceIds)).filter(
    it => !it.archived,
  );
  const reports = groupBy(
    await store.readRecords('report', deviceIds, 'parentId'),
    'deviceId',
  );
  const gauges = (await store.readRecords('gauge', gaugeIds)).filter(
    it => it.active,
  );
  const targets = [
    ...devices.map(it => ({
      kind: 'test',
      targetId: it.id,
      dueOn: standingOf(it, reports[it.id] ?? []).nextDue,
    })),
    ...gauges.map(it => ({
      kind: 'gauge',
      targetId: it.id,
      dueOn: calibrationDueOf(it),
    })),
  ];
  return {
    touched: [...deviceIds, ...gaugeIds],
    targets: targets.filter(it => it.dueOn),
  };
}

/** Replaces the targets' pending reminders. One that was sent stays sent. */
async function replan(store, rows, leadDays) {
  const {db, accountId} = store;
  const {touched, targets} = await dueDatesOf(store, rows);
  if (touched.length === 0) {
    return;
  }
  await db
    .deleteFrom('reminders')
    .where(eb => eb.and({accountId, sent: 0}))
    .where('targetId', 'in', touched)
    .execute();
  const wanted = targets.flatMap(target =>
    remindersFor({...target, leadDays}).map(reminder => ({
      ...reminder,
      accountId,
      dueOn: target.dueOn,
      sent: 0,
    })),
  );
  for (const part of chunk(wanted, PAGE)) {
    await db
      .insertInto('reminders')
      .values(part)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** Plans one page of an account's changes. Returns whether there may be more. */
async function planPage(store) {
  const {db, accountId} = store;
  const {leadDays} = await readTester(store);
  const planned = await db
    .selectFrom('accounts')
    .select(['plannedStamp', 'plannedLeadDays'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
  // New lead days move every reminder.
  const from = planned.plannedLeadDays === leadDays ? planned.plannedStamp : 0;
  const rows = await store.readAfter(from, PAGE);
  await replan(store, rows, leadDays);
  await db
    .updateTable('accounts')
    .set({plannedStamp: rows.at(-1)?.stamp ?? from, plannedLeadDays: leadDays})
    .where('id', '=', accountId)
    .execute();
  return rows.length === PAGE;
}

/** Brings the reminders of every account that has changed up to date. */
export async function planReminders(db, signal) {
  const changed = await db
    .selectFrom('accounts')
    .select('id')
    .whereRef('lastStamp', '>', 'plannedStamp')
    .execute();
  for (const {id} of changed) {
    while (!signal?.aborted && (await withAccountLock(db, id, planPage))) {
      // SQLite never waits, so requests get their turn only if it is given.
      await new Promise(setImmediate);
    }
  }
}
