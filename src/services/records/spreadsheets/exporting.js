import {deviceExport, reportExport} from 'domain/spreadsheets/index';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import {selectForAll} from 'services/database/sql';
import {addDeliveries} from 'services/records/sending/deliveries';
import {readListed} from 'services/records/entry/devices';
import {
  PAGE_LIMIT,
  readAllPages,
  readRecordsById,
} from 'services/storage/bulkReads';
import {parseBody, readRecords} from 'services/storage/reads';

const DEVICES_A_PAGE = 200;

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

/** Goes by device, so that each one's history is read once. */
export async function exportReports(db) {
  const lines = await readAllPages(
    id =>
      db.select(
        `SELECT DISTINCT deviceId AS id FROM reports WHERE deviceId > ?
        ORDER BY deviceId LIMIT ${DEVICES_A_PAGE}`,
        [id],
      ),
    async devices => {
      const rows = await selectForAll(
        db,
        "SELECT body FROM reports WHERE deviceId IN (?) AND +status = 'complete'",
        map(devices, 'id'),
      );
      return reportExport.toLines(await addDeliveries(db, rows.map(parseBody)));
    },
  );
  return reportExport.toCsv(lines);
}
