import {wrap} from 'comlink';
import strings from 'localization/strings';
import chunk from 'lodash/chunk';
import uniqueId from 'lodash/uniqueId';
import {storageFullError} from 'services/storageFull';

const HANDOVER_MS = 2000;
const STATEMENTS_A_MESSAGE = 50;

/** Browser SQLite opens in one tab only. The lock ends when the page does. */
const holdTabLock = () =>
  new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(HANDOVER_MS);
    navigator.locks
      .request('database', {signal}, () => new Promise(() => resolve()))
      .catch(() => reject(new Error(strings.startup.otherTab)));
  });

// With no room, Chromium throws, and Firefox writes only a part.
const isStorageFull = ({name, message}) =>
  name === 'QuotaExceededError' ||
  /write\(\) failure|disk is full/.test(message);

function explain(error) {
  throw isStorageFull(error)
    ? storageFullError(strings.storageFull.inBrowser)
    : error;
}

/** Gives the worker's methods, and a promise that rejects if its script cannot be loaded. */
async function startSqlite() {
  if (!window.isSecureContext) {
    throw new Error(strings.startup.insecure);
  }
  await holdTabLock();
  // Asks the browser not to clear the records when its disk runs low.
  navigator.storage.persist();
  const worker = new Worker(new URL('./worker.web.js', import.meta.url), {
    type: 'module',
  });
  const loadFailure = new Promise((resolve, reject) => {
    worker.onerror = () => reject(new Error(strings.appNotLoaded));
  });
  return {sqlite: wrap(worker), loadFailure};
}

let started;

export async function openDriver(name) {
  started ??= await startSqlite();
  const {sqlite, loadFailure} = started;
  await Promise.race([sqlite.open(name), loadFailure]).catch(explain);
  return {
    select: (sql, params = []) =>
      sqlite.select(name, sql, params).catch(explain),
    // Copying a large batch to the worker at once would hold up the screen.
    async batch(statements) {
      const key = uniqueId();
      const parts = chunk(statements, STATEMENTS_A_MESSAGE);
      for (const part of parts.slice(0, -1)) {
        await sqlite.stage(key, part);
      }
      await sqlite.commit(name, key, parts.at(-1) ?? []).catch(explain);
    },
  };
}
