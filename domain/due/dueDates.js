import {plusMonths} from '../dates.js';
import {buildHistory} from '../report/history.js';

const TEST_INTERVAL_MONTHS = 12;

/** Home counts a test as coming due this many days ahead. */
export const DUE_SOON_DAYS = 30;

export const dueAfter = testDate => plusMonths(testDate, TEST_INTERVAL_MONTHS);

/**
 * What follows from a device's history. A due date that was entered holds
 * until a test dated on or after the day of entry, or an older test that gives
 * a later date.
 */
export function getStanding({enteredDue}, {latest}) {
  const fromTests = latest && dueAfter(latest.testDate);
  const enteredHolds =
    enteredDue &&
    (!latest ||
      (latest.testDate < enteredDue.enteredOn &&
        fromTests <= enteredDue.dueOn));
  return {
    nextDue: enteredHolds ? enteredDue.dueOn : fromTests,
    lastResult: latest?.result ?? null,
  };
}

export const standingOf = (device, reports, withdrawals) =>
  getStanding(device, buildHistory(reports, withdrawals));

/** @deprecated Ask `buildHistory(reports).latest`. */
export const latestReportOf = reports => buildHistory(reports).latest;

/** The due date that follows from reports alone. */
export const nextDueOf = reports => standingOf({}, reports).nextDue;
