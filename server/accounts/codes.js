import {LIFETIMES} from '../limits.js';
import {hashOf, newSecret} from './secrets.js';

// Single-use codes. The purpose is 'signIn', 'reset' or 'verify'. A sign-in
// code is also bound to the challenge of the app that asked for it.

export async function issueCode(db, purpose, accountId, challenge = '') {
  const code = newSecret();
  const now = Date.now();
  await db.deleteFrom('codes').where('expiresAt', '<=', now).execute();
  await db
    .insertInto('codes')
    .values({
      codeHash: hashOf(code),
      purpose,
      accountId,
      challenge,
      expiresAt: now + LIFETIMES[purpose],
    })
    .execute();
  return code;
}

/** Uses the code up. Returns its account's id, or undefined. */
export async function redeemCode(db, purpose, code, challenge = '') {
  const row = await db
    .deleteFrom('codes')
    .where(eb => eb.and({codeHash: hashOf(code), purpose, challenge}))
    .where('expiresAt', '>', Date.now())
    .returning('accountId')
    .executeTakeFirst();
  return row?.accountId;
}

/** The address of the page that takes a 'reset' or 'verify' code. */
export const issueLink = async (db, purpose, accountId, publicUrl) =>
  `${publicUrl}/${purpose}?code=${await issueCode(db, purpose, accountId)}`;
