import {counted, grouped} from './numbers';

export default {
  sync: {
    title: 'Sync',
    synced: 'Synced',
    checking: 'Syncing',
    offline: 'Not connected',
    pending: count => `${grouped(count)} pending`,
    receiving: count => `Receiving: ${counted(count, 'record')}`,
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
        'The server refused it. It is safe on this phone, and is sent again with every sync. Open it to put it right.',
      conflict:
        'Both are kept. This one is yours, under a new number: compare them, and correct or discard one if need be.',
      failedSend:
        'It has not reached everyone. Open the report to retry, or to send it to another address.',
    },
    open: 'Open',
    dismiss: 'Dismiss',
    unsentAtSignOut: count =>
      `${counted(count, 'change')} not yet synced. They stay on this phone and go up when you sign in again.`,
    types: {
      tester: 'Your details',
      passRule: 'Pass limit',
      authority: 'Authority',
      gauge: 'Gauge',
      customer: 'Customer',
      site: 'Site',
      device: 'Device',
      report: 'Report',
      emailSend: 'Email',
    },
  },
  email: {
    action: 'Email',
    title: 'Email this report',
    to: 'To',
    authority: 'Authority',
    others: 'Other addresses',
    othersHint: 'Separate addresses with commas.',
    message: 'Message',
    send: 'Send',
    queued: 'Email queued',
    sends: 'Emails',
    statuses: {queued: 'Queued', sent: 'Sent', failed: 'Failed'},
    waits: 'It goes out as soon as there is a connection.',
    partly: addresses =>
      `${addresses} got it already. Retry goes to the others.`,
    unverified: 'Confirm your email address',
    unverifiedText: address =>
      `Email can be sent once you have opened a link mailed to ${address}.`,
    sendLink: 'Mail me the link',
    linkSent: 'The link is on its way.',
  },
};
