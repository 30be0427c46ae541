import {isDay, plusDays} from '../dates.js';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME =
  /(t|,?\s+)\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m|z|utc|[+-]\d\d:?\d\d)?$/;

function partsOf(text) {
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

/** A two-digit year is the nearest such year. */
function fullYear(year, today) {
  const now = Number(today.slice(0, 4));
  return year.length === 2
    ? Number(year) + 100 * Math.round((now - year) / 100)
    : year;
}

const monthNumber = word =>
  /^[a-z]{3,}$/.test(word)
    ? MONTHS.findIndex(month => month.startsWith(word)) + 1
    : 0;

/**
 * What a cell means if the day comes first (`dmy`) and if the month does
 * (`mdy`), each a day or null. They are equal when the order does not matter.
 */
export function readDateCell(text, today) {
  const dayFrom = (year, month, date) => {
    const day = [
      fullYear(year, today),
      ...[month, date].map(part => String(part).padStart(2, '0')),
    ].join('-');
    return isDay(day) ? day : null;
  };
  const either = day => ({dmy: day, mdy: day});

  // A date that lost its format shows as the days since a spreadsheet's day zero.
  if (/^[2-6]\d{4}(\.\d+)?$/.test(text)) {
    return either(plusDays('1899-12-30', Math.floor(text)));
  }
  const parts = partsOf(text);
  const [first, second, third] = parts;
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
