/** What a US tester reads differently, under the name of its table. */
export const enUS = {
  labels: {
    city: 'City',
    region: 'State',
    postcode: 'ZIP code',
    licenceNo: 'License number',
    licenceExpiry: 'License expiration',
  },
  noticeWords: {closing: 'What day works for you?'},
  refusals: {
    time: 'Enter a time such as 2:30 or 230',
    certAfterTest: 'After the test date: is it the expiration date?',
  },
  terms: {
    warnings: {licenceExpired: 'Tester’s license expired before the test date'},
  },
  reminderWords: {
    deadlines: {
      licence: (name, date) => `Your tester license, valid until ${date}`,
    },
    callPerson: (name, phone) => `Call ${name} at ${phone}`,
  },
};
