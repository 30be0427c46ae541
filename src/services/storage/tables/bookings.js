export const bookings = {
  columns: ['bookedFor', 'timeKey', 'bookedOn', 'knownIds'],
  copy: ({bookedFor, time, bookedOn, knownIds = []}, deleted) => ({
    bookedFor: deleted ? null : bookedFor,
    // A visit with no time comes last on its day.
    timeKey: `${bookedFor} ${time ?? '~'}`,
    bookedOn: bookedOn ?? null,
    knownIds: knownIds.join(),
  }),
  indexes: {
    day: 'bookedFor, timeKey, id, bookedOn, knownIds',
    site: 'siteId, bookedFor',
  },
};
