import {SUMMARY_FIELDS, toSearchKey, tracksFiling} from 'domain/index';

/** What a history and a due date need of a report. */
export const REPORT_SUMMARY = ['deviceId', 'state', ...SUMMARY_FIELDS];

export const reports = {
  // `state` is what `getReportState` says; history.js keeps it up to date.
  columns: [
    ...SUMMARY_FIELDS,
    'state',
    'draftId',
    'numberKey',
    'unfiled INTEGER',
  ],
  copy: report => ({
    status: report.status,
    testDate: report.testDate,
    completedAt: report.completedAt,
    result: report.result,
    replacesId: report.replacesId,
    retestOfId: report.retestOfId,
    knownTestIds: report.knownTestIds?.join() || null,
    draftId: report.draftId ?? report.id,
    state: report.status === 'draft' ? 'draft' : 'standing',
    unfiled: tracksFiling(report) ? 1 : null,
    numberKey: report.frozen.number ? toSearchKey(report.frozen.number) : null,
  }),
  indexes: {
    device: 'deviceId',
    status: 'status, deleted, completedAt',
    state: 'state, unfiled',
    number: 'numberKey',
  },
};
