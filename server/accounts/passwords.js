import argon2 from '@node-rs/argon2';
import {ALLOWANCES} from '../limits.js';
import {clearAllowance, spendAllowance} from './allowances.js';
import {hashSecret} from './secrets.js';

// Keyboards differ in how they compose accents. The library's default is Argon2id.
const normalizePassword = password => password.normalize('NFKC');

export const hashPassword = password =>
  argon2.hash(normalizePassword(password));

const getSignInAllowance = email => ({
  ...ALLOWANCES.signIn,
  id: `signIn:${hashSecret(email)}`,
});

export const forgetWrongPasswords = (db, email) =>
  clearAllowance(db, getSignInAllowance(email));

/**
 * The account with that address and password, or null. Every form shares one count
 * of wrong tries. `newPassword` matches too, so that a change can be repeated.
 */
export async function matchPassword(db, {email, password, newPassword}) {
  await spendAllowance(db, getSignInAllowance(email));
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const matches = text =>
    account &&
    text &&
    argon2.verify(account.passwordHash, normalizePassword(text));
  if (!(await matches(password)) && !(await matches(newPassword))) {
    return null;
  }
  await forgetWrongPasswords(db, email);
  return account;
}
