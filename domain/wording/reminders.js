/** What a reminder says, in a notification and in the daily email. */
export const reminderWords = {
  deadlines: {
    test: (name, date) => `${name}, due ${date}`,
    retest: (name, date) => `${name} failed, retest by ${date}`,
    gauge: (name, date) => `Gauge ${name}, calibration due ${date}`,
    licence: (name, date) => `Your tester licence, valid until ${date}`,
  },
  callPerson: (name, phone) => `Call ${name} on ${phone}`,
};
