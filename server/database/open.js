import {Kysely, Migrator} from 'kysely';
import {migrations} from './migrations.js';
import {createPostgresDialect} from './postgres.js';
import {createSqliteDialect} from './sqlite.js';

async function connect(settings, options) {
  const createDialect = settings.databaseUrl
    ? createPostgresDialect
    : createSqliteDialect;
  return new Kysely({dialect: await createDialect(settings, options)});
}

async function migrate(settings) {
  const db = await connect(settings, {timeouts: false});
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  await db.destroy();
  if (error) {
    throw error;
  }
}

/** Opens the configured database and brings its schema up to date. */
export async function openDatabase(settings) {
  await migrate(settings);
  return connect(settings, {timeouts: true});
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
