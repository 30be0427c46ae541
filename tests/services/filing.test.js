import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {
  completeReport,
  filingFormSchemaOn,
  getFilingDeadline,
  joinParts,
  listPortalValues,
  makeRetest,
  newCorrection,
} from 'domain/index';
import omit from 'lodash/omit.js';
import {removeRecord} from 'services/records/entry/removal';
import {readDelivery} from 'services/records/sending/deliveries';
import {
  countToFile,
  listAuthoritiesOwed,
  listToEnter,
  listToFile,
  markFiled,
  unmarkFiled,
} from 'services/records/sending/filing';
import {listReports} from 'services/records/sending/reportLists';
import {queueEmail} from 'services/records/sending/sending';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {FAILING} from '../support/reporting.js';
import {aDraft, aReport, completed} from '../support/samples.js';
import {addReports, complete, CUSTOMER, to} from '../support/sending.js';

const listOwed = (db, {id}) =>
  listToFile(db, {authorityId: id, sort: {by: 'tested'}, page: 0});

const file = (db, reports, confirmation = '') =>
  markFiled(db, reports, {filedOn: '2026-12-03', confirmation});

test('no report is marked filed before its test', () => {
  const schema = filingFormSchemaOn('2026-11-09', [
    {testDate: '2026-11-02'},
    {testDate: '2026-11-05'},
  ]);
  assert.deepEqual(
    ['2026-11-04', '2026-11-05'].map(
      filedOn => schema.safeParse({filedOn}).success,
    ),
    [false, true],
  );
});

test('To file holds standing reports until they are filed; a correction is filed again', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, {authority: {filingDays: 5}});
  const [first, second, old] = await addReports(db, world, 2).then(reports => [
    ...reports,
    omit(aReport(world), 'frozen.rulesVersion'),
  ]);
  await saveRecord(db, 'report', old);
  const [{authority, count, oldest}] = await listAuthoritiesOwed(db);
  assert.deepEqual(
    [count, getFilingDeadline(oldest, authority)],
    [2, '2026-11-07'],
  );

  await markFiled(db, [first, second], {
    filedOn: '2026-11-03',
    confirmation: 'C-1',
  });
  assert.equal(await countToFile(db), 0);
  const correction = completed(
    newCorrection({id: randomUUID(), report: first}),
    world,
  );
  await saveRecord(db, 'report', correction);
  await removeRecord(db, 'filing', second.id);
  await removeRecord(db, 'filing', first.id);
  const reports = await listOwed(db, authority);
  assert.deepEqual(
    reports.map(({id}) => id).sort(),
    [second.id, correction.id].sort(),
  );
});

test('a correction has new days for filing only if an earlier version was filed', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, {authority: {filingDays: 5}});
  const [report] = await addReports(db, world, 1);
  const correct = each =>
    completeReport(
      newCorrection({id: randomUUID(), report: each}),
      world,
      new Date(2026, 10, 20, 12),
    );
  const first = correct(report);
  await saveRecord(db, 'report', first);
  await saveRecord(db, 'report', correct(first));
  async function listDeadlines() {
    const [{authority, oldest}] = await listAuthoritiesOwed(db);
    const reports = await listOwed(db, authority);
    return [oldest, ...reports].map(it => getFilingDeadline(it, authority));
  }
  assert.deepEqual(await listDeadlines(), ['2026-11-07', '2026-11-07']);
  await markFiled(db, [report], {filedOn: '2026-11-03', confirmation: ''});
  assert.deepEqual(await listDeadlines(), ['2026-11-25', '2026-11-25']);
});

test('the Reports list is newest first, can be searched, and says who has each', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const [other] = await addReports(db, world, 1);
  const newest = aReport(world, {testDate: '2026-12-01'});
  await saveRecord(db, 'report', newest);
  await markFiled(db, [other], {filedOn: '2026-11-03', confirmation: ''});
  const list = async search =>
    (await listReports(db, {search, page: 0})).map(({id, delivery}) => [
      id,
      delivery.authority,
    ]);
  assert.deepEqual(await list(''), [
    [newest.id, 'none'],
    [other.id, 'filed'],
  ]);
  assert.deepEqual(await list('a4471'), [[newest.id, 'none']]);
});

