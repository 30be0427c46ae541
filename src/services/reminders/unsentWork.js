import {planUnsentReminder} from 'domain/index';
import strings from 'localization/strings';
import {readSyncCounts} from 'services/storage/unsent';

const ID = 'unsent';

/** Neither platform runs the app's timers while the tester `isAway`, so nothing is sent then. */
export async function updateUnsentReminder(db, notifier, isAway) {
  const isNeeded =
    isAway &&
    (await notifier.getStatus()) === 'granted' &&
    (await readSyncCounts(db)).pending > 0;
  await (isNeeded
    ? notifier.schedule({
        ...strings.notifications.unsent,
        id: ID,
        at: planUnsentReminder(Date.now()),
        opens: {unsent: true},
      })
    : notifier.cancel(ID));
}
