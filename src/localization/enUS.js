/** What a US tester reads differently, at the same path as in `en/`. */
export default {
  due: {orders: {suburb: 'By city'}, noSuburb: 'No city'},
  email: {
    statuses: {cancelled: 'Canceled'},
    willCancel: number =>
      `Report ${number} is waiting to be emailed. That will be canceled.`,
  },
  home: {
    licenceExpires: date => `Your license expires on ${date}`,
    licenceExpired: date => `Your license expired on ${date}`,
  },
  notifications: {subjects: {licence: 'License renewal'}},
  reminders: {statuses: {granted: 'On, at 8:00 AM'}},
  spreadsheets: {
    answers: {dateOrder: {examples: {dmy: '3/4/2027 is read as April 3.'}}},
    unusedHint:
      'Check one to keep it in each device’s notes, or match it under Columns.',
  },
  test: {
    licence: number => `License ${number}`,
    addTester: 'Add your name and license',
    testerMissing: 'The report has no tester name or license number',
  },
  time: {hint: 'Such as 230 for 2:30'},
};
