import {startNewEpoch} from '../sync/epoch.js';

/** For a database that was put back. Its sessions and links may since have been ended. */
export const markRestored = db =>
  db.transaction().execute(async trx => {
    await trx.deleteFrom('sessions').execute();
    await trx.deleteFrom('codes').execute();
    await startNewEpoch(trx);
  });
