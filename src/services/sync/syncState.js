import {metaStatements, readMeta} from 'services/database/meta';
import {requeueStatements} from './unsent';

/** Thrown to start a sync over, once the phone has seen that the server was restored. */
export class Restored extends Error {}

/** How far this phone has come with the server: its `cursor`, within an `epoch`; and how far the server's clock is ahead. */
export async function readSyncState(db) {
  return (
    (await readMeta(db, 'syncState')) ?? {
      epoch: null,
      cursor: 0,
      clockOffset: 0,
    }
  );
}

/**
 * Takes note of an answer's epoch and clock. Under a new epoch the answer is of
 * no use: everything is queued again, and nothing on the phone is removed.
 */
export async function checkAnswer(db, link, {epoch, now}) {
  if (link.epoch && link.epoch !== epoch) {
    await db.exclusively(() =>
      db.batch(
        [
          ...requeueStatements(),
          ...metaStatements('syncState', {...link, epoch, cursor: 0}),
        ],
        {unseen: true},
      ),
    );
    throw new Restored();
  }
  link.epoch = epoch;
  link.clockOffset = now - Date.now();
}

/** The statements that store the link, to go in one batch with what it covers. */
export const syncStateStatements = link => metaStatements('syncState', link);
