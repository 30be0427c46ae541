import {DUE_SOON_DAYS, getDefaults, plusDays} from 'domain/index';
import max from 'lodash/max';
import {AWAITED_DEVICES, getBookingRanges} from './conditions';
import {edit} from 'services/storage/edits';
import {readRecord} from 'services/storage/reads';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';

// A site has one booking, under the site's own id. Whether it was kept is not
// stored: that follows from the tests of the devices that it is for.

const IS_OPEN = `EXISTS (SELECT 1 FROM ${AWAITED_DEVICES})`;

/** How many visits are `booked` from today on, and how many were `missed`. */
export async function countBookings(db, today) {
  const {booked, missed} = getBookingRanges(today);
  const count = `(SELECT count(*) FROM bookings b WHERE bookedFor BETWEEN ? AND ? AND ${IS_OPEN})`;
  const [counts] = await db.select(
    `SELECT ${count} AS booked, ${count} AS missed`,
    [...booked, ...missed],
  );
  return counts;
}

const findState = (day, today) =>
  Object.entries(getBookingRanges(today)).find(
    ([, [from, to]]) => from <= day && day <= to,
  )?.[0] ?? null;

/** A booking from its row, or null. If it still `waits` for a device, its `state` is 'booked' or 'missed'. */
export function parseBooking({body, waits}, today) {
  const booking = body ? JSON.parse(body) : null;
  return (
    booking && {
      ...booking,
      state: waits ? findState(booking.bookedFor, today) : null,
    }
  );
}

export async function readBooking(db, siteId, today) {
  const [row = {}] = await db.select(
    `SELECT body, ${IS_OPEN} AS waits FROM bookings b WHERE id = ? AND deleted = 0`,
    [siteId],
  );
  return parseBooking(row, today);
}

/**
 * Today's visits, each with how many devices are `tested`, `skipped` (they could
 * not be tested) and `remaining`. One that got a day to return today is still today's.
 */
export async function listTodaysVisits(db, today) {
  // A device that the tester comes back to on the same day is still to do.
  const visited = `SELECT deviceId FROM visits
    WHERE visitedOn = ? AND deleted = 0 AND returnOn IS NOT visitedOn`;
  const atSite =
    'devices d INDEXED BY devices_site WHERE siteId = b.siteId AND listed = 1';
  const untested = 'd.lastTestedOn IS NOT ?';
  const sql = `SELECT s.body AS site, c.body AS customer,
      (SELECT count(*) FROM ${atSite} AND d.lastTestedOn = ?) AS tested,
      (SELECT count(*) FROM ${atSite} AND ${untested} AND d.id IN (${visited})) AS skipped,
      (SELECT count(*) FROM ${AWAITED_DEVICES} AND ${untested} AND d.id NOT IN (${visited})) AS remaining
    FROM (SELECT siteId FROM bookings WHERE bookedFor = ?
      UNION SELECT siteId FROM devices WHERE id IN (${visited})) p
    CROSS JOIN bookings b ON b.id = p.siteId AND b.bookedFor >= ?
    CROSS JOIN sites s ON s.id = b.siteId CROSS JOIN customers c ON c.id = s.customerId
    ORDER BY s.cityKey, s.id`;
  const rows = await db.select(sql, sql.match(/\?/g).fill(today));
  return rows
    .filter(({tested, skipped, remaining}) => tested + skipped + remaining > 0)
    .map(({site, customer, ...counts}) => ({
      ...counts,
      site: JSON.parse(site),
      customer: JSON.parse(customer),
    }));
}

/** The edit that sets some fields of a site's booking, which may not be stored yet. */
async function planChange(db, siteId, fields) {
  const stored = await readRecord(db, 'booking', siteId);
  const before = stored ?? {...getDefaults('booking'), id: siteId, siteId};
  return {type: 'booking', record: {...before, ...fields}};
}

/** The edit that books a day for devices with these `dueKeys`, and for all that are due soon. */
export const planBooking = (db, {siteId, bookedFor, dueKeys, today}) =>
  planChange(db, siteId, {
    bookedFor,
    dueBy: max([
      plusDays(today, DUE_SOON_DAYS),
      ...dueKeys.filter(key => key !== NO_DUE_DATE),
    ]),
    includesUndated: dueKeys.includes(NO_DUE_DATE),
  });

/** Books a site's visit. A `bookedFor` of null cancels it. */
export const bookVisit = (db, booking) =>
  edit(db, async () => [await planBooking(db, booking)]);

/** `way` is 'call', 'text' or 'email'. */
export const noteContact = (db, {siteId, way, today}) =>
  edit(db, async () => [
    await planChange(db, siteId, {contactedOn: today, contactedBy: way}),
  ]);
