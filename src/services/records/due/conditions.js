import {DUE_SOON_DAYS, isDay, plusDays} from 'domain/index';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';

// Which devices are on which list, as SQL.

/** A missed visit that is never booked again stops being shown as one after this. */
const MISSED_FOR_DAYS = 90;

/** The devices `d` that the booking `b` is for, and that are still to be tested. */
export const AWAITED_DEVICES = `devices d INDEXED BY devices_site
  WHERE d.siteId = b.siteId AND d.listed = 1
  AND (d.dueKey <= b.dueBy OR (b.includesUndated AND d.dueKey = '${NO_DUE_DATE}'))
  AND coalesce(d.lastTestedOn, '') < b.bookedFor`;

/** The first and last day of the bookings on each list of them. */
export const getBookingRanges = today => ({
  missed: [plusDays(today, -MISSED_FOR_DAYS), plusDays(today, -1)],
  booked: [today, '9999'],
});

/** A query for the ids of the devices awaited by bookings between two days. */
export const AWAITED_IDS = `SELECT d.id FROM bookings b CROSS JOIN ${AWAITED_DEVICES}
  AND b.bookedFor BETWEEN ? AND ?`;

const between = (from, to) => ({
  sql: 'listed = 1 AND dueKey BETWEEN ? AND ?',
  params: [from, to],
});

/** The condition on `devices` for a named list, a month, or all that is due by a day. */
export function getListCondition(list, today) {
  switch (list) {
    case 'soon':
      return between(today, plusDays(today, DUE_SOON_DAYS));
    case 'overdue':
      return between('0', plusDays(today, -1));
    case 'undated':
      return between(NO_DUE_DATE, NO_DUE_DATE);
    case 'failed':
      return {sql: "lastResult = 'fail' AND listed = 1", params: []};
    case 'missed':
    case 'booked':
      return {
        sql: `id IN (${AWAITED_IDS})`,
        params: getBookingRanges(today)[list],
      };
    default:
      return isDay(list)
        ? between('0', list)
        : between(`${list}-01`, `${list}-31`);
  }
}
