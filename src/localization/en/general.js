import {counted, grouped} from './numbers';

export default {
  product: 'Backflow Recorder',
  ok: 'OK',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  edit: 'Edit',
  retry: 'Retry',
  addNew: 'Add new',
  choose: 'Choose',
  chooseDate: 'Choose a date',
  clear: label => `Clear ${label.toLowerCase()}`,
  withUnit: (label, unit) => `${label} (${unit})`,
  notSet: 'Not set',
  noOptions: 'Nothing to choose from yet.',
  loading: 'Loading',
  draft: 'Draft',
  newTest: 'New test',
  count: grouped,
  deviceCount: count => counted(count, 'device'),
  notSaved: 'Not saved',
  notRead: 'The records could not be read',
  notOpened: 'That could not be opened',
  gone: {
    title: 'This record is not here',
    text: 'It was deleted, or has not reached this phone yet.',
  },
  leave: {
    title: 'Discard your changes?',
    body: 'What you entered has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
  },
  search: {
    label: 'Search',
    placeholder: 'Name, address or serial',
    clear: 'Clear search',
    nothing: {
      title: 'Nothing matches',
      text: 'Try part of a name, address, serial or meter number.',
    },
  },
  network: {
    unreachable: 'The server cannot be reached. Check your connection.',
    answered: status => `The server answered with error ${status}.`,
  },
  startup: {
    blocked: 'The app cannot start',
    otherTab: 'It is open in another tab. Close that tab, then retry.',
    insecure:
      'A browser keeps records only for an https:// address or localhost.',
    newerData:
      'These records were saved by a newer version. Update the app to open them.',
  },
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
  home: {
    empty: 'Add your first customer to begin',
    emptyText: 'Then add a site and a device, and record its test.',
    tiles: {
      soon: 'Due in 30 days',
      overdue: 'Overdue',
      failed: 'Failed, needs retest',
      drafts: 'Draft tests',
      gauges: 'Gauges due',
    },
  },
  due: {
    none: 'No due date',
    on: date => `Due ${date}`,
    near: (date, days) =>
      days === 0 ? 'Due today' : `${date} · in ${counted(days, 'day')}`,
    late: (date, days) => `${date} · ${counted(days, 'day')} overdue`,
    by: date => `Due by ${date}`,
    inMonth: month => `Due in ${month}`,
    order: 'Order',
    orders: {date: 'By date', suburb: 'By suburb'},
    test: 'Test',
    testOf: device => `Test ${device}`,
    empty: {
      title: 'No devices here',
      text: 'Nothing on this list needs a test.',
    },
    byMonth: 'Tests due, by month',
    yearAhead: 'Year ahead',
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
  unit: {
    title: 'Pressure unit',
    first:
      'Choose the unit that your gauge shows. Readings are judged in it, so there is no default.',
    later:
      'For new tests. Reports and drafts keep the unit they were typed in.',
  },
  limits: {
    title: 'Pass limits',
    about:
      'A reading passes at or above its limit. Completed reports keep the limits they were judged by.',
    shownIn: 'Show limits in',
    editOf: type => `Edit ${type} limits`,
    reset: 'Restore the defaults',
  },
};
