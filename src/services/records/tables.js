import {
  calibrationDueOf,
  fold,
  formatAddress,
  formatSite,
  nameKeyOf,
} from 'domain/index';
import pick from 'lodash/pick';

/** A device's `dueKey` when it has no due date. It sorts after every date. */
export const NO_DUE_DATE = 'none';

const searchText = (...parts) => fold(parts.join(' '));

/** What `standingOf` needs of a report. */
export const REPORT_SUMMARY = [
  'deviceId',
  'status',
  'testDate',
  'completedAt',
  'result',
  'replacesId',
  'retestOfId',
];

/** Each record type's table, and the columns that it copies out of the record. */
export const TABLES = {
  tester: {name: 'testers'},
  passRule: {name: 'passRules'},
  authority: {
    name: 'authorities',
    columns: ({name}) => ({sortKey: fold(name)}),
  },
  gauge: {
    name: 'gauges',
    columns: gauge => ({
      sortKey: searchText(gauge.make, gauge.serial),
      active: Number(gauge.active),
      calDue: calibrationDueOf(gauge),
    }),
  },
  customer: {
    name: 'customers',
    columns: ({name, contactName, address}) => ({
      sortKey: fold(name),
      nameKey: nameKeyOf(name),
      searchText: searchText(name, contactName, address),
    }),
  },
  site: {
    name: 'sites',
    columns: site => ({
      customerId: site.customerId,
      authorityId: site.authorityId,
      sortKey: fold(formatSite(site)),
      cityKey: searchText(site.city || '~', site.address),
      searchText: searchText(site.label, formatAddress(site)),
    }),
  },
  device: {
    name: 'devices',
    columns: (device, deleted) => ({
      siteId: device.siteId,
      listed: Number(!deleted && !device.archived),
      serialKey: fold(device.serial),
      make: device.make,
      model: device.model,
      searchText: searchText(device.serial, device.meterNo),
    }),
  },
  report: {
    name: 'reports',
    columns: report => pick(report, [...REPORT_SUMMARY, 'gaugeId']),
  },
  emailSend: {
    name: 'emailSends',
    columns: ({reportId, status}) => ({reportId, status}),
  },
};
