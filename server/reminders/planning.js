import chunk from 'lodash/chunk.js';
import {remindersFor} from '../../domain/index.js';
import {withAccountLock} from '../sync/accountLock.js';
import {yieldToRequests} from '../yieldToRequests.js';
import {readTester} from '../sync/reads.js';
import {readDueDates} from './targets.js';

// Reminder rows follow the records. This runs in the job and not in a push, so
// that sync does not wait for it. SQLite never waits, so it goes in short steps
// and gives other requests their turn after each.

const ROWS_PER_STEP = 2000;
const TARGETS_PER_STEP = 100;

/** For a changed record of each type, the column that names the target that it bears on. */
const TARGET_COLUMNS = {
  tester: 'id',
  gauge: 'id',
  device: 'id',
  report: 'parentId',
  withdrawal: 'parentId',
};

/** The lead days and an authority's rules can move any reminder. */
const affectsAllReminders = ({type}) =>
  type === 'tester' || type === 'authority';

const selectRecords = (db, accountId) =>
  db.selectFrom('records').where('accountId', '=', accountId);

/** Yields the rows written after a stamp, without their bodies, a page at a time. */
async function* readChanges(db, {id, lastStamp}, since) {
  for (let after = since; after < lastStamp;) {
    const rows = await selectRecords(db, id)
      .select(['type', 'id', 'parentId', 'stamp'])
      .where('stamp', '>', after)
      .orderBy('stamp')
      .limit(ROWS_PER_STEP)
      .execute();
    yield rows;
    after = rows.at(-1)?.stamp ?? lastStamp;
    await yieldToRequests();
  }
}

/** The rows of a `type` that lie under those of `rows` that are of `parentType`. */
function readChildren(db, accountId, rows, [parentType, type]) {
  const ids = rows.filter(row => row.type === parentType).map(row => row.id);
  return ids.length === 0
    ? []
    : selectRecords(db, accountId)
        .select(['type', 'id'])
        .where('type', '=', type)
        .where('parentId', 'in', ids)
        .execute();
}

/** A site may have gone to another authority, and a site or a customer off the lists. */
async function readDevicesUnder(db, accountId, rows) {
  const sites = await readChildren(db, accountId, rows, ['customer', 'site']);
  return readChildren(db, accountId, [...rows, ...sites], ['site', 'device']);
}

/** The ids of the targets whose reminders the changes after a stamp may have moved. */
async function listChangedTargets(db, account, since) {
  const ids = new Set();
  for await (const rows of readChanges(db, account, since)) {
    if (since > 0 && rows.some(affectsAllReminders)) {
      return listChangedTargets(db, account, 0);
    }
    const devices =
      since > 0 ? await readDevicesUnder(db, account.id, rows) : [];
    [...rows, ...devices]
      .filter(row => TARGET_COLUMNS[row.type])
      .forEach(row => ids.add(row[TARGET_COLUMNS[row.type]]));
  }
  return [...ids];
}

/** Replaces the targets' pending reminders. One that was sent stays sent. */
async function replan(store, targetIds) {
  const {db, accountId} = store;
  const tester = await readTester(store);
  const wanted = (await readDueDates(store, targetIds, tester))
    .flatMap(target => remindersFor({...target, leadDays: tester.leadDays}))
    .map(reminder => ({...reminder, accountId, sent: 0}));
  await db
    .deleteFrom('reminders')
    .where(eb => eb.and({accountId, sent: 0}))
    .where('targetId', 'in', targetIds)
    .execute();
  if (wanted.length > 0) {
    await db
      .insertInto('reminders')
      .values(wanted)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export const listUnplannedAccounts = db =>
  db
    .selectFrom('accounts')
    .select(['id', 'email', 'lastStamp', 'plannedStamp'])
    .whereRef('lastStamp', '>', 'plannedStamp')
    .execute();

/** Brings an account's reminders up to date. If it is stopped, the next run starts over. */
export async function planAccount(db, account, signal) {
  const targetIds = await listChangedTargets(db, account, account.plannedStamp);
  for (const ids of chunk(targetIds, TARGETS_PER_STEP)) {
    if (signal?.aborted) {
      return;
    }
    await withAccountLock(db, account.id, store => replan(store, ids));
    await yieldToRequests();
  }
  await db
    .updateTable('accounts')
    .set({plannedStamp: account.lastStamp})
    .where('id', '=', account.id)
    .execute();
}
