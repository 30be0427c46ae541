import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

// What the app and the hosted sign-in pages agree on.

export const PHONE_SCHEME = 'backflowrecorder:';

/** Where the pages send the browser with a single-use code, by client. */
export const RETURN_ADDRESSES = {
  phone: `${PHONE_SCHEME}//signed-in`,
  browser: '/signed-in',
};

/** The public half of the app's secret, as in PKCE. The secret is ASCII. */
export const makeChallenge = verifier =>
  bytesToHex(sha256(Uint8Array.from(verifier, char => char.charCodeAt(0))));
