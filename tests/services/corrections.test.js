import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {
  changesNothing,
  listDifferences,
  verifyReport,
  withRecordEdit,
  withTestDate,
  withToday,
  withTodaysDetails,
  withUnit,
} from 'domain/index';
import {moveDevice, moveSite} from 'services/records/entry/moves';
import {followRecordEdits} from 'services/records/reports/recordEdits';
import {readCurrent} from 'services/records/reports/testing';
import {
  readLimitTable,
  saveCriteria,
} from 'services/records/settings/passLimits';
import {edit, saveRecord, updateRecord} from 'services/storage/edits';
import {FAILING, openReporting, stopClock} from '../support/reporting.js';
import {aCustomer, aSite} from '../support/samples.js';
import {mergeWorlds, storeDuplicate} from '../support/duplicates.js';

stopClock();

const TODAY = '2027-01-06';

async function setUp(fields) {
  const {db, world, ...reporting} = await openReporting(fields);
  const current = () => readCurrent(db, world.device.id);
  const change = (type, values) =>
    updateRecord(db, type, world[type].id, values);

  /** An open correction, which takes the edits made from then on. */
  async function correct(report) {
    const form = {
      draft: await reporting.begin({corrects: report}),
      isInFront: true,
      async differences() {
        const now = await db.exclusively(current);
        return listDifferences(form.draft, now).map(it => [
          it.label,
          it.reported,
          it.today,
        ]);
      },
      async take(...labels) {
        form.draft = withTodaysDetails(form.draft, labels, await current());
      },
      async complete() {
        await db.exclusively(current);
        const completed = await reporting.complete(form.draft);
        assert.deepEqual(verifyReport(completed, TODAY), {});
        return completed;
      },
    };
    followRecordEdits(db, await current(), {
      isOwn: () => form.isInFront,
      onEdit(before, after) {
        form.draft = withRecordEdit(form.draft, before, after);
      },
      onError: assert.ifError,
    });
    return form;
  }

  async function setLimit(authorityId, deviceType, cv1) {
    const table = await readLimitTable(db, 'psi', authorityId);
    await saveCriteria(
      db,
      table.find(it => it.deviceType === deviceType),
      {limits: {cv1}, cv2MarkOnly: false, buffer: null},
    );
  }

  async function addAuthority() {
    const id = randomUUID();
    await saveRecord(db, 'authority', {
      id,
      name: 'Westport Water',
      licenceNo: 'WW-2',
    });
    await setLimit(id, 'RPZ', 5.9);
    await setLimit(id, 'DC', 1.9);
    return id;
  }

  return {
    db,
    world,
    ...reporting,
    current,
    change,
    correct,
    setLimit,
    addAuthority,
  };
}

test('an edit made from a correction is in it, and an earlier one is listed beside the report’s', async () => {
  const {record, change, correct} = await setUp();
  const report = await record();
  await change('device', {locationDesc: 'Roof'});
  const form = await correct(report);
  await change('device', {serial: 'A4417'});
  await change('gauge', {serial: 'G-1010', lastCalibrated: '2025-06-01'});
  assert.deepEqual(await form.differences(), [
    ['Location on site', '', 'Roof'],
  ]);
  const {frozen, gaugeCertDate} = await form.complete();
  const {serial, locationDesc} = frozen.header.device;
  assert.deepEqual(
    [serial, locationDesc, frozen.gauge.serial, gaugeCertDate, frozen.warnings],
    ['A4417', '', 'G-1010', '2025-06-01', ['gaugeOutOfCalibration']],
  );
});

test('what sync brings, or is edited on another screen, is listed and not taken', async () => {
  const {db, world, record, change, correct} = await setUp();
  const form = await correct(await record());
  const renamed = {type: 'customer', record: {...world.customer, name: 'Suds'}};
  await Promise.all([
    change('customer', {notes: 'Dog'}),
    edit(db, () => [renamed], {edited: false}),
  ]);
  form.isInFront = false;
  await change('device', {serial: 'B2'});
  assert.deepEqual(await form.differences(), [
    ['Customer', 'Harbor Laundry', 'Suds'],
    ['Serial number', 'A4471', 'B2'],
  ]);
  await form.take('Serial number');
  const {customer, device} = (await form.complete()).frozen.header;
  assert.deepEqual([customer.name, device.serial], ['Harbor Laundry', 'B2']);
});

test('every detail that a report copies is listed under a label of its own', async () => {
  const {record, change, correct} = await setUp({device: {type: 'DCDA'}});
  const report = await record();
  const retype = names =>
    Object.fromEntries(names.split(' ').map(name => [name, '77']));
  await change('customer', retype('name contactName phone address'));
  await change('site', retype('label address city region postcode accountNo'));
  await change('authority', retype('name'));
  await change('device', {
    ...retype('make model serial locationDesc meterNo protects authorityRef'),
    sizeMm: 50,
    hazard: 'high',
    installDate: '2020-01-01',
    bypass: {...retype('make model serial'), sizeMm: 20},
  });
  await change('tester', {
    ...retype('name company companyAddress companyPhone licenceNo'),
    licenceExpiry: '2030-01-01',
  });
  await change('gauge', {intervalMonths: 6});
  const form = await correct(report);
  const labels = (await form.differences()).map(([label]) => label);
  assert.equal(new Set(labels.filter(Boolean)).size, 29);
  await form.take(...labels);
  const {header, gauge} = (await form.complete()).frozen;
  const {frozen} = await record();
  assert.deepEqual([header, gauge], [frozen.header, frozen.gauge]);
});

