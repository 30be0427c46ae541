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
      partial:
        'Your records are still arriving. If a device is missing here, wait for it rather than add it again.',
      meanwhile:
        'Your lists open once all are here. You can record a test in the meantime.',
    },
    draftNews: {
      updated: 'Another phone has changed this draft. Its changes are shown.',
      split:
        'Another phone has typed something else in this test. What you typed is kept here, as a separate draft.',
      discarded:
        'Another phone has discarded this draft. It is kept only if you go on with it.',
      completed:
        'Another phone has completed this test. Anything that you enter here is kept as a separate draft.',
    },
    completedMeanwhile: 'The draft has been completed, and this is its report.',
    last: 'Last contact',
    never: 'Not yet',
    pending: count => `${grouped(count)} pending`,
    receiving: count => `Receiving: ${counted(count, 'record')}`,
    receivingShare: percent => `Receiving: ${percent}%`,
    attention: count =>
      `${grouped(count)} ${count === 1 ? 'needs' : 'need'} attention`,
    waiting: 'Changes waiting',
    sending: 'Emails waiting',
    about:
      'Everything is saved on this phone first, and goes to the server while this app is open with a connection.',
    now: 'Sync now',
    needsAttention: 'Needs attention',
    help: {
      refused:
        'The server refused it. It is safe on this phone, and is sent again with every sync. Open it to fix it.',
      failedSend:
        'It has not reached everyone. Check the address, then open it to retry.',
      refusedReport:
        'The server refused it, so it has gone to no one. Reopen it, fix it, and complete it again.',
    },
    twins: {
      title: device => `${device} was recorded on two phones`,
      help: completed =>
        [
          'Both drafts are kept. Complete the right one, and discard the other.',
          'If the draft holds something that the report should have, correct the report. Then discard the draft.',
          'Both reports count for now. Compare them, and withdraw the wrong one.',
        ][Math.min(completed, 2)],
      same: 'Their readings and details are the same.',
      keep: 'Keep both',
      notice: 'This test was recorded on two phones, and both are kept.',
      compare: 'Compare them',
    },
    newerRecord:
      'This record was saved by a newer version. Update the app to change it.',
    open: 'Open',
    reopen: 'Reopen as a draft',
    confirmReopen: {
      title: 'Reopen this report?',
      body: 'It keeps all that you entered, and gets a new number when you complete it. Its waiting emails are not sent, and any correction or retest of it becomes a draft too.',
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
