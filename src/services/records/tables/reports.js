import pick from 'lodash/pick';

const COLUMNS = [
  'status',
  'testDate',
  'completedAt',
  'result',
  'replacesId',
  'retestOfId',
];

/** What `standingOf` needs of a report. */
export const REPORT_SUMMARY = ['deviceId', ...COLUMNS];

export const reports = {
  columns: COLUMNS,
  copy: report => pick(report, COLUMNS),
  indexes: {device: 'deviceId', status: 'status, deleted, completedAt'},
};
