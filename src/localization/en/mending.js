import {counted} from './numbers';

export default {
  move: {
    device: 'Move to another site',
    deviceTitle: 'Move to which site?',
    siteTitle: 'Move to which customer?',
    site: 'Move to another customer',
    action: 'Move',
    confirmSite: name => `Move this site to ${name}?`,
    confirmDevice: site => `Move this device to ${site}?`,
    siteNote:
      'Its devices and their history go with it. Completed reports keep the name they were made with.',
    deviceNote:
      'Its history and any booked visit go with it. Completed reports keep the address they were made with.',
    toFormer: name =>
      `${name} is marked “No longer a customer”. What you move there comes off your lists and reminders.`,
    addOwner: 'Add the new owner',
    addAndMove: 'Add and move',
    keepContact: 'Keep the site’s contact',
    dropsContact: contact => `The site’s contact will be removed: ${contact}.`,
    keepAccountNo: ([number, ...more]) =>
      more.length > 0
        ? `Keep the ${more.length + 1} account numbers`
        : `Keep account number ${number}`,
    accountNo: 'New account number',
    accountHint: 'Reports print it. Leave it blank if you do not know it yet.',
  },
  merge: {
    action: 'Merge',
    pick: {
      customer: 'Merge with which customer?',
      site: 'Merge with which site?',
      device: 'Merge with which device?',
    },
    title: {
      customer: 'Merge customers',
      site: 'Merge sites',
      device: 'Merge devices',
    },
    likely: 'These are the likely ones. Search to find any other.',
    noOthers: {
      customer: {title: 'No other customers'},
      site: {title: 'No other sites', text: 'Add a site under its customer.'},
      device: {title: 'No other devices'},
    },
    note: 'Every report, booked visit, phone number, email address and note is kept. A merge cannot be undone.',
    makeOne: {
      site: 'Make these two sites one',
      device: 'Make these two devices one',
    },
    differences: count => `${counted(count, 'difference')} to check`,
    question: label => `${label}: which is right?`,
    aliases: 'Also found as',
    nextDue: 'Next test due',
    done: 'Merged',
    gone: 'One of the two has just been merged or deleted.',
    notesTooLong:
      'Together their notes are too long for one record. Shorten them, and then merge.',
  },
  duplicates: {
    open: 'Duplicates',
    title: 'Likely duplicates',
    reasons: reasons =>
      `Same ${reasons.join(', ').replace(/, (\w+)$/, ' and $1')}`,
    distinct: 'Not the same',
    maybe: name => `May be ${name}`,
    empty: {
      title: 'No likely duplicates',
      text: 'To merge any two customers, open one and tap More actions.',
    },
    alike: 'You may have this customer already',
    pickHint: 'Tap to add what you typed to them.',
    using: name => `Adding to ${name}`,
    undo: 'Make a new customer instead',
  },
  former: {
    action: 'No longer a customer',
    title: {
      customer: 'No longer a customer',
      site: 'You no longer test this site',
    },
    reason: 'Reason',
    reasons: ['Sold or moved', 'Uses another tester', 'Closed'],
    note: {
      customer:
        'They and their devices come off your lists and reminders. All history is kept, and you can bring them back.',
      site: 'This site’s devices come off your lists and reminders. All history is kept, and you can bring it back.',
    },
    save: 'Take off lists',
    since: (day, reason) => `Since ${day}: ${reason}`,
    bringBack: 'Bring back',
    empty: {title: 'No former customers'},
  },
};
