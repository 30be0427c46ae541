import fs from 'node:fs/promises';
import {isDiskFull} from '../database/failures.js';
import {PUSH_BYTES} from '../limits.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';

const FULL_FOR_MS = 60_000;

/** PostgreSQL's disk cannot be seen from here, so a write that failed has to tell. */
async function hasRoom({databaseUrl, dataDir}) {
  if (databaseUrl) {
    return true;
  }
  const {bavail, bsize} = await fs.statfs(dataDir);
  return bavail * bsize > 2 * PUSH_BYTES;
}

/** Call it before other routes are added, so that it hears of their failures. */
export function addHealthRoute(app, {db, settings}) {
  let fullUntil = 0;
  app.addHook('onError', async (request, reply, error) => {
    if (isDiskFull(error)) {
      fullUntil = Date.now() + FULL_FOR_MS;
    }
  });
  app.get('/health', {
    schema: {summary: 'Is the server up, and able to save'},
    async handler() {
      await db.selectFrom('accounts').select('id').limit(1).execute();
      if (Date.now() < fullUntil || !(await hasRoom(settings))) {
        throw new Refusal(503, errors.diskFull);
      }
      return {status: 'ok'};
    },
  });
}
