import {getRoundStart, plusMonths} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {readListed} from 'services/records/entry/devices';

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

/**
 * The device to test after this one on `day`: the next by location that is not
 * done, going round to the first again. One that could not be tested that day is left out.
 */
export async function readNextDevice(db, {id, siteId}, day) {
  const [device] = await readListed(
    db,
    `SELECT id FROM devices d WHERE siteId = ? AND listed = 1 AND NOT ${IS_DONE}
    AND NOT EXISTS (SELECT 1 FROM visits WHERE deviceId = d.id AND deleted = 0 AND visitedOn = ?)
    ORDER BY dueKey BETWEEN ? AND '9999',
      locationKey < (SELECT locationKey FROM devices WHERE id = ?), locationKey, id LIMIT 1`,
    [
      siteId,
      day,
      getRoundStart(day),
      day,
      plusMonths(day, DUE_WITHIN_MONTHS),
      id,
    ],
  );
  return device ?? null;
}
