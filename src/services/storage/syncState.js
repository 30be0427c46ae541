import {RECORD_FORMAT} from 'domain/index';
import strings from 'localization/strings';
import {metaStatements, readMeta} from 'services/database/meta';
import {requeueStatements} from './unsent';

/** Thrown to start a sync over, once the phone has seen that the server was restored. */
export class Restored extends Error {}

const NEVER_SYNCED = {
  epoch: null,
  cursor: 0,
  checkpoint: 0,
  /** The record types that have arrived, and that the cursor keeps up to date. */
  types: [],
  /** The snapshot that is on its way: its `types`, next `place` and progress. */
  snapshot: null,
  serverFormat: null,
  /** The server's time at its last answer, and how far that was ahead of the phone's. */
  serverTime: null,
  clockOffset: 0,
};

/** How far this phone has come with the server. See docs/sync.md. */
export const readSyncState = async db => ({
  ...NEVER_SYNCED,
  ...(await readMeta(db, 'syncState')),
});

/** Whether the first sync has brought all of the account's records. */
export const haveRecordsArrived = ({types}) => types.length > 0;

/** The statements that store the state, to go in one batch with what it covers. */
export const syncStateStatements = state => metaStatements('syncState', state);

/**
 * Takes note of an answer in `state`. If the server was restored, the answer is
 * of no use: everything is queued again, and nothing on the phone is removed.
 */
export async function checkAnswer(db, state, answer) {
  const {epoch, now, format = 1, checkpoint, restored} = answer;
  if (typeof epoch !== 'string') {
    throw Object.assign(new Error(strings.network.unreachable), {
      code: 'offline',
    });
  }
  if (format < RECORD_FORMAT) {
    throw Object.assign(new Error(strings.sync.olderServer), {
      code: 'olderServer',
    });
  }
  if (restored || (state.epoch && state.epoch !== epoch)) {
    // A snapshot starts again, since its place means nothing to this server.
    const snapshot = state.snapshot && {types: state.snapshot.types};
    const restart = {...state, epoch, cursor: 0, checkpoint: 0, snapshot};
    await db.exclusively(() =>
      db.batch([...requeueStatements(), ...syncStateStatements(restart)], {
        unseen: true,
      }),
    );
    throw new Restored();
  }
  Object.assign(state, {
    epoch,
    checkpoint,
    serverFormat: format,
    serverTime: now,
    clockOffset: now - Date.now(),
  });
}
