import {deviceExport, reportExport} from 'domain/spreadsheets/index';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import {addDeliveries} from 'services/records/sending/deliveries';
import {readListed} from 'services/records/entry/devices';
import {readHistories} from 'services/storage/history';
import {
  PAGE_LIMIT,
  readAllPages,
  readRecordsById,
} from 'services/storage/bulkReads';
import {parseBody, readRecords} from 'services/storage/reads';

export async function exportDevices(db) {
  const authorities = keyBy(await readRecords(db, 'authority'), 'id');
  const chosen = `SELECT id FROM devices WHERE +deleted = 0 AND id > ? ORDER BY id ${PAGE_LIMIT}`;
  const lines = await readAllPages(
    id => readListed(db, chosen, [id], 'd.id'),
    async devices => {
      const replacedIds = map(devices, 'replacesId').filter(Boolean);
      const replaced = await readRecordsById(db, 'device', replacedIds);
      return deviceExport.toLines(
        devices.map(device => ({
          ...device,
          authority: authorities[device.site.authorityId],
          replacedSerial: replaced[device.replacesId]?.serial,
        })),
      );
    },
  );
  return deviceExport.toCsv(lines);
}

export async function exportReports(db) {
  const lines = await readAllPages(
    id =>
      db.select(
        `SELECT id, deviceId, state, body FROM reports
        WHERE +status = 'complete' AND id > ? ORDER BY id ${PAGE_LIMIT}`,
        [id],
      ),
    async rows => {
      const withdrawn = rows.filter(row => row.state === 'withdrawn');
      const histories = await readHistories(db, map(withdrawn, 'deviceId'));
      const reports = rows.map(row => ({
        ...parseBody(row),
        state: row.state,
        withdrawal: histories.get(row.deviceId)?.findTest(row.id).withdrawal,
      }));
      return reportExport.toLines(await addDeliveries(db, reports));
    },
  );
  return reportExport.toCsv(lines);
}
