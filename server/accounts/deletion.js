import {sql} from 'kysely';
import {lockAccount} from '../database/lockAccount.js';
import {flushLog} from '../database/sqlite.js';
import {LIFETIMES} from '../limits.js';
import {yieldToRequests} from '../yieldToRequests.js';
import {findAccount, updateAccount} from './accounts.js';
import {readAllowance, spendAllowance} from './allowances.js';
import {hashSecret} from './secrets.js';
import {endSessions} from './sessions.js';

// An account is closed at once, and then erased in steps that hold up no other.

const RECORDS_PER_STEP = 500;

async function closeAccount(trx, {id, email}) {
  await updateAccount(trx, id, {
    deletedAt: Date.now(),
    email: `deleted ${id}`,
    verifiedAt: null,
    setAsideFrom: null,
  });
  await endSessions(trx, id);
  await trx
    .deleteFrom('codes')
    .where(eb => eb.or({accountId: id, email}))
    .execute();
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

/** Removes its rows from every table. A hash of its id stays, for a phone that asks years later. */
async function eraseAccount(db, id) {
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
    await trx
      .insertInto('deletedAccounts')
      .values({idHash: hashSecret(id)})
      .onConflict(conflict => conflict.doNothing())
      .execute();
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

/** Gives those whose records a phone brought here: a customer's id cannot be guessed. */
async function settleSetAside(trx, {id, email}) {
  const theirs = selectCustomerIds(trx, sql.ref('accounts.id'));
  const shared = theirs.where('records.id', 'in', selectCustomerIds(trx, id));
  // One with no customers only forgets the address, since its phone may hold unsent work.
  await trx
    .updateTable('accounts')
    .set({setAsideFrom: ''})
    .where('setAsideFrom', '=', email)
    .where(eb => eb.not(eb.exists(theirs)))
    .execute();
  return trx
    .selectFrom('accounts')
    .select(['id', 'email'])
    .where('setAsideFrom', 'is not', null)
    .where(eb => eb.exists(shared))
    .execute();
}

const getDeletionCount = email => ({
  id: `deleted:${hashSecret(email)}`,
  max: Infinity,
  window: LIFETIMES.secondTap,
});

export const wasJustDeleted = async (db, email) =>
  !(await findAccount(db, email)) && readAllowance(db, getDeletionCount(email));

export async function deleteAccount(db, accountId) {
  const closed = await lockAccount(db, accountId, async (trx, account) => {
    const accounts = [account, ...(await settleSetAside(trx, account))];
    for (const each of accounts) {
      await closeAccount(trx, each);
    }
    await spendAllowance(trx, getDeletionCount(account.email));
    return accounts;
  });
  for (const {id} of closed) {
    await eraseAccount(db, id);
  }
}
