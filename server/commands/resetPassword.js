import {toLocalDay} from '../../domain/index.js';
import {findAccount} from '../accounts/accounts.js';
import {issueLink} from '../accounts/codes.js';
import {findSetAside} from '../accounts/setAside.js';
import {withDatabase} from '../database/open.js';
import {getPublicUrl, readSettings} from '../settings.js';

const normalize = address => address.trim().toLowerCase();

const describeRecovery = (address, {createdAt}) =>
  `It also brings back the records of the account made as ${address} on ${toLocalDay(new Date(createdAt))}, which was set aside unconfirmed. Give it only to the tester who recorded them; anyone else can use Forgot password.`;

export function run(email, {from}) {
  const settings = readSettings();
  return withDatabase(settings, async db => {
    const account = await findAccount(db, normalize(email));
    if (!account) {
      throw new Error(`No account has the address ${email}.`);
    }
    const earlierAddress = normalize(from ?? email);
    const earlier = await findSetAside(db, {setAsideFrom: earlierAddress});
    if (from && !earlier) {
      throw new Error(`No records were set aside from the address ${from}.`);
    }
    const link = await issueLink(db, 'operatorReset', account, {
      recoverFrom: earlier?.id,
    });
    return [
      `Give this link to ${account.email}. It works once, for an hour:`,
      getPublicUrl(settings) + link,
      ...(earlier ? [describeRecovery(earlierAddress, earlier)] : []),
    ].join('\n');
  });
}
