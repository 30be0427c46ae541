import {Linking} from 'react-native';

const secrets = new Map();
const linkListeners = new Set();
const networkListeners = new Set();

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

/** The rest of the phone: keychain, browser, links, network and build settings. */
export const system = {
  secrets,
  config: {},

  keychain: {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only'},
    getGenericPassword: async ({service}) => secrets.get(service) ?? false,
    setGenericPassword: async (username, password, {service, accessible}) =>
      secrets.set(service, {username, password, accessible}),
    resetGenericPassword: async ({service}) => secrets.delete(service),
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
      if (system.killedWhileAway) {
        Linking.getInitialURL.mockResolvedValue(returned);
      } else {
        [...linkListeners].forEach(listener => listener({url: returned}));
      }
      return {type: 'cancel'};
    },
  },

  /** Android's date dialog, in which the tester accepts the day that it opens on. */
  calendar: {
    open: async ({value}) => ({action: 'dateSetAction', timestamp: value}),
  },

  netInfo: {
    configure() {},
    addEventListener(listener) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
  },

  setOnline(online) {
    system.online = online;
    networkListeners.forEach(listener => listener({isConnected: online}));
  },

  reset() {
    secrets.clear();
    Object.assign(system, {
      online: false,
      email: 'tester@example.com',
      killedWhileAway: false,
    });
    system.config.API_URL = 'http://127.0.0.1:1';
    Linking.getInitialURL.mockResolvedValue(null);
    Linking.addEventListener.mockImplementation((event, listener) => {
      linkListeners.add(listener);
      return {remove: () => linkListeners.delete(listener)};
    });
  },
};
