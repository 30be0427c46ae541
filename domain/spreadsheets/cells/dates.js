import {isDay, plusDays, toFullYear} from '../../dates.js';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

export const DAYS_FROM_1900_TO_1904 = 1462;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME =
  /(t|,?\s+)\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m|z|utc|[+-]\d\d:?\d\d)?$/;

function splitDate(text) {
  const bare = text.toLowerCase().replace(WEEKDAY, '').replace(TIME, '');
  const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(bare);
  return compact
    ? compact.slice(1)
    : bare
        .replace(/(\d)(st|nd|rd|th)\b( of\b)?/, '$1')
        .replace(/(\d)([a-z]+)(\d)/, '$1 $2 $3')
        .split(/[\s/.,-]+/)
        .filter(Boolean);
}

/** The order that a heading such as "Due (mm/dd/yyyy)" states, if any. */
export const readHeadingOrder = heading =>
  ({d: 'dmy', m: 'mdy'})[
    /\b(d)d?[/.-]mm?[/.-]y|\b(m)m?[/.-]dd?[/.-]y/
      .exec(heading.toLowerCase())
      ?.slice(1)
      .join('')
  ];

const monthNumber = word =>
  /^[a-z]{3,}$/.test(word)
    ? MONTHS.findIndex(month => month.startsWith(word)) + 1
    : 0;

/** "Jun-30" is how Excel saves June 2030, and how a person may type 30 June. */
export function isDayOrYear(text) {
  const [, month] =
    /^([a-z]{3})-([0-2]\d|3[01])$/.exec(text.toLowerCase()) ?? [];
  return Boolean(month && monthNumber(month));
}

/**
 * What a cell means if the day comes first (`dmy`) and if the month does
 * (`mdy`), each a day or null. They are equal when the order does not matter.
 */
export function readDateCell(text, {today, from1904}) {
  const dayFrom = (year, month, date) => {
    const day = [
      toFullYear(year, today),
      ...[month, date].map(part => String(part).padStart(2, '0')),
    ].join('-');
    return isDay(day) ? day : null;
  };
  const either = day => ({dmy: day, mdy: day});

  if (text.length > 60) {
    return either(null);
  }
  // A date that lost its format shows as the days since a spreadsheet's day zero.
  if (/^[2-6]\d{4}(\.\d+)?$/.test(text)) {
    const days = Math.floor(text) + (from1904 ? DAYS_FROM_1900_TO_1904 : 0);
    return either(plusDays('1899-12-30', days));
  }
  const parts = splitDate(text);
  const [first, second, third] = parts;
  // A month with no day means its first. Excel saves "March 2027" as "Mar-27".
  if (parts.length === 2) {
    const [month, year] = /^\d{4}$/.test(first) ? [second, first] : parts;
    const hasYear = year.length === 4 || /^[a-z]{3}-\d\d$/i.test(text);
    return either(
      hasYear ? dayFrom(year, monthNumber(month) || month, 1) : null,
    );
  }
  if (parts.length !== 3) {
    return either(null);
  }
  if (/^\d{4}$/.test(first)) {
    return either(dayFrom(first, monthNumber(second) || second, third));
  }
  if (monthNumber(first)) {
    return either(dayFrom(third, monthNumber(first), second));
  }
  if (monthNumber(second)) {
    return either(dayFrom(third, monthNumber(second), first));
  }
  return {
    dmy: dayFrom(third, second, first),
    mdy: dayFrom(third, first, second),
  };
}
