import {readSyncState} from 'services/storage/syncState';
import {copyRecords, eraseDatabase} from 'services/storage/transfer';
import {newId} from './ids';

// Records belong to an account's id. The phone lists the accounts that have left it,
// the latest last, each with a `reason` that decides what becomes of its records:
//   'signedOut', 'ended'  They wait for that account alone.
//   'refused'             The same, until the server has said why the session ended.
//   'deleted'             They are erased, and the reason becomes 'erased'.
//   'setAside', 'lost'    Nobody can sign in to it, so another account is offered them.

/** `phone` has `openAccount`, `readEnding`, `askToBring` and `beforeErase`. */
export function createOwnership({readSecret, writeSecret}, phone) {
  let lastUpdate = Promise.resolve();

  // 0.2.0 stored a single account, whose session had been refused.
  const list = async () =>
    [(await readSecret('earlierAccount')) ?? []]
      .flat()
      .map(earlier => ({reason: 'refused', ...earlier}));

  function updateList(change) {
    const write = async () =>
      writeSecret('earlierAccount', change(await list()));
    return (lastUpdate = lastUpdate.then(write, write));
  }

  const replace = (id, ...entries) =>
    updateList(all => all.flatMap(it => (it.id === id ? entries : it)));

  const leave = ({token, account: {id, email, createdAt}}, reason) =>
    updateList(all => [
      ...all.filter(it => it.id !== id && it.reason !== 'erased'),
      {id, email, createdAt, reason, ...(reason === 'refused' && {token})},
    ]);

  /**
   * A server that gives `createdAt` also remembers what it deletes. An older one
   * did not, so its account counts as lost only if there has been a restore since.
   */
  const isLost = async ({id, createdAt}, epoch) =>
    createdAt ||
    (await readSyncState(await phone.openAccount(id))).epoch !== epoch;

  async function findReason(earlier) {
    const {reason, epoch} = await phone.readEnding(earlier);
    if (['signedOut', 'ended'].includes(earlier.reason)) {
      return reason === 'deleted' ? reason : earlier.reason;
    }
    if (reason === 'unknown') {
      return (await isLost(earlier, epoch)) ? 'lost' : 'refused';
    }
    return reason;
  }

  async function erase(db) {
    await phone.beforeErase(db);
    await eraseDatabase(db);
  }

  async function check(earlier) {
    const {id, reason: known} = earlier;
    const reason = known === 'deleted' ? known : await findReason(earlier);
    if (reason === 'deleted') {
      await erase(await phone.openAccount(id));
      await replace(id, {id, reason: 'erased'});
    } else if (reason !== known) {
      await replace(id, {...earlier, reason});
    }
  }

  const move = (from, to) => copyRecords(from, to).then(() => erase(from));

  /** A question that is dismissed comes again. */
  async function offer(earlier, db, account) {
    const {id, declinedBy = []} = earlier;
    if (declinedBy.includes(account.id)) {
      return;
    }
    const answer = await phone.askToBring(earlier, account);
    if (answer) {
      await move(await phone.openAccount(id), db);
      await replace(id);
    } else if (answer === false) {
      await replace(id, {...earlier, declinedBy: [...declinedBy, account.id]});
    }
  }

  async function enter(db, account) {
    // Before 0.3.0 a new account could get the id, and so the file, of one that was gone.
    const {serverTime} = await readSyncState(db);
    if (serverTime && serverTime < account.createdAt) {
      const id = newId();
      await leave({account: {...account, id}}, 'lost');
      await move(db, await phone.openAccount(id));
    }
    for (const earlier of await list()) {
      if (earlier.id === account.id) {
        await replace(earlier.id);
      } else if (['setAside', 'lost'].includes(earlier.reason)) {
        await offer(earlier, db, account);
      }
    }
  }

  /** Asks the server about each account. One that fails is tried again the next time. */
  async function checkAccounts() {
    const all = await list().catch(() => []);
    const held = all.filter(it => it.reason !== 'erased');
    await Promise.allSettled(held.map(check));
  }

  return {list, leave, enter, checkAccounts};
}
