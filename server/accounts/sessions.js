import {LIFETIMES} from '../limits.js';
import {hashOf, newSecret} from './secrets.js';

// A session has one token. After a refresh, the token before it can only
// refresh again, and only until the new one is used: a lost reply costs nothing.

const eitherToken = token => eb =>
  eb.or({tokenHash: hashOf(token), previousHash: hashOf(token)});

const accountPart = ({id, email, verifiedAt, timeZone}) => ({
  timeZone,
  id,
  email,
  verified: verifiedAt !== null,
});

const findSession = (db, token) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .select(['id', 'email', 'verifiedAt', 'timeZone', 'previousHash'])
    .where('tokenHash', '=', hashOf(token))
    .where('issuedAt', '>', Date.now() - LIFETIMES.token)
    .executeTakeFirst();

export async function startSession(db, accountId) {
  const token = newSecret();
  await db
    .insertInto('sessions')
    .values({tokenHash: hashOf(token), accountId, issuedAt: Date.now()})
    .execute();
  return {token, account: accountPart(await findSession(db, token))};
}

/** The account that a token stands for, or null. */
export async function accountOf(db, token) {
  const session = await findSession(db, token);
  if (session?.previousHash) {
    await db
      .updateTable('sessions')
      .set({previousHash: null})
      .where('tokenHash', '=', hashOf(token))
      .execute();
  }
  return session ? accountPart(session) : null;
}

/** Swaps a token, expired or not, for a new one. Null if the session is over. */
export async function refreshSession(db, oldToken) {
  const token = newSecret();
  const now = Date.now();
  await db
    .updateTable('sessions')
    .set({
      tokenHash: hashOf(token),
      previousHash: hashOf(oldToken),
      issuedAt: now,
    })
    .where(eitherToken(oldToken))
    .where('issuedAt', '>', now - LIFETIMES.idleSession)
    .execute();
  const session = await findSession(db, token);
  return session ? {token, account: accountPart(session)} : null;
}

export const endSession = (db, token) =>
  db.deleteFrom('sessions').where(eitherToken(token)).execute();
