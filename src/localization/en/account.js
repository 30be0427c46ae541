import {counted} from './numbers';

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
    expired:
      'Your session has ended. Sign in again: your records are still on this phone.',
    expiredUnconfirmed: address =>
      `Your session has ended, and your records are still on this phone. Sign in again as ${address}. If that address was mistyped and no longer lets you in, create an account with the right one.`,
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
    unverifiedText: address =>
      `To email reports, first open the link sent to ${address}. If that address is wrong, change it in Settings.`,
    sendLink: 'Email me the link',
    linkSent: 'The link is on its way.',
    password: 'Password',
    changeEmail: 'Change email address',
    changeEmailText:
      'Your records stay. You sign in with the new address, and confirm it before you email reports.',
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
      'Your customers, devices and reports are deleted from the server and from this phone. Your other phones are signed out; uninstall the app to remove their copies.',
    exportFirst: 'Export first',
    exportText: 'You may have to keep your test reports by law.',
    deleteAction: 'Delete account and records',
    notDeleted: 'Not deleted',
    deleted: 'Account deleted',
    bringRecords: (from, to) => ({
      title: 'Bring your records over?',
      body: `This phone has records saved as ${from}. That address was never confirmed, and its owner has claimed it. You can move the records to ${to}.`,
      choices: [
        {label: 'Bring them over', value: true},
        {label: 'They are not mine', value: false},
      ],
    }),
  },
};
