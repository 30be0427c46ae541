import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import * as domain from '../../domain/index.js';
import {aDraft, aReport, aWorld, completed} from '../support/samples.js';

const TODAY = '2027-01-06';
const world = aWorld();
const review = (draft, current = world) =>
  domain.reviewReport(draft, domain.getBasis(draft, current), TODAY);
const correct = report => domain.newCorrection({id: randomUUID(), report});
const withLimit = (minValue, unit = 'psi') => ({
  ...world,
  passRules: [{deviceType: 'RPZ', field: 'cv1', minValue, unit}],
});

function lock(draft, current = world) {
  const report = domain.reportSchema.parse(completed(draft, current));
  assert.deepEqual(domain.verifyReport(report, TODAY), {});
  return report;
}

describe('device types', () => {
  test('every type and valve has its words, and every type can pass', () => {
    for (const type of domain.DEVICE_TYPES) {
      const {deviceTypes, shortDeviceTypes, fields} = domain.terms;
      assert.ok(deviceTypes[type] && shortDeviceTypes[type], type);
      assert.ok(
        domain.FIELDS_BY_TYPE[type].every(field => fields[field]),
        type,
      );
      const current = aWorld({device: {type}});
      assert.equal(lock(aDraft(current), current).result, 'pass');
    }
  });

  test('a bypass has its main assembly’s limits and checks', () => {
    const current = {
      ...aWorld({device: {type: 'RPDA'}}),
      passRules: [
        {deviceType: 'RPDA', field: 'cv1', minValue: 5.5, unit: 'psi'},
      ],
    };
    const {frozen} = lock(
      aDraft(current, {typed: {bypassCv1: '5.2', bypassRelief: '5.2'}}),
      current,
    );
    assert.deepEqual(
      [frozen.verdicts.cv1, frozen.verdicts.bypassCv1],
      ['pass', 'fail'],
    );
    assert.deepEqual(frozen.warnings, ['bypassCv1NotAboveRelief']);
  });
});

describe('the RPZ options', () => {
  const withOptions = (options, deviceType = 'RPZ') => ({
    ...aWorld({device: {type: deviceType}}),
    passOptions: [{deviceType, ...options}],
  });
  const buffer = {value: 3, unit: 'psi'};

  test('a valve that is only marked needs its mark, and keeps no number', () => {
    const current = withOptions({cv2MarkOnly: true}, 'RPDA');
    const draft = aDraft(current, {typed: {cv2: '0.2', bypassCv2: ''}});
    const {result, readings, frozen} = lock(draft, current);
    assert.deepEqual([result, readings.cv2.value], ['pass', null]);
    assert.deepEqual(Object.keys(frozen.limits), [
      'cv1',
      'relief',
      'bypassCv1',
      'bypassRelief',
    ]);
    const marked = mark =>
      review(domain.withMark(draft, 'cv2', mark), current).result;
    assert.deepEqual([marked(false), marked(null)], ['fail', 'incomplete']);
  });

  test('check valve 1 passes exactly on the buffer, in either unit', () => {
    const current = withOptions({buffer});
    const judge = (unit, cv1, relief) =>
      review(aDraft(current, {unit, typed: {cv1, relief, cv2: '7'}}), current)
        .result;
    assert.deepEqual(
      [
        judge('psi', '5.1', '2.1'),
        judge('psi', '5.1', '2.11'),
        judge('kPa', '40.7', '20'),
        judge('kPa', '40.6', '20'),
      ],
      ['pass', 'fail', 'pass', 'fail'],
    );
  });

  test('a report freezes them, and its correction keeps them', () => {
    const current = withOptions({cv2MarkOnly: true, buffer});
    const report = lock(aDraft(current, {typed: {relief: '3.5'}}), current);
    const switchedOff = {...current, passOptions: []};
    const correction = lock(correct(report), switchedOff);
    assert.deepEqual(
      [correction.result, correction.frozen.options],
      ['fail', {cv2MarkOnly: true, buffer: 3}],
    );
    const plain = lock(aDraft(current), switchedOff);
    assert.equal(lock(correct(plain), current).frozen.options, undefined);
  });

  test('they do not apply to a double check', () => {
    const settings = {
      ...withOptions({cv2MarkOnly: true, buffer}, 'DC'),
      deviceType: 'DC',
      unit: 'psi',
    };
    assert.deepEqual(domain.criteriaFor(settings), {limits: {cv1: 1, cv2: 1}});
  });
});

