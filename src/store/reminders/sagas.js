import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  fork,
  put,
  take,
} from 'redux-saga/effects';
import {openDatabase} from 'services/storage/database';
import {openDriver} from 'services/database/driver';
import {readSecret, removeSecret, writeSecret} from 'services/keychain';
import {notifier, watchNotificationTaps} from 'services/reminders/notifier';
import {askPermission, readPermission} from 'services/reminders/permission';
import {rebuildSchedule} from 'services/reminders/schedule';
import {updateUnsentReminder} from 'services/reminders/unsentWork';
import {relay} from 'store/channels';
import {backgrounded, dayChanged, foregrounded} from 'store/conditions/slice';
import {recordsChanged, syncEnded} from 'store/sync/slice';
import {
  notificationTapped,
  permissionRead,
  permissionRequested,
  scheduleSettled,
} from './slice';

// Lets the screen that made a change draw first, and joins a burst of changes.
const SETTLE_MS = 500;

const movesDates = action =>
  recordsChanged.match(action) &&
  !action.payload.typing &&
  !action.payload.unseen;

/** Rebuilds in turn: a cancelled saga's last rebuild may still be running. */
const rebuilds = new WeakMap();
function rebuildInTurn(db, options) {
  const rebuild = () => rebuildSchedule(db, notifier, options);
  rebuilds.set(db, Promise.resolve(rebuilds.get(db)).then(rebuild, rebuild));
  return rebuilds.get(db);
}

export const cancelReminders = db =>
  rebuildInTurn(db, {afresh: true, off: true});

/** For a session that ended by itself: its due dates have not gone away. */
export const leaveRemindersRunning = db => writeSecret('lapsed', db.accountId);

/**
 * A phone holds one account's notifications. Those that another left running are
 * cancelled in its own records, or it would later count them as given.
 */
async function takeOverNotifications(db) {
  const lapsed = await readSecret('lapsed');
  if (lapsed && lapsed !== db.accountId) {
    await cancelReminders(await openDatabase(lapsed, openDriver));
  }
  await removeSecret('lapsed');
}

/** Waits on no timer, which would not fire. A sync that was under way can still end. */
function* remindOfUnsentWork(db) {
  const causes = yield actionChannel(
    [backgrounded, foregrounded, syncEnded],
    buffers.expanding(),
  );
  let isAway = false;
  while (true) {
    try {
      yield call(updateUnsentReminder, db, notifier, isAway);
    } catch (error) {
      yield put(scheduleSettled(error.message));
    }
    const cause = yield take(causes);
    isAway = syncEnded.match(cause) ? isAway : backgrounded.match(cause);
  }
}

export function* keepRemindersScheduled({db}) {
  yield fork(remindOfUnsentWork, db);
  yield fork(relay, emit =>
    watchNotificationTaps(opens => emit(notificationTapped(opens))),
  );
  const causes = yield actionChannel(
    [movesDates, foregrounded, dayChanged, permissionRequested],
    buffers.expanding(),
  );
  let afresh = true;
  let heard = [];
  while (true) {
    try {
      if (heard.some(permissionRequested.match)) {
        yield call(askPermission, db, notifier);
      }
      yield put(permissionRead(yield call(readPermission, db, notifier)));
      yield delay(SETTLE_MS);
      if (afresh) {
        yield call(takeOverNotifications, db);
      }
      yield call(rebuildInTurn, db, {afresh});
      afresh = false;
      yield put(scheduleSettled());
    } catch (error) {
      yield put(scheduleSettled(error.message));
    }
    heard = [yield take(causes), ...(yield flush(causes))];
  }
}
