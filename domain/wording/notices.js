/** What a due notice says is needed, of one device or of several. */
const NEEDS = {
  coming: (one, date) =>
    one
      ? `is due for testing on ${date}`
      : `need testing, and the first is due on ${date}`,
  overdue: (one, date) =>
    one
      ? `was due for testing on ${date}`
      : `need testing, and the first was due on ${date}`,
  retest: (one, date) =>
    one
      ? `failed its test, and its retest deadline is ${date}`
      : `need testing, including a retest with a deadline of ${date}`,
  undated: one => (one ? 'needs testing' : 'need testing'),
};

export const noticeWords = {
  subject: place => `Backflow test due at ${place}`,
  sites: count => `${count} of your sites`,
  opening: 'Hello, {due}.',
  closing: 'Which day would suit you?',
  due: ({count, place, need, date}) =>
    `the ${count === 1 ? 'backflow prevention device' : `${count} backflow prevention devices`} at ${place} ${NEEDS[need](count === 1, date)}`,
  noDate: 'as soon as possible',
  deadline: (need, date) =>
    `${need === 'retest' ? 'retest by' : 'due'} ${date}`,
  booked: (date, time) =>
    `The visit is booked for ${date}${time ? ` at ${time}` : ''}.`,
  more: count => `and ${count} more`,
  optOutByReply: 'To stop these notices, reply “No notices”.',
  optOut: 'To stop these notices, call or write and ask for “No notices”.',
  letters: 'Due notices',
  unknown: (found, known) =>
    `${found} cannot be filled in. Use one of ${known.join(', ')}`,
};
