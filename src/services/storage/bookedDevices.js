import {forAll, replaceRows} from 'services/database/sql';
import {NO_DUE_DATE} from './tables/dueStatus';

/** A booking of 0.2.0 gets the devices that its cut-off covers now, and those tested on its day. */
const insertByCutOff = ({id, siteId, bookedFor, dueBy, includesUndated}) => [
  `INSERT OR IGNORE INTO bookedDevices (bookingId, deviceId)
  SELECT ?, id FROM devices INDEXED BY devices_site WHERE siteId = ? AND listed = 1
  AND (lastTestedOn = ? OR (ifnull(lastTestedOn, '') < ? AND (dueKey <= ? OR dueKey = ?)))`,
  [
    id,
    siteId,
    bookedFor,
    bookedFor,
    dueBy ?? '',
    includesUndated ? NO_DUE_DATE : '',
  ],
];

/** The statements that keep a row in `bookedDevices` for each device of each booking. */
export function bookedDeviceStatements(versions) {
  const bookings = versions.filter(({type}) => type === 'booking');
  const booked = bookings
    .filter(({record, deleted}) => !deleted && record.bookedFor)
    .map(({record}) => record);
  return [
    ...forAll(
      'DELETE FROM bookedDevices WHERE bookingId IN (?)',
      bookings.map(({record}) => record.id),
    ),
    ...replaceRows(
      'bookedDevices',
      booked.flatMap(({id, deviceIds = []}) =>
        deviceIds.map(deviceId => ({bookingId: id, deviceId})),
      ),
    ),
    ...booked.filter(booking => !booking.deviceIds).map(insertByCutOff),
  ];
}
