import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import fc from 'fast-check';
import * as domain from '../../domain/index.js';
import {SEEDED} from '../support/random.js';
import {aDraft, aReport, aWorld, completed} from '../support/samples.js';

const TODAY = '2027-01-06';
const world = aWorld();
const review = (draft, current = world) =>
  domain.reviewReport(draft, domain.getBasis(draft, current), TODAY);
const getText = report => domain.reportText(domain.describeReport(report));

test('a blank test lists all that Complete needs, in form order', () => {
  const blank = domain.newTest({
    id: randomUUID(),
    deviceId: world.device.id,
    unit: 'psi',
    gaugeId: null,
  });
  assert.deepEqual(Object.keys(review(blank).problems), [
    'testDate',
    'gaugeId',
    'gaugeCertDate',
    'cv1',
    'cv1Mark',
    'relief',
    'cv2',
    'cv2Mark',
  ]);
  assert.throws(
    () => domain.completeReport(blank, world, new Date()),
    /Enter the test date/,
  );
});

for (const [why, fields, expected] of [
  ['a future test date', {testDate: '2027-01-07'}, {testDate: /future/}],
  [
    'a certification after the test',
    {gaugeCertDate: '2026-11-03'},
    {gaugeCertDate: /expiry/},
  ],
  ['a mistyped reading', {typed: {cv2: '1.4.1'}}, {cv2: /Check entry/}],
  [
    'a line pressure out of range',
    {linePressure: {text: '150', value: null}},
    {linePressure: /Check entry: 0 to 145 psi/},
  ],
  [
    'a padded short reason',
    {override: true, overrideTo: 'fail', overrideReason: '    ok        '},
    {overrideReason: /too short/},
  ],
]) {
  test(`${why} blocks Complete`, () => {
    const {problems} = review(aDraft(world, fields));
    assert.deepEqual(Object.keys(problems), Object.keys(expected));
    assert.match(...Object.values(problems), ...Object.values(expected));
  });
}

test('warnings are printed and leave the result alone', () => {
  const lapsed = aWorld({tester: {licenceExpiry: '2026-10-01'}});
  const report = aReport(lapsed, {
    typed: {relief: '25'},
    gaugeCertDate: '2025-10-01',
    shutOff2: 'leaked',
  });
  assert.equal(report.result, 'pass');
  assert.deepEqual(report.frozen.warnings, [
    'cv1NotAboveRelief',
    'unusuallyHigh',
    'gaugeOutOfCalibration',
    'shutOff2Leaked',
    'licenceExpired',
  ]);
  assert.match(
    domain.reportHtml(domain.describeReport(report)),
    /<li>Gauge out of calibration<\/li>/,
  );
});

test('any change to a reading clears the override, and a new gauge its date', () => {
  const draft = aDraft(world, {
    typed: {cv1: '4.2'},
    override: true,
    overrideTo: 'pass',
    overrideReason: 'Allowed by the authority',
  });
  assert.equal(review(draft).result, 'pass');
  const edited = [
    domain.withReading(draft, 'cv1', '4.1'),
    domain.withMark(draft, 'cv2', false),
    domain.withDidNotOpen(draft, 'relief', true),
  ];
  assert.deepEqual(
    edited.map(each => review(each).result),
    ['fail', 'fail', 'fail'],
  );
  assert.equal(domain.withGauge(draft, randomUUID()).gaugeCertDate, null);
});

test('the template’s gauge is the last report’s, or else the only or last used one', () => {
  const [a, b] = [{id: 'a'}, {id: 'b'}];
  assert.equal(
    domain.suggestGauge({
      activeGauges: [a, b],
      lastReport: {gaugeId: 'b'},
      lastUsedGaugeId: 'a',
    }),
    'b',
  );
  assert.equal(
    domain.suggestGauge({activeGauges: [a], lastReport: {gaugeId: 'b'}}),
    null,
  );
  assert.equal(domain.suggestGauge({activeGauges: [a]}), 'a');
  assert.equal(
    domain.suggestGauge({activeGauges: [a, b], lastUsedGaugeId: 'b'}),
    'b',
  );
  assert.equal(domain.suggestGauge({activeGauges: [a, b]}), null);
});

test('a correction keeps the old header and limits, until today’s header is asked for', () => {
  const report = aReport({...world, predecessor: {serial: 'OLD-1'}});
  const today = {
    ...world,
    customer: {...world.customer, name: 'New Owner'},
    passRules: [{deviceType: 'RPZ', field: 'cv1', minValue: 9, unit: 'psi'}],
  };
  const draft = domain.newCorrection({id: randomUUID(), report});
  const kept = completed(draft, today);
  const refreshed = completed(
    domain.withTodaysDetails(draft, ['Customer'], today),
    today,
  );
  assert.equal(refreshed.frozen.header.device.replacedSerial, 'OLD-1');
  assert.deepEqual(
    [kept.frozen.header.customer.name, kept.result],
    ['Harbor Laundry', 'pass'],
  );
  assert.deepEqual(
    [refreshed.frozen.header.customer.name, refreshed.result],
    ['New Owner', 'pass'],
  );
  assert.ok(getText(kept).includes(`Corrects report: ${report.frozen.number}`));
  assert.notEqual(kept.frozen.number, report.frozen.number);
});

