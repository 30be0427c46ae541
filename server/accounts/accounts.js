import {randomUUID} from 'node:crypto';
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

/** Gives undefined if the address is taken. */
export const insertAccount = (db, columns) =>
  db
    .insertInto('accounts')
    .values({id: randomUUID(), createdAt: Date.now(), ...columns})
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const createAccount = async (db, {email, password}) =>
  insertAccount(db, {email, passwordHash: await hashPassword(password)});

/** Refuses an address that SIGN_UP does not list. */
export function checkAddressAllowed({allowedAddresses}, email) {
  const domain = email.slice(email.lastIndexOf('@'));
  if (allowedAddresses?.every(entry => entry !== email && entry !== domain)) {
    throw new Refusal(403, errors.notListed, {field: 'email'});
  }
}

export const setAddress = (trx, id, email, verifiedAt) =>
  updateAccount(trx, id, {email, verifiedAt, pendingEmail: null}).catch(
    error => {
      throw isDuplicate(error) ? new Refusal(409, errors.emailInUse) : error;
    },
  );

/** A confirmed address holds until the new one is confirmed, if there is mail to do that by. */
export const changeEmail = ({db, mailer}, id, email) =>
  lockAccount(db, id, async (trx, account) => {
    if (email === account.email) {
      return setAddress(trx, id, email, account.verifiedAt);
    }
    if (await findAccount(trx, email)) {
      throw new Refusal(409, errors.emailInUse);
    }
    return account.verifiedAt && mailer.configured
      ? updateAccount(trx, id, {pendingEmail: email})
      : setAddress(trx, id, email, null);
  });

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
