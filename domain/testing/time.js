import {formatInstant} from '../dates.js';

// A number pad has no colon, so 1430 and 14.30 are times too.
const TYPED_TIME = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/;

/** A typed time of day as 'HH:mm', or null if it is none. */
export function parseTime(text) {
  const [, hours, minutes] = TYPED_TIME.exec(text.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : null;
}

export const formatTimeOfDay = date => formatInstant(date, 'HH:mm');
