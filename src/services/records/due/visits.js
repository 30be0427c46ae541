import keyBy from 'lodash/keyBy';
import {newId} from 'services/ids';
import {selectForAll} from 'services/database/sql';
import {planBooking} from './bookings';
import {AWAITED_DEVICES} from './conditions';
import {edit} from 'services/storage/edits';
import {parseBody} from 'services/storage/reads';

/** A return is for the devices that could not be tested, and those that a standing booking waits for. */
async function planReturn(db, {siteId, deviceIds, visitedOn, returnOn}) {
  const found = await Promise.all([
    selectForAll(db, 'SELECT dueKey FROM devices WHERE id IN (?)', deviceIds),
    db.select(
      `SELECT d.dueKey FROM bookings b CROSS JOIN ${AWAITED_DEVICES}
      AND b.id = ? AND b.bookedFor >= ?`,
      [siteId, visitedOn],
    ),
  ]);
  return planBooking(db, {
    siteId,
    bookedFor: returnOn,
    dueKeys: found.flat().map(row => row.dueKey),
    today: visitedOn,
  });
}

/** Notes that some of a site's devices could not be tested. A day to return books the site. */
export const saveCouldNotTest = (db, visit) =>
  edit(db, async () => {
    const {deviceIds, visitedOn, reason, returnOn} = visit;
    return [
      ...deviceIds.map(deviceId => ({
        type: 'visit',
        record: {id: newId(), deviceId, visitedOn, reason, returnOn},
      })),
      ...(returnOn ? [await planReturn(db, visit)] : []),
    ];
  });

/** By device id, the latest visit to each of a site's devices that no test has followed. */
export async function readOpenVisits(db, siteId) {
  const rows = await db.select(
    `SELECT v.body FROM devices d INDEXED BY devices_site CROSS JOIN visits v ON v.deviceId = d.id
    WHERE d.siteId = ? AND d.listed = 1 AND +v.deleted = 0
    AND v.visitedOn > coalesce(d.lastTestedOn, '') ORDER BY v.visitedOn, v.rowid`,
    [siteId],
  );
  return keyBy(rows.map(parseBody), 'deviceId');
}
