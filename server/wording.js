import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';

// Every sentence that the server shows or mails, the report aside.

const formatTime = ms => formatDistanceStrict(0, ms, {roundingMethod: 'ceil'});

const formatBytes = bytes =>
  bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;

export const PRODUCT = 'Backflow Recorder';

export const pages = {
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: min => `At least ${min} characters`,
  signIn: 'Sign in',
  signUp: 'Create account',
  forgot: 'Forgot password',
  sendLink: 'Send reset link',
  linkSent: 'Check your email',
  linkSentBody:
    'If that address has an account, a link to set a new password is on its way. It works for an hour.',
  reset: 'Set a new password',
  resetDone: 'Password changed',
  resetDoneBody:
    'Open the app and sign in with it. The records on your phone are still there.',
  verify: 'Confirm your email address',
  verifyAction: 'Confirm',
  verifyDone: 'Address confirmed',
  verifyDoneBody: 'You can now email reports from the app.',
  problem: 'That did not work',
  openApp: 'Open the browser app',
};

export const errors = {
  passwordLength: ({min, max}) => `Use ${min} to ${max} characters`,
  taken: 'This address already has an account. Sign in instead.',
  wrongPassword: 'The email or password is wrong',
  overLimit: ({max, what, window}, wait) =>
    `The limit is ${max} ${what} in ${formatTime(window)}. Try again in ${formatTime(wait)}.`,
  tooLarge: bytes =>
    `The request is too large. The limit is ${formatBytes(bytes)}.`,
  startFromApp: 'Open the app and start signing in from there.',
  linkExpired: 'This link was used already or has expired. Ask for a new one.',
  codeExpired: 'The sign-in has expired. Sign in again.',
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
  sendOfAnother: 'That id belongs to an email of another report.',
  notFound: 'There is nothing at this address.',
  diskFull: 'The server’s disk is full. Tell the person who runs it.',
  databaseBusy: 'The server’s database is busy or down. Try again shortly.',
  internal: 'The server failed. Try again.',
};

export const mails = {
  reportSubject: ({result, subject}) =>
    `Backflow test report (${result}): ${subject}`,
  digestGauge: name => `Recalibrate gauge ${name}`,
  digestLine: (date, overdue, name) =>
    `${date}${overdue ? ' (overdue)' : ''}: ${name}`,
  digest: (lines, total) => ({
    subject: `${PRODUCT}: ${total} coming due`,
    text: [
      ...lines,
      ...(total > lines.length
        ? [`And ${total - lines.length} more. The app lists them all.`]
        : []),
      '',
      'To stop these emails, turn them off in the app’s Settings.',
    ].join('\n'),
  }),
  verify: link => ({
    subject: `Confirm your address for ${PRODUCT}`,
    text: `Open this link to confirm your address, so that you can email reports:\n\n${link}\n\nIf you did not create an account, ignore this message.\n`,
  }),
  reset: link => ({
    subject: `Set a new password for ${PRODUCT}`,
    text: `Open this link within an hour to set a new password:\n\n${link}\n\nIf you did not ask for it, ignore this message.\n`,
  }),
};
