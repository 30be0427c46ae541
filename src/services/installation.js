import strings from 'localization/strings';
import Config from 'react-native-config';
import {
  getBuildNumber,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';

/** The server that this build talks to. A release build talks HTTPS only. */
export function serverAddress() {
  const address = Config.API_URL ?? (__DEV__ ? 'http://localhost:4680' : '');
  if (!__DEV__ && !address.startsWith('https://')) {
    throw new Error(strings.signIn.noServer);
  }
  return address.replace(/\/+$/, '');
}

/** Names this phone in sync, so that the server can say where a version came from. */
export const installationId = () => getUniqueId();

/** The version as the store shows it, with its build number. */
export const appVersion = () => `${getVersion()} (${getBuildNumber()})`;

/** Only a browser can load the app anew. */
export const reloadApp = undefined;

/** Only a browser asks before it closes the app. */
export const askBeforeClosing = () => undefined;