test('a retest prints the readings before and after, and cannot come first', () => {
  const failed = aReport(world, {typed: {cv1: '4,2'}});
  const retest = fields => domain.makeRetest(failed, aDraft(world, fields));
  assert.match(
    getText(completed(retest({repairs: 'New disc'}), world)),
    /BEFORE REPAIR.*4\.2 psi.*Fail.*AFTER REPAIR.*6\.0 psi.*Pass/s,
  );
  assert.match(
    review(retest({testDate: '2026-11-01'})).problems.testDate,
    /before the failed test/,
  );
});

test('quick picks add to the repairs text', () => {
  const draft = ['Cleaned', 'New disc'].reduce(domain.withRepair, {
    repairs: 'Grit in seat ',
  });
  assert.equal(draft.repairs, 'Grit in seat. Cleaned. New disc.');
});

test('the server’s check refuses a report that does not follow from its readings', () => {
  const failed = aReport(world, {typed: {cv1: '4.2'}});
  const refused = change =>
    Object.keys(domain.verifyReport({...failed, ...change}, TODAY));
  assert.deepEqual(refused({}), []);
  assert.deepEqual(refused({result: 'pass'}), ['result']);
  assert.deepEqual(refused({gaugeCertDate: '2020-01-01'}), ['warnings']);
  assert.deepEqual(
    refused({
      readings: {...failed.readings, cv1: {...failed.readings.cv1, value: 4.3}},
    }),
    ['cv1'],
  );
  assert.deepEqual(refused({frozen: {...failed.frozen, limits: {cv1: 5}}}), [
    'limits',
  ]);
});

const SPEC_LIMITS = {
  psi: {
    RPZ: {cv1: 5, relief: 2, cv2: 1},
    DC: {cv1: 1, cv2: 1},
    PVB: {airInlet: 1, cv: 1},
    SVB: {airInlet: 1, cv: 1},
  },
  kPa: {
    RPZ: {cv1: 34.5, relief: 13.8, cv2: 6.9},
    DC: {cv1: 6.9, cv2: 6.9},
    PVB: {airInlet: 6.9, cv: 6.9},
    SVB: {airInlet: 6.9, cv: 6.9},
  },
};

const anEdit = fc.oneof(
  fc.tuple(
    fc.constant('withReading'),
    fc.nat(2),
    fc.constantFrom(
      '',
      '0',
      '0,9',
      '1',
      '1.99',
      '4.99',
      '5',
      '6.8',
      '6.9',
      '34.4',
      '34,5',
      '62',
      '-1',
      '1,000',
    ),
  ),
  fc.tuple(
    fc.constant('withMark'),
    fc.nat(2),
    fc.constantFrom(true, true, false, null),
  ),
  fc.tuple(fc.constant('withDidNotOpen'), fc.nat(2), fc.boolean()),
  fc.tuple(
    fc.constant('override'),
    fc.nat(0),
    fc.constantFrom('ok', ' '.repeat(12), 'Allowed by the authority'),
  ),
);

test('no pass comes without every field passing, or an override with a reason', () => {
  const outcomes = new Set();
  fc.assert(
    fc.property(
      fc.constantFrom('RPZ', 'DC', 'PVB', 'SVB'),
      fc.constantFrom('psi', 'kPa'),
      fc.array(anEdit, {maxLength: 6}),
      (type, unit, edits) => {
        const current = aWorld({device: {type}, tester: {unit}});
        const limits = Object.entries(SPEC_LIMITS[unit][type]);
        const draft = edits.reduce(
          (before, [name, place, value]) =>
            name === 'override'
              ? domain.withOverride(
                  {...before, overrideReason: value},
                  domain.OPPOSITE_RESULT[
                    review(before, current).computedResult
                  ] ?? null,
                )
              : domain[name](before, limits[place % limits.length][0], value),
          aDraft(current, {
            typed: Object.fromEntries(
              limits.map(([field, limit]) => [field, String(limit)]),
            ),
          }),
        );
        if (Object.keys(review(draft, current).problems).length > 0) {
          assert.throws(() => completed(draft, current));
          outcomes.add('blocked');
          return;
        }
        const report = domain.reportSchema.parse(completed(draft, current));
        const allPass = limits.every(([field, limit]) => {
          const {text, closedTight, didNotOpen} = report.readings[field];
          const sealed = field.startsWith('cv')
            ? closedTight === true
            : closedTight !== false;
          return (
            text !== '' &&
            Number(text.replace(',', '.')) >= limit &&
            sealed &&
            !didNotOpen
          );
        });
        assert.equal(
          report.result === 'pass',
          allPass !== report.overrideReason.length >= 10,
        );
        assert.deepEqual(domain.verifyReport(report, TODAY), {});
        outcomes.add(`${report.result} ${report.override}`);
      },
    ),
    {...SEEDED, numRuns: 1000},
  );
  assert.equal(outcomes.size, 5);
});
