import {lockAccount} from '../database/lockAccount.js';
import {setPassword, updateAccount} from './accounts.js';
import {findLink, markLinkUsed} from './codes.js';
import {hashPassword} from './passwords.js';
import {recoverRecords, setAside} from './setAside.js';

// What the reset and confirmation links do. Each looks at its link again under
// the account's lock, and resolves with whether it still held.

export const confirmAddress = (db, {accountId}, code) =>
  lockAccount(db, accountId, async (trx, {verifiedAt}) => {
    const link = await findLink(trx, 'verify', code);
    if (link && !verifiedAt) {
      await updateAccount(trx, accountId, {verifiedAt: Date.now()});
    }
    return Boolean(link);
  });

/** A link that came by mail proves the address, but not that its owner made the account. */
export const claimsAddress = link =>
  link.purpose === 'reset' && !link.verifiedAt;

export async function resetPassword(db, {accountId}, {code, password}) {
  const passwordHash = await hashPassword(password);
  const used = await lockAccount(db, accountId, async (trx, account) => {
    const link = await findLink(trx, 'reset', code);
    if (!link || link.usedAt) {
      return null;
    }
    await markLinkUsed(trx, link);
    await setPassword(trx, account, passwordHash);
    if (claimsAddress(link)) {
      await setAside(trx, account, passwordHash);
    }
    return link;
  });
  if (used?.recoverFrom) {
    await recoverRecords(db, used.recoverFrom, accountId);
  }
  return Boolean(used);
}
