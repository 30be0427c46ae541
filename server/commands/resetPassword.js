import {toLocalDay} from '../../domain/index.js';
import {findAccount} from '../accounts/accounts.js';
import {issueLink} from '../accounts/codes.js';
import {findSetAside} from '../accounts/setAside.js';
import {withDatabase} from '../database/open.js';
import {getPublicUrl, readSettings} from '../settings.js';

const normalize = address => address.trim().toLowerCase();

const describeReopening = (from, {createdAt}, email) =>
  `It reopens the account made as ${from} on ${toLocalDay(new Date(createdAt))}, with its records, as ${email}. The account that has that address now is set aside. Give the link only to the tester who made both.`;

export function run(email, {from}) {
  const settings = readSettings();
  return withDatabase(settings, async db => {
    const account = await findAccount(db, normalize(email));
    if (!account) {
      throw new Error(`No account has the address ${email}.`);
    }
    const earlier =
      from && (await findSetAside(db, {setAsideFrom: normalize(from)}));
    const link = await issueLink(db, 'operatorReset', account, {
      recoverFrom: earlier?.id,
    });
    return [
      `Give this link to ${account.email}. It works once, for an hour:`,
      getPublicUrl(settings) + link,
      ...(earlier ? [describeReopening(from, earlier, account.email)] : []),
    ].join('\n');
  });
}
