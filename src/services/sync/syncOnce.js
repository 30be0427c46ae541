import {RECORD_FORMAT} from 'domain/index';
import {upgradeDueRecords} from 'services/records/due/upgrade';
import {
  checkAnswer,
  haveRecordsArrived,
  readSyncState,
  Restored,
} from 'services/storage/syncState';
import {sendOutbox} from './outbox';
import {pullChanges, pullSnapshots} from './pull';
import {pushAll} from './push';

/** A server of an older format would take a push and drop part of it, so it is asked first. */
async function checkServer({db, api, state}) {
  if (state.serverFormat < RECORD_FORMAT) {
    const pastEverything = {...state, cursor: Number.MAX_SAFE_INTEGER};
    await checkAnswer(db, state, await api.pull(pastEverything, ['tester']));
  }
}

/**
 * One whole exchange with the server. It may fail or be killed at any point
 * and be run again. Calls for one database must not overlap.
 */
export async function syncOnce({db, api, onProgress}) {
  const context = {db, api, onProgress, state: await readSyncState(db)};
  try {
    // Otherwise a new phone's snapshot would bring back all that it had just pushed.
    if (!haveRecordsArrived(context.state) && !context.state.snapshot) {
      await pullSnapshots(context);
    }
    await checkServer(context);
    const isUpToDate = await pushAll(context);
    await pullSnapshots(context);
    if (!isUpToDate) {
      await pullChanges(context);
    }
    if (await upgradeDueRecords(db)) {
      await pushAll(context);
    }
    if (await sendOutbox(context)) {
      // An email that went may have cleared an earlier failure.
      await pullChanges(context);
    }
  } catch (error) {
    if (!(error instanceof Restored)) {
      throw error;
    }
    await syncOnce(context);
  }
}
