import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import map from 'lodash/map.js';
import {buildHistory, getReportState} from '../../domain/index.js';
import {SEEDED} from '../support/random.js';

const report = (id, hour, fields) => ({
  id,
  status: 'complete',
  testDate: '2026-11-02',
  completedAt: `2026-12-01T${hour}:00:00.000Z`,
  replacesId: null,
  retestOfId: null,
  ...fields,
});

/** Holds that these ids stand, oldest first, in whatever order the reports come. */
function assertStanding(reports, expected, withdrawals) {
  const shuffles = fc.shuffledSubarray(reports, {minLength: reports.length});
  fc.assert(
    fc.property(shuffles, shuffled => {
      const {standing} = buildHistory(shuffled, withdrawals);
      assert.deepEqual(map(standing, 'id'), expected);
    }),
    {...SEEDED, numRuns: 50},
  );
}

test('a correction made on a slow clock still replaces all that it came after', () => {
  assertStanding(
    [
      report('first', 12),
      report('overtaken', 13, {replacesId: 'first'}),
      report('second', 14, {replacesId: 'first'}),
      report('slow', 10, {replacesId: 'second'}),
      report('slower', '09', {replacesId: 'second'}),
      report('draft', 15, {replacesId: 'slow', status: 'draft'}),
    ],
    ['slow'],
  );
});

test('a retest follows its failed test, whatever its clock or a later redating says', () => {
  const failed = report('failed', 12);
  const retest = report('retest', 10, {retestOfId: 'failed'});
  const redated = report('redated', 13, {
    replacesId: 'failed',
    testDate: '2026-11-09',
  });
  assertStanding([failed, retest], ['failed', 'retest']);
  assertStanding([failed, retest, redated], ['redated', 'retest']);
});

test('two corrections are of one test even before their report has arrived', () => {
  assertStanding(
    [
      report('a', 10, {replacesId: 'absent'}),
      report('b', 11, {replacesId: 'absent'}),
    ],
    ['b'],
  );
});

test('a withdrawal takes the corrections that another phone made meanwhile', () => {
  const reports = [report('a', 10), report('b', 11, {replacesId: 'a'})];
  const withdrawals = [{id: 'w', reportId: 'a', withdrawnOn: '2026-12-01'}];
  assertStanding(reports, [], withdrawals);
  assert.equal(
    getReportState(buildHistory(reports, withdrawals), 'b'),
    'withdrawn',
  );
});

test('reports that name each other are one test', () => {
  assertStanding(
    [report('a', 10, {replacesId: 'a'}), report('b', 11, {retestOfId: 'b'})],
    ['a', 'b'],
  );
  const loop = [
    report('a', 10, {replacesId: 'b'}),
    report('b', 11, {replacesId: 'a'}),
  ];
  assert.equal(buildHistory(loop).standing.length, 1);
});

test('a chain of 20,000 corrections comes to its last', () => {
  const chain = Array.from({length: 20_000}, (_, place) =>
    report(`r${place}`, 10, {replacesId: place ? `r${place - 1}` : null}),
  );
  assert.equal(buildHistory(chain.reverse()).latest.id, 'r19999');
});

test('within a day a test follows those that its phone knew of, and an older one stays older', () => {
  assertStanding(
    [
      report('fast', 14),
      report('corrected', 15, {replacesId: 'fast'}),
      report('next', 13, {knownTestIds: ['fast']}),
      report('last', 12, {knownTestIds: ['fast', 'next', 'absent']}),
      report('apart', 11, {knownTestIds: []}),
      report('paper', 16, {testDate: '2026-11-01', knownTestIds: ['last']}),
    ],
    ['paper', 'apart', 'corrected', 'next', 'last'],
  );
});
