import {randomUUID} from 'node:crypto';
import {v5} from 'uuid';
import {isDuplicate} from '../database/failures.js';
import {lockAccount} from '../database/lockAccount.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';
import {revokeCodes} from './codes.js';
import {forgetWrongPasswords, hashPassword} from './passwords.js';
import {endSessions} from './sessions.js';

export const findAccount = (db, email) =>
  db
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

export const updateAccount = (db, id, columns) =>
  db
    .updateTable('accounts')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Gives undefined if the id or the address is taken. */
export const insertAccount = (db, columns) =>
  db
    .insertInto('accounts')
    .values({id: randomUUID(), createdAt: Date.now(), ...columns})
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

/**
 * Gives undefined if the address is taken. A phone keeps its records under the
 * account's id, so the id comes from the address: if a restore loses the account,
 * signing up again leads back to them. An account that has left the address may
 * hold that id, since an id never changes.
 */
export async function createAccount(db, {email, password}) {
  const columns = {email, passwordHash: await hashPassword(password)};
  const id = v5(`mailto:${email}`, v5.URL);
  return (
    (await insertAccount(db, {...columns, id})) ?? insertAccount(db, columns)
  );
}

/** Refuses an address that SIGN_UP does not list. */
export function checkAddressAllowed({allowedAddresses}, email) {
  const domain = email.slice(email.lastIndexOf('@'));
  if (allowedAddresses?.every(entry => entry !== email && entry !== domain)) {
    throw new Refusal(403, errors.notListed, {field: 'email'});
  }
}

/** The new address is not confirmed, and gives no claim to what the old one had. */
export async function changeEmail(db, accountId, email) {
  try {
    return await lockAccount(db, accountId, (trx, account) =>
      account.email === email
        ? account
        : updateAccount(trx, accountId, {
            email,
            verifiedAt: null,
            formerId: null,
          }),
    );
  } catch (error) {
    throw isDuplicate(error) ? new Refusal(409, errors.emailInUse) : error;
  }
}

/** Ends every session and code that the old password gave, except `keptToken`. */
export async function setPassword(trx, account, passwordHash, keptToken) {
  await updateAccount(trx, account.id, {passwordHash});
  await endSessions(trx, account.id, keptToken);
  await revokeCodes(trx, account.id);
  await forgetWrongPasswords(trx, account.email);
}

export async function changePassword(db, accountId, password, keptToken) {
  const passwordHash = await hashPassword(password);
  await lockAccount(db, accountId, (trx, account) =>
    setPassword(trx, account, passwordHash, keptToken),
  );
}
