import {RETURN_ADDRESSES} from 'domain/index';
import {Linking} from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';

export const CLIENT = 'phone';

/**
 * Shows a hosted page. Resolves with the address it returned to, or null when
 * the tester closed it or the address will come as a link instead.
 */
export async function openSignInWindow(url) {
  if (!(await InAppBrowser.isAvailable())) {
    await Linking.openURL(url);
    return null;
  }
  const result = await InAppBrowser.openAuth(url, RETURN_ADDRESSES.phone, {
    ephemeralWebSession: true,
    // Keeps the page open while the tester fetches a password from another app.
    showInRecents: true,
    forceCloseOnRedirection: false,
  });
  return result.type === 'success' ? result.url : null;
}
