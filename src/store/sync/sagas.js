import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  fork,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import {countHoldUps} from 'services/sync/outbox';
import {syncOnce} from 'services/sync/syncOnce';
import {haveRecordsArrived, readSyncState} from 'services/storage/syncState';
import {readSyncCounts} from 'services/storage/unsent';
import {relay} from 'store/channels';
import {foregrounded, networkChanged} from 'store/conditions/slice';
import {
  pullProgressed,
  recordsChanged,
  selectSync,
  statusRead,
  syncEnded,
  syncRequested,
  syncStarted,
} from './slice';

const SECOND = 1000;

/** Other phones' work is fetched this often; an email on its way, sooner. */
const IDLE_MS = 120 * SECOND;
const SENDING_MS = 10 * SECOND;

/** A draft that is being typed goes up after this long, not at every key. */
const TYPING_MS = 20 * SECOND;
const SETTLE_MS = 0.3 * SECOND;

/** Doubles from 2 s to 5 min, spread so that phones do not all return at once. */
const backoffMs = failures =>
  Math.min(300, 2 ** failures) * SECOND * (0.75 + Math.random() / 4);

const isEdit = action => recordsChanged.match(action) && action.payload.edited;
const isTyping = action => isEdit(action) && action.payload.typing;

const isUrgent = action =>
  [syncRequested, foregrounded].some(type => type.match(action)) ||
  (networkChanged.match(action) && action.payload) ||
  (isEdit(action) && !isTyping(action));

function* updateStatus(db) {
  const state = yield call(readSyncState, db);
  const status = {
    arrived: haveRecordsArrived(state),
    serverClock: pick(state, 'serverTime', 'clockOffset'),
    counts: yield call(readSyncCounts, db),
  };
  const shown = yield select(selectSync);
  yield put(
    statusRead(omitBy(status, (value, name) => isEqual(value, shown[name]))),
  );
}

function* followStatus(db) {
  const changes = yield actionChannel(
    [recordsChanged, syncEnded],
    buffers.sliding(1),
  );
  while (true) {
    try {
      yield call(updateStatus, db);
    } catch (error) {
      yield put(syncEnded(pick(error, 'message', 'code')));
    }
    yield delay(SETTLE_MS);
    yield take(changes);
  }
}

function* afterTyping(typed) {
  yield take(typed);
  yield delay(TYPING_MS);
}

export function* keepInSync({db, api, dispatch}) {
  yield fork(relay, emit => db.subscribe(news => emit(recordsChanged(news))));
  yield fork(followStatus, db);
  const urgent = yield actionChannel(isUrgent, buffers.sliding(1));
  const typed = yield actionChannel(isTyping, buffers.sliding(1));
  const onProgress = progress => dispatch(pullProgressed(progress));
  let failures = 0;
  while (true) {
    let wait;
    try {
      yield put(syncStarted());
      yield call(syncOnce, {db, api, onProgress});
      failures = 0;
      const holdUps = yield call(countHoldUps, db);
      wait = holdUps.some(it => it.holdUp === 'mailServer')
        ? SENDING_MS
        : IDLE_MS;
      yield put(syncEnded());
    } catch (error) {
      failures += 1;
      wait = backoffMs(failures);
      yield put(syncEnded(pick(error, 'message', 'code')));
    }
    yield race([take(urgent), call(afterTyping, typed), delay(wait)]);
    yield delay(SETTLE_MS);
    yield flush(urgent);
    yield flush(typed);
  }
}
