import {lockAccount} from '../database/lockAccount.js';
import {flushLog} from '../database/sqlite.js';
import {yieldToRequests} from '../yieldToRequests.js';
import {updateAccount} from './accounts.js';
import {endSessions} from './sessions.js';

// An account is closed at once, and then erased in steps that hold up no other.

const RECORDS_PER_STEP = 500;

async function closeAccount(trx, id) {
  await updateAccount(trx, id, {
    deletedAt: Date.now(),
    email: `deleted ${id}`,
    verifiedAt: null,
    setAsideFrom: null,
  });
  await endSessions(trx, id);
  await trx.deleteFrom('codes').where('accountId', '=', id).execute();
}

/** Resolves with whether there were any. */
async function eraseSomeRecords(db, accountId) {
  const oldest = db
    .selectFrom('records')
    .select('stamp')
    .where('accountId', '=', accountId)
    .orderBy('stamp')
    .limit(RECORDS_PER_STEP);
  const {numDeletedRows} = await db
    .deleteFrom('records')
    .where('accountId', '=', accountId)
    .where('stamp', 'in', oldest)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Removes the account's row, and its rows in every table that has an `accountId`. */
export async function eraseAccount(db, id) {
  while (await eraseSomeRecords(db, id)) {
    await yieldToRequests();
  }
  await db.transaction().execute(async trx => {
    for (const {name, isView, columns} of await trx.introspection.getTables()) {
      if (!isView && columns.some(column => column.name === 'accountId')) {
        await trx.deleteFrom(name).where('accountId', '=', id).execute();
      }
    }
    await trx.deleteFrom('accounts').where('id', '=', id).execute();
  });
  await flushLog(db);
}

/** Erases the accounts that a process closed before it died. */
export async function finishDeletions(db) {
  for (const {id} of await db
    .selectFrom('accounts')
    .select('id')
    .where('deletedAt', 'is not', null)
    .execute()) {
    await eraseAccount(db, id);
  }
}

const selectCustomerIds = (db, accountId) =>
  db
    .selectFrom('records')
    .select('records.id')
    .where('type', '=', 'customer')
    .where('accountId', '=', accountId);

/**
 * The set-aside accounts that go with this one: those whose records a phone brought
 * here, since a customer's id cannot be guessed, and its own former one if it has none.
 */
const listEarlierAccounts = (db, {id, formerId}) =>
  db
    .selectFrom('accounts')
    .select('id')
    .where('setAsideFrom', 'is not', null)
    .where(({or, and, not, exists, ref, eb}) => {
      const theirs = selectCustomerIds(db, ref('accounts.id'));
      return or([
        exists(theirs.where('records.id', 'in', selectCustomerIds(db, id))),
        and([eb('accounts.id', '=', formerId), not(exists(theirs))]),
      ]);
    })
    .execute();

export async function deleteAccount(db, accountId) {
  const closed = await lockAccount(db, accountId, async (trx, account) => {
    const accounts = [account, ...(await listEarlierAccounts(trx, account))];
    for (const {id} of accounts) {
      await closeAccount(trx, id);
    }
    return accounts;
  });
  for (const {id} of closed) {
    await eraseAccount(db, id);
  }
}
