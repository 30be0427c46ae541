import {LIFETIMES} from '../limits.js';
import {hashSecret, newSecret} from './secrets.js';

// A code's purpose is 'signIn', or that of a link: 'verify', 'reset' (mailed) or
// 'operatorReset' (printed by `reset-password`).

const PAGES = {verify: 'verify', reset: 'reset', operatorReset: 'reset'};

async function issueCode(db, purpose, account, columns) {
  const code = newSecret();
  await db
    .insertInto('codes')
    .values({
      codeHash: hashSecret(code),
      purpose,
      accountId: account.id,
      email: account.email,
      challenge: '',
      expiresAt: Date.now() + LIFETIMES[PAGES[purpose] ?? purpose],
      ...columns,
    })
    .execute();
  return code;
}

/** A code that works once, for the app that knows the secret behind `challenge`. */
export const issueSignInCode = (db, account, challenge) =>
  issueCode(db, 'signIn', account, {challenge});

/** Uses the code up. Returns its account's id, or undefined. */
export async function redeemSignInCode(db, code, challenge) {
  const row = await db
    .deleteFrom('codes')
    .where(eb =>
      eb.and({codeHash: hashSecret(code), purpose: 'signIn', challenge}),
    )
    .where('expiresAt', '>', Date.now())
    .returning('accountId')
    .executeTakeFirst();
  return row?.accountId;
}

/** The path and query of a new link. */
export const issueLink = async (db, purpose, account, columns) =>
  `/${PAGES[purpose]}?code=${await issueCode(db, purpose, account, columns)}`;

/** Takes back a link from `issueLink` that nobody got. */
export const withdrawLink = (db, link) =>
  db
    .deleteFrom('codes')
    .where('codeHash', '=', hashSecret(link.split('?code=')[1]))
    .execute();

/** The link to a page with that code, used or not. An unused one lapses if the address changes. */
export const findLink = (db, page, code) =>
  db
    .selectFrom('codes')
    .innerJoin('accounts', 'accounts.id', 'codes.accountId')
    .selectAll('codes')
    .select(['verifiedAt', 'lastStamp', 'accounts.email as accountEmail'])
    .where('codeHash', '=', hashSecret(code))
    .where(
      'purpose',
      'in',
      Object.keys(PAGES).filter(purpose => PAGES[purpose] === page),
    )
    .where('expiresAt', '>', Date.now())
    .where(eb =>
      eb.or([
        eb('usedAt', 'is not', null),
        eb('codes.email', '=', eb.ref('accounts.email')),
        eb.and({purpose: 'verify', pendingEmail: eb.ref('codes.email')}),
      ]),
    )
    .executeTakeFirst();

export const markLinkUsed = (db, {codeHash}) =>
  db
    .updateTable('codes')
    .set({usedAt: Date.now()})
    .where('codeHash', '=', codeHash)
    .execute();

/** Ends the codes that open an account without its present password. */
export const revokeCodes = (db, accountId) =>
  db
    .deleteFrom('codes')
    .where('accountId', '=', accountId)
    .where('purpose', '!=', 'verify')
    .where('usedAt', 'is', null)
    .execute();