test('Reports is narrowed by date, result and unsent, and finds a confirmation number', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const [passed] = await addReports(db, world, 1);
  const [failed] = await addReports(db, world, 1, {
    testDate: '2026-12-01',
    typed: FAILING,
  });
  await file(db, [passed], 'EW-8841');
  await queueEmail(db, passed, to(CUSTOMER));
  for (const [filter, expected] of [
    [{from: '2026-12-01'}, [failed]],
    [{to: '2026-11-30'}, [passed]],
    [{result: 'pass'}, [passed]],
    [{unsent: true}, [failed]],
    [{search: 'ew 8841'}, [passed]],
    [{search: 'ew8841', result: 'fail'}, []],
  ]) {
    const rows = await listReports(db, {...filter, page: 0});
    assert.deepEqual(
      rows.map(it => it.id),
      expected.map(it => it.id),
      JSON.stringify(filter),
    );
  }
});

test('filing a retest files the failure that it prints, until it is taken back', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const failed = await complete(db, aDraft(world, {typed: FAILING}));
  const retest = await complete(db, {
    ...makeRetest(failed, aDraft(world)),
    repairs: 'New seat',
  });
  assert.deepEqual(await listToEnter(db, world.authority.id), [retest.id]);
  await file(db, [retest]);
  assert.deepEqual(
    [
      await countToFile(db),
      (await readDelivery(db, failed.id)).delivery.authority,
    ],
    [0, 'filed'],
  );
  await unmarkFiled(db, (await readDelivery(db, retest.id)).filing);
  assert.equal(await countToFile(db), 2);
});

test('a portal also takes the first of two failures, which the last retest does not print', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const retest = (failed, typed, testDate) =>
    complete(db, {
      ...makeRetest(failed, aDraft(world, {typed})),
      testDate,
      repairs: 'New seat',
    });
  const first = await complete(db, aDraft(world, {typed: FAILING}));
  const second = await retest(first, FAILING, '2026-11-03');
  const passed = await retest(second, {}, '2026-11-04');
  assert.deepEqual(await listToEnter(db, world.authority.id), [
    first.id,
    passed.id,
  ]);
  await file(db, [first, passed]);
  assert.equal(await countToFile(db), 0);
});

test('a report is filed with the authority whose list it was on, though its site has another by then', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const reports = await addReports(db, world, 1);
  const authorityId = randomUUID();
  await saveRecord(db, 'authority', {id: authorityId, name: 'Westport'});
  await updateRecord(db, 'site', world.site.id, {authorityId});
  await markFiled(db, reports, {filedOn: '2026-12-03'}, world.authority.id);
  const {delivery, otherHolders} = await readDelivery(db, reports[0].id);
  assert.deepEqual(
    [delivery.authority, otherHolders],
    ['none', [world.authority.name]],
  );
});

test('a new authority is owed a device’s latest report alone, and the old confirmation number is kept', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const older = await complete(db, aDraft(world));
  const latest = await complete(db, aDraft(world, {testDate: '2026-12-01'}));
  await file(db, [older, latest], 'EAST-1');
  const authorityId = randomUUID();
  await saveRecord(db, 'authority', {id: authorityId, name: 'Westport'});
  await updateRecord(db, 'site', world.site.id, {authorityId});
  assert.deepEqual(await listToEnter(db, authorityId), [latest.id]);
  await file(db, [latest], 'WEST-1');
  assert.equal(await countToFile(db), 0);
  await unmarkFiled(db, (await readDelivery(db, latest.id)).filing);
  assert.deepEqual(
    [
      await countToFile(db),
      (await readDelivery(db, latest.id)).filing.confirmation,
    ],
    [1, 'EAST-1'],
  );
});

test('a tester with no authority has nothing to file', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  await addReports(db, world, 1);
  await updateRecord(db, 'site', world.site.id, {authorityId: null});
  assert.equal(await countToFile(db), 1);
  await removeRecord(db, 'authority', world.authority.id);
  assert.equal(await countToFile(db), 0);
});

test('a portal gets the values in its order, with decimal inches and bare readings', async () => {
  const world = await storeWorld(await openPhoneDatabase(), {
    device: {sizeMm: 20},
  });
  assert.deepEqual(
    listPortalValues(aReport(world)).map(it =>
      joinParts([`${it.label}: ${it.value}`, it.mark]),
    ),
    [
      'Test date: 02/11/2026',
      'Service address: 14 Dock St, Eastport 02138',
      'Customer: Harbor Laundry',
      'Device type: RPZ',
      'Make: Watts',
      'Model: 009M2',
      'Serial number: A4471',
      'Size (in): 0.75',
      'Check valve 1 (psi): 6.0, Closed tight',
      'Relief valve (psi): 2.5, Closed tight',
      'Check valve 2 (psi): 1.4, Closed tight',
      'Result: Pass',
      'Tester: Sample Tester',
      'Licence number: BF-20417',
      'Gauge: G-1001',
      'Gauge certification date: 02/11/2026',
    ],
  );
});
