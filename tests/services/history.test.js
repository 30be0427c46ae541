import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {
  asPlainTest,
  describeReport,
  findReportBefore,
  listDifferences,
  reportText,
} from 'domain/index';
import map from 'lodash/map.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import {readDevice} from 'services/records/entry/devices';
import {saveRecord} from 'services/storage/edits';
import {
  markOvertakenTold,
  readUntoldOvertaken,
} from 'services/records/reports/overtaken';
import {
  listDrafts,
  listHistory,
  listHistoryWithSkips,
} from 'services/records/reports/reports';
import {findDraft} from 'services/records/reports/testing';
import {readHistory} from 'services/storage/history';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {FAILING, reportingOn, stopClock} from '../support/reporting.js';
import {aGauge, aReport, completed} from '../support/samples.js';

stopClock();

const TODAY = '2027-01-06';

async function setUp(fields) {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, fields);
  const deviceId = world.device.id;
  return {
    ...reportingOn(db, world),
    db,
    world,
    deviceId,
    dueStatus: async () =>
      pick(await readDevice(db, deviceId), ['lastResult', 'nextDue']),
    rows: () => listHistory(db, {deviceId}),
  };
}

for (const [first, second, result] of [
  [{}, FAILING, 'fail'],
  [FAILING, {}, 'pass'],
]) {
  test(`correcting the first of a day’s two tests leaves the ${result} of the second`, async () => {
    const {begin, complete, record, dueStatus} = await setUp();
    const earlier = await record({typed: first});
    await complete(asPlainTest(await begin({typed: second})));
    await record({corrects: earlier, repairs: 'Cleaned'});
    assert.equal((await dueStatus()).lastResult, result);
  });
}

test('a correction replaces its report and moves the due date back', async () => {
  const {record, rows, dueStatus, print} = await setUp();
  const report = await record();
  const correction = await record({corrects: report, testDate: '2026-09-12'});
  assert.deepEqual(map(await rows(), 'state'), ['standing', 'replaced']);
  assert.equal((await dueStatus()).nextDue, '2027-09-12');
  assert.match(
    await print(report),
    new RegExp(`Replaced by report ${correction.frozen.number}`),
  );
});

test('a correction is compared with the test before it, not with itself', async () => {
  const {db, deviceId, record} = await setUp();
  const older = await record({testDate: '2026-07-01'});
  const corrects = (await record()).id;
  const history = await readHistory(db, deviceId);
  assert.equal(findReportBefore(history, corrects).id, older.id);
  assert.equal(findReportBefore(history, null).id, corrects);
});

test('a new test of a failed device is its retest, and of a passed one is not', async () => {
  const {begin, record} = await setUp();
  const failed = await record({typed: FAILING});
  assert.equal((await record()).retestOfId, failed.id);
  assert.equal((await begin()).retestOfId, null);
});

test('a retest says that its failed test was corrected, and its correction takes the new reading', async () => {
  const {record, rows, print} = await setUp();
  const failed = await record({typed: FAILING});
  const retest = await record({repairs: 'New disc'});
  const corrected = await record({corrects: failed, typed: {cv1: '3.2'}});
  assert.match(
    await print(retest),
    new RegExp(
      `corrected since this retest: see report ${corrected.frozen.number}.*4\\.2 psi`,
      's',
    ),
  );
  assert.deepEqual(map(await rows(), 'outdated'), [true, false, false]);

  const updated = await print(await record({corrects: retest}));
  assert.match(updated, /3\.2 psi/);
  assert.doesNotMatch(updated, /4\.2 psi|since this retest/);
  assert.ok((await rows()).every(row => !row.outdated));
});

test('a retest takes its failed test as that stands when it is completed', async () => {
  const {begin, complete, record, print} = await setUp();
  const failed = await record({typed: FAILING});
  const draft = await begin();
  await record({corrects: failed, typed: {cv1: '3.2'}});
  const text = await print(await complete(draft));
  assert.match(text, /3\.2 psi/);
  assert.doesNotMatch(text, /4\.2 psi|since this retest/);
});

test('a correction that waited as a draft replaces the one completed meanwhile', async () => {
  const {begin, complete, record, rows, dueStatus} = await setUp();
  const report = await record();
  const waiting = await begin({corrects: report, typed: FAILING});
  const second = await record({corrects: report, repairs: 'Cleaned'});
  const first = await complete(waiting);
  assert.deepEqual(
    [first.replacesId, first.frozen.replacesNumber],
    [second.id, second.frozen.number],
  );
  assert.deepEqual(map(await rows(), 'state'), [
    'standing',
    'replaced',
    'replaced',
  ]);
  assert.equal((await dueStatus()).lastResult, 'fail');
});