test('after a sale or a move, the new owner or site is taken whole or not at all', async () => {
  const {db, world, record, correct} = await setUp();
  const report = await record();
  const owner = aCustomer({name: 'New Owner'});
  const site = aSite({...world.site, id: randomUUID(), address: '9 Pier Rd'});
  await saveRecord(db, 'customer', owner);
  await saveRecord(db, 'site', site);
  await moveDevice(db, world.device.id, site.id);
  await moveSite(db, site.id, owner.id);
  const form = await correct(report);
  await updateRecord(db, 'customer', owner.id, {phone: '555 0100'});
  await updateRecord(db, 'site', site.id, {postcode: '99999'});
  assert.equal((await form.differences()).length, 4);
  assert.deepEqual(form.draft.frozen.header, report.frozen.header);
  await form.take('Customer');
  const {header} = (await form.complete()).frozen;
  assert.deepEqual(
    [header.customer.id, header.customer.phone, header.site],
    [owner.id, '555 0100', report.frozen.header.site],
  );
});

test('a correction’s new type, unit and licence go by the authority that it names', async () => {
  const {world, record, current, change, correct, setLimit, addAuthority} =
    await setUp({authority: {licenceNo: 'EW-88'}});
  await setLimit(world.authority.id, 'DC', 1.5);
  const report = await record();
  await change('site', {authorityId: await addAuthority()});
  const form = await correct(report);
  await change('device', {type: 'DC'});
  assert.deepEqual(await form.differences(), [
    ['Water authority', 'Eastport Water', 'Westport Water'],
  ]);
  const {header, limits, limitsOf} = form.draft.frozen;
  assert.deepEqual(
    [header.tester.licenceNo, limits, limitsOf],
    ['EW-88', {cv1: 1.5, cv2: 1}, 'Eastport Water'],
  );
  assert.equal(
    withUnit(form.draft, 'kPa', await current()).frozen.limits.cv1,
    10.3,
  );
  await form.take('Water authority');
  const {frozen} = await form.complete();
  assert.deepEqual(
    [frozen.header.tester.licenceNo, frozen.limits.cv1, frozen.limitsOf],
    ['WW-2', 1.9, 'Westport Water'],
  );
});

test('an authority that is changed from the correction brings its limits and licence number', async () => {
  const {record, change, correct, addAuthority} = await setUp();
  const authorityId = await addAuthority();
  const form = await correct(await record());
  await change('site', {authorityId});
  assert.deepEqual(await form.differences(), []);
  const {header, limits} = form.draft.frozen;
  assert.deepEqual(
    [header.authority.id, header.tester.licenceNo, limits.cv1],
    [authorityId, 'WW-2', 5.9],
  );
  await change('site', {authorityId: null});
  const {frozen} = await form.complete();
  assert.deepEqual(
    [frozen.header.authority, frozen.header.tester.licenceNo, frozen.limitsOf],
    [null, 'BF-20417', undefined],
  );
});

test('a merged device’s correction lists the kept serial, and takes an edit of it', async () => {
  const {db, world, record, correct} = await setUp();
  const report = await record();
  const kept = await storeDuplicate(db, world, {device: {serial: 'A-4471'}});
  await mergeWorlds(db, 'device', kept, world);
  const form = await correct(report);
  assert.deepEqual((await form.differences()).at(-1), [
    'Serial number',
    'A4471',
    'A-4471',
  ]);
  await updateRecord(db, 'device', kept.device.id, {serial: 'A4417'});
  assert.equal((await form.complete()).frozen.header.device.serial, 'A4417');
});

test('a correction changes nothing unless its print, signature or failed test does', async () => {
  const {record, begin, current} = await setUp();
  const failed = await record({typed: FAILING});
  const draft = await begin({corrects: await record()});
  const now = await current();
  const signing = {...now, tester: {...now.tester, signatureId: randomUUID()}};
  assert.equal(changesNothing(draft, now, TODAY), true);
  assert.equal(changesNothing({...draft, comments: 'Wet'}, now, TODAY), false);
  assert.equal(changesNothing(draft, signing, TODAY), false);
  assert.equal(changesNothing(await begin(), now, TODAY), false);
  await record({corrects: failed, comments: 'Wet'});
  assert.equal(changesNothing(draft, await current(), TODAY), false);
});

test('a correction of the date keeps the time, and makes none up', async () => {
  const {record, begin, complete} = await setUp();
  const timed = await begin({corrects: await record({testTime: '09:30'})});
  assert.equal(
    (await complete(withTestDate(timed, '2026-11-03'))).testTime,
    '09:30',
  );
  const untimed = await begin({corrects: await record()});
  assert.equal(withToday(untimed, new Date()).testTime, null);
});
