import {getRoundStart, plusMonths} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {readListed} from 'services/records/entry/devices';
import {listTodaysVisits} from './bookings';
import {FROM_AWAITED} from './conditions';

/** Devices that are due later than this are left until the others are done. */
const DUE_WITHIN_MONTHS = 6;

/** `isDoneInRound` as SQL. It takes the day, and the start of its round. */
const IS_DONE =
  "ifnull(lastTestedOn, '') >= CASE lastResult WHEN 'fail' THEN ? ELSE ? END";

/** A page of a site's devices by location, the archived ones last. */
export const listDevicesByLocation = (db, {siteId, page}) =>
  readListed(
    db,
    `SELECT id FROM devices WHERE siteId = ? AND +deleted = 0
    ORDER BY listed DESC, locationKey, id ${pageClause(page)}`,
    [siteId],
    'd.listed DESC, d.locationKey, d.id',
  );

/** Of a site's `total` devices in service, how many are `done` in the round of `day`. */
export async function readSiteProgress(db, siteId, day) {
  const [{total, done}] = await db.select(
    `SELECT count(*) AS total, sum(${IS_DONE}) AS done
    FROM devices WHERE siteId = ? AND listed = 1`,
    [day, getRoundStart(day), siteId],
  );
  return {total, done: done ?? 0};
}

/** The devices that are left to test on `day` at a site with no visit booked. */
const getUndone = day => ({
  sql: `NOT ${IS_DONE} AND NOT EXISTS (SELECT 1 FROM visits
    WHERE deviceId = d.id AND deleted = 0 AND visitedOn = ?)`,
  params: [day, getRoundStart(day), day],
});

/** The device to test after this one on `day`: the next by location of those `left`, going round to the first again. */
export async function readNextDevice(
  db,
  {id, siteId},
  day,
  left = getUndone(day),
) {
  const [device] = await readListed(
    db,
    `SELECT id FROM devices d WHERE siteId = ? AND listed = 1 AND ${left.sql}
    ORDER BY dueKey BETWEEN ? AND '9999',
      locationKey < (SELECT locationKey FROM devices WHERE id = ?), locationKey, id LIMIT 1`,
    [siteId, ...left.params, plusMonths(day, DUE_WITHIN_MONTHS), id],
  );
  return device ?? null;
}

/**
 * Where the tester goes from a test that was completed today: to the site's `nextDevice`, of
 * those booked if this is one of today's visits, and after that on to the day's `nextVisit`.
 */
export async function readRound(db, {testDate}, device, today) {
  const visits = testDate === today ? await listTodaysVisits(db, today) : [];
  const place = visits.findIndex(({site}) => site.id === device.siteId);
  const booked = {
    sql: `+id IN (SELECT d.id ${FROM_AWAITED})`,
    params: [today, today],
  };
  const [progress, nextDevice] = await Promise.all([
    readSiteProgress(db, device.siteId, today),
    readNextDevice(db, device, testDate, place < 0 ? undefined : booked),
  ]);
  const onwards = [...visits.slice(place + 1), ...visits].filter(
    visit => visit.remaining > 0,
  );
  // A visit with a time is not left behind for the house next door.
  const timed = visits.find(visit => visit.remaining > 0 && visit.booking.time);
  return {...progress, nextDevice, nextVisit: timed ?? onwards[0] ?? null};
}
