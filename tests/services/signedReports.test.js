import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {listFileNames, listReportsSince, verifyReport} from 'domain/index';
import omit from 'lodash/omit.js';
import {listDrafts} from 'services/records/reports/reports';
import {findDraft, readTestStart} from 'services/records/reports/testing';
import {readHistory} from 'services/storage/history';
import {saveRecord} from 'services/storage/edits';
import {FAILING, openReporting, stopClock} from '../support/reporting.js';

stopClock();

test('a finding is copied into neither a retest nor the next test', async () => {
  const {record, print} = await openReporting();
  await record({typed: FAILING, properlyInstalled: false});
  assert.doesNotMatch(await print(await record()), /Properly installed/);
  await record({properlyInstalled: true});
  assert.equal((await record()).properlyInstalled, null);
});

test('a draft knows which tests were recorded after it was begun', async () => {
  const {db, world, record, begin, withdraw} = await openReporting();
  const since = async draft =>
    listReportsSince(draft, await readHistory(db, world.device.id)).map(
      it => it.id,
    );
  const first = await begin();
  const failed = await record({typed: FAILING});
  const waiting = await begin({typed: FAILING});
  assert.deepEqual(await since(waiting), []);
  const passed = await record();
  assert.deepEqual(await since(first), [failed.id, passed.id]);
  assert.deepEqual(await since(waiting), [passed.id]);
  assert.deepEqual(await since(omit(waiting, 'knownTestIds')), [passed.id]);
  await withdraw(passed);
  assert.deepEqual(await since(waiting), []);
});

for (const [testDate, intervalMonths, isRetest] of [
  ['2026-01-06', 12, false],
  ['2026-08-01', 12, true],
  ['2026-08-01', 6, false],
]) {
  test(`a failure of ${testDate}, on a ${intervalMonths}-month interval, is followed by a ${isRetest ? 'retest' : 'plain test'}`, async () => {
    const {db, record, begin} = await openReporting({device: {intervalMonths}});
    const {id, deviceId} = await record({
      typed: FAILING,
      testDate,
      gaugeCertDate: testDate,
    });
    assert.equal((await begin()).retestOfId, isRetest ? id : null);
    const asked = {reportId: randomUUID(), deviceId, retest: true};
    assert.equal((await readTestStart(db, asked)).report.retestOfId, id);
  });
}

test('a draft is no retest once its failure is corrected to a pass', async () => {
  const {db, record, begin, complete, print} = await openReporting();
  const failed = await record({typed: FAILING});
  const draft = await begin();
  await saveRecord(db, 'report', draft);
  await record({corrects: failed, typed: {}});
  assert.equal((await listDrafts(db, {page: 0}))[0].retestOfId, null);
  assert.equal((await findDraft(db, draft)).retestOfId, null);
  const report = await complete(draft);
  assert.equal(report.retestOfId, null);
  assert.doesNotMatch(await print(report), /Retest|Earlier test/);
});

test('a retest does not print “None” beside the earlier repairs', async () => {
  const {record, print} = await openReporting();
  await record({typed: FAILING, repairs: 'New spring.'});
  const text = await print(await record());
  assert.match(text, /Repairs on 2 Nov 2026: New spring/);
  assert.doesNotMatch(text, /Repairs made/);
  assert.match(await print(await record()), /Repairs made: None/);
});

test('an air gap’s retest prints the gap that failed', async () => {
  const {record, print} = await openReporting({device: {type: 'AG'}});
  await record({inspectionResult: 'fail', gap: '0.5', gapUnit: 'in'});
  const retest = await record({
    inspectionResult: 'pass',
    gap: '50',
    gapUnit: 'mm',
  });
  const text = await print(retest);
  assert.match(text, /Measured gap: 0\.5 in\. The device failed/);
  assert.match(text, /Measured gap: 50 mm/);
});

test('only a detector prints that its bypass serial is not recorded', async () => {
  for (const type of ['DCDA', 'RPDA2', 'SCDA', 'DC']) {
    const {record, print} = await openReporting({device: {type}});
    assert.equal(
      (await print(await record())).includes(
        'Bypass serial number: Not recorded',
      ),
      type !== 'DC',
    );
  }
});

test('spaces do not make up an override’s reason, but a report locked with them still verifies', async () => {
  const {record} = await openReporting();
  const override = {typed: FAILING, override: true, overrideTo: 'pass'};
  const overrideReason = `o${' '.repeat(8)}k`;
  await assert.rejects(record({...override, overrideReason}), /10 characters/);
  const report = await record({...override, overrideReason: 'Gauge slip'});
  const verify = rulesVersion =>
    Object.keys(
      verifyReport(
        {...report, overrideReason, frozen: {...report.frozen, rulesVersion}},
        '2027-01-06',
      ),
    );
  assert.deepEqual([2, 3].map(verify), [[], ['result', 'overrideReason']]);
});

test('a replaced or withdrawn PDF says so in its name', async () => {
  const {record, view, withdraw} = await openReporting();
  const report = await record();
  const name = async () => listFileNames([(await view(report)).description])[0];
  const original = await name();
  await record({corrects: report});
  assert.equal(await name(), `replaced_${original}`);
  await withdraw(report);
  assert.equal(await name(), `withdrawn_${original}`);
});
