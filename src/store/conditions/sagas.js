import {toLocalDay} from 'domain/index';
import {AppState} from 'react-native';
import {all, delay, put, race, select, take} from 'redux-saga/effects';
import {watchNetwork} from 'services/network';
import {followTimeZone} from 'services/timeZone';
import {relay} from 'store/channels';
import {
  backgrounded,
  dayChanged,
  foregrounded,
  networkChanged,
  selectToday,
} from './slice';

// Polled, since the clock and the time zone can both be changed under the app.
const DAY_CHECK_MS = 30_000;

function* followDay() {
  while (true) {
    yield race([delay(DAY_CHECK_MS), take(foregrounded)]);
    followTimeZone();
    const today = toLocalDay(new Date());
    if (today !== (yield select(selectToday))) {
      yield put(dayChanged(today));
    }
  }
}

function watchForeground(emit) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      // First, so that all who hear of it see the right time.
      followTimeZone();
      emit(foregrounded());
    } else {
      emit(backgrounded());
    }
  });
  return () => subscription.remove();
}

export function* followConditions() {
  followTimeZone();
  yield all([
    followDay(),
    relay(watchForeground),
    relay(emit => watchNetwork(online => emit(networkChanged(online)))),
  ]);
}
