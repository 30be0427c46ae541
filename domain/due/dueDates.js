import last from 'lodash/last.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import {latestDayOnEarth, plusDays, plusMonths} from '../dates.js';
import {buildHistory} from '../report/history.js';
import {
  DEFAULT_INTERVAL_MONTHS,
  halfIntervalBefore,
  nextDueAfter,
} from './nextDue.js';

/** Home counts a test as coming due this many days ahead. */
export const DUE_SOON_DAYS = 30;

const DEFAULT_REPAIR_DAYS = 14;

/** What an authority, if there is one, decides about its devices' dates. */
export const getDueRules = authority => ({
  fixedDate: authority?.fixedDueDates ?? false,
  repairDays: authority?.repairDays ?? DEFAULT_REPAIR_DAYS,
});

/**
 * A device's tests, oldest first, the imported one among them. A corrected test
 * was completed when its first revision was.
 */
function listTests({importedTest}, {standing, findTest}) {
  const tests = standing.map(({id, testDate, result}) => ({
    testDate,
    result,
    completedAt: findTest(id).revisions[0].completedAt,
  }));
  if (importedTest) {
    const earlier = tests.filter(it => it.testDate < importedTest.testDate);
    tests.splice(earlier.length, 0, importedTest);
  }
  return tests;
}

/** A date from 0.1.0 has only its day of entry, in a time zone that is not known. */
const isCompletedAfter = ({completedAt}, {enteredAt, enteredOn}) =>
  Boolean(completedAt) &&
  (enteredAt
    ? completedAt >= enteredAt
    : latestDayOnEarth(new Date(completedAt)) >= enteredOn);

const wasTypedInLate = ({testDate, completedAt}, intervalMonths) =>
  Boolean(completedAt) &&
  testDate < halfIntervalBefore(completedAt.slice(0, 10), intervalMonths);

/** Starts from the entered date, if any, and lets each test since then move it. */
function findNextDue(device, tests, fixedDate) {
  const {enteredDue, intervalMonths = DEFAULT_INTERVAL_MONTHS} = device;
  const since = enteredDue
    ? takeRightWhile(tests, test => isCompletedAfter(test, enteredDue))
    : tests.filter(test => test.testDate);
  let dueOn = enteredDue?.dueOn ?? null;
  let firstDueOn = dueOn;
  for (const test of since) {
    const next = nextDueAfter({
      testDate: test.testDate,
      dueOn,
      firstDueOn,
      intervalMonths,
      fixedDate,
    });
    const keepsLaterDate =
      dueOn && dueOn > next && wasTypedInLate(test, intervalMonths);
    dueOn = keepsLaterDate ? dueOn : next;
    firstDueOn ??= dueOn;
  }
  return dueOn;
}

/**
 * What follows from a device's history and its authority's rules. `retestBy` is
 * null unless its last test failed.
 */
export function getDueStatus(device, history, authority) {
  const {fixedDate, repairDays} = getDueRules(authority);
  const tests = listTests(device, history);
  const {testDate = null, result = null, importedOn} = last(tests) ?? {};
  const failedBy = result === 'fail' && (testDate ?? importedOn);
  return {
    nextDue: findNextDue(device, tests, fixedDate),
    lastResult: result,
    lastTestedOn: testDate,
    retestBy: failedBy ? plusDays(failedBy, repairDays) : null,
  };
}

export const standingOf = (device, reports, withdrawals, authority) =>
  getDueStatus(device, buildHistory(reports, withdrawals), authority);

/** The fixed date that a correction sets, going by the one that its `first` revision set. */
function findFixedDue(
  {testDate},
  first,
  {intervalMonths = DEFAULT_INTERVAL_MONTHS},
) {
  const {nextDue} = first.frozen.due;
  const dueOn = plusMonths(nextDue, -intervalMonths);
  return testDate === first.testDate
    ? nextDue
    : nextDueAfter({testDate, dueOn, intervalMonths, fixedDate: true});
}

/**
 * The `{nextDue, retestBy}` that a newly completed report sets, whatever was
 * tested or entered after its test. `history` is the device's without that report.
 */
export function getDueSetBy(report, {device, authority, history}) {
  const earlier = history?.tests ?? [];
  const {standing, findTest} = buildHistory(
    [...earlier.flatMap(test => test.revisions), report],
    earlier.flatMap(test => test.withdrawal ?? []),
  );
  const before = standing.slice(0, Math.max(0, standing.indexOf(report)));
  const [first] = findTest(report.id).revisions;
  const {importedTest, enteredDue} = device;
  const isEntryLater = enteredDue && !isCompletedAfter(first, enteredDue);
  const {nextDue, retestBy} = getDueStatus(
    {
      ...device,
      importedTest:
        importedTest?.testDate > report.testDate ? null : importedTest,
      enteredDue: isEntryLater ? null : enteredDue,
    },
    {standing: [...before, report], findTest},
    authority,
  );
  // The later entry has overwritten the date that fixed dates counted from.
  return isEntryLater && getDueRules(authority).fixedDate && first.frozen?.due
    ? {nextDue: findFixedDue(report, first, device), retestBy}
    : {nextDue, retestBy};
}
