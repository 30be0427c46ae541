export const bookings = {
  columns: ['bookedFor', 'dueBy', 'includesUndated INTEGER'],
  copy: ({bookedFor, dueBy, includesUndated}, deleted) => ({
    bookedFor: deleted ? null : bookedFor,
    dueBy,
    includesUndated: Number(includesUndated),
  }),
  indexes: {day: 'bookedFor, siteId, dueBy, includesUndated'},
};
