import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bookVisits} from 'services/records/due/bookingEdits';
import {countBookings} from 'services/records/due/bookings';
import {moveSite} from 'services/records/entry/moves';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {
  readImports,
  readLastImport,
} from 'services/records/spreadsheets/importLog';
import {readRecords} from 'services/storage/reads';
import {undoImport} from 'services/records/spreadsheets/undoImport';
import {makeCsv, deviceRows} from '../support/deviceList.js';
import {
  countLiving,
  findRecord,
  importInto,
  listLiving,
} from '../support/importedAccount.js';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {aDraft, aReport} from '../support/samples.js';
import {twoPhones} from '../support/twoPhones.js';

const undoLast = async db => undoImport(db, (await readLastImport(db)).id);

const LIST = [
  'Customer,Phone,Address,Purveyor,Serial,Type,Meter,Due',
  'Harbor Laundry,555 0100,14 Dock St,Bay Water,A4471,RP,M1,2027-05-01',
  ...['Tested', 'Drafted', 'Edited', 'Renamed', 'Untouched'].map(
    (name, at) =>
      `${name},,${at + 1} Elm St,${name} Water,S${at},RP,,2027-05-01`,
  ),
];

test('undoing imports, the last first, leaves the account as it was before each', async () => {
  const db = await openPhoneDatabase();
  await storeWorld(db, {site: {authorityId: null}});
  const states = [];
  for (const [file, choices] of [
    [LIST, {columns: {nextDue: null, authority: null}}],
    [LIST],
    [makeCsv(deviceRows(450, '2027-01-06'))],
  ]) {
    states.push(listLiving(db));
    await importInto(db, file, choices);
    assert.notDeepEqual(listLiving(db), states.at(-1));
  }
  for (const state of states.reverse()) {
    await undoLast(db);
    assert.deepEqual(listLiving(db), state);
  }
  assert.equal(await readLastImport(db), null);

  await importInto(db, LIST);
  assert.deepEqual(countLiving(db, 'device'), [6]);
});

test('undo keeps what was edited or tested since, with all that it needs', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const {devices} = await importInto(db, LIST);
  const [filled, tested, drafted, edited, renamed] = devices;
  await saveRecord(db, 'report', aReport({...world, ...filled}));
  await saveRecord(db, 'report', aReport({...world, ...tested}));
  await saveRecord(db, 'report', aDraft({...world, ...drafted}));
  await updateRecord(db, 'device', edited.device.id, {make: 'Watts'});
  await updateRecord(db, 'customer', renamed.customer.id, {name: 'New name'});

  assert.deepEqual(await undoLast(db), {removed: 2, kept: 4});
  const listNames = async type =>
    (await readRecords(db, type)).map(it => it.name).sort();
  assert.deepEqual(await listNames('customer'), [
    'Drafted',
    'Edited',
    'Harbor Laundry',
    'New name',
    'Tested',
  ]);
  assert.deepEqual(await listNames('authority'), [
    'Drafted Water',
    'Eastport Water',
    'Edited Water',
    'Tested Water',
  ]);
  assert.deepEqual(countLiving(db, 'site', 'device', 'report'), [4, 4, 3]);
  assert.equal(
    (await findRecord(db, 'device', 'serial', 'A4471')).meterNo,
    'M1',
  );
});

test('undo keeps the devices that a visit was booked for since', async () => {
  const db = await openPhoneDatabase();
  const {devices} = await importInto(db, LIST);
  const today = '2027-04-20';
  await bookVisits(db, {
    devices: [devices[1].device],
    bookedFor: today,
    today,
  });
  assert.deepEqual(await undoLast(db), {removed: 5, kept: 1});
  assert.deepEqual(await countBookings(db, today), {booked: 1, missed: 0});
});

test('undo leaves its devices to a site that was moved since', async () => {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db);
  const {devices} = await importInto(db, LIST);
  await moveSite(db, devices[1].site.id, world.customer.id);
  assert.deepEqual(await undoLast(db), {removed: 4, kept: 1});
  assert.deepEqual(countLiving(db, 'customer', 'site', 'device'), [1, 2, 2]);
});

test('the log holds the last five imports and no more', async () => {
  const db = await openPhoneDatabase();
  for (const row of LIST.slice(1)) {
    await importInto(db, [LIST[0], row]);
  }
  const pages = await db.select(
    "SELECT name FROM meta WHERE name LIKE 'import %'",
  );
  assert.deepEqual([(await readImports(db)).length, pages.length], [5, 5]);
});

test('an undo reaches another phone, and spares the device that was tested there with no signal', async t => {
  const {a, b, world, settle} = await twoPhones(t);
  const {devices} = await importInto(a.db, LIST);
  await settle();
  await saveRecord(b.db, 'report', aReport({...world, ...devices[1]}));
  assert.deepEqual(await undoLast(a.db), {removed: 5, kept: 0});
  await settle();
  assert.deepEqual(
    countLiving(a.db, 'authority', 'customer', 'site', 'device', 'report'),
    [2, 2, 2, 2, 1],
  );
});

test('a second import fills in an interval and repair days that are still the default, and can be undone', async () => {
  const db = await openPhoneDatabase();
  const list = months => [
    'Customer,Address,Purveyor,Serial,Type,Frequency,Days,Status',
    `Acme,1 Elm St,Bay Water,S1,RP,${months} months,30,Removed`,
  ];
  const columns = {intervalMonths: 5, repairDays: 6};
  async function read() {
    const [device] = await readRecords(db, 'device');
    const [authority] = await readRecords(db, 'authority');
    return [device.intervalMonths, authority.repairDays, device.archived];
  }
  await importInto(db, list(6), {
    columns: {intervalMonths: null, repairDays: null, status: null},
  });
  assert.deepEqual(await read(), [12, 14, false]);
  await importInto(db, list(6), {columns});
  assert.deepEqual(await read(), [6, 30, false]);
  await undoLast(db);
  assert.deepEqual(await read(), [12, 14, false]);
  await importInto(db, list(6), {columns});
  await importInto(db, list(24), {columns});
  assert.deepEqual(await read(), [6, 30, false]);
});
