import {counted, grouped} from './numbers';

const FAILURES = {
  offline: 'Not connected',
  storageFull: 'Storage is full',
  olderServer: 'Update the server',
};

export default {
  sync: {
    title: 'Sync',
    synced: 'Synced',
    checking: 'Syncing',
    failure: code => FAILURES[code] ?? 'Sync failed',
    olderServer:
      'The server is older than this app, and would drop part of your records. They wait on this phone until it is updated.',
    wrongDate: (phone, server) =>
      `This phone’s date is ${phone}, but by the server’s clock it is ${server}. Check the test date, and the date in the phone’s settings.`,
    first: {
      waiting: 'Getting your records',
      failed: 'Your records have not arrived yet',
      meanwhile: 'Whatever you enter in the meantime is kept.',
      missing: {
        records: {
          title: 'Some records are still to come',
          text: 'Lists and counts may be short until this phone has synced.',
        },
        earlierReports: {
          title: 'Earlier tests are still to come',
          text: 'Each device’s latest test is here, so its due date is right.',
        },
      },
      unfinished:
        'Some of your records have not reached this phone yet. Try again when Home says “Synced”.',
    },
    draftNews: {
      updated: 'Another phone has changed this draft. Its changes are shown.',
      split:
        'Another phone has other readings for this test. Yours are kept here, as a draft of their own.',
      completed:
        'Another phone has completed this test. Anything that you enter here is kept as a separate draft.',
    },
    moved: cause => `${cause} The one shown here is yours, and both are kept.`,
    last: 'Last contact',
    never: 'Not yet',
    pending: count => `${grouped(count)} pending`,
    receiving: count => `Receiving: ${counted(count, 'record')}`,
    receivingShare: percent => `Receiving: ${percent}%`,
    receivingEarlier: percent => `Earlier tests: ${percent}%`,
    attention: count =>
      `${grouped(count)} ${count === 1 ? 'needs' : 'need'} attention`,
    waiting: 'Changes waiting',
    sending: 'Emails waiting',
    about:
      'Everything is saved on this phone first, and goes to the server whenever there is a connection.',
    now: 'Sync now',
    needsAttention: 'Needs attention',
    help: {
      refused:
        'The server refused it. It is safe on this phone, and is sent again with every sync. Open it to fix it.',
      conflict:
        'Both drafts are kept, and this one is yours. Complete the right one, and discard the other.',
      failedSend:
        'It has not reached everyone. Open the report to retry, or to send it to another address.',
    },
    helpLocked: {
      refused:
        'The server refused it, so it has gone to no one. Reopen it, fix it, and complete it again.',
      conflict:
        'Both are kept, and this one is yours, under a new number. Compare them, and withdraw one if needed.',
    },
    newerRecord:
      'This record was saved by a newer version. Update the app to change it.',
    open: 'Open',
    reopen: 'Reopen as a draft',
    confirmReopen: {
      title: 'Reopen this report?',
      body: 'It keeps all that you entered, and its waiting emails are cancelled. A new test date gives it a new number.',
      action: 'Reopen',
    },
    dismiss: 'Dismiss',
    types: {
      tester: 'Your details',
      passRule: 'Pass limit',
      passOption: 'Pass limit',
      emailSend: 'Email',
    },
  },
};
