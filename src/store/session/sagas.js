import {createClient} from 'http/client';
import {endpoints} from 'http/endpoints';
import strings from 'localization/strings';
import {all, call, cancel, fork, put, spawn, take} from 'redux-saga/effects';
import {openDatabase} from 'services/database/database';
import {openDriver} from 'services/database/driver';
import {installationId, serverAddress} from 'services/installation';
import {readSecret, removeSecret, writeSecret} from 'services/keychain';
import {
  cancelReminders,
  keepRemindersScheduled,
  leaveRemindersRunning,
} from 'store/reminders/sagas';
import {keepInSync} from 'store/sync/sagas';
import {awaitSignIn} from './signingIn';
import {
  sessionRefused,
  signedIn,
  signOutRequested,
  startBlocked,
  startRetried,
} from './slice';
import {followVerification} from './verification';

/** Repeats a step that the app cannot start without, as often as the tester asks. */
function* insistOn(step, ...args) {
  while (true) {
    try {
      return yield call(step, ...args);
    } catch (error) {
      yield put(startBlocked(error.message));
      yield take(startRetried);
    }
  }
}

/** The API for one session. Once it is closed, no request or answer gets through. */
async function connect(session, dispatch) {
  const ending = new AbortController();
  const client = createClient({
    baseURL: serverAddress(),
    signal: ending.signal,
    session,
    onRenewed: renewed => writeSecret('session', renewed),
    onRefused: () => dispatch(sessionRefused()),
  });
  return {
    api: endpoints(client, await installationId()),
    close: () => ending.abort(),
  };
}

function* accountWork(context) {
  yield all(
    [keepInSync, keepRemindersScheduled, followVerification].map(saga =>
      call(saga, context),
    ),
  );
}

/** Runs one session to its end, and returns what Sign-in should say of it. */
function* runSession(session, {dispatch, onDatabase}) {
  const db = yield* insistOn(openDatabase, session.account.id, openDriver);
  const {api, close} = yield* insistOn(connect, session, dispatch);
  onDatabase(db);
  yield put(signedIn(session.account));
  const work = yield fork(accountWork, {db, api, dispatch});
  const ending = yield take([signOutRequested, sessionRefused]);
  close();
  yield cancel(work);
  yield* insistOn(removeSecret, 'session');
  if (sessionRefused.match(ending)) {
    yield* insistOn(leaveRemindersRunning, db);
    return strings.signIn.expired;
  }
  yield* insistOn(cancelReminders, db);
  // With no signal the token is only forgotten here, and lapses on the server.
  yield spawn(() => api.endSession().catch(() => {}));
  return null;
}

/** A cached session goes straight to Home: nothing here waits for the server. */
export function* runSessions(context) {
  let cached;
  let reason;
  try {
    cached = yield call(readSecret, 'session');
  } catch (error) {
    // A keychain entry can become unreadable for good. Signing in writes a new one.
    reason = error.message;
  }
  while (true) {
    const session = cached ?? (yield call(awaitSignIn, reason));
    cached = null;
    reason = yield call(runSession, session, context);
  }
}
