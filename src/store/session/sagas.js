import {createClient} from 'http/client';
import {endpoints} from 'http/endpoints';
import {loadScreens} from 'navigation/screens';
import {
  all,
  call,
  cancel,
  fork,
  put,
  spawn,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {setAccountApi} from 'services/account';
import {openDatabase} from 'services/storage/database';
import {openDriver} from 'services/database/driver';
import {installationId, serverAddress} from 'services/installation';
import {removeSecret, writeSecret} from 'services/keychain';
import {endSession} from 'services/signIn';
import {applyLocale, followLocale} from 'store/locale/sagas';
import {
  cancelReminders,
  keepRemindersScheduled,
  leaveRemindersRunning,
} from 'store/reminders/sagas';
import {keepInSync} from 'store/sync/sagas';
import {explainEnding, ownership} from './ownership';
import {awaitSignIn, findSessionAtLaunch} from './signingIn';
import {
  accountChanged,
  sessionEnded,
  signedIn,
  startBlocked,
  startRetried,
} from './slice';
import {followAccount} from './verification';

/** Repeats a step that the app cannot start without, as often as the tester asks. */
function* retryUntilOk(step, ...args) {
  while (true) {
    try {
      return yield call(step, ...args);
    } catch (error) {
      yield put(startBlocked(error.message));
      yield take(startRetried);
    }
  }
}

/** Updates the session in place, and its copy in the keychain. */
const saveSession = (session, changes) =>
  writeSecret('session', Object.assign(session, changes));

/** The API for one session. Once it is closed, no request or answer gets through. */
async function connect(session, dispatch) {
  const ending = new AbortController();
  const client = createClient({
    baseURL: serverAddress(),
    signal: ending.signal,
    session,
    onRenewed: ({token}) => saveSession(session, {token}),
    onRefused: () => dispatch(sessionEnded('refused')),
  });
  const api = endpoints(client, await installationId());
  return {api, close: () => ending.abort()};
}

function* accountWork(session, context) {
  // If this write fails, the next launch only has to ask the server again.
  yield takeEvery(accountChanged, ({payload}) =>
    saveSession(session, {account: {...session.account, ...payload}}).catch(
      () => {},
    ),
  );
  yield all(
    [keepInSync, keepRemindersScheduled, followAccount, followLocale].map(
      saga => call(saga, context),
    ),
  );
}

function* finishSession(session, db, reason) {
  yield* retryUntilOk(ownership.leave, session, reason);
  yield* retryUntilOk(removeSecret, 'session');
  if (reason === 'signedOut') {
    yield* retryUntilOk(cancelReminders, db);
    yield spawn(endSession, session);
  } else {
    yield* retryUntilOk(leaveRemindersRunning, db);
    // A page that sync is still storing must not land after the erasure.
    yield call(db.exclusively, ownership.checkAccounts);
  }
}

function* runSession(session, {dispatch, onDatabase}) {
  const [db] = yield* retryUntilOk(() =>
    Promise.all([openDatabase(session.account.id, openDriver), loadScreens()]),
  );
  yield* retryUntilOk(ownership.enter, db, session.account);
  const {api, close} = yield* retryUntilOk(connect, session, dispatch);
  yield call(applyLocale, db);
  onDatabase(db);
  setAccountApi(api);
  yield put(signedIn(session.account));
  const work = yield fork(accountWork, session, {db, api, dispatch});
  const {payload: reason} = yield take(sessionEnded);
  close();
  yield cancel(work);
  yield* finishSession(session, db, reason);
}

export function* runSessions(context) {
  let {session, problem} = yield call(findSessionAtLaunch);
  while (true) {
    session ??= yield call(awaitSignIn, problem ?? (yield call(explainEnding)));
    yield call(runSession, session, context);
    session = problem = null;
  }
}
