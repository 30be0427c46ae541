import SQLite from 'react-native-sqlite-storage';

// The library's promise mode loses errors, and its transaction() does not
// await. So this uses its callbacks, and writes only through sqlBatch.

const asPromise = start =>
  new Promise((resolve, reject) =>
    start(resolve, error => reject(new Error(error.message))),
  );

/** Opens a database file. `batch` runs all of its statements or none. */
export async function openDriver(name) {
  const db = await asPromise((done, fail) =>
    SQLite.openDatabase({name, location: 'Library'}, done, fail),
  );
  return {
    async select(sql, params = []) {
      const {rows} = await asPromise((done, fail) =>
        db.executeSql(sql, params, done, fail),
      );
      return rows.raw();
    },
    batch: statements =>
      asPromise((done, fail) => db.sqlBatch(statements, done, fail)),
  };
}
