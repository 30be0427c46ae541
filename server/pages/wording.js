// The words of the hosted pages. A message has a `title`, a `text` and perhaps `links`.

const NEW_LINK = ['Send a new link', '/forgot'];

export const pages = {
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: min => `At least ${min} characters`,
  signIn: 'Sign in',
  signUp: 'Create account',
  signUpClosed: {
    title: 'No new accounts',
    text: 'This server is closed to new accounts. Ask the person who runs it.',
  },
  startFromApp: {
    title: 'Start from the app',
    text: 'Open the app and start signing in from there.',
  },
  forgot: 'Forgot password',
  sendLink: 'Send reset link',
  linkSent: {
    title: 'Check your email',
    text: 'If that address has an account, a link to set a new password is on its way. It works for an hour. If none comes, try again later or ask the person who runs this server.',
  },
  reset: 'Set a new password',
  resetSetsAside:
    'This address was never confirmed, so the records stored under it may be someone else’s, and will not open. If they are yours, a phone that is still signed in will offer to bring them over. Otherwise ask the person who runs this server to reopen them.',
  resetDone: {
    title: 'Password changed',
    text: 'Open the app and sign in with it.',
  },
  resetUsed: {
    title: 'This link was used already',
    text: 'Open the app and sign in with the password that you set, or ask for a new link.',
    links: [NEW_LINK],
  },
  verify: 'Confirm your email address',
  verifyText: address =>
    `Type the password of your account to confirm ${address}. If you have no account, close this page.`,
  verifyAction: 'Confirm',
  verifyDone: {
    title: 'Address confirmed',
    text: 'You sign in with this address, and can email reports from the app.',
  },
  expired: {
    reset: {
      title: 'This link has expired',
      text: 'A link works for an hour, and not after the password or the address has changed.',
      links: [NEW_LINK],
    },
    verify: {
      title: 'This link has expired',
      text: 'If your address still needs confirming, open Settings in the app and tap “Email me the link”.',
    },
  },
  deleteAccount: 'Delete account',
  deleteText:
    'This deletes the account and all its records from the server, for good. Each phone and browser erases its copy when it next connects, along with work that it has not synced. You may have to keep your reports by law, so first export them from Settings in the app.',
  deleted: {
    title: 'Account deleted',
    text: 'Its records are gone from the server. Each phone and browser erases its copy when it next connects.',
  },
  problem: 'That did not work',
  openApp: 'Open the browser app',
  privacy: 'Privacy',
};

export const privacySections = contact => ({
  'What is stored':
    'Your email address, a hash of your password, your time zone and an id for each phone. The records that you enter: your details and signature, your customers with their contact details, their sites and devices, your gauges, test reports and emails. The server may log network addresses and errors.',
  'What it is used for':
    'To sign you in, keep your phones in step, send the reports that you ask it to and remind you of due dates. The app has no advertising, analytics or tracking, and does not read your location or contacts.',
  'Who gets it':
    'The person or firm that runs this server, and their hosting and mail providers. A report goes to the people that you choose, with your address to reply to.',
  'How long it is kept':
    'Until you delete your account. A record that you delete loses its details on the server after 90 days. Its id and the fact that it was deleted stay, so that no phone brings it back. Backups last for as long as the person who runs this server keeps them.',
  'If you never confirm your address':
    'Its owner can claim it with Forgot password, and your account is then set aside. Nobody can sign in to it, and the owner does not see its records. The server keeps them with that address until you delete them: bring them to a new account from a phone that was still signed in, or ask the person who runs this server to reopen yours, and then delete that account.',
  'Export and deletion':
    'Settings in the app exports your records, and deletes your account with all that is stored for it. Each phone and browser erases its copy when it next connects. To tell them, the server keeps a hash of the account’s id for good. Counts of emails and tries are kept for up to a day more, under a hash of your address.',
  Contact: `Ask the person who runs this server${contact ? `: ${contact}` : '.'}`,
});
