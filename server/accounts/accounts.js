import argon2 from '@node-rs/argon2';
import {v5} from 'uuid';
import {ALLOWANCES} from '../limits.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';
import {clearAllowances, spendAllowance} from './allowances.js';
import {redeemCode} from './codes.js';

// Keyboards differ in how they compose accents. The library's default is Argon2id.
const composed = password => password.normalize('NFKC');
const hashPassword = password => argon2.hash(composed(password));

// A phone keeps its records under the account's id. If a restore loses the
// account, signing up again has to lead back to them.
const idFor = email => v5(`mailto:${email}`, v5.URL);

const tries = email => ({...ALLOWANCES.signIn, id: `signIn:${email}`});

export const findAccount = (db, email) =>
  db
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();

export async function createAccount(db, {email, password}) {
  const account = await db
    .insertInto('accounts')
    .values({
      id: idFor(email),
      email,
      passwordHash: await hashPassword(password),
      createdAt: Date.now(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!account) {
    throw new Refusal(409, errors.taken, {field: 'email'});
  }
  return account;
}

export async function checkPassword(db, {email, password}) {
  await spendAllowance(db, tries(email));
  const account = await findAccount(db, email);
  if (
    !account ||
    !(await argon2.verify(account.passwordHash, composed(password)))
  ) {
    throw new Refusal(401, errors.wrongPassword, {field: 'password'});
  }
  await clearAllowances(db, [tries(email)]);
  return account;
}

async function updateByCode(trx, purpose, code, change) {
  const id = await redeemCode(trx, purpose, code);
  if (!id) {
    throw new Refusal(410, errors.linkExpired);
  }
  return trx
    .updateTable('accounts')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Sets the password, and ends every session and code that the old one gave. */
export async function resetPassword(db, {code, password}) {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async trx => {
    const {id, email} = await updateByCode(trx, 'reset', code, {passwordHash});
    await trx.deleteFrom('sessions').where('accountId', '=', id).execute();
    await trx
      .deleteFrom('codes')
      .where('accountId', '=', id)
      .where('purpose', '!=', 'verify')
      .execute();
    await clearAllowances(trx, [tries(email)]);
  });
}

export const verifyAddress = (db, {code}) =>
  db
    .transaction()
    .execute(trx =>
      updateByCode(trx, 'verify', code, {verifiedAt: Date.now()}),
    );
