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
  running: false,
  /** Whether an exchange has ever finished in this session. */
  synced: false,
  /** How many records a long pull has `received`; for a snapshot also its `total`, and whether it is `ready`. */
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
    countsRead(state, {payload}) {
      state.counts = payload;
    },
    serverClockRead(state, {payload}) {
      state.serverClock = payload;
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
    selectServerClock: state => state.serverClock,
  },
});

export const {
  recordsChanged,
  syncRequested,
  syncStarted,
  countsRead,
  serverClockRead,
  pullProgressed,
  syncEnded,
} = syncSlice.actions;
export const {selectSync, selectServerClock} = syncSlice.selectors;
