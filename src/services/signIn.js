import {challengeOf} from 'domain/index';
import {createClient} from 'http/client';
import {endpoints} from 'http/endpoints';
import {newId} from './ids';
import {serverAddress} from './installation';
import {readSecret, removeSecret, writeSecret} from './keychain';
import {CLIENT, openSignInWindow} from './signInWindow';

const anonymous = () => endpoints(createClient({baseURL: serverAddress()}));

/** Opens 'sign-in', 'sign-up' or 'forgot'. Resolves as `openSignInWindow` does. */
export async function openHostedPage(page) {
  await anonymous().health();
  // In the keychain, because the system may end the app while the page is open.
  const verifier = (await readSecret('verifier')) ?? newId() + newId();
  await writeSecret('verifier', verifier);
  return openSignInWindow(
    `${serverAddress()}/${page}?client=${CLIENT}&challenge=${challengeOf(verifier)}`,
  );
}

/** The session that a return address gives, stored; null for any other address. */
export async function finishSignIn(url) {
  const code = /\/signed-in\/?\?code=([\w-]+)/.exec(url)?.[1];
  const verifier = code && (await readSecret('verifier'));
  if (!verifier) {
    return null;
  }
  const session = await anonymous().startSession({code, verifier});
  await writeSecret('session', session);
  await removeSecret('verifier');
  return session;
}
