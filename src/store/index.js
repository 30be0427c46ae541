import {configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {all} from 'redux-saga/effects';
import {followConditions} from './conditions/sagas';
import {conditionsSlice} from './conditions/slice';
import {localeSlice} from './locale/slice';
import {remindersSlice} from './reminders/slice';
import {runSessions} from './session/sagas';
import {sessionSlice} from './session/slice';
import {syncSlice} from './sync/slice';

const SLICES = [
  conditionsSlice,
  localeSlice,
  remindersSlice,
  sessionSlice,
  syncSlice,
];

// The checks of a development build would also warn whenever the machine is busy.
const UNTIMED = {warnAfter: Infinity};

/**
 * `start` runs the sagas and returns a function that stops them. Its listener
 * gets each account's database, which like the token stays out of the state.
 */
export function createStore() {
  const sagas = createSagaMiddleware();
  const store = configureStore({
    reducer: Object.fromEntries(SLICES.map(it => [it.name, it.reducer])),
    middleware: defaults =>
      defaults({
        thunk: false,
        immutableCheck: UNTIMED,
        serializableCheck: UNTIMED,
      }).concat(sagas),
  });

  function start(onDatabase) {
    const context = {dispatch: store.dispatch, onDatabase};
    const task = sagas.run(function* root() {
      yield all([followConditions(), runSessions(context)]);
    });
    return () => task.cancel();
  }

  return {store, start};
}
