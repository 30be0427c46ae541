import {until} from './server.js';
import {confirmAddress} from './signUp.js';
import {linkIn} from './smtp.js';

/** Confirms the address that the first mail to arrive asks about. */
export async function confirmSignUp(smtp) {
  await until(() => smtp.received.length > 0);
  await confirmAddress(linkIn(smtp.received[0]));
}
