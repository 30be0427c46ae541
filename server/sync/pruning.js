import {TOMBSTONE_DAYS} from '../../domain/index.js';
import {yieldToRequests} from '../yieldToRequests.js';

const DAY_MS = 24 * 3600 * 1000;

/**
 * How long a lost version or a passed checkpoint is kept. A phone that has been
 * away for longer syncs everything again, well before a tombstone goes.
 */
const HISTORY_DAYS = 90;

/** Removes what sync no longer needs, an account at a time. */
export async function pruneSyncData(db, now = Date.now()) {
  const daysAgo = days => now - days * DAY_MS;
  for (const {id} of await db.selectFrom('accounts').select('id').execute()) {
    const from = table => db.deleteFrom(table).where('accountId', '=', id);
    await from('lostVersions')
      .where('lostAt', '<', daysAgo(HISTORY_DAYS))
      .execute();
    await from('checkpoints')
      .where('passedAt', '<', daysAgo(HISTORY_DAYS))
      .execute();
    // A stamp is in microseconds.
    await from('records')
      .where('deleted', '=', 1)
      .where('stamp', '<', daysAgo(TOMBSTONE_DAYS) * 1000)
      .execute();
    await yieldToRequests();
  }
}
