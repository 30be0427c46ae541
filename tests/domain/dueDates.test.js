import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  buildHistory,
  getDueSetBy,
  getInheritedDue,
  isOldFailure,
  makeEnteredDue,
  nextDueAfter,
  plusDays,
  plusMonths,
  standingOf,
} from '../../domain/index.js';
import {SEEDED} from '../support/random.js';

/** A passed test, completed at 10:00 UTC on its own day. */
const report = (testDate, fields) => ({
  id: testDate,
  status: 'complete',
  testDate,
  completedAt: `${testDate}T10:00:00.000Z`,
  result: 'pass',
  replacesId: null,
  retestOfId: null,
  ...fields,
});

/** A date as 0.2.0 stored it, with the time of its entry. */
const entered = (dueOn, at = '2027-01-06T09:00Z') => ({
  enteredDue: {
    dueOn,
    enteredOn: at.slice(0, 10),
    enteredAt: new Date(at).toISOString(),
  },
});
const TYPED_TODAY = {completedAt: '2027-01-06T10:00:00.000Z'};
const FIXED = {fixedDueDates: true};

const nextDue = (device, reports, authority) =>
  standingOf(device, reports, [], authority).nextDue;

test('a failed test moves the due date too, and gives a retest deadline', () => {
  const failed = [report('2027-01-06', {result: 'fail'})];
  assert.deepEqual(standingOf({}, failed), {
    nextDue: '2028-01-06',
    lastResult: 'fail',
    lastTestedOn: '2027-01-06',
    retestBy: '2027-01-20',
  });
  assert.equal(
    standingOf({}, failed, [], {repairDays: 7}).retestBy,
    '2027-01-13',
  );
  assert.equal(
    standingOf({}, [...failed, report('2027-01-08')]).retestBy,
    null,
  );
});

test('a date of 2072, entered by mistake, does not outlive a test dated the day before', () => {
  const reports = [report('2027-01-05', TYPED_TODAY)];
  assert.equal(nextDue(entered('2072-01-06'), reports), '2028-01-05');
  const fromFirstRelease = {dueOn: '2072-01-06', enteredOn: '2027-01-06'};
  assert.equal(nextDue({enteredDue: fromFirstRelease}, reports), '2028-01-05');
});

test('a date entered after a test holds, on the same day and through a correction', () => {
  const device = entered('2027-06-01', '2027-01-06T11:00Z');
  const reports = [report('2027-01-06')];
  assert.equal(nextDue(device, reports), '2027-06-01');
  reports.push(report('2027-01-07', {replacesId: '2027-01-06'}));
  assert.equal(nextDue(device, reports), '2027-06-01');
  reports.push(report('2027-05-20'));
  assert.equal(nextDue(device, reports), '2028-05-20');
});

test('typing in a test more than half an interval old never moves the date back', () => {
  const after = (dueOn, testDate) =>
    nextDue(entered(dueOn), [report(testDate, TYPED_TODAY)]);
  assert.equal(after('2027-03-01', '2025-06-01'), '2027-03-01');
  assert.equal(after('2027-03-01', '2026-06-01'), '2027-06-01');
  assert.equal(after('2027-12-01', '2026-07-05'), '2027-12-01');
  assert.equal(after('2027-12-01', '2026-07-06'), '2027-07-06');
});

test('an imported test is the last one until a report follows it', () => {
  const device = {
    intervalMonths: 24,
    importedTest: {testDate: '2026-12-30', result: 'fail'},
  };
  const imported = {
    nextDue: '2028-12-30',
    lastResult: 'fail',
    lastTestedOn: '2026-12-30',
    retestBy: '2027-01-13',
  };
  assert.deepEqual(standingOf(device, []), imported);
  assert.deepEqual(
    standingOf(device, [report('2025-01-01', TYPED_TODAY)]),
    imported,
  );
  assert.equal(standingOf(device, [report('2026-12-30')]).lastResult, 'pass');
  assert.deepEqual(
    standingOf({importedTest: {testDate: null, result: 'fail'}}, []),
    {nextDue: null, lastResult: 'fail', lastTestedOn: null, retestBy: null},
  );
});

test('a fixed date does not drift when it is met a few days early, three years running', () => {
  const reports = ['2027-01-08', '2028-01-03', '2029-01-10'].map(day =>
    report(day),
  );
  assert.equal(nextDue(entered('2027-01-12'), reports, FIXED), '2030-01-12');
  assert.equal(nextDue(entered('2027-01-12'), reports), '2030-01-10');
});

test('a fixed date comes back to the 31st after a short month', () => {
  const device = {...entered('2027-08-31'), intervalMonths: 6};
  const reports = [report('2027-08-20'), report('2028-02-20')];
  assert.equal(nextDue(device, reports.slice(0, 1), FIXED), '2028-02-29');
  assert.equal(nextDue(device, reports, FIXED), '2028-08-31');
});

test('a fixed date is met from exactly half an interval before it', () => {
  const after = testDate =>
    nextDueAfter({testDate, dueOn: '2027-07-12', fixedDate: true});
  assert.equal(after('2027-01-11'), '2027-07-12');
  assert.equal(after('2027-01-12'), '2028-07-12');
  assert.equal(after('2029-07-12'), '2030-07-12');
});

test('a fixed date moves by whole intervals, to the first one after the test', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 2000}),
      fc.integer({min: 1, max: 60}),
      (daysLate, intervalMonths) => {
        const dueOn = '2027-01-12';
        const testDate = plusDays(dueOn, daysLate);
        const next = nextDueAfter({
          testDate,
          dueOn,
          intervalMonths,
          fixedDate: true,
        });
        const months = (next.slice(0, 4) - 2027) * 12 + (next.slice(5, 7) - 1);
        assert.deepEqual([next.slice(8), months % intervalMonths], ['12', 0]);
        assert.ok(next > testDate);
        assert.ok(plusMonths(next, -intervalMonths) <= testDate);
      },
    ),
    SEEDED,
  );
});

