import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import Database from 'better-sqlite3';
import {getSqliteFile} from '../../server/database/sqlite.js';
import {LIFETIMES} from '../../server/limits.js';

// A fixture is a folder with what one account's server, phone and browser held,
// as a release left them, and with what they have to give. Once released, it
// never changes. `npm run fixtures` makes that of the working tree.
export const RELEASES = fileURLToPath(
  new URL('../services/releases/', import.meta.url),
);

/** The fixtures that have this file. `name` is the release, or a folder inside it. */
export const listFixtures = file =>
  readdirSync(RELEASES, {recursive: true})
    .filter(name => existsSync(path.join(RELEASES, name, file)))
    .sort()
    .map(name => ({
      name,
      read: each => readFileSync(path.join(RELEASES, name, each)),
    }));

/**
 * Puts a fixture's server database in a folder, and gives its waiting sends.
 * Whatever today is, its tokens are due for a refresh and its leases have run out.
 */
export function restoreServer(fixture, dataDir) {
  const sqlite = new Database(getSqliteFile({dataDir}));
  sqlite.exec(String(fixture.read('server.sql'))).exec(
    `UPDATE sessions SET issuedAt = ${Date.now() - LIFETIMES.token};
    UPDATE mailQueue SET leasedUntil = 0`,
  );
  const sends = sqlite
    .prepare(
      'SELECT body FROM mailQueue q JOIN records r ON r.id = q.sendId AND r.accountId = q.accountId',
    )
    .pluck()
    .all();
  sqlite.close();
  return sends.map(body => JSON.parse(body));
}

/** The live records in the app's database of any release, each under "table id". */
export function readStoredRecords(sqlite) {
  const tables = sqlite
    .prepare(
      `SELECT t.name FROM sqlite_master t, pragma_table_info(t.name) c
      WHERE t.type = 'table' AND c.name = 'deleted'`,
    )
    .pluck()
    .all();
  return Object.fromEntries(
    tables.flatMap(table =>
      sqlite
        .prepare(`SELECT id, body FROM ${table} WHERE deleted = 0`)
        .all()
        .map(({id, body}) => [`${table} ${id}`, JSON.parse(body)]),
    ),
  );
}

export const isWaiting = record => record.status === 'queued';

/** For each send, the recipients of every mail that carries its message. */
export const listDeliveries = (smtp, sends) =>
  sends.map(({message}) =>
    smtp.received
      .filter(mail => mail.text.includes(message))
      .flatMap(mail => mail.recipients),
  );

/** The SQL that makes the database again. */
export function dumpDatabase(sqlite) {
  const readColumn = sql => sqlite.prepare(sql).pluck().all();
  function dumpRows(table) {
    const values = readColumn(`SELECT name FROM pragma_table_info('${table}')`)
      .map(column => `quote("${column}")`)
      .join(" || ',' || ");
    return readColumn(`SELECT ${values} FROM "${table}"`).map(
      row => `INSERT INTO "${table}" VALUES(${row})`,
    );
  }
  const statements = sqlite
    .prepare(
      `SELECT type, name, sql FROM sqlite_master WHERE name NOT LIKE 'sqlite%'
      ORDER BY type != 'table', name`,
    )
    .all()
    .flatMap(({type, name, sql}) => [
      sql,
      ...(type === 'table' ? dumpRows(name) : []),
    ]);
  return [
    'PRAGMA foreign_keys = OFF',
    'BEGIN TRANSACTION',
    ...statements,
    'COMMIT',
    `PRAGMA user_version = ${sqlite.pragma('user_version', {simple: true})}`,
    '',
  ].join(';\n');
}
