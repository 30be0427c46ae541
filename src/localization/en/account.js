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
    noServer: 'This build has no server. Set API_URL to an https:// address.',
  },
  settings: {
    title: 'Settings',
    tester: 'Your details',
    editTester: 'Edit your details',
    account: 'Account',
    signOut: 'Sign out',
    confirmSignOut: {
      title: 'Sign out?',
      body: 'Your records stay on this phone. Signing in again needs a connection.',
      action: 'Sign out',
    },
  },
};
