import pick from 'lodash/pick.js';
import {LIFETIMES} from '../limits.js';
import {hashSecret, newSecret} from './secrets.js';

// A session has one token. After a refresh, the token before it can only
// refresh again, and only until the new one is used: a lost reply costs nothing.

const matchesEitherToken = token => eb =>
  eb.or({tokenHash: hashSecret(token), previousHash: hashSecret(token)});

const SHOWN = ['id', 'email', 'pendingEmail', 'createdAt', 'timeZone'];

export const describeAccount = row => ({
  ...pick(row, SHOWN),
  verified: row.verifiedAt !== null,
});

const findSession = (db, token) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .select([...SHOWN, 'verifiedAt', 'previousHash'])
    .where('tokenHash', '=', hashSecret(token))
    .where('issuedAt', '>', Date.now() - LIFETIMES.token)
    .executeTakeFirst();

export async function startSession(db, accountId) {
  const token = newSecret();
  await db
    .insertInto('sessions')
    .values({tokenHash: hashSecret(token), accountId, issuedAt: Date.now()})
    .execute();
  return {token, account: describeAccount(await findSession(db, token))};
}

/** The account that a token stands for, or null. */
export async function findSessionAccount(db, token) {
  const session = await findSession(db, token);
  if (session?.previousHash) {
    await db
      .updateTable('sessions')
      .set({previousHash: null})
      .where('tokenHash', '=', hashSecret(token))
      .execute();
  }
  return session ? describeAccount(session) : null;
}

/** Swaps a token, expired or not, for a new one. Null if the session is over. */
export async function refreshSession(db, oldToken) {
  const token = newSecret();
  const now = Date.now();
  await db
    .updateTable('sessions')
    .set({
      tokenHash: hashSecret(token),
      previousHash: hashSecret(oldToken),
      issuedAt: now,
    })
    .where(matchesEitherToken(oldToken))
    .where('issuedAt', '>', now - LIFETIMES.idleSession)
    .execute();
  const session = await findSession(db, token);
  return session ? {token, account: describeAccount(session)} : null;
}

export const endSession = (db, token) =>
  db.deleteFrom('sessions').where(matchesEitherToken(token)).execute();

export const endSessions = (db, accountId, keptToken = '') =>
  db
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('tokenHash', '!=', hashSecret(keptToken))
    .returning(['tokenHash', 'previousHash'])
    .execute();

/** 'deleted', 'setAside', 'unknown' if this database never had the account, or else 'ended'. */
export async function explainEnding(db, accountId, token) {
  const find = (table, key, value) =>
    db.selectFrom(table).selectAll().where(key, '=', value).executeTakeFirst();
  const account = await find('accounts', 'id', accountId);
  if (!account || account.deletedAt) {
    const mark = await find('deletedAccounts', 'idHash', hashSecret(accountId));
    return account || mark ? 'deleted' : 'unknown';
  }
  // 0.2.0 set accounts aside without noting their sessions.
  const wasRunning = account.lastSessions?.includes(hashSecret(token)) ?? true;
  return account.setAsideFrom !== null && wasRunning ? 'setAside' : 'ended';
}
