import {DATABASE_WAITS} from '../limits.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';

/** By database and then by account, the promise of the last writer in line. */
const lines = new WeakMap();

/** An account's writers wait here, so that between them they hold one connection. */
function takeTurn(db, accountId, work) {
  const line = lines.get(db) ?? lines.set(db, new Map()).get(db);
  const deadline = performance.now() + DATABASE_WAITS.turn;
  const start = () =>
    performance.now() < deadline
      ? work()
      : Promise.reject(new Refusal(503, errors.databaseBusy));
  const turn = Promise.resolve(line.get(accountId))
    .then(start, start)
    .finally(() => line.get(accountId) === turn && line.delete(accountId));
  line.set(accountId, turn);
  return turn;
}

/** Runs `work(trx, account)` in a transaction that holds the account's row. */
export const lockAccount = (db, accountId, work) =>
  takeTurn(db, accountId, () =>
    db.transaction().execute(async trx => {
      const account = await trx
        .updateTable('accounts')
        .set(eb => ({lastStamp: eb.ref('lastStamp')}))
        .where('id', '=', accountId)
        .where('deletedAt', 'is', null)
        .returningAll()
        .executeTakeFirstOrThrow(() => new Refusal(401, errors.noSession));
      return work(trx, account);
    }),
  );
