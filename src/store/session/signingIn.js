import {Linking} from 'react-native';
import {call, cancel, fork, put, take, takeLeading} from 'redux-saga/effects';
import {readSecret} from 'services/keychain';
import {toast} from 'services/prompts';
import {endSession, finishSignIn, openHostedPage} from 'services/signIn';
import {relay} from 'store/channels';
import {ownership} from './ownership';
import {
  hostedPageClosed,
  hostedPageRequested,
  linkArrived,
  signedOut,
} from './slice';

/** Gives `{session}`, which may be null, or the `{problem}`. */
const settle = promise =>
  promise.then(
    session => ({session}),
    error => ({problem: error.message}),
  );

/** A new session waits to hear what it may be offered. A launch may have no signal. */
async function signInAndCheck(url) {
  const session = await finishSignIn(url);
  const checked = ownership.checkAccounts();
  return session && checked.then(() => session);
}

/**
 * The hosted page may have returned to an app that was not running, and that sign-in
 * comes first. Otherwise a cached session goes to Home without waiting for the server.
 */
export async function findSessionAtLaunch() {
  const cached = await settle(readSecret('session'));
  const arrived = await settle(Linking.getInitialURL().then(signInAndCheck));
  if (cached.session && arrived.session) {
    endSession(cached.session);
    await settle(ownership.leave(cached.session, 'signedOut'));
  }
  if (cached.session && arrived.problem) {
    toast(arrived.problem);
  }
  return {
    session: arrived.session ?? cached.session,
    problem: arrived.problem ?? cached.problem,
  };
}

function* showHostedPage({payload: page}) {
  try {
    const url = yield call(openHostedPage, page);
    yield put(url ? linkArrived(url) : hostedPageClosed());
  } catch (error) {
    yield put(signedOut(error.message));
  }
}

function watchLinks(emit) {
  const subscription = Linking.addEventListener('url', ({url}) =>
    emit(linkArrived(url)),
  );
  return () => subscription.remove();
}

/** Shows Sign-in, with the reason if there is one, until it gives a session. */
export function* awaitSignIn(reason) {
  const watchers = [
    yield takeLeading(hostedPageRequested, showHostedPage),
    yield fork(relay, watchLinks),
  ];
  let outcome = {problem: reason};
  while (!outcome.session) {
    yield put(signedOut(outcome.problem));
    const {payload: url} = yield take(linkArrived);
    outcome = yield settle(signInAndCheck(url));
  }
  yield cancel(watchers);
  return outcome.session;
}
