import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_LOCALE} from 'domain/index';

export const localeSlice = createSlice({
  name: 'locale',
  initialState: DEFAULT_LOCALE,
  reducers: {localeApplied: (state, {payload}) => payload},
  selectors: {selectLocale: state => state},
});

export const {localeApplied} = localeSlice.actions;
export const {selectLocale} = localeSlice.selectors;
