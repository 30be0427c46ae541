import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listTrends, withDidNotOpen} from 'domain/index';
import {
  readLimitTable,
  saveCriteria,
} from 'services/records/settings/passLimits';
import {updateRecord} from 'services/storage/edits';
import {readHistory} from 'services/storage/history';
import {openReporting, reportingOn, stopClock} from '../support/reporting.js';
import {mergeWorlds, storeDuplicate} from '../support/duplicates.js';

stopClock();

/** By valve, its points as "value/limit verdict". */
async function readChart(db, {device}, type = 'RPZ') {
  const trends = listTrends(await readHistory(db, device.id), type);
  return Object.fromEntries(
    trends.map(({field, points}) => [
      field,
      points.map(it => `${it.value}/${it.limit} ${it.verdict}`),
    ]),
  );
}

test('a chart starts at the second test that stands, and has each test’s last revision', async () => {
  const {db, world, record, withdraw} = await openReporting();
  await record({corrects: await record(), typed: {cv1: '7.1'}});
  await withdraw(await record());
  assert.deepEqual(await readChart(db, world), {});
  await record({testDate: '2026-07-01', typed: {cv1: '8.25'}});
  await record({typed: {cv1: '0'}});
  assert.deepEqual((await readChart(db, world)).cv1, [
    '8.25/5 pass',
    '7.1/5 pass',
    '0/5 fail',
  ]);
});

test('each reading is drawn against its own limit, in the last test’s unit', async () => {
  const {db, world, record, begin, complete} = await openReporting();
  await record({unit: 'kPa', typed: {cv1: '55', relief: '20', cv2: '9'}});
  const [rpz] = await readLimitTable(db, 'psi');
  await saveCriteria(db, rpz, {
    limits: {cv1: 6.5},
    cv2MarkOnly: true,
    buffer: null,
  });
  await complete(withDidNotOpen(await begin(), 'relief', true));
  assert.deepEqual(await readChart(db, world), {
    cv1: ['8/5 pass', '6/6.5 fail'],
    relief: ['2.9/2 pass', 'null/2 fail'],
  });
});

test('a chart has the valves of today’s type, and passes over inspections', async () => {
  const {db, world, record} = await openReporting();
  for (const type of ['RPZ', 'AG', 'DC']) {
    await updateRecord(db, 'device', world.device.id, {type});
    await record({inspectionResult: 'pass'});
  }
  assert.deepEqual(await readChart(db, world, 'DC'), {
    cv1: ['6/5 pass', '6/1 pass'],
    cv2: ['1.4/1 pass', '1.4/1 pass'],
  });
  assert.deepEqual(await readChart(db, world, 'AG'), {});
});

test('a merged device has one chart', async () => {
  const {db, world, record} = await openReporting();
  const duplicate = await storeDuplicate(db, world);
  await record();
  await reportingOn(db, duplicate).record({
    testDate: '2026-07-01',
    typed: {cv1: '7.0'},
  });
  await mergeWorlds(db, 'device', world, duplicate);
  assert.deepEqual((await readChart(db, world)).cv1, ['7/5 pass', '6/5 pass']);
});
