import findLast from 'lodash/findLast.js';
import last from 'lodash/last.js';
import sortBy from 'lodash/sortBy.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import takeWhile from 'lodash/takeWhile.js';
import uniq from 'lodash/uniq.js';
import {MAX_KNOWN_TESTS} from '../schemas/knownTests.js';

/**
 * Ranks each item after the parent that it names, whatever a phone's clock
 * said: it takes its parent's key where that is the later one. Gives each
 * item's `{rootId, key, depth, ownKey}` by id. A parent that is absent is a root.
 */
function rankAfterParents(items, getParentId, getKey) {
  const byId = new Map(items.map(item => [item.id, item]));
  const ranks = new Map();
  for (const item of items) {
    const path = new Set();
    let id = item.id;
    while (byId.has(id) && !ranks.has(id) && !path.has(id)) {
      path.add(id);
      id = getParentId(byId.get(id));
    }
    let above = ranks.get(id) ?? {rootId: id, key: '', depth: 0};
    for (const each of [...path].reverse()) {
      const ownKey = getKey(byId.get(each));
      above = {
        rootId: above.rootId ?? each,
        key: ownKey > above.key ? ownKey : above.key,
        depth: above.depth + 1,
        ownKey,
      };
      ranks.set(each, above);
    }
  }
  return ranks;
}

const compare = (one, other) => Number(one > other) - Number(one < other);

const sortByRank = (items, ranks) =>
  [...items].sort(({id}, {id: otherId}) => {
    const [one, other] = [ranks.get(id), ranks.get(otherId)];
    return (
      compare(one.key, other.key) ||
      one.depth - other.depth ||
      compare(one.ownKey, other.ownKey) ||
      compare(id, otherId)
    );
  });

/** A report and its corrections are one test, and the last completed stands. */
function groupIntoTests(completed) {
  const ranks = rankAfterParents(
    completed,
    report => report.replacesId,
    report => report.completedAt ?? '',
  );
  const groups = new Map();
  for (const report of sortByRank(completed, ranks)) {
    const {rootId} = ranks.get(report.id);
    const revisions = groups.get(rootId) ?? [];
    revisions.push(report);
    groups.set(rootId, revisions);
  }
  return [...groups].map(([id, revisions]) => ({
    id,
    revisions,
    report: last(revisions),
    withdrawal: null,
  }));
}

/** By test date. Within a day a test follows those that its phone knew of, and clocks order the rest. */
function sortByDay(tests, findTest) {
  const ranks = rankAfterParents(
    tests,
    ({report, revisions: [{knownTestIds}]}) =>
      findLast(
        knownTestIds?.map(findTest),
        known => known?.report.testDate === report.testDate,
      )?.id,
    ({report, revisions}) => `${report.testDate} ${revisions[0].completedAt}`,
  );
  return sortByRank(tests, ranks);
}

/** A retest follows its failed test, even one that was given a later date since. */
function sortTests(tests, findTest) {
  const places = new Map(
    sortByDay(tests, findTest).map((test, place) => [test, place + 1]),
  );
  const ranks = rankAfterParents(
    tests,
    ({report}) => {
      const failed = findTest(report.retestOfId);
      return failed?.withdrawal ? null : failed?.id;
    },
    test => places.get(test),
  );
  return sortByRank(tests, ranks);
}

/** All that a history and a due date need of a report, besides its id. */
export const SUMMARY_FIELDS = [
  'status',
  'testDate',
  'completedAt',
  'result',
  'replacesId',
  'retestOfId',
  'knownTestIds',
];

/**
 * - `tests`: every test, oldest first, as `{revisions, report, withdrawal}`.
 *   `report` is the last of its `revisions`. To withdraw one is to withdraw all.
 * - `standing`: the reports that count, oldest first, one for a test at most.
 * - `latest`: the last of those, which gives the device its result, or null.
 * - `findTest(reportId)`: the one of `tests` of which that report is a revision.
 *
 * It is a class because the app's query cache keeps the equal parts of a plain
 * object from one read to the next, which would part `tests` from `findTest`.
 */
class History {
  constructor(tests, findTest) {
    this.tests = tests;
    this.standing = tests.filter(it => !it.withdrawal).map(it => it.report);
    this.latest = last(this.standing) ?? null;
    this.findTest = findTest;
  }
}

/**
 * What one device's reports and withdrawals amount to. They may come in any
 * order, and drafts are left out. A report may hold only its summary.
 */
export function buildHistory(reports, withdrawals = []) {
  const unsorted = groupIntoTests(
    reports.filter(report => report.status === 'complete'),
  );
  const byReportId = new Map();
  for (const test of unsorted) {
    test.revisions.forEach(({id}) => byReportId.set(id, test));
  }
  const findTest = reportId => byReportId.get(reportId);
  for (const withdrawal of sortBy(withdrawals, ['withdrawnOn', 'id'])) {
    const test = findTest(withdrawal.reportId);
    if (test) {
      test.withdrawal ??= withdrawal;
    }
  }
  return new History(sortTests(unsorted, findTest), findTest);
}

export const EMPTY_HISTORY = buildHistory([]);

/** A test goes by its first revision, which no correction changes. */
export const getTestId = test => test?.revisions[0].id ?? null;

/** The `knownTestIds` of what is recorded with this history at hand, oldest first. */
export const listTestIds = ({tests}) =>
  tests.slice(-MAX_KNOWN_TESTS).map(getTestId);

/** 'standing', 'replaced' or 'withdrawn', and 'draft' for any other report. */
export function getReportState(history, reportId) {
  const test = history.findTest(reportId);
  if (!test) {
    return 'draft';
  }
  if (test.withdrawal) {
    return 'withdrawn';
  }
  return test.report.id === reportId ? 'standing' : 'replaced';
}

/** The failed report that a new test of the device would follow, or null. */
export const findOpenFailure = ({latest}) =>
  latest?.result === 'fail' ? latest : null;

/** The history as it would be with one more completed report. */
export const addToHistory = ({tests}, report) =>
  buildHistory(
    [...tests.flatMap(test => test.revisions), report],
    tests.flatMap(test => test.withdrawal ?? []),
  );

/** The standing retests of a report's test. */
export function listRetests({standing, findTest}, reportId) {
  const test = findTest(reportId);
  return test ? standing.filter(it => findTest(it.retestOfId) === test) : [];
}

/** The standing reports of the tests before a report's own, oldest first. */
const listReportsBefore = ({tests, findTest}, reportId) =>
  takeWhile(tests, test => test !== findTest(reportId))
    .filter(test => !test.withdrawal)
    .map(test => test.report);

export const findReportBefore = (history, reportId) =>
  listReportsBefore(history, reportId).pop();

/** The reports before this one's test that came after the last pass. */
export const listFailuresBefore = (history, reportId) =>
  takeRightWhile(
    listReportsBefore(history, reportId),
    report => report.result === 'fail',
  );

/** The corrections that lost to another, which was made without knowing of them. */
export function listOvertaken({revisions, report}) {
  const corrected = new Set(revisions.map(it => it.replacesId));
  return revisions.filter(it => it !== report && !corrected.has(it.id));
}

/** The earlier reports that a retest prints and that no longer stand. */
export function listOutdatedSources(history, {retestOfId, frozen}) {
  const failures = frozen.before?.failures ?? [];
  return uniq([retestOfId, ...failures.map(it => it.id)]).filter(id =>
    ['replaced', 'withdrawn'].includes(getReportState(history, id)),
  );
}
