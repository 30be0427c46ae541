import {daysUntil} from '../dates.js';
import {convertLimit, formatDecimal, MAX_PRESSURE} from './pressure.js';

// A doubt is a question about a likely slip: `{suggestion}`, the text that was
// probably meant, or null if there is no good guess. It changes no result and
// is never printed. An entry that is `kept` has been asked about already.

/** A lost decimal point is a factor of ten, and real values stay well within half of that. */
const DOUBTED_FACTOR = 5;

const HIGH_WHOLE_PSI = 10;

const LOW_LINE_PRESSURE = {kPa: 100, psi: 15};

const OLD_TEST_DAYS = 60;

const LEADING_ZERO = /^0\d+$/;

const WHOLE_NUMBER = /^\d+$/;

const toHundredths = value => Math.round(value * 100);

/** Moves the decimal point. It rounds down, so that a guess never lifts a reading over its limit. */
const movePoint = (value, places) =>
  Math.floor(
    places > 0
      ? toHundredths(value) * 10 ** places
      : toHundredths(value) / 10 ** -places,
  ) / 100;

const suggest = value => ({
  suggestion: value ? (value < 10 ? formatDecimal : String)(value) : null,
});

/** The value with its point moved by the fewest places that make it `isLikely`. */
const suggestLikelyValue = (value, direction, isLikely) =>
  suggest(
    [1, 2, 3]
      .map(places => movePoint(value, places * direction))
      .find(isLikely),
  );

const hasPassed = ({value, closedTight}, limit) =>
  value >= limit && closedTight !== false;

/** A whole number may have lost its point, so it is held to closer bounds. */
const isOddWholeNumber = (value, {unit, limit, last}) =>
  (hasPassed(last, limit) && value >= last.value * 2) ||
  (unit === 'psi' && value >= HIGH_WHOLE_PSI && !(last.value > value * 0.75));

/** `limit` is the one in force, and `last` the valve's last reading, if that was in the same unit. */
export function doubtReading(
  {text = '', value, kept},
  {defaultPsi, unit, limit, last = {}},
) {
  if (kept || !value) {
    return null;
  }
  const digits = text.trim();
  if (LEADING_ZERO.test(digits)) {
    return suggest(movePoint(value, 1 - digits.length));
  }
  if (value < limit * 2) {
    return null;
  }
  const usual = convertLimit(defaultPsi, 'psi', unit);
  const isLikely = each =>
    each < limit * 2 || each < usual * DOUBTED_FACTOR || last.value > each / 2;
  const lostPoint =
    WHOLE_NUMBER.test(digits) && isOddWholeNumber(value, {unit, limit, last});
  return lostPoint || !isLikely(value)
    ? suggestLikelyValue(value, -1, isLikely)
    : null;
}

export function doubtLinePressure({value, kept}, unit) {
  const isLikely = each =>
    each >= LOW_LINE_PRESSURE[unit] && each <= MAX_PRESSURE[unit];
  return kept || value === null || isLikely(value)
    ? null
    : suggestLikelyValue(value, 1, isLikely);
}

/** A pass limit far above or below its default, `usual`. */
export function doubtLimit({value, kept}, usual) {
  const isLikely = each =>
    each < usual * DOUBTED_FACTOR && each > usual / DOUBTED_FACTOR;
  return kept || !value || isLikely(value)
    ? null
    : suggestLikelyValue(value, value > usual ? -1 : 1, isLikely);
}

/**
 * How many days ago a test was, if that is long enough to ask about; otherwise null.
 * A correction that keeps its report's date, with which the number begins, is not asked.
 */
export function doubtTestDate({testDate, frozen}, today) {
  if (
    !testDate ||
    frozen.replacesNumber?.startsWith(testDate.replace(/-/g, ''))
  ) {
    return null;
  }
  const days = daysUntil(today, testDate);
  return days > OLD_TEST_DAYS ? days : null;
}
