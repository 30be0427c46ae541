import {findAccount} from '../accounts/accounts.js';
import {issueLink} from '../accounts/codes.js';
import {withDatabase} from '../database/open.js';
import {getPublicUrl, readSettings} from '../settings.js';

export function run(email) {
  const settings = readSettings();
  return withDatabase(settings, async db => {
    const account = await findAccount(db, email);
    if (!account) {
      throw new Error(`No account has the address ${email}.`);
    }
    const link = await issueLink(
      db,
      'reset',
      account.id,
      getPublicUrl(settings),
    );
    return `Give this link to ${account.email}. It works once, for an hour:\n${link}`;
  });
}
