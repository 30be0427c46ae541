import {counted, grouped} from './numbers';

export default {
  email: {
    action: 'Email',
    title: 'Email this report',
    to: 'To',
    roles: {customer: 'Customer', authority: 'Authority'},
    hasIt: label => `${label} (has it)`,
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
      superseded: 'Replaced by a later email',
    },
    waitsFor: {
      confirmation: 'It goes out once you have confirmed your own address.',
      report: 'The server has refused this report. Open Sync to fix it.',
      connection: 'It goes out as soon as there is a connection.',
      mailServer: 'The server is sending it.',
    },
    withOthers: 'In one email with other reports.',
    cancel: 'Cancel email',
    willCancel: number =>
      `Report ${number} is waiting to be emailed. That will be cancelled.`,
    otherCustomer: (named, present) =>
      `This report names ${named}, but the site’s customer is now ${present}.`,
    beingResent: 'A later email is waiting to go in its place.',
    sendAgain: 'Send again',
    sendTo: address => `Send to ${address}`,
    many: {
      title: count => `Email ${counted(count, 'report')}`,
      atSite: 'Reports for this site that are not sent yet',
      roles: {customer: 'Customer', authority: 'Water authority'},
      plan: (reports, emails) =>
        `${counted(reports, 'report')} in ${counted(emails, 'email')}, to:`,
      others: count => `and ${grouped(count)} more`,
      nobody: 'Everyone with an email address already has these reports.',
      otherCustomer: count =>
        `Left out for the customer: ${counted(count, 'report')} made under another name. If only the name has changed, email each from its own screen.`,
      queued: 'Emails queued',
    },
    partly: addresses =>
      `${addresses} got it already. Retry goes to the others.`,
  },
  filing: {
    title: 'Who has it',
    states: {
      customer: {
        sent: 'Customer has it',
        waiting: 'Customer: queued',
        none: 'Not sent to customer',
      },
      authority: {
        sent: 'Authority has it',
        filed: 'Filed',
        waiting: 'Authority: queued',
        none: 'Not filed',
      },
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
