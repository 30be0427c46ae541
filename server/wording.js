import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';

// Every sentence that the server answers or mails. The pages have their own, and so has the report.

const formatTime = ms => formatDistanceStrict(0, ms, {roundingMethod: 'ceil'});

const formatBytes = bytes =>
  bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;

export const PRODUCT = 'Backflow Recorder';

export const AFTER_RESTORE = [
  'Every session has ended. Once testers sign in, their phones send what the backup lacks.',
  'Passwords and addresses are as they were at the backup. Anyone who has changed theirs since has to change it again, and an account deleted since has to be deleted again.',
].join('\n');

export const errors = {
  taken: 'This address already has an account. Sign in instead.',
  emailInUse: 'Another account has this address.',
  notListed:
    'This email address is not allowed on this server. Ask the person who runs it.',
  wrongLogin: 'The email or password is wrong',
  wrongPassword: 'The password is wrong',
  overLimit: ({max, what, window}, wait) =>
    `The limit is ${max} ${what} in ${formatTime(window)}. Try again in ${formatTime(wait)}.`,
  tooLarge: bytes =>
    `The request is too large. The limit is ${formatBytes(bytes)}.`,
  codeExpired: 'The sign-in has expired. Sign in again.',
  notSetAside: 'No account is set aside from that address.',
  noSession: 'Sign in again.',
  noMail: 'This server has no mail set up (SMTP_URL is not set).',
  noResetMail:
    'This server has no mail set up. Ask the person who runs it for a reset link.',
  mailFailed: cause => `The mail server did not take the message: ${cause}`,
  mailUnanswered: cause =>
    `It may have arrived. The mail server got the message, but gave no answer: ${cause}`,
  linkNotSent: 'The email could not be sent. Try again later.',
  unverified:
    'Confirm your own address first, with the link that was mailed to you. Then retry.',
  noReport: 'The server has no such completed report.',
  outdatedSend: 'The report has since been corrected or withdrawn.',
  repeatedSend: 'Another email has already brought it to these addresses.',
  noAddress:
    'The recipient no longer has an email address. Add one, then retry.',
  droppedNotice: 'None of its devices needs this notice any more.',
  sendOfAnother: 'That id belongs to an email of another report.',
  notFound: 'There is nothing at this address.',
  diskFull: 'The server’s disk is full. Tell the person who runs it.',
  databaseBusy: 'The server’s database is busy or down. Try again shortly.',
  internal: 'The server failed. Try again.',
};

export const mails = {
  part: ({number, count}) => `(${number} of ${count})`,
  verify: link => ({
    subject: `Confirm your address for ${PRODUCT}`,
    text: `Open this link to confirm your address, so that you can email reports. It asks for your password:\n\n${link}\n\nIf you have no account, ignore this message.\n`,
  }),
  addressChange: (address, url) => ({
    subject: `Your address for ${PRODUCT} is being changed`,
    text: `Someone who knows your password asked to change your account’s address to ${address}. You sign in with your present address until the new one is confirmed.\n\nIf that was not you, set a new password now:\n\n${url}/forgot\n`,
  }),
  reset: link => ({
    subject: `Set a new password for ${PRODUCT}`,
    text: `Open this link within an hour to set a new password:\n\n${link}\n\nIf you did not ask for it, ignore this message.\n`,
  }),
};
