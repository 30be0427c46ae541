import {getAppLocale, setAppLocale} from 'domain/index';
import {call, put, takeLatest} from 'redux-saga/effects';
import {readTester} from 'services/records/settings/tester';
import {recordsChanged} from 'store/sync/slice';
import {localeApplied} from './slice';

const mayChangeTester = action =>
  recordsChanged.match(action) &&
  !action.payload.ofDraft &&
  !action.payload.unseen;

export function* applyLocale(db) {
  // The screens report a database that cannot be read.
  const tester = yield call(() => readTester(db).catch(() => null));
  if (tester) {
    setAppLocale(tester.locale);
    yield put(localeApplied(getAppLocale()));
  }
}

/** Settings can change it, on this phone or another. */
export function* followLocale({db}) {
  yield takeLatest(mayChangeTester, applyLocale, db);
}
