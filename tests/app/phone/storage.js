import {runAsOnAndroid} from '../../support/oldSqlite';

const files = new Map();

function run(database, {sql, params}) {
  try {
    if (storage.full && /^INSERT/.test(sql)) {
      throw new Error('database or disk is full');
    }
    return {
      type: 'success',
      result: {rows: runAsOnAndroid(database, sql, params)},
    };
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
  full: false,

  native: {
    open: (options, done) => setImmediate(done),

    // As the native side does, it goes on with a batch after a statement fails.
    backgroundExecuteSqlBatch({dbargs, executes}, done) {
      const results = executes.map(each => run(fileNamed(dbargs.dbname), each));
      setImmediate(() => done(results));
    },
  },

  reset() {
    files.clear();
    storage.full = false;
  },
};
