import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from 'store/session/slice';

const initialState = {permission: null, failure: null, tapped: null};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionRequested() {},
    permissionRead(state, {payload}) {
      state.permission = payload;
    },
    scheduleSettled(state, {payload: failure = null}) {
      state.failure = failure;
    },
    /** Holds what a tapped notification opens, until a screen has opened it. */
    notificationTapped(state, {payload}) {
      state.tapped = payload;
    },
    tapHandled(state) {
      state.tapped = null;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {selectReminders: state => state},
});

export const {
  permissionRequested,
  permissionRead,
  scheduleSettled,
  notificationTapped,
  tapHandled,
} = remindersSlice.actions;
export const {selectReminders} = remindersSlice.selectors;
