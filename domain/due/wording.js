import {formatDay} from '../dates.js';

/** A day without its year, unless that differs from today's. */
export const formatShortDay = (day, today) =>
  formatDay(day).replace(` ${today.slice(0, 4)}`, '');
