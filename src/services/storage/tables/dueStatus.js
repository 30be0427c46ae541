/** A device's `dueKey` when it has no due date. It sorts after every date. */
export const NO_DUE_DATE = 'none';

/** What `getDueStatus` gives. Each is a column of `devices`. */
export const DUE_STATUS_FIELDS = [
  'nextDue',
  'lastResult',
  'lastTestedOn',
  'retestBy',
];

/**
 * The part of `devices` that follows from other records; see dueStatuses.js.
 * Lists go by `dueKey`: the retest deadline, where that is before the due date.
 */
export const dueStatus = {
  columns: ['dueKey', 'lastTestId', ...DUE_STATUS_FIELDS],
  copy: fields => ({
    dueKey: [fields.nextDue ?? NO_DUE_DATE, fields.retestBy]
      .filter(Boolean)
      .sort()[0],
    ...fields,
  }),
  indexes: {
    result: 'lastResult, listed',
    nextDue: 'nextDue, listed, id',
    // All that says whether a booking waits for a device, so that Home reads no device's row.
    visit: 'id, siteId, listed, dueKey, lastTestedOn, lastResult, lastTestId',
  },
};
