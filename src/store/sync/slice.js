import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from 'store/session/slice';

const initialState = {
  /** See `readSyncCounts`. */
  counts: {
    pending: 0,
    attention: 0,
    sending: 0,
    changes: 0,
    emails: 0,
    failedEmails: 0,
  },
  /** As in `readSyncState`. */
  serverClock: {serverTime: null, clockOffset: 0},
  /** Whether all of the account's records are on this phone; null until that is read. */
  arrived: null,
  running: false,
  /** Whether an exchange has ever finished in this session. */
  synced: false,
  /** How many records a long pull has `received`; for a snapshot also its `total`. */
  progress: null,
  /** The `message` and `code` of the error that ended the last exchange. */
  failure: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** Carries the news of a database write; see `openDatabase`. */
    recordsChanged({counts}, {payload: {edited}}) {
      // The counts are read a moment later. Until then nothing may say "Synced".
      if (edited) {
        counts.pending ||= 1;
      }
    },
    syncRequested(state) {
      state.running = true;
    },
    syncStarted(state) {
      state.running = true;
    },
    statusRead(state, {payload}) {
      Object.assign(state, payload);
    },
    pullProgressed(state, {payload}) {
      state.progress = payload;
    },
    syncEnded(state, {payload: failure = null}) {
      Object.assign(state, {
        failure,
        running: false,
        progress: null,
        synced: state.synced || !failure,
      });
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectSync: state => state,
    selectArrived: state => state.arrived,
    selectServerClock: state => state.serverClock,
  },
});

export const {
  recordsChanged,
  syncRequested,
  syncStarted,
  statusRead,
  pullProgressed,
  syncEnded,
} = syncSlice.actions;
export const {selectSync, selectArrived, selectServerClock} =
  syncSlice.selectors;
