import {counted, grouped} from './numbers';

export default {
  notices: {
    title: 'Due notices',
    send: 'Send notices',
    scopes: {
      notTold: 'For the sites on this list that have not been told.',
      told: 'A second notice, for the sites that were told and have not booked.',
      chosen: 'For the sites that you chose.',
    },
    groups: {
      email: count => `${grouped(count)} by email`,
      letter: count => `${grouped(count)} by letter`,
      queued: count => `${counted(count, 'email')} waiting to go`,
      none: count =>
        `${grouped(count)} ${count === 1 ? 'gets' : 'get'} nothing`,
    },
    reasons: {
      noNotices: 'Asked for no notices',
      booked: 'Already booked',
      noAddress: 'No address to send it to',
    },
    nobody: 'There is nobody left to tell.',
    unsigned: 'The notices do not say who you are. Add your name in Settings.',
    noMail: 'This server cannot send email, so every notice is a letter.',
    sample: name => `What ${name} will read`,
    sendEmails: count => `Send ${counted(count, 'email')}`,
    makeLetters: count => `Make PDF of ${counted(count, 'letter')}`,
    printHint:
      'Print at actual size, on one side. Fold at the mark, with the address facing out.',
    markLetters: count => `Mark ${counted(count, 'letter')} as sent`,
    notSent: 'Not yet',
    close: 'Close',
    noNotices: 'No notices',
    toGo: count => `${counted(count, 'notice')} to go`,
    failed: count => `${counted(count, 'notice')} failed`,
    details: 'Details',
    retryAll: 'Retry all',
    log: 'Emailed notices',
    deletedCustomer: 'Deleted customer',
    empty: {
      title: 'No notices yet',
      text: 'Open a due list from Home, and tap Send notices.',
    },
    wording: {
      edit: 'Edit wording',
      title: 'Wording of notices',
      help: 'For emails, texts and letters. The devices, your name and how to stop notices are added. Clear a box to get the usual words back.',
      opening: 'Opening',
      closing: 'Closing',
      placeholders:
        '{name}, {site} and {date} are filled in. {due} becomes “the backflow prevention device at … is due for testing on …”.',
    },
  },
};
