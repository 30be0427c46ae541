import {makeChallenge} from 'domain/index';
import {accountEndpoints} from 'http/accountEndpoints';
import {createClient} from 'http/client';
import {Linking} from 'react-native';
import {newId} from './ids';
import {serverAddress} from './installation';
import {readSecret, removeSecret, writeSecret} from './keychain';
import {readPhoneLocale} from './phoneLocale';
import {CLIENT, openSignInWindow} from './signInWindow';

const connect = session =>
  accountEndpoints(createClient({baseURL: serverAddress(), session}));

/** Opens 'sign-in', 'sign-up' or 'forgot'. Resolves as `openSignInWindow` does. */
export async function openHostedPage(page) {
  await connect().health();
  // In the keychain, because the system may end the app while the page is open.
  const verifier = (await readSecret('verifier')) ?? newId() + newId();
  await writeSecret('verifier', verifier);
  return openSignInWindow(
    `${serverAddress()}/${page}?client=${CLIENT}&challenge=${makeChallenge(verifier)}&locale=${readPhoneLocale()}`,
  );
}

export const readEnding = ({id, token}) => connect({token}).readEnding(id);

export const openPrivacyPage = async () =>
  Linking.openURL(`${serverAddress()}/privacy`);

/** The session that a return address gives, stored; null for any other address. */
export async function finishSignIn(url) {
  const code = /\/signed-in\/?\?code=([\w-]+)/.exec(url)?.[1];
  const verifier = code && (await readSecret('verifier'));
  if (!verifier) {
    return null;
  }
  const session = await connect().startSession({code, verifier});
  await writeSecret('session', session);
  // In a browser, Back leads to the hosted page again, with the same challenge.
  if (CLIENT === 'phone') {
    await removeSecret('verifier');
  }
  return session;
}

/** With no signal the token is only forgotten here, and lapses on the server. */
export const endSession = session =>
  connect(session)
    .endSession()
    .catch(() => {});
