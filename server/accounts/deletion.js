import {lockAccount} from '../database/lockAccount.js';
import {flushLog} from '../database/sqlite.js';

/** Removes the account's row, and its rows in every table that has an `accountId`. */
export async function eraseAccount(trx, id) {
  for (const {name, isView, columns} of await trx.introspection.getTables()) {
    if (!isView && columns.some(column => column.name === 'accountId')) {
      await trx.deleteFrom(name).where('accountId', '=', id).execute();
    }
  }
  await trx.deleteFrom('accounts').where('id', '=', id).execute();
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
  await lockAccount(db, accountId, async (trx, account) => {
    for (const {id} of await listEarlierAccounts(trx, account)) {
      await eraseAccount(trx, id);
    }
    await eraseAccount(trx, accountId);
  });
  await flushLog(db);
}
