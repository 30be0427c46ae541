import {createSlice} from '@reduxjs/toolkit';

/** `status` is 'starting', 'blocked' (no database), 'signedOut' or 'signedIn'. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {status: 'starting', account: null, problem: null},
  reducers: {
    signedIn: (state, {payload: account}) => ({
      status: 'signedIn',
      account,
      problem: null,
    }),
    signedOut: (state, {payload: problem = null}) => ({
      status: 'signedOut',
      account: null,
      problem,
    }),
    startBlocked(state, {payload: problem}) {
      Object.assign(state, {status: 'blocked', problem});
    },
    startRetried(state) {
      Object.assign(state, {status: 'starting', problem: null});
    },
    hostedPageRequested(state) {
      Object.assign(state, {connecting: true, problem: null});
    },
    hostedPageClosed(state) {
      state.connecting = false;
    },
    linkArrived(state) {
      state.connecting = true;
    },
    accountChanged(state, {payload}) {
      state.account = {...state.account, ...payload};
    },
    /** The payload is 'signedOut', 'refused' or 'deleted'. */
    sessionEnded(state) {
      state.status = 'starting';
    },
  },
  selectors: {selectSession: state => state},
});

export const {
  signedIn,
  signedOut,
  startBlocked,
  startRetried,
  hostedPageRequested,
  hostedPageClosed,
  accountChanged,
  linkArrived,
  sessionEnded,
} = sessionSlice.actions;
export const {selectSession} = sessionSlice.selectors;
