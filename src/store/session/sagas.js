import {createClient} from 'http/client';
import {endpoints} from 'http/endpoints';
import strings from 'localization/strings';
import {call, cancel, fork, put, spawn, take} from 'redux-saga/effects';
import {openDatabase} from 'services/database/database';
import {openDriver} from 'services/database/driver';
import {serverAddress} from 'services/installation';
import {readSecret, removeSecret, writeSecret} from 'services/keychain';
import {awaitSignIn} from './signingIn';
import {
  sessionRefused,
  signedIn,
  signOutRequested,
  startBlocked,
  startRetried,
} from './slice';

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

/** The API for one session. Once `close`d, a late answer changes nothing. */
function connect(session, dispatch) {
  let open = true;
  const client = createClient({
    baseURL: serverAddress(),
    session,
    onRenewed: renewed => open && writeSecret('session', renewed),
    onRefused: () => open && dispatch(sessionRefused()),
  });
  return {api: endpoints(client), close: () => (open = false)};
}

/** Runs one session to its end, and returns what Sign-in should say of it. */
function* runSession(session, {dispatch, onDatabase, accountWork}) {
  const db = yield* insistOn(openDatabase, session.account.id, openDriver);
  const {api, close} = yield* insistOn(connect, session, dispatch);
  onDatabase(db);
  yield put(signedIn(session.account));
  const work = yield fork(accountWork, {db, api});
  const ending = yield take([signOutRequested, sessionRefused]);
  close();
  yield cancel(work);
  yield* insistOn(removeSecret, 'session');
  if (sessionRefused.match(ending)) {
    return strings.signIn.expired;
  }
  // With no signal the token is only forgotten here, and lapses on the server.
  yield spawn(() => api.endSession().catch(() => {}));
  return null;
}

/** A cached session goes straight to Home: nothing here waits for the server. */
export function* runSessions(context) {
  let cached = yield* insistOn(readSecret, 'session');
  let reason;
  while (true) {
    const session = cached ?? (yield call(awaitSignIn, reason));
    cached = null;
    reason = yield call(runSession, session, context);
  }
}
