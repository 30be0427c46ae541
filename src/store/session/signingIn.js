import {Linking} from 'react-native';
import {call, cancel, fork, put, take, takeLeading} from 'redux-saga/effects';
import {finishSignIn, openHostedPage} from 'services/signIn';
import {relay} from 'store/channels';
import {hostedPageRequested, linkArrived, signedOut} from './slice';

function* showHostedPage({payload: page}) {
  try {
    const url = yield call(openHostedPage, page);
    if (url) {
      yield put(linkArrived(url));
    }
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
  const helpers = [
    yield takeLeading(hostedPageRequested, showHostedPage),
    yield fork(relay, watchLinks),
  ];
  let problem = reason;
  // The page may have returned to an app that was not running.
  let url =
    reason === undefined ? yield call([Linking, 'getInitialURL']) : null;
  while (true) {
    try {
      const session = yield call(finishSignIn, url);
      if (session) {
        yield cancel(helpers);
        return session;
      }
    } catch (error) {
      problem = error.message;
    }
    yield put(signedOut(problem));
    url = (yield take(linkArrived)).payload;
  }
}
