import {counted} from './numbers';

const sessionEnded = address =>
  `Your session has ended. Sign in again: the records of ${address} are still on this phone.`;

export default {
  signIn: {
    pitch: 'Record a backflow test faster than paper.',
    points: {
      'signal-off': 'Works with no signal',
      'alert-outline': 'Catches a mistyped pressure',
      'bell-outline': 'Reminds you when a test is due',
    },
    signIn: 'Sign in with email',
    signUp: 'Create account',
    forgot: 'Forgot password',
    // By the reason that the last session ended for.
    endings: {
      refused: sessionEnded,
      ended: sessionEnded,
      erased: () =>
        'The account was deleted, so its records have been erased from this phone.',
      setAside: address =>
        `${address} was never confirmed, and a password reset has given it a new account. Your records are still on this phone. To bring them over, sign in, or create an account if that address was mistyped.`,
      lost: address =>
        `The server no longer has the account of ${address}. Your records are still on this phone. Create an account to bring them over.`,
    },
    noServer: 'This build has no server. Set API_URL to an https:// address.',
  },
  settings: {
    title: 'Settings',
    tester: 'Your details',
    editTester: 'Edit your details',
  },
  account: {
    title: 'Account',
    connecting: 'Connecting to the server',
    unverified: 'Confirm your email address',
    unverifiedText: ({email}) =>
      `To email reports or notices, first open the link sent to ${email}. If that address is wrong, change it in Settings.`,
    pendingText: ({email, pendingEmail}) =>
      `Open the link sent to ${pendingEmail}. Until then you sign in as ${email}. To cancel, change the address back.`,
    sendLink: 'Email me the link',
    linkSent: 'The link is on its way.',
    password: 'Password',
    changeEmail: 'Change email address',
    changeEmailText:
      'Your records stay. We send a link to confirm the new address.',
    newEmail: 'New email address',
    emailChanged: 'Email address changed',
    changePassword: 'Change password',
    changePasswordText: 'Your other phones and browsers will be signed out.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: min => `At least ${min} characters`,
    passwordChanged: 'Password changed',
    privacy: 'Privacy',
    signOut: 'Sign out',
    confirmSignOut: {
      title: 'Sign out?',
      body: 'Your records stay on this phone. Signing in again needs a connection.',
      action: 'Sign out',
    },
    // By the name of a sync count.
    leftAtSignOut: {
      changes: count =>
        `${counted(count, 'change')} not yet synced. Syncing continues when you sign in again.`,
      emails: count =>
        `${counted(count, 'email')} not yet sent. Sending continues when you sign in again.`,
      failedEmails: count =>
        `${counted(count, 'email')} failed. You can retry after you sign in again.`,
    },
    delete: 'Delete account',
    forGood: 'This cannot be undone',
    deleteText:
      'Your customers, devices and reports are deleted from the server and from this phone. Your other phones and browsers erase theirs when they next connect, along with any work that they have not synced.',
    exportFirst: 'Export first',
    exportText: 'You may have to keep your test reports by law.',
    deleteAction: 'Delete account and records',
    notDeleted: 'Not deleted',
    notKnown: {
      title: 'Not known if it worked',
      text: 'The server’s answer did not arrive. Try again to find out.',
    },
    bringRecords: (from, to) => ({
      title: 'Bring your records over?',
      body: `This phone has the records of an earlier account, ${from.email}, that nobody can sign in to any more. If they are yours, you can move them to this account, ${to.email}.`,
      choices: [
        {label: 'Bring them over', value: true},
        {label: 'They are not mine', value: false},
      ],
    }),
  },
};
