import {buffers, eventChannel} from 'redux-saga';
import {put, take} from 'redux-saga/effects';

/** Dispatches the actions that `subscribe` emits, until it is cancelled. */
export function* relay(subscribe) {
  const actions = eventChannel(subscribe, buffers.expanding());
  try {
    while (true) {
      yield put(yield take(actions));
    }
  } finally {
    actions.close();
  }
}
