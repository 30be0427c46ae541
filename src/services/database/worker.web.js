import loadSqlite from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import mapValues from 'lodash/mapValues';

// The browser lets only a worker write files synchronously, as SQLite needs to.

// One tab holds the file, so its cache never goes stale.
const SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY`;

const databases = new Map();
const staged = new Map();
let pool;

// A failed write reaches us as a bare "disk I/O error". Only the library's log has its cause.
let fileError;
self.sqlite3ApiConfig = {error: (...parts) => (fileError = parts.at(-1))};

const withCause =
  method =>
  async (...args) => {
    fileError = undefined;
    try {
      return await method(...args);
    } catch (error) {
      throw fileError instanceof Error ? fileError : error;
    }
  };

async function openPool() {
  const sqlite = await loadSqlite();
  return sqlite.installOpfsSAHPoolVfs({
    forceReinitIfPreviouslyFailed: true,
    // Otherwise a failed start, as with storage full, deletes every database.
    preserveOnInitFailure: true,
  });
}

// The library refuses an empty list for a statement with no parameters.
const bindable = params => (params.length > 0 ? params : undefined);

/** A large batch repeats a few statements, so each is prepared once. */
function runAll(db, statements) {
  const prepared = new Map();
  try {
    for (const [sql, params] of statements) {
      if (!prepared.has(sql)) {
        prepared.set(sql, db.prepare(sql));
      }
      prepared.get(sql).bind(bindable(params)).stepReset();
    }
  } finally {
    prepared.forEach(statement => statement.finalize());
  }
}

const methods = {
  async open(name) {
    pool ??= await openPool();
    if (!databases.has(name)) {
      // Room for this account's file, its journal and temporary files.
      await pool.reserveMinimumCapacity(pool.getFileCount() + 4);
      const db = new pool.OpfsSAHPoolDb(`/${name}`);
      db.exec(SETTINGS);
      databases.set(name, db);
    }
  },

  select: (name, sql, params) =>
    databases.get(name).selectObjects(sql, bindable(params)),

  /** Holds the first statements of a batch, until `commit` brings the last. */
  stage(key, statements) {
    staged.set(key, [...(staged.get(key) ?? []), ...statements]);
  },

  commit(name, key, last) {
    const statements = [...(staged.get(key) ?? []), ...last];
    staged.delete(key);
    const db = databases.get(name);
    db.transaction(() => runAll(db, statements));
  },
};

expose(mapValues(methods, withCause));
