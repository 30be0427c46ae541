import {DUE_SOON_DAYS, isDay, plusDays, plusMonths} from 'domain/index';
import max from 'lodash/max';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';

// Which devices are on which list, as SQL.

/** A missed visit that is never booked again stops being shown as one after this. */
const MISSED_FOR_DAYS = 90;

/** Year ahead lists this month and the next 12, and then all that is due later. */
export const MONTHS_AHEAD = 13;

/** Bookings `b` with their devices `d`, and the same for a query that starts from the devices. */
export const BOOKED_DEVICES = `bookings b CROSS JOIN bookedDevices x ON x.bookingId = b.id
  CROSS JOIN devices d INDEXED BY devices_visit ON d.id = x.deviceId`;
export const DEVICE_BOOKINGS = `devices d CROSS JOIN bookedDevices x ON x.deviceId = d.id
  CROSS JOIN bookings b ON b.id = x.bookingId`;

/** `d` was tested since `b` was made. After an early failure, the visit stays for the retest. */
export const IS_TESTED = `(ifnull(d.lastTestedOn, '') >=
    CASE d.lastResult WHEN 'fail' THEN b.bookedFor ELSE ifnull(b.bookedOn, b.bookedFor) END
  AND d.lastTestId IS NOT NULL AND NOT instr(b.knownIds, d.lastTestId))`;

/** `d` could not be tested on the day of `b`, or later. */
export const IS_SKIPPED = `EXISTS (SELECT 1 FROM visits skip WHERE skip.deviceId = d.id
  AND skip.visitedOn >= b.bookedFor AND +skip.deleted = 0 AND NOT instr(b.knownIds, skip.id))`;

export const IS_AWAITED = `(+d.listed = 1 AND NOT ${IS_TESTED} AND NOT ${IS_SKIPPED})`;

/** The first and last day of the bookings on each list of them. */
export const getBookingRanges = today => ({
  missed: [plusDays(today, -MISSED_FOR_DAYS), plusDays(today, -1)],
  booked: [today, '9999'],
});

/** The FROM and WHERE for the devices awaited by bookings between two days. */
export const FROM_AWAITED = `FROM ${BOOKED_DEVICES}
  WHERE b.bookedFor BETWEEN ? AND ? AND ${IS_AWAITED}`;

const between = (from, to) => ({
  sql: 'listed = 1 AND dueKey BETWEEN ? AND ?',
  params: [from, to],
});

/** The condition on `devices` for a named list, what is left of a month, or all that is due by a day. */
export function getListCondition(list, today) {
  switch (list) {
    case 'soon':
      return between(today, plusDays(today, DUE_SOON_DAYS));
    case 'overdue':
      return between('0', plusDays(today, -1));
    case 'later':
      return between(
        `${plusMonths(today, MONTHS_AHEAD).slice(0, 7)}-01`,
        '9999',
      );
    case 'undated':
      return between(NO_DUE_DATE, NO_DUE_DATE);
    case 'failed':
      return {sql: "lastResult = 'fail' AND listed = 1", params: []};
    case 'missed':
    case 'booked':
      return {
        sql: `id IN (SELECT d.id ${FROM_AWAITED})`,
        params: getBookingRanges(today)[list],
      };
    default:
      return isDay(list)
        ? between('0', list)
        : between(max([today, `${list}-01`]), `${list}-31`);
  }
}