test('a report says which dates it set, whatever was tested after it', () => {
  const current = {
    device: entered('2027-01-12', '2026-06-01'),
    authority: {...FIXED, repairDays: 21},
    history: buildHistory([report('2028-01-02')]),
  };
  assert.deepEqual(
    getDueSetBy(report('2027-01-06', {result: 'fail'}), current),
    {nextDue: '2028-01-12', retestBy: '2027-01-27'},
  );
});

test('a correction does not print a due date that was entered after its test', () => {
  const first = report('2026-03-02', {
    frozen: {due: {nextDue: '2027-03-15', retestBy: null}},
  });
  const printed = (testDate, authority) =>
    getDueSetBy(
      report(testDate, {...TYPED_TODAY, id: 'new', replacesId: first.id}),
      {
        device: entered('2029-09-09', '2026-11-01'),
        authority,
        history: buildHistory([first]),
      },
    ).nextDue;
  assert.equal(printed('2026-03-02'), '2027-03-02');
  assert.equal(printed('2026-02-03'), '2027-02-03');
  assert.equal(printed('2026-03-02', FIXED), '2027-03-15');
  assert.equal(printed('2026-02-03', FIXED), '2027-03-15');
  assert.equal(printed('2025-03-02', FIXED), '2026-03-15');
});

const failure = (testDate, fields) =>
  report(testDate, {result: 'fail', ...fields});
const due = (day, fields) => ({
  enteredDue: {...makeEnteredDue(day), ...fields},
});

test('an entered date overrules the tests that its phone knew of, whatever the clocks say', () => {
  const fast = report('2027-01-06', {completedAt: '2030-01-01T00:00:00.000Z'});
  const slow = report('2027-01-06', {completedAt: '2020-01-01T00:00:00.000Z'});
  const knowing = due('2027-03-01', {knownTestIds: [fast.id]});
  const correction = report('2027-01-05', {replacesId: fast.id});
  assert.equal(nextDue(knowing, [fast]), '2027-03-01');
  assert.equal(nextDue(knowing, [fast, correction]), '2027-03-01');
  assert.equal(nextDue(due('2027-03-01'), [slow]), '2028-01-06');
});

test('a round moves a fixed date once, however its tests were recorded', () => {
  const failed = failure('2027-01-06');
  const retestOfId = failed.id;
  const rounds = {
    'two failures': [
      failed,
      failure('2027-01-08', {retestOfId}),
      report('2027-01-09', {retestOfId: '2027-01-08'}),
    ],
    'a phone that did not know of the failure': [failed, report('2027-01-08')],
    'a retest on each of two phones': [
      failed,
      report('2027-01-08', {retestOfId}),
      report('2027-01-09', {retestOfId}),
    ],
    'a failure corrected to a pass': [
      failed,
      report('2027-01-08', {retestOfId}),
      report('2027-01-06', {id: 'new', replacesId: failed.id}),
    ],
    'two passes on one day': [
      report('2027-01-06'),
      report('2027-01-06', {id: 'other'}),
    ],
  };
  for (const [name, reports] of Object.entries(rounds)) {
    assert.equal(
      nextDue(due('2026-06-01'), reports, FIXED),
      '2027-06-01',
      name,
    );
  }
});

test('a plain test starts a new round after a failure more than half an interval old', () => {
  assert.equal(isOldFailure('2026-07-06', '2027-01-06'), false);
  assert.equal(isOldFailure('2026-07-05', '2027-01-06'), true);
  assert.equal(isOldFailure('2026-07-05', '2027-01-06', 24), false);
  const after = fields => {
    const reports = [failure('2026-01-10'), failure('2027-01-06', fields)];
    const status = standingOf(due('2026-01-12'), reports, [], FIXED);
    return [status.nextDue, status.retestBy];
  };
  assert.deepEqual(after(), ['2028-01-12', '2027-01-20']);
  assert.deepEqual(after({retestOfId: '2026-01-10'}), [
    '2027-01-12',
    '2026-01-24',
  ]);
});

test('the days for a repair count from an imported failure too', () => {
  const importedTest = {
    testDate: null,
    result: 'fail',
    importedOn: '2027-01-02',
  };
  assert.equal(
    standingOf({importedTest}, [failure('2027-01-06')]).retestBy,
    '2027-01-16',
  );
});

test('under fixed dates a replacement is due at once, and then on the old device’s date', () => {
  const replace = (old, reports = []) =>
    due('2027-01-07', {
      inheritedDueOn: getInheritedDue(old, buildHistory(reports)),
    });
  const failed = [failure('2027-01-06')];
  const tested = [report('2027-01-08')];
  for (const [device, expected] of [
    [replace(due('2027-01-12')), '2028-01-12'],
    [replace(due('2027-01-12'), failed), '2028-01-12'],
    [replace(due('2026-06-01'), failed), '2027-06-01'],
    [replace(due('2026-11-01'), [report('2026-10-20')]), '2027-11-01'],
    [replace(replace(due('2027-11-01')), failed), '2027-11-01'],
    [replace({}, failed), '2028-01-06'],
    [replace({}), '2028-01-07'],
  ]) {
    assert.equal(nextDue(device, [], FIXED), '2027-01-07');
    assert.equal(nextDue(device, tested, FIXED), expected);
    assert.equal(nextDue(device, tested), '2028-01-08');
  }
});