describe('an override', () => {
  const overridden = domain.withOverride(
    aDraft(world, {
      typed: {cv1: '4.8'},
      overrideReason: 'Allowed by the authority',
    }),
    'pass',
  );

  test('lapses when a changed limit changes the computed result', () => {
    assert.equal(lock(overridden).override, true);
    const {result, override, overrideReason} = lock(overridden, withLimit(4.5));
    assert.deepEqual([result, override, overrideReason], ['pass', false, '']);
  });

  test('lapses in a correction that takes today’s limits', () => {
    const draft = domain.withTodaysDetails(
      correct(lock(overridden)),
      ['Pass limits'],
      withLimit(4.5),
    );
    const {result, override} = lock(draft, withLimit(4.5));
    assert.deepEqual([result, override], ['pass', false]);
  });

  test('holds only while the readings are those it was given for', () => {
    const ticked = domain.withDidNotOpen(overridden, 'relief', true);
    const retyped = domain.withReading(overridden, 'cv1', '0.8');
    assert.deepEqual(
      [review(ticked).result, review(retyped).result],
      ['fail', 'fail'],
    );
    for (const draft of [
      domain.withMark(overridden, 'cv1', true),
      domain.withDidNotOpen(ticked, 'relief', false),
      domain.withReading(retyped, 'cv1', '4,8'),
    ]) {
      const {result, readings} = lock(draft);
      assert.deepEqual([result, readings.relief.value], ['pass', 2.5]);
    }
  });

  test('that names no result, as in a draft of 0.1.0, sets none and is asked for again', () => {
    const {overrideTo, ...old} = overridden;
    for (const [current, result] of [
      [world, 'fail'],
      [withLimit(4.5), overrideTo],
    ]) {
      const judged = review(old, current);
      assert.deepEqual(
        [judged.result, domain.hasLostOverride(old, judged)],
        [result, true],
      );
    }
  });

  test('is reported as lost once an edit ends it, unless the result is the same anyway', () => {
    const toFail = domain.withOverride(
      aDraft(world, {overrideReason: 'The body is cracked'}),
      'fail',
    );
    const retyped = domain.withReading(toFail, 'cv1', '6.1');
    assert.deepEqual(
      [
        toFail,
        retyped,
        domain.withOverride(retyped, null),
        domain.withReading(toFail, 'cv1', '4'),
      ].map(draft => domain.hasLostOverride(draft, review(draft))),
      [false, true, false, false],
    );
  });

  test('does not come back once it is switched off', () => {
    const retyped = domain.withOverride(
      domain.withReading(overridden, 'cv1', '4'),
      null,
    );
    assert.equal(
      review(domain.withReading(retyped, 'cv1', '4.8')).result,
      'fail',
    );
  });
});

test('a number behind "Did not open" is not in the report', () => {
  const draft = domain.withDidNotOpen(
    aDraft(world, {typed: {relief: '7'}}),
    'relief',
    true,
  );
  const {readings, frozen} = lock(draft);
  assert.deepEqual(
    [readings.relief.text, readings.relief.value, frozen.warnings],
    ['', null, []],
  );
});

describe('a correction', () => {
  const inKPa = {typed: {cv1: '35.1', relief: '15', cv2: '6.8'}};

  test('of the unit keeps the numbers, and judges them anew', () => {
    const report = aReport(world, inKPa);
    const fixed = lock(domain.withUnit(correct(report), 'kPa', world));
    assert.deepEqual([report.result, fixed.result], ['pass', 'fail']);
    assert.deepEqual(
      [fixed.readings.cv2.value, fixed.frozen.limits.cv2],
      [6.8, 6.9],
    );
  });

  test('of the unit rounds no limit twice, and takes no new limit unasked', () => {
    const then = withLimit(35, 'kPa');
    const limitBy = current =>
      lock(
        domain.withUnit(correct(aReport(then, inKPa)), 'kPa', current),
        current,
      ).frozen.limits.cv1;
    assert.deepEqual([limitBy(then), limitBy(withLimit(9))], [35, 35.2]);
  });

  test('cannot move a failed test past its retest', () => {
    const failed = aReport(world, {
      testDate: '2026-11-02',
      typed: {cv1: '4.2'},
    });
    const retest = completed(
      domain.makeRetest(failed, aDraft(world, {testDate: '2026-11-05'})),
      world,
    );
    const current = {
      ...world,
      history: domain.buildHistory([failed, retest], []),
    };
    const redate = testDate =>
      review({...correct(failed), testDate}, current).problems;
    assert.deepEqual(redate('2026-11-05'), {});
    assert.deepEqual(redate('2026-11-06'), {
      testDate: 'This is after the retest of 5 Nov 2026',
    });
  });

  test('of the device’s type takes that type’s limits', () => {
    const current = {...world, device: {...world.device, type: 'DC'}};
    const draft = correct(aReport(world));
    const fixed = lock(
      domain.withTodaysDetails(draft, ['Device type'], current),
      current,
    );
    assert.deepEqual(fixed.frozen.limits, {cv1: 1, cv2: 1});
    assert.deepEqual(Object.keys(fixed.readings), ['cv1', 'cv2']);
  });
});

