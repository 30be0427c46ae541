import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {describeReport} from 'domain/index';
import fc from 'fast-check';
import {listCustomers} from 'services/records/entry/customers';
import {
  findSameSerial,
  listDevices,
  readDevice,
  readMakesAndModels,
  saveDevice,
} from 'services/records/entry/devices';
import {edit, saveRecord} from 'services/storage/edits';
import {removeRecord} from 'services/records/entry/removal';
import {listHistory, readReportView} from 'services/records/reports/reports';
import {
  readLimitTable,
  resetCriteria,
  saveCriteria,
} from 'services/records/settings/passLimits';
import {updateTester} from 'services/records/settings/tester';
import {moveSite} from 'services/records/entry/moves';
import {findSimilarCustomers} from 'services/records/merging/duplicates';
import {
  completeDraft,
  readCurrent,
  readTestStart,
} from 'services/records/reports/testing';
import {openPhoneDatabase, storeWorld, versionsOn} from '../support/phone.js';
import {SEEDED} from '../support/random.js';
import {aCustomer, aDevice, aDraft, aReport} from '../support/samples.js';

const TODAY = '2027-01-06';

async function setUp(fields) {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, fields);
  async function record(draftFields, device = world.device) {
    const draft = aDraft({...world, device}, draftFields);
    return (await completeDraft(db, draft, await readCurrent(db, device.id)))
      .id;
  }
  const addDevice = async deviceFields => {
    const device = aDevice({siteId: world.site.id, ...deviceFields});
    await saveDevice(db, device);
    return device;
  };
  return {db, world, record, addDevice};
}

async function saveRpzLimits(db, unit, limits) {
  const [shown] = await readLimitTable(db, unit);
  await saveCriteria(db, shown, {limits, cv2MarkOnly: false, buffer: null});
}

const dueOn = day => ({enteredDue: {dueOn: day, enteredOn: '2026-01-01'}});
const serials = rows => rows.map(row => row.serial);

test('an edit is stored with a change id and a rising stamp, and a delete as a tombstone', async () => {
  const db = await openPhoneDatabase();
  const customer = aCustomer();
  await saveRecord(db, 'customer', customer);
  const [first] = versionsOn(db);
  await removeRecord(db, 'customer', customer.id);
  const [second] = versionsOn(db);
  assert.ok(
    second.deleted &&
      second.updatedAt > first.updatedAt &&
      second.changeId !== first.changeId,
  );
  assert.deepEqual(await db.select('SELECT changeId FROM unsent'), [
    {changeId: second.changeId},
  ]);
  assert.deepEqual(await listCustomers(db, {page: 0}), []);
});

test('the report and the due date change together or not at all', async () => {
  const {db, world, record} = await setUp();
  const before = versionsOn(db);
  db.sqlite.exec(
    "CREATE TRIGGER full BEFORE UPDATE ON devices BEGIN SELECT raise(ABORT, 'disk is full'); END",
  );
  await assert.rejects(record(), /disk is full/);
  assert.deepEqual(versionsOn(db), before);
  db.sqlite.exec('DROP TRIGGER full');
  await record();
  await saveDevice(db, {...world.device, make: 'Febco'});
  assert.equal((await readDevice(db, world.device.id)).nextDue, '2027-11-02');
});

test('a completed report cannot be saved over, completed again or deleted', async () => {
  const {db, world, record} = await setUp();
  const id = await record();
  await assert.rejects(
    saveRecord(db, 'report', aDraft(world, {id})),
    /cannot be changed/,
  );
  await assert.rejects(record({id}), /cannot be changed/);
  await assert.rejects(removeRecord(db, 'report', id), /cannot be changed/);
});

test('no later edit changes what a completed report says', async () => {
  const words = fc.string({minLength: 1}).map(text => `x${text}`);
  const laterEdit = fc.oneof(
    ...['customer', 'authority', 'site', 'device', 'gauge'].map(type =>
      words.map(
        text => (db, world) =>
          saveRecord(db, type, {
            ...world[type],
            name: text,
            address: text,
            serial: text,
            intervalMonths: 1,
          }),
      ),
    ),
    words.map(
      text => db =>
        updateTester(db, {
          name: text,
          licenceNo: text,
          unit: 'kPa',
          licenceExpiry: '2020-01-01',
        }),
    ),
    fc
      .integer({min: 1, max: 140})
      .map(cv1 => db => saveRpzLimits(db, 'psi', {cv1})),
    words.map(name => async (db, world) => {
      const customer = aCustomer({name});
      await saveRecord(db, 'customer', customer);
      await moveSite(db, world.site.id, customer.id);
    }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(laterEdit, {minLength: 1, maxLength: 6}),
      async edits => {
        const {db, world, record} = await setUp();
        const id = await record({gaugeCertDate: '2026-06-01'});
        const {report} = await readReportView(db, id, TODAY);
        for (const change of edits) {
          await change(db, world);
        }
        const after = await readReportView(db, id, TODAY);
        assert.deepEqual(
          [after.report, after.description],
          [report, describeReport(report)],
        );
      },
    ),
    {...SEEDED, numRuns: 60},
  );
});

