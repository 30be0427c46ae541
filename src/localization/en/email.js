import {counted, grouped} from './numbers';

export default {
  email: {
    action: 'Email',
    title: 'Email this report',
    to: 'To',
    roles: {customer: 'Customer', authority: 'Authority'},
    hasIt: label => `${label} (has it)`,
    hasOldCopy: label => `${label} (has the old copy)`,
    others: 'Other addresses',
    othersHint: 'Separate addresses with commas.',
    message: 'Message',
    send: 'Send',
    queued: 'Email queued',
    statuses: {
      queued: 'Queued',
      sent: 'Sent',
      failed: 'Failed',
      mayHaveArrived: 'May have arrived',
      cancelled: 'Cancelled',
      superseded: 'Replaced by another email',
      outdated: 'Closed: the report has changed',
      dropped: 'Not sent: no longer needed',
    },
    waitsFor: {
      confirmation: 'Waiting for you to confirm your own address.',
      report: 'The server has refused the report. Sync says how to fix it.',
      connection: 'Waiting for a connection. It goes while this app is open.',
      answer: 'Waiting for the server’s answer. It is too late to cancel.',
      limit: 'Over the daily limit. It goes by itself when there is room.',
      mailServer: 'The server is sending it.',
    },
    waiting: (count, reason) => `${counted(count, 'email')}: ${reason}`,
    tooLate: {
      title: 'Too late to cancel',
      body: 'The email has already been passed to the server.',
    },
    withOthers: 'In one email with other reports.',
    cancel: 'Cancel email',
    willCancel: number =>
      `Report ${number} is waiting to be emailed. That will be cancelled.`,
    namesAnother: {
      customer: (named, present) =>
        `This report names ${named}, but the site’s customer is now ${present}.`,
      authority: (named, present) =>
        `This report names ${named}, but the site’s water authority is now ${present}.`,
    },
    unsigned:
      'This report is not signed. To sign it, add your signature in Settings and correct the report.',
    offerResend: (count, old, present) => ({
      title: `Send ${counted(count, 'report')} again?`,
      body: `${count === 1 ? 'It' : 'They'} went to ${old.join(', ')}, not to ${present.join(', ')}.`,
      action: 'Send again',
      cancel: 'Don’t send',
    }),
    beingResent: 'A later email is waiting to go in its place.',
    sendAgain: 'Send again',
    sendTo: address => `Send to ${address}`,
    many: {
      title: count => `Email ${counted(count, 'report')}`,
      atSite: 'Reports for this site that are not sent yet',
      unsent: 'Email unsent reports',
      tested: (first, last) =>
        last ? `Tested from ${first} to ${last}.` : `Tested on ${first}.`,
      groups: {
        customer: 'Customer',
        authority: 'Water authority',
        holders: 'Everyone who has an old copy',
      },
      plan: (reports, emails) =>
        `${counted(reports, 'report')} in ${counted(emails, 'email')}, to:`,
      others: count => `and ${grouped(count)} more`,
      nobody: 'Nobody to email',
      allSent: 'These reports are already sent or queued.',
      noAddress: names => `No email address for ${names.join('; ')}.`,
      namesAnother: {
        customer: count =>
          `Left out for the customer: ${counted(count, 'report')} made for another customer. Email each from its own screen.`,
        authority: count =>
          `Left out for the authority: ${counted(count, 'report')} made for another authority. Correct each one first.`,
      },
      unsigned: count => `${counted(count, 'report')} will go unsigned.`,
      queued: 'Emails queued',
    },
  },
  filing: {
    title: 'Who has it',
    states: {
      customer: {
        sent: 'Customer has it',
        waiting: 'Customer: queued',
        oldAddress: 'Customer: sent to old address',
        none: 'Not sent to customer',
      },
      authority: {
        sent: 'Authority has it',
        filed: 'Filed',
        waiting: 'Authority: queued',
        oldAddress: 'Authority: sent to old address',
        none: 'Not filed',
      },
    },
    hasIt: name => `${name} has it`,
    forAnother: 'Names another authority',
    oldCopies: count =>
      `${counted(count, 'recipient')} ${count === 1 ? 'has' : 'have'} the old copy`,
    withdrawal: {
      owed: 'Tell them of a withdrawn report',
      untold: 'Authority not told',
      sent: {customer: 'Customer told', authority: 'Authority told'},
      tell: name => `${name} has this report. Tell them that it is withdrawn.`,
      told: name => `You have told ${name} that it is withdrawn.`,
      mark: 'Mark told',
      unmark: 'Mark not told',
    },
    withRetest: 'It was filed with its retest, which prints it.',
    correctFor: name => `Correct it for ${name}`,
    filedBefore: 'Filed before',
    emailAll: 'Email all',
    portal: {
      open: 'Copy to portal',
      place: (number, count) =>
        `Report ${grouped(number)} of ${grouped(count)}`,
      corrects: number =>
        `This corrects report ${number}. It is not a new test.`,
      notCopied: 'Not copied',
      next: 'Mark filed and next',
      skip: 'Skip',
    },
    filters: {
      unsent: 'Unsent',
      today: 'Today',
      dates: 'Dates',
      datesTitle: 'Test dates',
      from: 'From',
      to: 'To',
      show: 'Show reports',
      range: (from, to) =>
        from ? `${from} to ${to ?? 'today'}` : `Up to ${to}`,
    },
    noMatches: {
      title: 'Nothing matches',
      text: 'Try fewer words, or switch a filter off.',
    },
    toFile: 'To file',
    noAuthority: 'No water authority set',
    owed: count => counted(count, 'report'),
    deadline(days) {
      if (days < 0) {
        return `${counted(-days, 'day')} late`;
      }
      return days === 0 ? 'File today' : `${counted(days, 'day')} left`;
    },
    mark: 'Mark filed',
    markTitle: count => `Mark ${counted(count, 'report')} filed`,
    confirmationHint: 'From the authority’s portal, if it gave one.',
    marked: 'Marked filed',
    unmark: 'Mark not filed',
    confirmUnmark: {
      title: 'Mark this report not filed?',
      body: 'Its confirmation number is removed.',
      action: 'Mark not filed',
    },
    allFiled: {
      title: 'Nothing to file',
      text: 'A completed report waits here until its water authority has it.',
    },
    reports: 'Reports',
    noReports: {
      title: 'No reports yet',
      text: 'Every test that you complete is listed here.',
    },
  },
};