test('of two phones’ corrections the later stands, and the tester is told once', async () => {
  const {db, world, begin, record, dueStatus, print} = await setUp();
  const report = await record();
  const elsewhere = completed(await begin({corrects: report}), world);
  const here = await record({corrects: report, typed: FAILING});
  assert.equal(await readUntoldOvertaken(db, TODAY), null);

  await saveRecord(db, 'report', elsewhere);
  assert.equal((await dueStatus()).lastResult, 'fail');
  assert.match(await print(elsewhere), /Replaced by report/);
  assert.match(
    await print(here),
    new RegExp(`Also replaces report: ${elsewhere.frozen.number}`),
  );
  const untold = await readUntoldOvertaken(db, TODAY);
  assert.deepEqual(
    [untold.report.id, untold.standing.id],
    [elsewhere.id, here.id],
  );
  await markOvertakenTold(db, elsewhere.id);
  assert.equal(await readUntoldOvertaken(db, TODAY), null);
});

test('a withdrawn test is kept with its corrections, marked so, and counts for nothing', async () => {
  const {begin, record, withdraw, rows, dueStatus, print} = await setUp();
  await record({testDate: '2026-07-01'});
  const wrong = await record({typed: FAILING});
  const correction = await record({corrects: wrong, repairs: 'Cleaned'});
  await assert.rejects(withdraw(correction, '  '), /reason/);

  await withdraw(correction, 'This was the RPZ next door');
  assert.deepEqual(await dueStatus(), {
    lastResult: 'pass',
    nextDue: '2027-07-01',
  });
  assert.deepEqual(map(await rows(), 'state'), [
    'withdrawn',
    'withdrawn',
    'standing',
  ]);
  assert.match(
    await print(wrong),
    /Withdrawn on 6 Jan 2027: This was the RPZ next door/,
  );
  assert.equal((await begin()).retestOfId, null);
});

test('a retest says that its failed test was withdrawn, and its correction leaves that out', async () => {
  const {record, withdraw, print} = await setUp();
  const failed = await record({typed: FAILING});
  const retest = await record();
  await withdraw(failed);
  assert.match(await print(retest), /withdrawn since this retest/);
  const updated = await record({corrects: retest});
  assert.equal(updated.retestOfId, null);
  assert.doesNotMatch(await print(updated), /4\.2 psi|retest/i);
});

test('a retest prints the failed test under its own gauge, with its warning', async () => {
  const {db, record, view} = await setUp();
  const good = aGauge({serial: 'G-2002'});
  await saveRecord(db, 'gauge', good);
  await record({typed: FAILING, gaugeCertDate: '2025-01-10'});
  const {description} = await view(await record({gaugeId: good.id}));
  const [before] = description.tables;
  assert.match(before.note, /G-1001, certified 10 Jan 2025/);
  assert.deepEqual(before.warnings, ['Gauge out of calibration']);
  assert.deepEqual(description.warnings, []);
  assert.match(reportText(description), /Gauge: Mid-West 845 · G-2002/);
});

test('a failed test cannot be redated past its retest, until that is withdrawn', async () => {
  const {record, withdraw, dueStatus} = await setUp();
  const failed = await record({typed: FAILING});
  const retest = await record({testDate: '2026-11-05'});
  await assert.rejects(
    record({corrects: failed, testDate: '2026-11-06'}),
    /retest/,
  );
  await record({corrects: failed, testDate: '2026-11-05'});
  assert.equal((await dueStatus()).lastResult, 'pass');

  await withdraw(retest);
  await record({corrects: failed, testDate: '2026-11-06'});
  assert.equal((await dueStatus()).lastResult, 'fail');
});

test('a retest prints every repair since the last pass, and none before it', async () => {
  const {record, print} = await setUp();
  await record({testDate: '2026-07-01', typed: FAILING, repairs: 'Old seat'});
  await record({testDate: '2026-07-02', repairs: 'Old disc'});
  await record({typed: FAILING, repairs: 'Flushed'});
  await record({testDate: '2026-11-03', typed: FAILING, repairs: 'Cleaned'});
  const text = await print(
    await record({testDate: '2026-11-04', repairs: 'New spring'}),
  );
  assert.match(
    text,
    /Repairs on 2 Nov 2026: Flushed\nRepairs on 3 Nov 2026: Cleaned\n.*New spring/,
  );
  assert.doesNotMatch(text, /Old/);
});

test('a retest says when an earlier repair that it prints was corrected', async () => {
  const {record, print} = await setUp();
  const first = await record({typed: FAILING});
  await record({typed: FAILING});
  const passed = await record();
  await record({corrects: first, repairs: 'Flushed'});
  assert.match(await print(passed), /corrected since this retest/);
  assert.match(await print(await record({corrects: passed})), /Flushed/);
});