test('a new test takes today’s header and the last gauge, and nothing that was typed', async () => {
  const {db, world, record} = await setUp();
  const lastId = await record({
    repairs: 'Cleaned',
    shutOff1: 'held',
  });
  const {report, stored} = await readTestStart(db, {
    reportId: randomUUID(),
    deviceId: world.device.id,
  });
  assert.deepEqual(
    [stored, report.copiedFromId, report.gaugeId],
    [false, lastId, world.gauge.id],
  );
  const {
    testDate,
    gaugeCertDate,
    readings,
    repairs,
    shutOff1,
    override,
    frozen,
  } = report;
  assert.deepEqual(
    [testDate, gaugeCertDate, readings, repairs, shutOff1, override, frozen],
    [null, null, {}, '', null, false, {}],
  );
});

test('a record with children cannot be deleted', async () => {
  const {db, world, record} = await setUp();
  await record();
  const reasons = {
    customer: /Remove or move the sites first/,
    site: /devices first/,
    device: /only be archived/,
    gauge: /retired/,
    authority: /site uses/,
  };
  for (const [type, reason] of Object.entries(reasons)) {
    await assert.rejects(removeRecord(db, type, world[type].id), reason);
  }
});

test('a replaced device is archived, and the first report of the new one prints both serials', async () => {
  const {db, world, record, addDevice} = await setUp({device: {serial: 'A1'}});
  await record({testDate: '2026-01-20'});
  const b2 = await addDevice({serial: 'B2', replacesId: world.device.id});
  const printedSerials = async id => {
    const {serial, replacedSerial} = (await readReportView(db, id, TODAY))
      .report.frozen.header.device;
    return [serial, replacedSerial];
  };
  assert.deepEqual(await printedSerials(await record({}, b2)), ['B2', 'A1']);
  assert.deepEqual(await printedSerials(await record({}, b2)), ['B2', null]);
  assert.deepEqual(serials(await listDevices(db, {archived: true, page: 0})), [
    'A1',
  ]);
  assert.equal(
    (await listHistory(db, {deviceId: world.device.id, page: 0})).length,
    1,
  );
});

test('likely duplicates are found, and makes narrow the models', async () => {
  const {db, world, addDevice} = await setUp({
    customer: {name: 'The Harbor Laundry, Inc.'},
  });
  await addDevice({make: 'Febco', model: '765', serial: 'H1'});
  assert.equal(
    (await findSimilarCustomers(db, {id: '', name: 'harbor  laundry'})).length,
    1,
  );
  assert.equal((await findSimilarCustomers(db, world.customer)).length, 0);
  assert.deepEqual(
    serials(await findSameSerial(db, {id: '', serial: ' a4471'})),
    ['A4471'],
  );
  assert.deepEqual(await readMakesAndModels(db, 'watts'), {
    makes:
      'Febco, Watts, Ames, Apollo, ARI, Backflow Direct, Cash Acme, Cla-Val, Conbraco, Flomatic, Hersey, Neptune, Wilkins'.split(
        ', ',
      ),
    models: ['009M2'],
  });
});

test('lists come by the page, soonest due first, with no row missed', async () => {
  const {db, world} = await setUp();
  const devices = Array.from({length: 70}, (_, n) =>
    aDevice({
      siteId: world.site.id,
      serial: `S${n}`,
      ...dueOn(`${2100 - n}-01-01`),
    }),
  );
  await edit(db, () =>
    devices.map(device => ({type: 'device', record: device})),
  );
  const pages = await Promise.all(
    [0, 1, 2].map(page => listDevices(db, {page})),
  );
  assert.deepEqual(
    pages.map(page => page.length),
    [30, 30, 11],
  );
  assert.deepEqual(serials(pages.flat()), [
    ...serials(devices).reverse(),
    'A4471',
  ]);
});

test('limits are edited in either unit, and go back to the defaults', async () => {
  const db = await openPhoneDatabase();
  const rpz = async unit => (await readLimitTable(db, unit))[0].limits;
  await saveRpzLimits(db, 'kPa', {cv1: 35, relief: 14, cv2: 6.9});
  await saveRpzLimits(db, 'psi', {...(await rpz('psi')), cv2: 2});
  assert.deepEqual(await rpz('kPa'), {cv1: 35, relief: 14, cv2: 13.8});
  await resetCriteria(db, {deviceType: 'RPZ'});
  assert.deepEqual(await rpz('psi'), {cv1: 5, relief: 2, cv2: 1});
});

test('a database from a newer version is refused, not opened', async () => {
  const {sqlite} = await openPhoneDatabase();
  sqlite.pragma('user_version = 99');
  await assert.rejects(openPhoneDatabase(undefined, sqlite), /newer version/);
});

test('a report takes little more room in a new file than its own text', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  for (let count = 0; count < 60; count++) {
    await saveRecord(db, 'report', aReport(world));
  }
  const {room, used} = db.sqlite
    .prepare(
      "SELECT sum(pgsize) AS room, sum(payload) AS used FROM dbstat WHERE name = 'reports'",
    )
    .get();
  assert.equal(db.sqlite.pragma('page_size', {simple: true}), 16384);
  assert.ok(room < used * 1.5, `${room} bytes hold ${used}`);
});
