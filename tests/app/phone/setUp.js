import {NativeModules, Platform} from 'react-native';
import './engine';
import {files} from './files';
import {network} from './network';
import {notifications} from './notifications';
import {storage} from './storage';
import {system} from './system';

// Each library's own JavaScript runs; only its native side is ours.
Object.assign(NativeModules.Networking, network.native);
Object.assign(NativeModules, {
  NotifeeApiModule: notifications.native,
  ReactNativeFs: files.fileSystem,
  RNCClipboard: {addListener() {}, removeListeners() {}, setString: jest.fn()},
  RNCConfigModule: {getConfig: () => ({config: system.config})},
  RNCDatePicker: system.calendar,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: network.netInfo,
  RNCTimePicker: {},
  RNDeviceInfo: system.deviceInfo,
  RNDocumentPicker: files.picker,
  RNGetRandomValues: system.random,
  RNInAppBrowser: system.browser,
  RNKeychainManager: system.keychain,
  RNShare: files.share,
  SettingsManager: Platform.OS === 'ios' ? system.settings : undefined,
  SQLite: storage.native,
});

jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  SafeAreaView: require('react-native').View,
}));

// Every icon that a test draws has to be among those that the browser's font keeps.
jest.mock(
  '../../../node_modules/@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json',
  () => ({
    __esModule: true,
    default: new Proxy(
      require('../../../scripts/usedIcons').readUsedIcons('.'),
      {
        get(icons, name) {
          if (!icons[name]) {
            throw new Error(`There is no icon "${name}".`);
          }
          return icons[name];
        },
      },
    ),
  }),
);

let complaints;

beforeEach(() => {
  [files, network, notifications, storage, system].forEach(part =>
    part.reset(),
  );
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
