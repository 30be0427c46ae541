import {lockAccount} from '../database/lockAccount.js';
import {setAddress, setPassword} from './accounts.js';
import {findLink, markLinkUsed} from './codes.js';
import {hashPassword} from './passwords.js';
import {claimAddress, reopenAccount} from './setAside.js';

// What the reset and confirmation links do. Each looks at its link again under
// the account's lock, and resolves with whether it still held.

export const confirmAddress = (db, {accountId}, code) =>
  lockAccount(db, accountId, async trx => {
    const link = await findLink(trx, 'verify', code);
    if (link) {
      await setAddress(trx, accountId, link.email, Date.now());
    }
    return Boolean(link);
  });

/** A link that came by mail proves the address, but not that its owner made the account. */
export const claimsAddress = link =>
  link.purpose === 'reset' && !link.verifiedAt;

export async function resetPassword(db, {accountId}, {code, password}) {
  const passwordHash = await hashPassword(password);
  return lockAccount(db, accountId, async (trx, account) => {
    const link = await findLink(trx, 'reset', code);
    if (!link || link.usedAt) {
      return false;
    }
    await markLinkUsed(trx, link);
    let opened = account;
    if (claimsAddress(link)) {
      opened = await claimAddress(trx, account);
    } else if (link.recoverFrom) {
      opened = await reopenAccount(trx, link.recoverFrom, account);
    }
    await setPassword(trx, opened, passwordHash);
    return true;
  });
}
