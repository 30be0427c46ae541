import {plusMonths} from '../dates.js';

const TEST_INTERVAL_MONTHS = 12;

/** Home counts a test as coming due this many days ahead. */
export const DUE_SOON_DAYS = 30;

export const dueAfter = testDate => plusMonths(testDate, TEST_INTERVAL_MONTHS);

/** The id of the first version of a report, before any correction. */
function originalId(id, byId) {
  const seen = new Set();
  let current = id;
  while (byId.get(current)?.replacesId && !seen.has(current)) {
    seen.add(current);
    current = byId.get(current).replacesId;
  }
  return current;
}

/**
 * The completed, unreplaced report that counts for a device: by test date,
 * then a retest after the test it follows, then by the time of completion.
 */
export function latestReportOf(reports) {
  const completed = reports.filter(report => report.status === 'complete');
  const byId = new Map(completed.map(report => [report.id, report]));
  const replaced = new Set(completed.map(report => report.replacesId));
  const standing = completed.filter(report => !replaced.has(report.id));
  const retested = new Set(
    standing.map(report => originalId(report.retestOfId, byId)),
  );
  const rankOf = report =>
    [
      report.testDate,
      retested.has(originalId(report.id, byId)) ? 0 : 1,
      report.completedAt,
      report.id,
    ].join(' ');
  return standing.reduce(
    (latest, report) =>
      !latest || rankOf(report) > rankOf(latest) ? report : latest,
    null,
  );
}

/**
 * What follows from a device's reports. A due date that was entered holds
 * until a test dated on or after the day of entry, or an older test that gives
 * a later date.
 */
export function standingOf({enteredDue}, reports) {
  const latest = latestReportOf(reports);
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

/** The due date that follows from reports alone. */
export const nextDueOf = reports => standingOf({}, reports).nextDue;
