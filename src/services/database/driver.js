import strings from 'localization/strings';
import SQLite from 'react-native-sqlite-storage';
import {storageFullError} from 'services/storageFull';

// The library's promise mode loses errors, so this uses its callbacks.

// SQLite's words for no room in the file itself, and in its write-ahead index.
const NO_ROOM = /disk is full|SQLITE_IOERR_SHMSIZE/;

const toError = ({message}) =>
  NO_ROOM.test(message) ? storageFullError() : new Error(message);

const openFile = name =>
  new Promise((resolve, reject) =>
    SQLite.openDatabase({name, location: 'Library'}, resolve, () =>
      reject(new Error(strings.recordsUnopened)),
    ),
  );

/**
 * Sends each statement once the one before has succeeded. The native side goes
 * on after a failure, when SQLite may have rolled back, so statements that were
 * sent together would then commit one by one.
 */
const runTransaction = (db, statements) =>
  new Promise((resolve, reject) => {
    // The library's own error would tell of the rollback, and not of its cause.
    let cause;
    const remember = error => (cause = error);
    const runFrom = place => transaction => {
      if (place < statements.length) {
        const [sql, params] = statements[place];
        transaction.executeSql(sql, params, runFrom(place + 1), remember);
      }
    };
    db.transaction(
      // The first statement is sent together with BEGIN, which can fail too.
      transaction =>
        transaction.executeSql('SELECT 1', [], runFrom(0), remember),
      error => reject(toError(cause ?? error)),
      resolve,
    );
  });

/** Opens a database file. `batch` runs all of its statements or none. */
export async function openDriver(name) {
  const db = await openFile(name);
  return {
    select: (sql, params = []) =>
      new Promise((resolve, reject) =>
        db.executeSql(
          sql,
          params,
          ({rows}) => resolve(rows.raw()),
          error => reject(toError(error)),
        ),
      ),
    batch: statements => runTransaction(db, statements),
  };
}
