import {createClient} from 'http/client';
import {endpoints} from 'http/endpoints';
import strings from 'localization/strings';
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
import {toast} from 'services/prompts';
import {eraseDatabase} from 'services/storage/transfer';
import {endSession} from 'services/signIn';
import {
  cancelReminders,
  keepRemindersScheduled,
  leaveRemindersRunning,
} from 'store/reminders/sagas';
import {keepInSync} from 'store/sync/sagas';
import {
  bringEarlierRecords,
  explainRefusal,
  rememberAccount,
} from './earlierRecords';
import {awaitSignIn, findSessionAtLaunch} from './signingIn';
import {
  accountChanged,
  accountDeleted,
  sessionRefused,
  signedIn,
  signOutRequested,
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
  let isDeleted = Promise.resolve(false);
  const client = createClient({
    baseURL: serverAddress(),
    signal: ending.signal,
    session,
    onRenewed: ({token}) => saveSession(session, {token}),
    // A deletion ends the session before its answer is here, and only that answer erases the records.
    onRefused: async () => (await isDeleted) || dispatch(sessionRefused()),
  });
  const api = endpoints(client, await installationId());
  function deleteAccount(values) {
    const request = api.deleteAccount(values);
    isDeleted = request.then(
      () => true,
      () => false,
    );
    return request;
  }
  return {
    api: {...api, deleteAccount},
    close: () => ending.abort(),
  };
}

function* accountWork(session, context) {
  // If this write fails, the next launch only has to ask the server again.
  yield takeEvery(accountChanged, ({payload}) =>
    saveSession(session, {account: {...session.account, ...payload}}).catch(
      () => {},
    ),
  );
  yield all(
    [keepInSync, keepRemindersScheduled, followAccount].map(saga =>
      call(saga, context),
    ),
  );
}

function* finishSession(session, db, ending) {
  yield* retryUntilOk(removeSecret, 'session');
  if (sessionRefused.match(ending)) {
    yield* retryUntilOk(rememberAccount, session.account);
    yield* retryUntilOk(leaveRemindersRunning, db);
    return;
  }
  yield* retryUntilOk(cancelReminders, db);
  if (accountDeleted.match(ending)) {
    yield* retryUntilOk(eraseDatabase, db);
    toast(strings.account.deleted);
  } else {
    yield spawn(endSession, session);
  }
}

function* runSession(session, {dispatch, onDatabase}) {
  const db = yield* retryUntilOk(openDatabase, session.account.id, openDriver);
  yield* retryUntilOk(bringEarlierRecords, db, session.account);
  const {api, close} = yield* retryUntilOk(connect, session, dispatch);
  onDatabase(db);
  setAccountApi(api);
  yield put(signedIn(session.account));
  const work = yield fork(accountWork, session, {db, api, dispatch});
  const ending = yield take([signOutRequested, sessionRefused, accountDeleted]);
  close();
  yield cancel(work);
  yield* finishSession(session, db, ending);
}

export function* runSessions(context) {
  let {session, problem} = yield call(findSessionAtLaunch);
  while (true) {
    session ??= yield call(
      awaitSignIn,
      problem ?? (yield call(explainRefusal)),
    );
    yield call(runSession, session, context);
    session = problem = null;
  }
}
