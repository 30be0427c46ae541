import {readSyncState, Restored} from './syncState';
import {sendOutbox} from './outbox';
import {pullAll} from './pull';
import {pushAll} from './push';

/**
 * One whole exchange with the server. It may fail or be killed at any point
 * and be run again. Calls for one database must not overlap.
 */
export async function syncOnce({db, api, onProgress}) {
  const context = {db, api, onProgress, link: await readSyncState(db)};
  try {
    await pushAll(context);
    await pullAll(context);
    await sendOutbox(context);
  } catch (error) {
    if (!(error instanceof Restored)) {
      throw error;
    }
    await syncOnce(context);
  }
}
