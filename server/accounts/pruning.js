import {LIFETIMES} from '../limits.js';

/** Removes the codes, counts and sessions that have run out. */
export async function pruneExpired(db) {
  const now = Date.now();
  for (const table of ['codes', 'allowances']) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await db
    .deleteFrom('sessions')
    .where('issuedAt', '<=', now - LIFETIMES.idleSession)
    .execute();
}
