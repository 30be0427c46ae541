import {AppState, Linking, Platform} from 'react-native';
import {network} from './network';

const secrets = new Map();
const linkListeners = new Set();
let stoppedTimers = null;

// Intl follows the phone's settings, and not those of the machine that runs the tests.
const {DateTimeFormat} = Intl;
Intl.DateTimeFormat = function (
  locale = system.locale?.split('@')[0],
  options,
) {
  return new DateTimeFormat(locale, {timeZone: system.timeZone, ...options});
};

/** Fills in the hosted page on the real server, and gives where it sends the browser. */
async function submitHostedPage(url) {
  const body = `email=${system.email}&password=a+long+enough+password`;
  const headers = {'content-type': 'application/x-www-form-urlencoded'};
  const response = await global.machine.fetch(url, {
    method: 'POST',
    body,
    headers,
    redirect: 'manual',
  });
  return response.headers.get('location');
}

async function openLink(url) {
  if (!/^[a-z]+:/.test(url)) {
    throw new Error(`Unable to open URL: ${url}`);
  }
}

/** The rest of the phone: keychain, browser, links, its id and build settings. */
export const system = {
  secrets,
  config: {},
  setOnline: network.setOnline,

  set online(online) {
    network.online = online;
  },

  keychain: {
    // KeychainModule.kt has one code for a secret without its key and for other faults.
    async getGenericPasswordForOptions({service}) {
      const {fault} = secrets.get(service) ?? {};
      if (fault) {
        throw Object.assign(new Error(fault), {code: 'E_INTERNAL_ERROR'});
      }
      return secrets.get(service) ?? false;
    },
    async setGenericPasswordForOptions(options, username, password) {
      if (!username || !password) {
        throw new Error('you passed empty or null username/password');
      }
      const {service, accessible} = options;
      secrets.set(service, {service, username, password, accessible});
      return {service};
    },
    async resetGenericPasswordForOptions({service}) {
      secrets.delete(service);
      return true;
    },
  },

  deviceInfo: {
    addListener() {},
    removeListeners() {},
    appVersion: '3.2.1',
    buildNumber: '45',
    getUniqueId: async () => 'jest-phone',
  },

  /** RCTSettingsManager.mm gives the user's defaults. */
  settings: {
    getConstants: () => ({
      settings: {AppleLocale: system.locale.replace('-', '_')},
    }),
  },

  random: {
    getRandomBase64: length =>
      global.machine.randomBytes(length).toString('base64'),
  },

  browser: {
    isAvailable: async () => true,
    close() {},
    // iOS hands the return address back; Android delivers it as a link.
    openAuth: async url => ({
      type: 'success',
      url: await submitHostedPage(url),
    }),
    async open({url}) {
      const returned = await submitHostedPage(url);
      // MainActivity keeps the latest link, for an app that has yet to start.
      Linking.getInitialURL.mockResolvedValue(returned);
      if (!system.killedWhileAway) {
        [...linkListeners].forEach(listener => listener({url: returned}));
      }
      return {type: 'cancel'};
    },
  },

  /** Android's date dialog, in which the tester accepts the day that it opens on. */
  calendar: {
    open: async ({value}) => ({action: 'dateSetAction', timestamp: value}),
  },

  /** Changes the phone's time zone as Hermes sees it: Intl follows, and Date does not. */
  travelTo(timeZone) {
    system.timeZone = timeZone;
  },

  /** DateCache.cpp: Date takes up the system's zone, unannounced, after any miss in its cache. */
  resetDateCache: () => global.machine.setDateZone(system.timeZone),

  /** Puts the app in front ('active') or behind. No timer that is set while it is behind fires. */
  setAppState(state) {
    stoppedTimers?.mockRestore();
    stoppedTimers =
      state === 'active'
        ? null
        : jest.spyOn(global, 'setTimeout').mockReturnValue(0);
    AppState.addEventListener.mock.calls.forEach(([, hear]) => hear(state));
  },

  /** The last text as the messaging app shows it. Android's decodes the address, splits it, and decodes again. */
  readText() {
    const [url] = Linking.openURL.mock.lastCall;
    return Platform.OS === 'ios'
      ? decodeURIComponent(/&body=([^&]*)/.exec(url)[1])
      : decodeURIComponent(
          /\?body=([^&]*)/.exec(decodeURIComponent(url))[1].replace(/\+/g, ' '),
        );
  },

  reset() {
    global.machine.setDateZone();
    secrets.clear();
    Object.assign(system, {
      email: 'tester@example.com',
      killedWhileAway: false,
      locale: 'en-AU',
      timeZone: undefined,
    });
    system.config.API_URL = 'http://server.invalid';
    Linking.getInitialURL.mockResolvedValue(null);
    Linking.openSettings.mockResolvedValue();
    Linking.openURL.mockImplementation(openLink);
    Linking.addEventListener.mockImplementation((event, listener) => {
      linkListeners.add(listener);
      return {remove: () => linkListeners.delete(listener)};
    });
  },
};