test('a retest says why a test with passing readings had failed', async () => {
  const {record, print} = await setUp();
  await record({
    override: true,
    overrideTo: 'fail',
    overrideReason: 'The body is cracked',
  });
  const retest = await record();
  for (const text of [
    await print(retest),
    reportText(describeReport(retest)),
  ]) {
    assert.match(text, /Overridden to Fail: The body is cracked/);
  }
});

test('a retest calls the installation what its failed test did, or nothing', async () => {
  for (const installation of ['new', null]) {
    const {record} = await setUp();
    await record({typed: FAILING, installation});
    assert.equal((await record()).installation, installation);
  }
});

test('a second correction names the first report too, which may be the one that was filed', async () => {
  const {record, print} = await setUp();
  const report = await record();
  const first = await record({corrects: report});
  assert.match(
    await print(await record({corrects: first})),
    new RegExp(
      `Corrects report: ${first.frozen.number}\nAlso replaces report: ${report.frozen.number}\n`,
    ),
  );
});

test('a header of 0.1.0 has not changed for lacking fields that are still blank', async () => {
  const {world, record, begin} = await setUp();
  const draft = omit(await begin({corrects: await record()}), [
    'frozen.header.site.accountNo',
    'frozen.header.device.bypass',
  ]);
  const site = {...world.site, accountNo: '4410'};
  assert.deepEqual(
    [world, {...world, site}].map(it => listDifferences(draft, it).length),
    [0, 1],
  );
});

test('a retest with no repairs does not say “After repair”', async () => {
  const {record, print} = await setUp();
  await record({typed: FAILING});
  assert.doesNotMatch(await print(await record()), /(before|after) repair/i);
});

test('a failed test prints by its own type, after the device’s type has changed', async () => {
  const {db, world, record, view} = await setUp({device: {type: 'PVB'}});
  const asRpz = {...world, device: {...world.device, type: 'RPZ'}};
  await saveRecord(db, 'report', aReport(asRpz, {typed: FAILING}));
  const retest = await record();
  const valves = ({tables}) => tables.map(table => map(table.rows, 'label'));
  const expected = [
    ['Check valve 1', 'Relief valve', 'Check valve 2'],
    ['Air inlet', 'Check valve'],
  ];
  assert.deepEqual(valves((await view(retest)).description), expected);

  const kept = ['number', 'testDate', 'unit', 'readings', 'limits', 'verdicts'];
  const asFirstRelease = {
    ...retest,
    frozen: {...retest.frozen, before: pick(retest.frozen.before, kept)},
  };
  assert.deepEqual(valves(describeReport(asFirstRelease)), expected);
  const {history} = (await view(retest)).current;
  assert.match(
    describeReport(asFirstRelease, {history}).tables[0].note,
    /G-1001/,
  );
});

test('each draft of a device has its own result, and only that of the same work is offered', async () => {
  const {db, deviceId, begin, record} = await setUp();
  const older = await record({testDate: '2026-07-01'});
  const report = await record();
  const correction = await begin({corrects: report, typed: FAILING});
  await saveRecord(db, 'report', correction);
  assert.equal(await findDraft(db, {deviceId}), null);

  const unfinished = await begin({readings: {}});
  await saveRecord(db, 'report', unfinished);
  const results = (await listDrafts(db, {page: 0})).map(it => [
    it.id,
    it.result,
  ]);
  assert.deepEqual(Object.fromEntries(results), {
    [correction.id]: 'fail',
    [unfinished.id]: 'incomplete',
  });
  const offered = async corrects =>
    (await findDraft(db, {deviceId, corrects}))?.id;
  assert.deepEqual(
    [await offered(), await offered(report.id), await offered(older.id)],
    [unfinished.id, correction.id, undefined],
  );
});

test('skips stand among a device’s tests by their date', async () => {
  const {db, deviceId, record} = await setUp();
  await record({testDate: '2026-07-01'});
  await record({corrects: await record(), testDate: '2026-10-01'});
  for (const visitedOn of ['2026-06-30', '2026-10-15', '2026-09-30']) {
    const skip = {id: randomUUID(), deviceId, visitedOn, reason: 'No access'};
    await saveRecord(db, 'visit', skip);
  }
  const entries = await listHistoryWithSkips(db, deviceId);
  assert.deepEqual(
    entries.map(({report, skip}) => report?.state ?? skip.visitedOn),
    [
      '2026-10-15',
      'standing',
      'replaced',
      '2026-09-30',
      'standing',
      '2026-06-30',
    ],
  );
});
