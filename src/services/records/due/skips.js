import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import {newId} from 'services/ids';
import {edit} from 'services/storage/edits';
import {parseBody} from 'services/storage/reads';
import {makeBookings} from './bookingEdits';

/** Notes that some of a site's devices could not be tested. A day to return books them, and changes no other visit. */
export const saveSkips = (
  db,
  {siteId, deviceIds, visitedOn, reason, returnOn},
) =>
  edit(db, async () => {
    const skips = deviceIds.map(deviceId => ({
      id: newId(),
      deviceId,
      visitedOn,
      reason,
      returnOn,
    }));
    const returns = returnOn
      ? await makeBookings(db, {
          devices: deviceIds.map(id => ({id, siteId})),
          bookedFor: returnOn,
          today: visitedOn,
        })
      : [];
    return [
      ...skips.map(record => ({type: 'visit', record})),
      ...returns.map(booking => ({
        type: 'booking',
        record: {
          ...booking,
          knownIds: [...booking.knownIds, ...map(skips, 'id')],
        },
      })),
    ];
  });

/** By device id, the latest skip of each of a site's devices that no test has followed. */
export async function readOpenSkips(db, siteId) {
  const rows = await db.select(
    `SELECT skip.body FROM devices d INDEXED BY devices_site CROSS JOIN visits skip ON skip.deviceId = d.id
    WHERE d.siteId = ? AND d.listed = 1 AND +skip.deleted = 0
    AND skip.visitedOn > coalesce(d.lastTestedOn, '') ORDER BY skip.visitedOn, skip.rowid`,
    [siteId],
  );
  return keyBy(rows.map(parseBody), 'deviceId');
}
