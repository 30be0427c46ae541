import {Platform} from 'react-native';
import {runAsOnAndroid, runAsOnIos} from '../../support/oldSqlite';

const WRITE =
  /^\s*(INSERT|REPLACE|UPDATE|DELETE|CREATE|DROP|ALTER|WITH.*\bINSERT)\b/is;

const FULL = {
  android: 'database or disk is full (code 13 SQLITE_FULL)',
  ios: 'database or disk is full',
};

const files = new Map();

const hasRoom = params =>
  !storage.full && params.join('').length <= storage.freeBytes;

function run(database, {sql, params}) {
  try {
    if (WRITE.test(sql) && !hasRoom(params)) {
      // SQLite gives up the whole transaction, so what follows commits by itself.
      if (database.inTransaction) {
        database.exec('ROLLBACK');
      }
      throw new Error(FULL[Platform.OS]);
    }
    const runAs = Platform.OS === 'android' ? runAsOnAndroid : runAsOnIos;
    // The bridge turns undefined into null.
    const values = params.map(param => param ?? null);
    return {type: 'success', result: {rows: runAs(database, sql, values)}};
  } catch ({message}) {
    return {type: 'error', result: {message}};
  }
}

function fileNamed(name) {
  if (!files.has(name)) {
    files.set(name, new global.machine.Database(':memory:'));
  }
  return files.get(name);
}

/** react-native-sqlite-storage's native module, on real SQLite. Files outlive the app. */
export const storage = {
  /** Whether every write fails. */
  full: false,
  /** A write fails if its values are longer than this. */
  freeBytes: Infinity,
  /** Whether a file that the app has not opened before fails to open. */
  unopenable: false,

  native: {
    open: (options, done, fail) =>
      setImmediate(storage.unopenable ? fail : done),

    // As the native side does, it goes on with a batch after a statement fails.
    backgroundExecuteSqlBatch({dbargs, executes}, done) {
      const results = executes.map(each => run(fileNamed(dbargs.dbname), each));
      setImmediate(() => done(results));
    },
  },

  reset() {
    files.clear();
    Object.assign(storage, {
      full: false,
      freeBytes: Infinity,
      unopenable: false,
    });
  },
};
