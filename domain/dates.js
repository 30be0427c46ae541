import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {lightFormat} from 'date-fns/lightFormat';

// A "day" is a calendar date as text, such as '2027-01-06'. Days compare with
// < and >, and read the same in every time zone.

/** The day's local noon, which no clock change skips or repeats. */
export function noonOf(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

/** The local day on which an instant falls. */
export const dayOf = instant => lightFormat(instant, 'yyyy-MM-dd');

export const isDay = text =>
  /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) && dayOf(noonOf(text)) === text;

/** Stops at the month's end: 29 February + 12 months is 28 February. */
export const plusMonths = (day, months) =>
  dayOf(addMonths(noonOf(day), months));

export const plusDays = (day, days) => dayOf(addDays(noonOf(day), days));

export const daysUntil = (day, today) =>
  differenceInCalendarDays(noonOf(day), noonOf(today));

export const formatDay = day => format(noonOf(day), 'd MMM yyyy');

/** The day at UTC+14. No tester's "today" is later, so the server allows it. */
export const latestDayOnEarth = instant =>
  new Date(Number(instant) + 14 * 3600 * 1000).toISOString().slice(0, 10);

/** A month such as '2027-03', in words. */
export const formatMonth = month => format(noonOf(`${month}-01`), 'MMMM yyyy');
