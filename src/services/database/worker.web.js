import loadSqlite from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import mapValues from 'lodash/mapValues';
import {makeRunner} from './statement.web';

// The browser lets only a worker write files synchronously, as SQLite needs to.

// One tab holds the file, so its cache never goes stale. Each page that is written
// is a slow call to the browser, so a new file gets large ones.
const SETTINGS = `
  PRAGMA page_size = 32768;
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY`;

const databases = new Map();
const staged = new Map();
let pool;
let runStatement;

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
  runStatement = makeRunner(sqlite);
  return sqlite.installOpfsSAHPoolVfs({
    forceReinitIfPreviouslyFailed: true,
    // Otherwise a failed start, as with storage full, deletes every database.
    preserveOnInitFailure: true,
  });
}

/** Runs `work(run)`. A large batch repeats a few statements, so each is prepared once. */
function withStatements(db, work) {
  const prepared = new Map();
  try {
    return work((sql, params) => {
      if (!prepared.has(sql)) {
        prepared.set(sql, db.prepare(sql));
      }
      return runStatement(prepared.get(sql), params);
    });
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
    withStatements(databases.get(name), run => run(sql, params)),

  /** Holds the first statements of a batch, until `commit` brings the last. */
  stage(key, statements) {
    staged.set(key, [...(staged.get(key) ?? []), ...statements]);
  },

  commit(name, key, last) {
    const statements = [...(staged.get(key) ?? []), ...last];
    staged.delete(key);
    const db = databases.get(name);
    db.transaction(() =>
      withStatements(db, run => statements.forEach(each => run(...each))),
    );
  },
};

expose(mapValues(methods, withCause));
