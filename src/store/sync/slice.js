import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from 'store/session/slice';

const initialState = {
  counts: {pending: 0, attention: 0, sending: 0},
  /** Whether an exchange has ever finished in this session. */
  synced: false,
  /** How many records a long pull has brought so far. */
  received: 0,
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
    syncRequested() {},
    countsRead(state, {payload}) {
      state.counts = payload;
    },
    pullProgressed(state, {payload}) {
      state.received = payload;
    },
    syncEnded(state, {payload: failure = null}) {
      Object.assign(state, {
        failure,
        received: 0,
        synced: state.synced || !failure,
      });
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {selectSync: state => state},
});

export const {
  recordsChanged,
  syncRequested,
  countsRead,
  pullProgressed,
  syncEnded,
} = syncSlice.actions;
export const {selectSync} = syncSlice.selectors;
