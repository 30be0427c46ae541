import {setTimeout as sleep} from 'node:timers/promises';
import {finishDeletions} from './accounts/deletion.js';
import {pruneExpired} from './accounts/pruning.js';
import {deliverNext} from './mail/delivery.js';
import {digestNotifier} from './reminders/digest.js';
import {runReminderJob} from './reminders/job.js';
import {pruneSyncData} from './sync/pruning.js';

const JOBS = [
  {
    // A request delivers its own send. This takes over those of a process that died,
    // and the notices that waited for the next day's limit.
    everyMs: 30_000,
    async run(context, signal) {
      let more = true;
      while (more && !signal.aborted) {
        more = await deliverNext(context);
      }
    },
  },
  {
    everyMs: 15 * 60_000,
    async run({db, mailer}, signal) {
      const {failures} = await runReminderJob({
        db,
        notifier: digestNotifier(mailer),
        signal,
      });
      if (failures.length > 0) {
        throw new Error(`Reminders were not sent. ${failures.join('; ')}`);
      }
    },
  },
  {everyMs: 3600_000, run: ({db}) => pruneExpired(db)},
  {everyMs: 3600_000, run: ({db}) => finishDeletions(db)},
  {everyMs: 24 * 3600_000, run: ({db}) => pruneSyncData(db)},
];

/** Runs each job now and then at its interval. Returns a function that waits them out. */
export function startJobs(context, log) {
  const stopping = new AbortController();
  const {signal} = stopping;
  const loops = JOBS.map(async ({everyMs, run}) => {
    while (!signal.aborted) {
      await run(context, signal).catch(error => log.error(error));
      // Stopping ends the wait by rejecting it.
      await sleep(everyMs, null, {signal}).catch(() => {});
    }
  });
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
