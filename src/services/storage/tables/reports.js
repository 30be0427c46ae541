import {
  formatDevice,
  SUMMARY_FIELDS,
  toSearchKey,
  toSearchText,
  tracksFiling,
} from 'domain/index';

/** What a history and a due date need of a report. */
export const REPORT_SUMMARY = ['deviceId', 'state', ...SUMMARY_FIELDS];

/** The names in a report's row, which its device may no longer go by. */
const toPrintedText = ({customer, site, device}) =>
  toSearchText([
    customer.name,
    site.label,
    site.address,
    site.city,
    formatDevice(device),
  ]);

export const reports = {
  // `state` is what `getReportState` says; history.js keeps it up to date.
  columns: [
    ...SUMMARY_FIELDS,
    'state',
    'draftId',
    'numberKey',
    'printedText',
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
    printedText: report.frozen.header
      ? toPrintedText(report.frozen.header)
      : '',
    numberKey: report.frozen.number ? toSearchKey(report.frozen.number) : null,
  }),
  indexes: {
    device: 'deviceId',
    status: 'status, deleted, completedAt',
    state: 'state, unfiled',
    number: 'numberKey',
    printed: 'printedText',
  },
};
