import {ALLOWANCES} from '../limits.js';
import {checkAllowance, spendAllowance} from './allowances.js';
import {hashSecret} from './secrets.js';

/** The same for all addresses that reach one inbox. Gmail ignores dots. */
function getMailboxKey(address) {
  const [name, domain] = address.toLowerCase().split('@');
  const untagged = name.replace(/\+.*/, '');
  return hashSecret(
    ['gmail.com', 'googlemail.com'].includes(domain)
      ? `${untagged.replaceAll('.', '')}@gmail.com`
      : `${untagged}@${domain}`,
  );
}

// Reports, notices and links have a daily cap each, so that none can use up another's.
const listAllowances = ({mailPerDay}, kind, address) => [
  {...ALLOWANCES[kind], id: `${kind}:${getMailboxKey(address)}`},
  {...ALLOWANCES.serverMail, id: `serverMail:${kind}`, max: mailPerDay},
];

/** Counts first, so that sends side by side cannot pass a limit, and takes back what was not accepted. */
async function sendCounted({db, mailer}, allowances, message) {
  const refunds = [];
  let unsent = message.to.length;
  try {
    for (const allowance of allowances) {
      refunds.push(await spendAllowance(db, allowance, message.to.length));
    }
    const refused = await mailer.send(message);
    unsent = refused.length;
    return refused;
  } catch (error) {
    unsent = error.mayHaveArrived ? 0 : unsent;
    throw error;
  } finally {
    // What became of the mail matters more to the caller than a refund that failed.
    await Promise.allSettled(unsent ? refunds.map(it => it(unsent)) : []);
  }
}

/** As `mailer.send`, for mail that a tester writes. It rejects with OverLimit too. */
export const sendForAccount = (
  context,
  {email},
  message,
  kind = 'recipients',
) =>
  sendCounted(context, listAllowances(context.settings, kind, email), message);

/** Rejects with OverLimit if the account could not mail so many recipients now. */
export async function checkRecipients({db, settings}, {email}, count) {
  for (const allowance of listAllowances(settings, 'recipients', email)) {
    await checkAllowance(db, allowance, count);
  }
}

/** As `sendForAccount`, for a reset or confirmation link. */
export const sendLinkMail = (context, address, message) =>
  sendCounted(context, listAllowances(context.settings, 'linkMail', address), {
    ...message,
    to: [address],
  });
