import {createSlice} from '@reduxjs/toolkit';
import {toLocalDay} from 'domain/index';

/** What the app cannot choose: the day, the network, being in front. */
export const conditionsSlice = createSlice({
  name: 'conditions',
  initialState: () => ({today: toLocalDay(new Date())}),
  reducers: {
    dayChanged(state, {payload}) {
      state.today = payload;
    },
    networkChanged() {},
    foregrounded() {},
    backgrounded() {},
  },
  selectors: {
    selectToday: state => state.today,
  },
});

export const {dayChanged, networkChanged, foregrounded, backgrounded} =
  conditionsSlice.actions;
export const {selectToday} = conditionsSlice.selectors;
