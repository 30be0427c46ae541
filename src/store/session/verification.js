import strings from 'localization/strings';
import {call, put, select, take, takeLeading} from 'redux-saga/effects';
import {syncEnded} from 'store/sync/slice';
import {
  accountChanged,
  selectSession,
  verificationAnswered,
  verificationRequested,
} from './slice';

function* mailLinkAgain(api) {
  try {
    yield call(api.mailVerification);
    yield put(
      verificationAnswered({text: strings.email.linkSent, tone: 'pass'}),
    );
  } catch (error) {
    yield put(verificationAnswered({text: error.message, tone: 'fail'}));
  }
}

/** Until the address is confirmed, asks after it whenever the server has answered. */
export function* followVerification({api}) {
  yield takeLeading(verificationRequested, mailLinkAgain, api);
  while (!(yield select(selectSession)).account.verified) {
    const {payload: failure} = yield take(syncEnded);
    // Sync reports a server that cannot be reached, and will bring us here again.
    const answer = failure
      ? null
      : yield call(() => api.readSession().catch(() => null));
    if (answer?.account.verified) {
      yield put(accountChanged(answer.account));
    }
  }
}
