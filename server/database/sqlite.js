import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  CompiledQuery,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import {LruMap} from 'toad-cache';
import {DATABASE_WAITS} from '../limits.js';

const RETRY_MS = 20;
const LOG_BYTES = 40 * 2 ** 20;
const STATEMENTS_KEPT = 50;

export const getSqliteFile = ({dataDir}) => path.join(dataDir, 'server.sqlite');

/**
 * SQLite's own wait for another process's write lock stops the whole event loop.
 * This one sleeps, and lends the connection to other queries meanwhile. That is
 * safe because a transaction takes the lock as it begins, and never waits later.
 */
class WaitingDriver extends SqliteDriver {
  async acquireConnection() {
    const connection = await super.acquireConnection();
    return {executeQuery: query => this.#execute(connection, query)};
  }

  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  async #execute(connection, query) {
    const deadline = performance.now() + DATABASE_WAITS.lock;
    while (true) {
      try {
        return await connection.executeQuery(query);
      } catch (error) {
        if (
          !error.code?.startsWith('SQLITE_BUSY') ||
          performance.now() > deadline
        ) {
          throw error;
        }
      }
      await this.releaseConnection();
      await sleep(RETRY_MS);
      await super.acquireConnection();
    }
  }
}

/** Kysely prepares every query anew, and a long one holds its memory until it is collected. */
function keepStatements(database) {
  const statements = new LruMap(STATEMENTS_KEPT);
  const prepare = database.prepare.bind(database);
  database.prepare = text => {
    const statement = statements.get(text) ?? prepare(text);
    statements.set(text, statement);
    return statement;
  };
}

export async function createSqliteDialect(settings) {
  const {default: Database} = await import('better-sqlite3');
  mkdirSync(settings.dataDir, {recursive: true, mode: 0o700});
  const database = new Database(getSqliteFile(settings));
  // It applies to a new file. A report takes half of a default page.
  database.pragma('page_size = 16384');
  database.pragma('journal_mode = WAL');
  // An answered request has to survive a power cut.
  database.pragma('synchronous = FULL');
  // A large push touches many index pages; this writes each back once, not every time.
  const pageSize = database.pragma('page_size', {simple: true});
  database.pragma(`wal_autocheckpoint = ${LOG_BYTES / pageSize}`);
  database.pragma('temp_store = MEMORY');
  database.pragma('secure_delete = ON');
  database.pragma('busy_timeout = 0');
  keepStatements(database);
  return Object.assign(new SqliteDialect({database}), {
    createDriver: () => new WaitingDriver({database}),
    // SQLite can migrate inside a transaction, but Kysely has to be told so.
    createAdapter: () =>
      Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', {
        value: true,
      }),
  });
}

/** Empties SQLite's log, which still holds the pages of deleted rows. */
export async function flushLog(db) {
  if (db.getExecutor().adapter instanceof SqliteAdapter) {
    await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
  }
}
