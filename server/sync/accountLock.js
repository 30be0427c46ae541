import {passCheckpoint} from './checkpoints.js';
import {RecordStore} from './store.js';

/**
 * Runs `work(store)` in a transaction that holds the account's row. Writers of
 * one account so commit in stamp order, and a reader never skips a row.
 */
export const withAccountLock = (db, accountId, work) =>
  db.transaction().execute(async trx => {
    const account = trx.updateTable('accounts').where('id', '=', accountId);
    const {lastStamp} = await account
      .set(eb => ({lastStamp: eb.ref('lastStamp')}))
      .returning('lastStamp')
      .executeTakeFirstOrThrow();
    const store = new RecordStore(trx, accountId, lastStamp);
    const result = await work(store);
    if (store.lastStamp !== lastStamp) {
      await account.set({lastStamp: store.lastStamp}).execute();
      await passCheckpoint(trx, accountId, lastStamp);
    }
    return result;
  });