test('a gauge gives the certification date that held on a day', () => {
  const calibrate = (gauge, day) => domain.recordCalibration(gauge, day);
  const gauge = ['2025-06-01', '2026-06-01', '2027-01-05', '2027-01-03'].reduce(
    calibrate,
    {},
  );
  assert.deepEqual(
    ['2025-05-31', '2026-05-31', '2027-01-02', '2027-01-06'].map(day =>
      domain.findCertDate(gauge, day),
    ),
    [null, '2025-06-01', '2026-06-01', '2027-01-03'],
  );
});

test('a new calibration date keeps or drops the old one only as the tester says', () => {
  const enter = (lastCalibrated, recalibrated) => {
    const {data, error} = domain
      .gaugeSchemaOn(TODAY, '2026-01-04')
      .safeParse({...world.gauge, lastCalibrated, recalibrated});
    return data?.pastCalibrations ?? error.issues[0].message;
  };
  assert.equal(enter('2027-01-04'), 'Choose one');
  assert.deepEqual(enter('2027-01-04', true), ['2026-01-04']);
  assert.deepEqual(enter('2027-01-04', false), []);
  assert.deepEqual(enter('2026-01-04'), []);
  assert.deepEqual(enter('2026-01-02', false), []);
  assert.match(enter('2026-01-02', true), /^Before the last calibration/);
});

test('the time of a test is read from a number pad, and goes with its day', () => {
  assert.deepEqual(
    ['1430', '930', '9.30', ' 00:05 ', '2400', '14:3', 'noon'].map(
      domain.parseTime,
    ),
    ['14:30', '09:30', '09:30', '00:05', null, null, null],
  );
  const draft = domain.withToday(aDraft(world), new Date(2027, 0, 6, 9, 5));
  assert.deepEqual([draft.testDate, draft.testTime], [TODAY, '09:05']);
  assert.equal(
    domain.withToday(draft, new Date(2027, 0, 6, 17)).testTime,
    '09:05',
  );
  assert.equal(domain.withTestDate(draft, '2027-01-05').testTime, null);
  assert.equal(lock({...draft, testTime: '930'}).testTime, '09:30');
  assert.match(
    review({...draft, testTime: '25'}).problems.testTime,
    /Enter a time/,
  );
});

describe('the rules that a report was completed under', () => {
  // Reports as each version of the rules completed them. Add to them, and change none.
  const locked = JSON.parse(
    readFileSync(new URL('cases/lockedReports.json', import.meta.url)),
  );

  test('reports of every version stay valid, and unchanged by reading', () => {
    const versions = new Set(
      locked.map(({frozen}) => frozen.rulesVersion ?? 1),
    );
    assert.equal(versions.size, domain.RULES_VERSION);
    for (const report of locked) {
      assert.deepEqual(domain.reportSchema.parse(report), report);
      assert.deepEqual(domain.verifyReport(report, TODAY), {});
    }
  });

  test('a changed warning threshold refuses none of them', t => {
    const {psi} = domain.GAUGE_SCALE;
    t.after(() => Object.assign(domain.GAUGE_SCALE, {psi}));
    for (const threshold of [1, 100]) {
      domain.GAUGE_SCALE.psi = threshold;
      for (const report of locked) {
        assert.deepEqual(domain.verifyReport(report, TODAY), {});
      }
    }
  });

  test('a later version is refused with "update the server"', () => {
    const report = aReport(world);
    const later = {
      ...report,
      frozen: {...report.frozen, rulesVersion: domain.RULES_VERSION + 1},
    };
    assert.match(
      domain.verifyReport(later, TODAY).rulesVersion,
      /update the server/,
    );
  });
});
