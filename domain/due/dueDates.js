import last from 'lodash/last.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import {latestDayOnEarth, plusDays, plusMonths} from '../dates.js';
import {
  addToHistory,
  buildHistory,
  EMPTY_HISTORY,
  getTestId,
} from '../report/history.js';
import {
  DEFAULT_INTERVAL_MONTHS,
  halfIntervalBefore,
  nextDueAfter,
} from './nextDue.js';
import {getTestDay, groupIntoRounds} from './rounds.js';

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
  const tests = standing.map(({id, testDate, result, retestOfId}) => ({
    id: getTestId(findTest(id)),
    testDate,
    result,
    retestOf: getTestId(findTest(retestOfId)),
    completedAt: findTest(id).revisions[0].completedAt,
  }));
  if (importedTest) {
    const earlier = tests.filter(it => it.testDate < importedTest.testDate);
    tests.splice(earlier.length, 0, importedTest);
  }
  return tests;
}

/** 0.2.0 stored the time of an entry, and 0.1.0 only its day, in a time zone that is not known. */
const isCompletedBefore = (completedAt, {enteredAt, enteredOn}) =>
  enteredAt
    ? completedAt < enteredAt
    : latestDayOnEarth(new Date(completedAt)) < enteredOn;

/** An entered date overrules the imported test, and those that its phone knew of. */
const isOverruled = ({id, completedAt}, enteredDue) =>
  !completedAt ||
  (enteredDue.knownTestIds?.includes(id) ??
    isCompletedBefore(completedAt, enteredDue));

const wasTypedInLate = ({testDate, completedAt}, intervalMonths) =>
  Boolean(completedAt) &&
  testDate < halfIntervalBefore(completedAt.slice(0, 10), intervalMonths);

/** The tests that move the due date. A fixed one moves once a round. */
function listMovingTests({enteredDue, intervalMonths}, tests, fixedDate) {
  const since = enteredDue
    ? takeRightWhile(tests, test => !isOverruled(test, enteredDue))
    : tests.filter(test => test.testDate);
  return fixedDate
    ? groupIntoRounds(since, intervalMonths).map(([first]) => first)
    : since;
}

/** Starts from the entered date, if any, and lets each test since then move it. */
function findNextDue(device, tests, fixedDate) {
  const {enteredDue, intervalMonths = DEFAULT_INTERVAL_MONTHS} = device;
  const moving = listMovingTests(device, tests, fixedDate);
  const inherited =
    fixedDate && moving.length > 0 && enteredDue?.inheritedDueOn;
  let dueOn = inherited || enteredDue?.dueOn || null;
  let firstDueOn = dueOn;
  for (const test of moving) {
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

/** The tests of the last round, if that still waits for a pass. */
const listOpenRound = ({intervalMonths}, tests) =>
  last(tests)?.result === 'fail'
    ? last(groupIntoRounds(tests, intervalMonths))
    : [];

/**
 * The fixed date that a device leaves to its replacement: the one that it has
 * yet to pass for. So a failure and the replacement's test move the date once.
 */
export function getInheritedDue(device, history) {
  const tests = listTests(device, history);
  const open = listOpenRound(device, tests);
  const closed = tests.slice(0, tests.length - open.length);
  return (
    (closed.length === 0 && device.enteredDue?.inheritedDueOn) ||
    findNextDue(device, closed, true) ||
    open[0]?.testDate ||
    null
  );
}

/**
 * What follows from a device's history and its authority's rules. `retestBy` is
 * null unless its last test failed.
 */
export function getDueStatus(device, history, authority) {
  const {fixedDate, repairDays} = getDueRules(authority);
  const tests = listTests(device, history);
  const {testDate = null, result = null} = last(tests) ?? {};
  const failure = listOpenRound(device, tests).find(it => it.result === 'fail');
  const failedBy = failure && getTestDay(failure);
  return {
    nextDue: findNextDue(device, tests, fixedDate),
    lastResult: result,
    lastTestedOn: testDate,
    retestBy: failedBy
      ? (failure.retestBy ?? plusDays(failedBy, repairDays))
      : null,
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
  const {standing, findTest} = addToHistory(history ?? EMPTY_HISTORY, report);
  const before = standing.slice(0, Math.max(0, standing.indexOf(report)));
  const [first] = findTest(report.id).revisions;
  const {importedTest, enteredDue} = device;
  const isEntryLater = enteredDue && isOverruled(first, enteredDue);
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
