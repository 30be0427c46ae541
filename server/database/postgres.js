import {CompiledQuery, PostgresDialect} from 'kysely';
import {DATABASE_WAITS} from '../limits.js';

// Set by statement and not on connecting, which PgBouncer would refuse.
const SET_TIMEOUTS = CompiledQuery.raw(`SELECT
  set_config('lock_timeout', '${DATABASE_WAITS.lock}', false),
  set_config('statement_timeout', '${DATABASE_WAITS.statement}', false),
  set_config('idle_in_transaction_session_timeout', '${DATABASE_WAITS.statement}', false)`);

/** With `timeouts` off, a query may take as long as a migration does. */
export async function createPostgresDialect({databaseUrl}, {timeouts}) {
  const {default: pg} = await import('pg');
  // Our bigints are times and counts, well inside a JavaScript number.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  // pg keeps a connection whose query timed out, and the pool would lend it again.
  class Client extends pg.Client {
    query(...args) {
      return super.query(...args).catch(error => {
        if (error.message === 'Query read timeout') {
          this.end();
        }
        throw error;
      });
    }
  }
  const pool = new pg.Pool({
    Client,
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_WAITS.connection,
    // For a server that has gone silent, and so cannot time the statement out.
    query_timeout: timeouts ? 2 * DATABASE_WAITS.statement : 0,
    keepAlive: true,
  });
  // Unheard, a dropped connection ends the process. The pool replaces it, and
  // a query that was using it rejects.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({
    pool,
    onCreateConnection: connection =>
      timeouts && connection.executeQuery(SET_TIMEOUTS),
  });
}
