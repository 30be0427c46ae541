import {toLocalDay, plusDays, plusMonths} from '../dates.js';

export const DEFAULT_INTERVAL_MONTHS = 12;

/** The day that lies half a test interval before `day`. */
export function halfIntervalBefore(day, intervalMonths) {
  const wholeMonths = plusMonths(day, -Math.floor(intervalMonths / 2));
  return plusDays(wholeMonths, intervalMonths % 2 ? -15 : 0);
}

/**
 * The due date that a test sets. `dueOn` is the one before it, or null. Fixed
 * dates count from `firstDueOn`, so that a short month does not make them drift.
 */
export function nextDueAfter({
  testDate,
  dueOn = null,
  intervalMonths = DEFAULT_INTERVAL_MONTHS,
  fixedDate = false,
  firstDueOn = dueOn,
}) {
  if (!fixedDate || !dueOn) {
    return plusMonths(testDate, intervalMonths);
  }
  if (testDate < halfIntervalBefore(dueOn, intervalMonths)) {
    return dueOn;
  }
  let next = dueOn;
  for (let count = 1; next <= dueOn || next <= testDate; count++) {
    next = plusMonths(firstDueOn, count * intervalMonths);
  }
  return next;
}

/** An `enteredDue` for a date that is typed in or imported at `now`, while the device has no test. */
export const makeEnteredDue = (dueOn, now = new Date()) => ({
  dueOn,
  enteredOn: toLocalDay(now),
  knownTestIds: [],
});
