import {counted, grouped} from './numbers';

const CONTACTED = {
  call: 'Called',
  text: 'Texted',
  email: 'Emailed',
  letter: 'Letter',
};

/** Keeps a date on one line. */
const noWrap = date => date.replace(/ /g, '\u00a0');

const failed = day => (day ? `Failed ${noWrap(day)}` : 'Failed');

const NEAR_DAYS = ['Due today', 'Due tomorrow'];

export default {
  home: {
    empty: 'Add your first customer to begin',
    emptyText: 'Then add a site and a device, and record its test.',
    tiles: {
      soon: 'Due in 30 days',
      overdue: 'Overdue',
      failed: 'Failed, needs retest',
      missed: 'Missed visits',
      booked: 'Booked visits',
      undated: 'No due date',
      later: 'Due later',
      drafts: 'Draft tests',
      gauges: 'Gauges due',
    },
    visits: 'Today’s visits',
    visitsDone: (done, all) => `${grouped(done)} of ${grouped(all)} done`,
    tested: (tested, all) => `${grouped(tested)} of ${grouped(all)} tested`,
    skipped: count => `${grouped(count)} couldn’t be tested`,
    showAll: count => `Show all ${grouped(count)}`,
    showFewer: 'Show fewer',
    licenceExpires: date => `Your licence expires on ${date}`,
    licenceExpired: date => `Your licence expired on ${date}`,
    licenceRenewed: 'Enter the new date',
  },
  due: {
    none: 'No due date',
    on: date => `Due ${date}`,
    near: (date, days) =>
      NEAR_DAYS[days] ?? `${date} · in ${counted(days, 'day')}`,
    late: (date, days) => `${date} · ${counted(days, 'day')} overdue`,
    retestBy: (failedOn, date) =>
      `${failed(failedOn)} · retest by ${noWrap(date)}`,
    retestLate: (failedOn, date) =>
      `${failed(failedOn)} · retest was due ${noWrap(date)}`,
    testedOn: date => `Tested ${date}`,
    by: date => `Due by ${date}`,
    inMonth: month => `Due in ${month}`,
    count: ({devices, sites}) =>
      `${counted(devices, 'device')} at ${counted(sites, 'site')}`,
    order: 'Order',
    orders: {date: 'By date', suburb: 'By suburb'},
    noSuburb: 'No suburb',
    filters: {
      notBooked: 'Not booked',
      notTold: 'Not told',
      told: 'Told, not booked',
    },
    export: 'Export',
    test: 'Test',
    testDevice: device => `Test ${device}`,
    empty: {
      title: 'No devices here',
      text: 'Nothing on this list needs a test.',
    },
    noMatch: {
      title: 'No devices match',
      text: 'Clear the search or the filter to see the whole list.',
    },
    byMonth: 'Tests due, by month',
    yearAhead: 'Year ahead',
  },
  booking: {
    ways: {call: 'Call', text: 'Text', email: 'Email'},
    noContact: 'No phone number or email yet.',
    addContact: 'Add contact details',
    contacted: (way, date) => `${CONTACTED[way]} ${date}`,
    book: count => (count > 1 ? `Book ${grouped(count)} visits` : 'Book visit'),
    quickBook: 'Book a visit for',
    change: 'Change visit',
    remove: 'Remove this visit',
    removed: 'Visit removed',
    bookedFor: 'Booked for',
    time: 'Time (optional)',
    note: 'Note (optional)',
    load: ({devices, sites}) =>
      sites > 0
        ? `That day has ${counted(sites, 'visit')} for ${counted(devices, 'device')}`
        : 'That day is free',
    loadHint: 'Choose a day to see how full it is',
    afterDue: (count, date) =>
      count === 1
        ? `A device is due before that day, on ${noWrap(date)}`
        : `${grouped(count)} devices are due before that day, the first on ${noWrap(date)}`,
    moves: count =>
      `${counted(count, 'device')} will move here from another booked visit`,
    nextSite: 'Next site',
    booked: date => `Booked ${date}`,
    late: date => `Booked ${date} (late)`,
    missed: date => `Missed ${date}`,
    quickDays: {0: 'Today', 1: 'Tomorrow', 7: 'In a week'},
    devices: 'To test',
    siteDetails: 'Site details',
  },
  couldNotTest: {
    title: 'Couldn’t test',
    on: date => `Couldn’t test ${date}`,
    several: count => `For the ${counted(count, 'device')} not tested today.`,
    reason: 'Reason',
    reasons: [
      'No access',
      'Water can’t be shut off',
      'Device not found',
      'Unsafe to reach',
    ],
    returnOn: 'Return on',
    returnHint: 'Books a return visit. The due date does not change.',
    planned: date => `Return on ${date}`,
    saved: 'Noted in the test history',
    remove: date => `Delete the note of ${date}`,
    removeQuestion: {
      title: 'Delete this note?',
      body: 'If you booked a return visit, it stays booked.',
      action: 'Delete',
    },
  },
};
