import {toSearchKey, tracksFiling} from 'domain/index';
import pick from 'lodash/pick';

const COPIED = [
  'status',
  'testDate',
  'completedAt',
  'result',
  'replacesId',
  'retestOfId',
];

/** What a history and a due date need of a report. */
export const REPORT_SUMMARY = ['deviceId', 'state', ...COPIED];

export const reports = {
  // `state` is what `getReportState` says; history.js keeps it up to date.
  columns: [...COPIED, 'state', 'numberKey', 'unfiled INTEGER'],
  copy: report => ({
    ...pick(report, COPIED),
    state: report.status === 'draft' ? 'draft' : 'standing',
    unfiled: tracksFiling(report) ? 1 : null,
    numberKey: report.frozen.number ? toSearchKey(report.frozen.number) : null,
  }),
  indexes: {
    device: 'deviceId',
    status: 'status, deleted, completedAt',
    state: 'state, completedAt',
    unfiled: 'unfiled, state',
    number: 'numberKey, deviceId',
  },
};
