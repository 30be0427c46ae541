import {counted} from './numbers';

export default {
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
    retestBy: (failedOn, date) => `Failed ${failedOn} · retest by ${date}`,
    retestLate: (failedOn, date) =>
      `Failed ${failedOn} · retest overdue since ${date}`,
    testedOn: date => `Tested ${date}`,
    by: date => `Due by ${date}`,
    inMonth: month => `Due in ${month}`,
    order: 'Order',
    orders: {date: 'By date', suburb: 'By suburb'},
    test: 'Test',
    testDevice: device => `Test ${device}`,
    empty: {
      title: 'No devices here',
      text: 'Nothing on this list needs a test.',
    },
    byMonth: 'Tests due, by month',
    yearAhead: 'Year ahead',
  },
};
