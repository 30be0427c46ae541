import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {getAppLocale, US_LOCALE} from './locale.js';

// A "day" is a calendar date as text, such as '2027-01-06'. Days compare with
// < and >, and read the same in every time zone.

const twoDigits = number => String(number).padStart(2, '0');

/** The day's local noon, which no clock change skips or repeats. */
export const toLocalNoon = day =>
  new Date(day.slice(0, 4), day.slice(5, 7) - 1, day.slice(8), 12);

const toDay = date =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

let systemZone = null;

/**
 * After travel, Hermes's Date keeps the old time zone until some later call. The app says
 * here that the system was `minutes` ahead of UTC `at` a Date, for the three functions below.
 */
export function setSystemZone(zone) {
  systemZone = zone;
}

/** How far the system's clock is ahead of Date's, at this call. */
const getZoneErrorMs = () =>
  systemZone
    ? (systemZone.minutes + systemZone.at.getTimezoneOffset()) * 60_000
    : 0;

const toSystemTime = instant => new Date(Number(instant) + getZoneErrorMs());

/** The local day on which a Date falls. */
export const toLocalDay = date => toDay(toSystemTime(date));

/** An instant in local time, by a date-fns pattern. */
export const formatInstant = (instant, pattern) =>
  format(toSystemTime(instant), pattern);

/** The instant at which a day's local hour begins. */
export const instantAt = (day, hour) =>
  toLocalNoon(day).setHours(hour) - getZoneErrorMs();

const DAY = /^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

// Every month has 28 days, so most dates need no calendar.
export const isDay = text =>
  DAY.test(text) &&
  (text.slice(8) <= '28' || toDay(toLocalNoon(text)) === text);

/** A two-digit year is the latest such year up to ten years from now. */
export function toFullYear(year, today) {
  const latest = Number(today.slice(0, 4)) + 10;
  return year.length === 2 ? latest - ((latest - year) % 100) : year;
}

/** Stops at the month's end: 29 February + 12 months is 28 February. */
export const plusMonths = (day, months) =>
  toDay(addMonths(toLocalNoon(day), months));

export const plusDays = (day, days) => toDay(addDays(toLocalNoon(day), days));

export const daysUntil = (day, today) =>
  differenceInCalendarDays(toLocalNoon(day), toLocalNoon(today));

const defineFormats = patterns => ({
  formatDay: day => format(toLocalNoon(day), patterns.day),
  formatNumericDay: day => format(toLocalNoon(day), patterns.numeric),
  formatTime: time =>
    format(new Date(2000, 0, 1, ...time.split(':')), patterns.time),
});

const FORMATS = defineFormats({
  day: 'd MMM yyyy',
  numeric: 'dd/MM/yyyy',
  time: 'HH:mm',
});
const US_FORMATS = defineFormats({
  day: 'MMM d, yyyy',
  numeric: 'MM/dd/yyyy',
  time: 'h:mm a',
});

export const getDateFormats = locale =>
  locale === US_LOCALE ? US_FORMATS : FORMATS;

/** "6 Jan 2027" or "Jan 6, 2027", by the app's locale. */
export const formatDay = day => getDateFormats(getAppLocale()).formatDay(day);

/** "06/01/2027" or "01/06/2027", by the app's locale. */
export const formatNumericDay = day =>
  getDateFormats(getAppLocale()).formatNumericDay(day);

/** A time such as '14:01' as "14:01" or "2:01 PM", by the app's locale. */
export const formatTime = time =>
  getDateFormats(getAppLocale()).formatTime(time);

/** The day at UTC+14. No tester's "today" is later, so the server allows it. */
export const latestDayOnEarth = instant =>
  new Date(Number(instant) + 14 * 3600 * 1000).toISOString().slice(0, 10);

/** A month such as '2027-03', in words. */
export const formatMonth = month =>
  format(toLocalNoon(`${month}-01`), 'MMMM yyyy');
