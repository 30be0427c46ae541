/** A device's `dueKey` when it has no due date. It sorts after every date. */
export const NO_DUE_DATE = 'none';

/** The part of `devices` that follows from other records; see standings.js. */
export const standing = {
  columns: ['dueKey', 'lastResult'],
  indexes: {result: 'lastResult, listed'},
};
