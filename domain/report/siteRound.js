import {plusDays} from '../dates.js';
import {toAddressKey} from '../keys.js';
import {fold} from '../search.js';

/** A large site takes days, so a device counts as done for this long after its test. */
const ROUND_DAYS = 30;

/** The first day of the round of tests that is under way on `day`. */
export const getRoundStart = day => plusDays(day, -ROUND_DAYS);

/** A device that failed is done only for that day: on the next visit it needs its retest. */
export const isDoneInRound = ({lastTestedOn, lastResult}, day) =>
  lastTestedOn !== null &&
  lastTestedOn >= (lastResult === 'fail' ? day : getRoundStart(day));

/** Whether a site's progress is worth showing. */
export const isRoundUnderWay = ({done, total}) => total > 1 && done > 0;

const padNumbers = text =>
  fold(text).replace(/\d+/g, digits => digits.padStart(9, '0'));

/** Sorts a site's devices as they are walked: Room 2 before Room 10, and no location last. */
export const toLocationKey = ({locationDesc, serial}) =>
  `${locationDesc ? 0 : 1}${padNumbers(locationDesc)}  ${padNumbers(serial)}`;

// The number just before the street's name, as in "Unit 3, 12-14 Elm St".
const HOUSE_AND_STREET = /(\d+)[a-z]?(?:-\d+)?,? (?!\d+[a-z]?\b)(.+)/;
const AFTER_STREET = /[,#]| (?:apt|ste|suite|unit)\b/;

/** Sorts sites as they are driven: by town, street and house number, and no town last. */
export function toRouteKey({city, address, label}) {
  const place = fold(address || label);
  const [, house = '', street = place] = HOUSE_AND_STREET.exec(place) ?? [];
  return [
    city || '~',
    toAddressKey(street.split(AFTER_STREET)[0]),
    house,
    place,
  ]
    .map(padNumbers)
    .join('\t');
}
