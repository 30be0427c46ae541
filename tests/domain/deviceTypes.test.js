import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {describe, test} from 'node:test';
import * as domain from '../../domain/index.js';
import {aDraft, aReport, aWorld, completed} from '../support/samples.js';

const TODAY = '2027-01-06';

const ofType = (type, fields) => aWorld({device: {type, ...fields}});
const retype = (world, type) => ({...world, device: {...world.device, type}});
const print = report => domain.reportText(domain.describeReport(report));

const listProblems = (draft, world) =>
  Object.keys(
    domain.reviewReport(draft, domain.getBasis(draft, world), TODAY).problems,
  );

function lock(draft, world) {
  const report = domain.reportSchema.parse(completed(draft, world));
  assert.deepEqual(domain.verifyReport(report, TODAY), {});
  return report;
}

for (const [type, limits] of Object.entries({
  DCDA2: {cv1: 1, cv2: 1, bypassCv: 1},
  RPDA2: {cv1: 5, relief: 2, cv2: 1, bypassCv: 1},
  SC: {cv: 1},
  SCDA: {cv: 1, bypassCv: 1},
})) {
  test(`a ${type} has its own valves, and each can fail it`, () => {
    const world = ofType(type);
    assert.deepEqual(lock(aDraft(world), world).frozen.limits, limits);
    for (const field of Object.keys(limits)) {
      assert.equal(
        lock(aDraft(world, {typed: {[field]: '0.9'}}), world).result,
        'fail',
      );
    }
  });
}

test('a Type II bypass has a limit of its own, and no buffer', () => {
  const world = {
    ...ofType('RPDA2'),
    passRules: [
      {deviceType: 'RPDA2', field: 'bypassCv', minValue: 1.5, unit: 'psi'},
    ],
    passOptions: [{deviceType: 'RPDA2', buffer: {value: 3, unit: 'psi'}}],
  };
  const text = print(lock(aDraft(world), world));
  assert.match(text, /Bypass check valve: Held at 1.7 psid, minimum 1.5 psid/);
  assert.match(text, /The difference is 3.5 psid.\n/);
});

test('only an inspected device may lack a serial, and the tester names another kind', () => {
  const {device} = aWorld();
  const refused = (schema, fields) =>
    schema
      .safeParse({...device, serial: ' ', ...fields})
      .error?.issues.map(({path}) => path[0]);
  const form = domain.makeDeviceFormSchema(TODAY);
  assert.deepEqual(refused(domain.deviceSchema, {type: 'SC'}), ['serial']);
  assert.deepEqual(refused(form, {type: null}), ['type', 'serial']);
  assert.deepEqual(refused(form, {type: 'OTHER'}), ['typeName']);
  assert.equal(refused(form, {type: 'AG'}), undefined);
  assert.deepEqual(
    [
      {type: 'AG', serial: ''},
      {type: 'OTHER', typeName: 'Dual check', serial: 'D1'},
      {type: 'DC', typeName: 'Dual check', serial: 'D1'},
    ].map(domain.formatDevice),
    ['Air gap', 'Dual check · D1', 'Double check · D1'],
  );
});

describe('an inspection', () => {
  const world = {
    ...aWorld({device: {type: 'AG', serial: ''}, tester: {unit: null}}),
    gauges: [],
  };
  const blank = domain.newTest({
    id: randomUUID(),
    deviceId: world.device.id,
    unit: null,
    gaugeId: null,
  });
  const passed = {...blank, testDate: TODAY, inspectionResult: 'pass'};

  test('needs a date and a result, and no gauge or unit', () => {
    assert.deepEqual(listProblems(blank, world), [
      'testDate',
      'inspectionResult',
    ]);
    const text = print(lock({...passed, gap: '1 1/2', gapUnit: 'in'}, world));
    assert.match(
      text,
      /Next test due: 6 Jan 2028\nResult: Pass\nMeasured gap: 1 1\/2 in/,
    );
    assert.doesNotMatch(text, /gauge|pressure|reading/i);
  });

  test('takes only a length with its unit as the gap', () => {
    for (const gap of [
      {gap: '-5', gapUnit: 'mm'},
      {gap: '5.5.1', gapUnit: 'mm'},
      {gap: '50'},
    ]) {
      assert.deepEqual(listProblems({...passed, ...gap}, world), ['gap']);
    }
  });

  test('that failed is named by its retest, with the comments', () => {
    const failed = lock(
      {...passed, inspectionResult: 'fail', comments: 'Hose in the tank'},
      world,
    );
    const retest = lock(
      domain.makeRetest(failed, {...passed, id: randomUUID()}),
      world,
    );
    assert.match(print(retest), /failed its inspection: Hose in the tank/);
    assert.doesNotMatch(
      domain.reportHtml(domain.describeReport(retest)),
      /Minimum/,
    );
  });

  test('is refused by the server if its result is not the one found, as a test is without its gauge', () => {
    const refused = report =>
      Object.keys(
        domain.verifyReport(domain.reportSchema.parse(report), TODAY),
      );
    assert.deepEqual(refused({...lock(passed, world), result: 'fail'}), [
      'result',
    ]);
    for (const field of ['gaugeId', 'gaugeCertDate', 'unit']) {
      assert.ok(refused({...aReport(aWorld()), [field]: null}).includes(field));
    }
  });

  test('that turns out to be a test asks for all that a test needs', () => {
    assert.deepEqual(listProblems(passed, retype(world, 'SC')), [
      'gaugeId',
      'gaugeCertDate',
      'unit',
      'cv',
      'cvMark',
    ]);
  });
});

test('a report keeps nothing that its draft had under another type', () => {
  const world = aWorld();
  const draft = aDraft(world, {
    gaugeCertDate: '2020-01-01',
    linePressure: {text: '6', value: 6},
    shutOff1: 'leaked',
    override: true,
    overrideTo: 'fail',
    overrideReason: 'The body is cracked',
    inspectionResult: 'pass',
    gap: '50',
    gapUnit: 'mm',
  });
  const inspection = lock(draft, retype(world, 'AVB'));
  const {result, readings, gaugeId, linePressure, gap, frozen} = inspection;
  assert.deepEqual(
    [
      result,
      readings,
      gaugeId,
      linePressure.value,
      gap,
      frozen.gauge,
      frozen.warnings,
    ],
    ['pass', {}, null, null, undefined, null, []],
  );
  const tested = lock(draft, retype(world, 'DC'));
  assert.deepEqual(
    [Object.keys(tested.readings), tested.inspectionResult],
    [['cv1', 'cv2'], undefined],
  );
});
