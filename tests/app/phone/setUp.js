import {NativeModules} from 'react-native';
import 'react-native-get-random-values';
import {notifications} from './notifications';
import {PhoneRequest} from './PhoneRequest';
import {storage} from './storage';
import {system} from './system';

// Each library's own JavaScript runs where it can; only its native side is ours.
Object.assign(NativeModules, {
  SQLite: storage.native,
  NotifeeApiModule: notifications.native,
  RNInAppBrowser: system.browser,
  RNCDatePicker: system.calendar,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
global.XMLHttpRequest = PhoneRequest;

jest.mock('react-native-get-random-values', () => {
  const getRandomValues = bytes => global.machine.crypto.getRandomValues(bytes);
  Object.defineProperty(global, 'crypto', {value: {getRandomValues}});
});
jest.mock('react-native-keychain', () => require('./system').system.keychain);
jest.mock('react-native-config', () => require('./system').system.config);
jest.mock(
  '@react-native-community/netinfo',
  () => require('./system').system.netInfo,
);
jest.mock(
  '@react-native-documents/picker',
  () => require('./files').files.picker,
);
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./files').files.fileSystem,
);
jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'jest-phone',
}));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  SafeAreaView: require('react-native').View,
}));

// Node has these and Hermes has not.
for (const name of [
  'Buffer',
  'DOMParser',
  'Worker',
  'TextDecoder',
  'structuredClone',
]) {
  Object.defineProperty(global, name, {value: undefined});
}
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'Locale',
]) {
  delete Intl[name];
}

let complaints;

beforeEach(() => {
  [storage, notifications, system].forEach(part => part.reset());
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) =>
        complaints.push(parts.join(' ').slice(0, 500)),
      );
  }
});

// Sagas and SQLite answer when they will, as on a phone, and not inside act().
afterEach(() => {
  expect(
    complaints.filter(text => !text.includes('not wrapped in act')),
  ).toEqual([]);
});
