import {
  fold,
  formatDevice,
  formatSite,
  SUMMARY_FIELDS,
  toSearchKey,
  toSearchText,
  tracksFiling,
} from 'domain/index';

/** What a history and a due date need of a report. */
export const REPORT_SUMMARY = ['deviceId', 'state', ...SUMMARY_FIELDS];

/** The names in a report's row, which its device may no longer go by. */
const copyPrinted = ({customer, site, device}) => ({
  customerKey: fold(customer.name),
  siteKey: fold(formatSite(site)),
  serialKey: toSearchKey(device.serial),
  printedText: toSearchText([
    customer.name,
    site.label,
    site.address,
    site.city,
    formatDevice(device),
  ]),
});

const UNPRINTED = {
  customerKey: '',
  siteKey: '',
  serialKey: '',
  printedText: '',
};

const PRINTED_COLUMNS = Object.keys(UNPRINTED);

export const reports = {
  // `state` is what `getReportState` says; history.js keeps it up to date.
  columns: [
    ...SUMMARY_FIELDS,
    'state',
    'draftId',
    'numberKey',
    ...PRINTED_COLUMNS,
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
    ...(report.frozen.header ? copyPrinted(report.frozen.header) : UNPRINTED),
    numberKey: report.frozen.number ? toSearchKey(report.frozen.number) : null,
  }),
  indexes: {
    device: 'deviceId',
    // Has all that Reports is searched and sorted by, since the rows themselves are long.
    status: `status, deleted, completedAt, id, deviceId, testDate, result, ${PRINTED_COLUMNS}`,
    state: 'state, unfiled',
    number: 'numberKey',
  },
};
