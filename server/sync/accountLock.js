import {lockAccount} from '../database/lockAccount.js';
import {passCheckpoint} from './checkpoints.js';
import {RecordStore} from './store.js';

/**
 * Runs `work(store)` in a transaction that holds the account's row. Writers of
 * one account so commit in stamp order, and a reader never skips a row.
 */
export const withAccountLock = (db, accountId, work) =>
  lockAccount(db, accountId, async (trx, {lastStamp}) => {
    const store = new RecordStore(trx, accountId, lastStamp);
    const result = await work(store);
    if (store.lastStamp !== lastStamp) {
      await trx
        .updateTable('accounts')
        .set({lastStamp: store.lastStamp})
        .where('id', '=', accountId)
        .execute();
      await passCheckpoint(trx, accountId, lastStamp);
    }
    return result;
  });
