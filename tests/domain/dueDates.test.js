import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {latestReportOf, remindersFor, standingOf} from '../../domain/index.js';
import {SEEDED} from '../support/random.js';

const report = (id, testDate, hour, fields) => ({
  id,
  status: 'complete',
  testDate,
  completedAt: `2026-12-01T${hour}:00:00.000Z`,
  result: 'pass',
  replacesId: null,
  retestOfId: null,
  ...fields,
});

const DAY = '2026-11-02';

test('a retest follows its failed test, whatever the clocks said, in any order', () => {
  const reports = [
    report('failed', DAY, 12, {result: 'fail'}),
    report('retest', DAY, 10, {retestOfId: 'failed'}),
    report('failed, corrected', DAY, 15, {
      result: 'fail',
      replacesId: 'failed',
    }),
    report('older', '2025-11-02', 20),
    report('draft', '2026-12-01', 21, {status: 'draft', replacesId: 'retest'}),
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(reports, {minLength: reports.length}),
      shuffled => {
        assert.equal(latestReportOf(shuffled).id, 'retest');
      },
    ),
    SEEDED,
  );
});

test('a later test on the same day comes after a retest', () => {
  const reports = [
    report('failed', DAY, 10),
    report('retest', DAY, 11, {retestOfId: 'failed'}),
    report('again', DAY, 12),
  ];
  assert.equal(latestReportOf(reports).id, 'again');
});

test('a failed test moves the due date too, and stays the last result', () => {
  assert.deepEqual(standingOf({}, [report('a', DAY, 10, {result: 'fail'})]), {
    nextDue: '2027-11-02',
    lastResult: 'fail',
  });
});

test('an entered due date holds until a test overtakes it', () => {
  const dueAfterTest = (dueOn, testDate) =>
    standingOf(
      {enteredDue: {dueOn, enteredOn: DAY}},
      testDate ? [report('a', testDate, 10)] : [],
    ).nextDue;
  assert.equal(dueAfterTest('2027-03-01'), '2027-03-01');
  assert.equal(dueAfterTest('2027-03-01', '2025-06-01'), '2027-03-01');
  assert.equal(dueAfterTest('2027-03-01', '2026-06-01'), '2027-06-01');
  assert.equal(dueAfterTest('2028-06-01', DAY), '2027-11-02');
});

test('a reminder’s id comes from its kind, target and date', () => {
  const reminders = remindersFor({
    kind: 'test',
    targetId: 'd',
    dueOn: '2027-02-05',
    leadDays: 30,
  });
  assert.deepEqual(
    reminders.map(({id}) => id),
    ['test.d.2027-01-06', 'test.d.2027-02-05'],
  );
});
