const {randomBytes} = require('node:crypto');
const {gzipSync} = require('node:zlib');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const Database = require('better-sqlite3');

const MACHINE_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

// Date follows the real `process.env`, of which the sandbox has only a copy.
function setDateZone(zone = MACHINE_ZONE) {
  process.env.TZ = zone;
}

/**
 * The app runs in a sandbox that is stripped down to what Hermes has. What
 * stands in for the phone's native side gets the rest of Node through `machine`.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.zone = process.env.TZ;
    this.global.machine = {
      setDateZone,
      pause: require('node:timers/promises').setTimeout,
      AbortController,
      Buffer,
      Database,
      fetch,
      gzipSync,
      randomBytes,
      startSmtp: async () =>
        (await import('../../support/smtp.js')).startSmtp(),
      setTimeZone: zone => (process.env.TZ = zone),
    };
  }

  async teardown() {
    if (this.zone) {
      process.env.TZ = this.zone;
    } else {
      delete process.env.TZ;
    }
    await super.teardown();
  }
};
