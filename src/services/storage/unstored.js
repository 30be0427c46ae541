import {isLocked} from 'domain/index';

const DUE_STATUS_SOURCES = ['authority', 'site', 'device'];

export const changesHistory = ({type, record, reopened}) =>
  type === 'withdrawal' || reopened || isLocked(type, record);

/**
 * What one batch is about to store, as far as the columns of other records follow
 * from it: its `records` by id, and by device the versions that change a history.
 */
export function indexUnstored(versions) {
  const records = new Map();
  const byDevice = new Map();
  for (const version of versions) {
    const {type, record} = version;
    if (DUE_STATUS_SOURCES.includes(type)) {
      records.set(record.id, record);
    } else if (changesHistory(version)) {
      const {deviceId} = record;
      byDevice.set(deviceId, byDevice.get(deviceId) ?? []);
      byDevice.get(deviceId).push(version);
    }
  }
  return {records, byDevice};
}
