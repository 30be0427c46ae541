import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';
import {insertAccount, updateAccount} from './accounts.js';
import {revokeCodes} from './codes.js';
import {endSessions} from './sessions.js';

// An account that is set aside keeps its id and records, but has no address, so
// nobody can sign in to it.

async function setAside(trx, {id, email}) {
  await revokeCodes(trx, id);
  await updateAccount(trx, id, {
    email: `set aside ${id}`,
    setAsideFrom: email,
    pendingEmail: null,
    verifiedAt: null,
    passwordHash: '',
    lastSessions: JSON.stringify(await endSessions(trx, id)),
  });
}

/** Whoever made an unconfirmed account may have mistyped, so the address's owner gets a new one. */
export async function claimAddress(trx, {id, email}) {
  await setAside(trx, {id, email});
  return insertAccount(trx, {email, passwordHash: '', verifiedAt: Date.now()});
}

/** The latest set-aside account with that `id`, or `setAsideFrom` that address. */
export const findSetAside = (db, columns) =>
  db
    .selectFrom('accounts')
    .select(['id', 'createdAt'])
    .where('setAsideFrom', 'is not', null)
    .where(eb => eb.and(columns))
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow(() => new Refusal(410, errors.notSetAside));

/** Gives a set-aside account the address of another, which is set aside in its place. */
export async function reopenAccount(trx, id, replaced) {
  const {email, verifiedAt} = replaced;
  await findSetAside(trx, {id});
  await setAside(trx, replaced);
  return updateAccount(trx, id, {email, verifiedAt, setAsideFrom: null});
}
