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
      state.problem = null;
    },
    accountChanged(state, {payload}) {
      state.account = payload;
    },
    verificationRequested(state) {
      state.verification = null;
    },
    verificationAnswered(state, {payload}) {
      state.verification = payload;
    },
    linkArrived() {},
    signOutRequested() {},
    sessionRefused() {},
  },
  selectors: {selectSession: state => state},
});

export const {
  signedIn,
  signedOut,
  startBlocked,
  startRetried,
  hostedPageRequested,
  accountChanged,
  verificationRequested,
  verificationAnswered,
  linkArrived,
  signOutRequested,
  sessionRefused,
} = sessionSlice.actions;
export const {selectSession} = sessionSlice.selectors;
