import isMatch from 'lodash/isMatch';
import {call, put, select, take} from 'redux-saga/effects';
import {syncEnded, syncRequested} from 'store/sync/slice';
import {accountChanged, selectSession} from './slice';

function* refreshAccount(api) {
  // Sync reports a server that cannot be reached, and will bring us here again.
  const answer = yield call(() => api.readSession().catch(() => null));
  const {account} = yield select(selectSession);
  const news = answer && {...answer.account, canMail: answer.canMail};
  if (news && !isMatch(account, news)) {
    yield put(accountChanged(news));
    if (news.verified && !account.verified) {
      // Emails may have been waiting for this.
      yield put(syncRequested());
    }
  }
}

/** Asks after the account at each sync: its address can be changed or confirmed elsewhere. */
export function* followAccount({api}) {
  while (true) {
    const {payload: failure} = yield take(syncEnded);
    if (failure?.code !== 'offline') {
      yield call(refreshAccount, api);
    }
  }
}
