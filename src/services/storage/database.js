import {newId} from 'services/ids';
import {updateLayout} from './layout';
import {migrate} from 'services/database/migrations';

/**
 * Opens one account's database through a driver (see driver.js).
 *
 * Writers read first and then send one batch, so they take turns through
 * `exclusively`. Listeners hear of each batch, with the `news` given to it:
 * `edited` by the tester, `ofDraft` in the test form, as part of `typing`, or
 * `unseen` by any screen.
 */
export async function openDatabase(accountId, openDriver) {
  const driver = await openDriver(`account-${accountId}.db`);
  await migrate(driver);
  await updateLayout(driver);
  const listeners = new Set();
  let revision = 0;
  let lastTurn = Promise.resolve();

  return {
    accountId,
    select: driver.select,

    /** Names this run of the app in the clocks of the records that it edits. */
    writer: newId().slice(-12),

    /** Changes whenever the records do. */
    revision: () => revision,

    exclusively(work) {
      const turn = lastTurn.then(work);
      // The caller gets the error; the next writer only needs its turn.
      lastTurn = turn.catch(() => {});
      return turn;
    },

    async batch(statements, news = {}) {
      await driver.batch(statements);
      revision += news.unseen ? 0 : 1;
      listeners.forEach(listener => listener(news));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
