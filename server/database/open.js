import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
} from 'kysely';
import {migrations} from './migrations.js';

export const sqliteFileOf = ({dataDir}) => path.join(dataDir, 'server.sqlite');

/** SQLite can migrate inside a transaction, but Kysely has to be told so. */
class AtomicSqliteDialect extends SqliteDialect {
  createAdapter() {
    return Object.defineProperty(
      new SqliteAdapter(),
      'supportsTransactionalDdl',
      {value: true},
    );
  }
}

async function sqliteDialect(settings) {
  const {default: Database} = await import('better-sqlite3');
  mkdirSync(settings.dataDir, {recursive: true, mode: 0o700});
  const database = new Database(sqliteFileOf(settings));
  database.pragma('journal_mode = WAL');
  // An answered request has to survive a power cut.
  database.pragma('synchronous = FULL');
  // A large push touches many index pages; this writes each back once, not every time.
  database.pragma('wal_autocheckpoint = 10000');
  database.pragma('temp_store = MEMORY');
  return new AtomicSqliteDialect({database});
}

async function postgresDialect({databaseUrl}) {
  const {default: pg} = await import('pg');
  // Our bigints are times and counts, well inside a JavaScript number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({connectionString: databaseUrl});
  // The pool replaces an idle connection that drops; unheard, it would crash us.
  pool.on('error', error => process.emitWarning(error));
  return new PostgresDialect({pool});
}

/** Opens the configured database and brings its schema up to date. */
export async function openDatabase(settings) {
  const dialectOf = settings.databaseUrl ? postgresDialect : sqliteDialect;
  const db = new Kysely({dialect: await dialectOf(settings)});
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Runs one job on the database, and closes it. */
export async function withDatabase(settings, job) {
  const db = await openDatabase(settings);
  try {
    return await job(db);
  } finally {
    await db.destroy();
  }
}
