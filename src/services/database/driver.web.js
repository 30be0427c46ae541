import {wrap} from 'comlink';
import strings from 'localization/strings';
import chunk from 'lodash/chunk';
import uniqueId from 'lodash/uniqueId';
import {storageFullError} from 'services/storageFull';
import {holdTabLock} from './tabLock.web';

const STATEMENTS_A_MESSAGE = 50;

const writes = new Set();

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
  await holdTabLock(() => Promise.allSettled(writes));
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

/** Copying a large batch to the worker at once would hold up the screen. */
async function sendBatch(sqlite, name, statements) {
  const key = uniqueId();
  const parts = chunk(statements, STATEMENTS_A_MESSAGE);
  for (const part of parts.slice(0, -1)) {
    await sqlite.stage(key, part);
  }
  await sqlite.commit(name, key, parts.at(-1) ?? []).catch(explain);
}

let started;
let lastOpening = Promise.resolve();

async function openFile(name) {
  started ??= await startSqlite();
  const {sqlite, loadFailure} = started;
  await Promise.race([sqlite.open(name), loadFailure]).catch(explain);
  return sqlite;
}

export async function openDriver(name) {
  // In turn, or two files that open at launch would each start SQLite.
  const open = () => openFile(name);
  const sqlite = await (lastOpening = lastOpening.then(open, open));
  return {
    select: (sql, params = []) =>
      sqlite.select(name, sql, params).catch(explain),
    batch(statements) {
      const write = sendBatch(sqlite, name, statements);
      writes.add(write);
      return write.finally(() => writes.delete(write));
    },
  };
}
