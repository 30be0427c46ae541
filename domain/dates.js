import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';

// A "day" is a calendar date as text, such as '2027-01-06'. Days compare with
// < and >, and read the same in every time zone.

const twoDigits = number => String(number).padStart(2, '0');

/** The day's local noon, which no clock change skips or repeats. */
export const toLocalNoon = day =>
  new Date(day.slice(0, 4), day.slice(5, 7) - 1, day.slice(8), 12);

const toDay = date =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

let zoneErrorMs = 0;

/**
 * Hermes keeps the time zone that it started in. After travel the app says here
 * how far the system's clock is ahead of Date's, for the three functions below.
 */
export function setZoneError(ms) {
  zoneErrorMs = ms;
}

const toSystemTime = instant => new Date(Number(instant) + zoneErrorMs);

/** The local day on which a Date falls. */
export const toLocalDay = date => toDay(toSystemTime(date));

/** An instant in local time, by a date-fns pattern. */
export const formatInstant = (instant, pattern) =>
  format(toSystemTime(instant), pattern);

/** The instant at which a day's local hour begins. */
export const instantAt = (day, hour) =>
  toLocalNoon(day).setHours(hour) - zoneErrorMs;

const DAY = /^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

// Every month has 28 days, so most dates need no calendar.
export const isDay = text =>
  DAY.test(text) &&
  (text.slice(8) <= '28' || toDay(toLocalNoon(text)) === text);

/** Stops at the month's end: 29 February + 12 months is 28 February. */
export const plusMonths = (day, months) =>
  toDay(addMonths(toLocalNoon(day), months));

export const plusDays = (day, days) => toDay(addDays(toLocalNoon(day), days));

export const daysUntil = (day, today) =>
  differenceInCalendarDays(toLocalNoon(day), toLocalNoon(today));

export const formatDay = day => format(toLocalNoon(day), 'd MMM yyyy');

/** The day at UTC+14. No tester's "today" is later, so the server allows it. */
export const latestDayOnEarth = instant =>
  new Date(Number(instant) + 14 * 3600 * 1000).toISOString().slice(0, 10);

/** A month such as '2027-03', in words. */
export const formatMonth = month =>
  format(toLocalNoon(`${month}-01`), 'MMMM yyyy');
