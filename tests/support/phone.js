import Database from 'better-sqlite3';
import {createClient} from 'http/client';
import {endpoints} from 'http/endpoints';
import {openDatabase} from 'services/storage/database';
import {edit} from 'services/storage/edits';
import {TABLES} from 'services/storage/tables/index';
import {syncOnce} from 'services/sync/syncOnce';
import {runAsOnAndroid} from './oldSqlite.js';
import {aWorld, toEdits} from './samples.js';

const ACCOUNT_ID = '7b0e6d0a-3f5c-4a57-9a4e-0c1d2e3f4a5b';

/** The app's own database code on real SQLite. `db.sqlite` is the file itself. */
export async function openPhoneDatabase(
  accountId = ACCOUNT_ID,
  sqlite = new Database(':memory:'),
) {
  // As Android builds it.
  sqlite.pragma('temp_store = MEMORY');
  const driver = {
    select: async (sql, params = []) => runAsOnAndroid(sqlite, sql, params),
    batch: async statements =>
      sqlite.transaction(() =>
        statements.forEach(each => runAsOnAndroid(sqlite, ...each)),
      )(),
  };
  return Object.assign(await openDatabase(accountId, async () => driver), {
    sqlite,
  });
}

export async function storeWorld(db, fields = {}) {
  const world = aWorld({
    ...fields,
    tester: {id: db.accountId, ...fields.tester},
  });
  await edit(db, () => toEdits(world));
  return world;
}

/** The app's database and sync client, signed in. `options` go to axios. */
export async function openPhone(session, name, {sqlite, ...options}) {
  const db = await openPhoneDatabase(session.account.id, sqlite);
  const api = endpoints(
    createClient({session, proxy: false, ...options}),
    name,
  );
  return {name, db, api, sync: onProgress => syncOnce({db, api, onProgress})};
}

/** Every version that a phone holds, in a fixed order. */
export const versionsOn = db =>
  Object.entries(TABLES)
    .flatMap(([type, {name}]) =>
      db.sqlite
        .prepare(
          `SELECT '${type}' AS type, id, updatedAt, changeId, deleted, body FROM ${name}`,
        )
        .all(),
    )
    .map(({body, deleted, ...row}) => ({
      ...row,
      deleted: Boolean(deleted),
      record: JSON.parse(body),
    }))
    .sort((one, other) => (one.type + one.id < other.type + other.id ? -1 : 1));
