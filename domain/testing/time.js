import {formatInstant, getDateFormats} from '../dates.js';
import {US_LOCALE} from '../locale.js';

// A number pad has no colon, so 1430 and 14.30 are times too. So is 2 PM.
const TYPED_TIME = /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?(?: ?([AP]M))?$/;

/** A typed time of day as 'HH:mm', or null if it is none. */
export function parseTime(text) {
  const [, typed, minutes, period] =
    TYPED_TIME.exec(text.trim().toUpperCase()) ?? [];
  const isWholeHour = period && typed >= 1 && typed <= 12;
  if (!(minutes || isWholeHour) || (period === 'AM' && typed > 12)) {
    return null;
  }
  const hours = period ? (typed % 12) + (period === 'PM' ? 12 : 0) : typed;
  return `${String(hours).padStart(2, '0')}:${minutes ?? '00'}`;
}

/** A stored or half-typed time as a 12-hour field shows it: `{digits, period}`. */
export function splitTime(text) {
  const time = !text.endsWith('M') && parseTime(text);
  const shown = time ? getDateFormats(US_LOCALE).formatTime(time) : text;
  const [digits, period] = shown.split(/ (?=[AP]M$)/);
  return {digits, period};
}

/** The reverse. A typed "a" or "p", or an hour past 12, overrules the `period`. */
export function joinTime({digits, period}) {
  const letter = /[AP]/.exec(digits.toUpperCase());
  const clock = digits.replace(/[apm\s]/gi, '');
  const asked = letter ? `${letter[0]}M` : period;
  return clock && `${clock} ${parseTime(clock) >= '13:00' ? 'PM' : asked}`;
}

/** The half of the day that puts a 12-hour time's digits between 6 AM and 6 PM, when testers work. */
export const guessPeriod = digits =>
  parseTime(`${digits} AM`) < '06:00' ? 'PM' : 'AM';

export const formatTimeOfDay = date => formatInstant(date, 'HH:mm');
