import {sql} from 'kysely';
import chunk from 'lodash/chunk.js';
import {toErased} from '../../domain/index.js';
import {yieldToRequests} from '../yieldToRequests.js';
import {withAccountLock} from './accountLock.js';

const DAY_MS = 24 * 3600 * 1000;

/**
 * How long a lost version, a passed checkpoint and a deleted record's details are
 * kept. A phone that has been away for longer syncs everything again.
 */
const HISTORY_DAYS = 90;

/** No longer than this, a body has room for nothing but two ids. */
const ERASED_LENGTH = 100;

const ROWS_PER_STEP = 500;

/** A tombstone stays for good. It is written again, so that phones erase their copy too. */
async function eraseTombstones(db, accountId, beforeStamp) {
  const rows = await db
    .selectFrom('records')
    .select(['type', 'id'])
    .where(eb => eb.and({accountId, deleted: 1}))
    .where('stamp', '<', beforeStamp)
    .where(sql`length(body)`, '>', ERASED_LENGTH)
    .execute();
  for (const refs of chunk(rows, ROWS_PER_STEP)) {
    await withAccountLock(db, accountId, async store =>
      store.write(
        (await store.readVersions(refs))
          .filter(({stamp}) => stamp < beforeStamp)
          .map(toErased),
      ),
    );
    await yieldToRequests();
  }
}

/** Removes what sync no longer needs, an account at a time. */
export async function pruneSyncData(db, now = Date.now()) {
  const before = now - HISTORY_DAYS * DAY_MS;
  for (const {id} of await db.selectFrom('accounts').select('id').execute()) {
    const from = table => db.deleteFrom(table).where('accountId', '=', id);
    await from('lostVersions').where('lostAt', '<', before).execute();
    await from('checkpoints').where('passedAt', '<', before).execute();
    // A stamp is in microseconds.
    await eraseTombstones(db, id, before * 1000);
    await yieldToRequests();
  }
}
