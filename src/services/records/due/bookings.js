import {joinParts} from 'domain/index';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import {selectForAll} from 'services/database/sql';
import {readRecordsById} from 'services/storage/bulkReads';
import {parseBody} from 'services/storage/reads';
import {
  BOOKED_DEVICES,
  DEVICE_BOOKINGS,
  getBookingRanges,
  IS_AWAITED,
  IS_SKIPPED,
  IS_TESTED,
} from './conditions';

// A visit is a site's bookings for one day. Whether it was kept is not stored:
// that follows from its devices' tests and skips.

export const joinNotes = bookings =>
  joinParts(uniq(bookings.flatMap(({note}) => note?.split('\n'))), '\n');

/** A visit's bookings, earliest first, as the one `booking` that screens show. */
const joinBookings = bookings => ({...bookings[0], note: joinNotes(bookings)});

/** Whether a device that is not yet overdue will be by a visit's day. */
export const fallsOverdue = (dueOn, day, today) =>
  dueOn >= today && dueOn < day;

/** How many sites have a visit that is `booked` from today on, and how many one that was `missed`. */
export async function countBookings(db, today) {
  const {booked, missed} = getBookingRanges(today);
  const count = `(SELECT count(DISTINCT d.siteId) FROM ${BOOKED_DEVICES}
    WHERE b.bookedFor BETWEEN ? AND ? AND ${IS_AWAITED})`;
  const [counts] = await db.select(
    `SELECT ${count} AS booked, ${count} AS missed`,
    [...booked, ...missed],
  );
  return counts;
}

/** How many `devices` and `sites` are still to be visited on a day. */
export async function countBookedOn(db, day) {
  const [counts] = await db.select(
    `SELECT count(DISTINCT d.id) AS devices, count(DISTINCT d.siteId) AS sites
    FROM ${BOOKED_DEVICES} WHERE b.bookedFor = ? AND ${IS_AWAITED}`,
    [day],
  );
  return counts;
}

/** The bookings whose `column` has one of the `values`. One that 0.2.0 stored has its `deviceIds` only in `bookedDevices`. */
export async function readBookings(db, column, values) {
  const rows = await selectForAll(
    db,
    `SELECT body, (SELECT group_concat(deviceId) FROM bookedDevices WHERE bookingId = b.id) AS ids
    FROM bookings b WHERE ${column} IN (?)`,
    values,
  );
  return rows.map(row => ({
    deviceIds: row.ids?.split(',') ?? [],
    ...parseBody(row),
  }));
}

/**
 * The visits that wait for the devices whose `column` has one of the `values`, as
 * `{booking, bookings, siteId, awaitedIds, state, isLate}`: the 'booked' ones by time, and then the 'missed'.
 */
export async function listOpenVisits(db, column, values, today) {
  const rows = await selectForAll(
    db,
    `SELECT b.id, b.bookedFor, b.timeKey, d.id AS deviceId, d.siteId, d.dueKey FROM ${DEVICE_BOOKINGS}
    WHERE d.${column} IN (?) AND ${IS_AWAITED}`,
    values,
  );
  const [since] = getBookingRanges(today).missed;
  const open = sortBy(
    rows.filter(row => row.timeKey >= since),
    [row => row.timeKey < today, 'timeKey', 'id'],
  );
  const byId = keyBy(await readBookings(db, 'id', map(open, 'id')), 'id');
  return map(
    groupBy(open, row => row.bookedFor + row.siteId),
    group => {
      const [{siteId, timeKey}] = group;
      const bookings = uniq(group.map(row => byId[row.id]));
      return {
        booking: joinBookings(bookings),
        bookings,
        siteId,
        awaitedIds: uniq(map(group, 'deviceId')),
        state: timeKey < today ? 'missed' : 'booked',
        isLate: group.some(row =>
          fallsOverdue(row.dueKey, row.bookedFor, today),
        ),
      };
    },
  );
}

/**
 * Today's visits in the order of the round, one for a site, each with its `booking`
 * and how many devices are `tested`, `skipped` and `remaining`.
 */
export async function listTodaysVisits(db, today) {
  const rows = await db.select(
    `SELECT b.id AS bookingId, d.id, d.siteId, s.customerId,
      CASE WHEN ${IS_TESTED} THEN 'tested' WHEN ${IS_SKIPPED} THEN 'skipped'
        WHEN d.listed THEN 'remaining' END AS progress
    FROM ${BOOKED_DEVICES} CROSS JOIN sites s ON s.id = d.siteId
    WHERE b.bookedFor = ? AND progress IS NOT NULL ORDER BY b.timeKey, s.cityKey, s.id`,
    [today],
  );
  const [bookings, sites, customers] = await Promise.all(
    ['booking', 'site', 'customer'].map(type =>
      readRecordsById(db, type, map(rows, `${type}Id`)),
    ),
  );
  return Object.values(groupBy(rows, 'siteId')).map(atSite => {
    const [{siteId, customerId}] = atSite;
    // A device may be booked twice for a day. It remains if either booking waits for it.
    const devices = uniqBy(
      sortBy(atSite, row => row.progress !== 'remaining'),
      'id',
    );
    const count = progress =>
      devices.filter(row => row.progress === progress).length;
    return {
      booking: joinBookings(atSite.map(row => bookings[row.bookingId])),
      site: sites[siteId],
      customer: customers[customerId],
      tested: count('tested'),
      skipped: count('skipped'),
      remaining: count('remaining'),
    };
  });
}
