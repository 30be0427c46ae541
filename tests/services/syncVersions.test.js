import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {bookingSchema} from 'domain/index';
import omit from 'lodash/omit.js';
import {readSyncState, syncStateStatements} from 'services/storage/syncState';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {readSyncCounts} from 'services/storage/unsent';
import {aChange, aCustomer, aReport} from '../support/samples.js';
import {call} from '../support/signUp.js';
import {openWatchedPhone, twoPhones} from '../support/twoPhones.js';

// `tester` calls the API with no record format, as a program written for 0.1.0 does.

const NEWER_APP = {'x-device-id': 'newer', 'x-record-format': '3'};

const findPulled = async (tester, id) =>
  (await tester.pull()).changes.find(change => change.record.id === id);

const aBooking = ({site}) =>
  bookingSchema.parse({id: site.id, siteId: site.id, bookedFor: '2027-02-01'});

test('a newer app’s fields, at any depth, outlive the server and an edit on this app', async t => {
  const {tester, a, world, settle} = await twoPhones(t);
  const bypass = {make: '', model: '', serial: 'B1', sizeMm: null, seal: 'red'};
  const device = {...world.device, id: randomUUID(), bypass, colour: 'blue'};
  const report = aReport(world);
  report.frozen.header.site.elevation = 12;
  const changes = [aChange('device', device), aChange('report', report)];
  await tester.post('/sync', {changes}, NEWER_APP);
  await settle();
  await updateRecord(a.db, 'device', device.id, {
    bypass: {...omit(bypass, 'seal'), serial: 'B2'},
  });
  await settle();
  assert.deepEqual((await findPulled(tester, device.id)).record, {
    ...device,
    bypass: {...bypass, serial: 'B2'},
  });
  assert.deepEqual(await readRecord(a.db, 'report', report.id), report);
});

test('a field that an older app leaves out of its edit keeps its value', async t => {
  const {tester, a, world, settle} = await twoPhones(t);
  await updateRecord(a.db, 'site', world.site.id, {accountNo: 'AC-7'});
  await settle();
  const pulled = await findPulled(tester, world.site.id);
  await tester.push([
    {
      ...pulled,
      record: {...omit(pulled.record, 'accountNo'), city: 'Westport'},
      updatedAt: pulled.updatedAt + 1,
      changeId: randomUUID(),
    },
  ]);
  await settle();
  const {accountNo, city} = await readRecord(a.db, 'site', world.site.id);
  assert.deepEqual([accountNo, city], ['AC-7', 'Westport']);
});

test('an older app’s edit keeps the newer parts of the values that it leaves alone', async t => {
  const {tester, a, world, settle} = await twoPhones(t);
  const due = {dueOn: '2027-03-01', enteredOn: '2026-11-02'};
  const enteredDue = {...due, enteredAt: '2026-11-02T16:00:00.000Z'};
  const pastCalibrations = ['2025-06-01'];
  await updateRecord(a.db, 'device', world.device.id, {enteredDue});
  await updateRecord(a.db, 'gauge', world.gauge.id, {pastCalibrations});
  await settle();
  async function editOnOlderApp(type, fields) {
    const {id} = world[type];
    const {record, updatedAt} = await findPulled(tester, id);
    const edited = {...omit(record, 'pastCalibrations'), ...fields};
    await tester.push([aChange(type, edited, {updatedAt: updatedAt + 1})]);
    await settle();
    return readRecord(a.db, type, id);
  }
  const gauge = await editOnOlderApp('gauge', {make: 'Other'});
  assert.deepEqual(gauge, {...world.gauge, make: 'Other', pastCalibrations});
  const recalibrated = {lastCalibrated: '2027-01-04'};
  assert.deepEqual(await editOnOlderApp('gauge', recalibrated), {
    ...gauge,
    ...recalibrated,
  });
  const device = await editOnOlderApp('device', {
    enteredDue: due,
    make: 'Other',
  });
  assert.deepEqual(device, {...world.device, make: 'Other', enteredDue});
  const moved = {...due, dueOn: '2027-04-01'};
  const redated = await editOnOlderApp('device', {enteredDue: moved});
  assert.deepEqual(redated.enteredDue, moved);
});

test('a caller that names no format gets only the types and keys of 0.1.0', async t => {
  const {server, tester, a, world, settle} = await twoPhones(t);
  await saveRecord(a.db, 'booking', aBooking(world));
  await updateRecord(a.db, 'customer', world.customer.id, {notes: 'Edited'});
  await settle();
  const {changes, ...page} = omit(
    await call(`${server.url}/sync`, {token: tester.token}),
    'code',
    'headers',
  );
  assert.deepEqual(Object.keys(page).sort(), [
    'cursor',
    'epoch',
    'more',
    'now',
  ]);
  assert.equal(changes.length, 6);
  assert.ok(changes.every(change => !('clock' in change)));
});

test('an upgraded phone fetches the types that it did not ask for before', async t => {
  const {a, b, world, settle} = await twoPhones(t);
  await saveRecord(a.db, 'booking', aBooking(world));
  await settle();
  b.db.sqlite.exec('DELETE FROM bookings');
  await b.db.batch(
    syncStateStatements({
      ...(await readSyncState(b.db)),
      types: ['tester', 'site'],
    }),
  );
  await b.sync();
  assert.deepEqual(await readRecords(b.db, 'booking'), [aBooking(world)]);
});

test('a type or value that only a newer app knows is refused with “Update the server”', async t => {
  const {tester, world} = await twoPhones(t);
  const changes = [
    aChange('invoice', {id: randomUUID()}),
    aChange('device', {...world.device, type: 'NEW'}),
    aChange('customer', aCustomer()),
  ];
  const {results} = await tester.post('/sync', {changes}, NEWER_APP);
  assert.deepEqual(
    results.map(({status, message}) => [
      status,
      /Update the server/.test(message),
    ]),
    [
      [422, true],
      [422, true],
      [200, false],
    ],
  );
});

test('a record with a value that this app does not know cannot be edited, and says why', async t => {
  const {a, world} = await twoPhones(t);
  a.db.sqlite.exec(`UPDATE devices SET body = replace(body, '"RPZ"', '"NEW"')`);
  await assert.rejects(
    saveRecord(a.db, 'device', world.device),
    /Update the app/,
  );
});

test('nothing is pushed to an older server, and the work waits', async t => {
  const {server, tester} = await twoPhones(t);
  const phone = await openWatchedPhone(server, tester.session, 'new');
  phone.afterAnswer = (config, response) => {
    response.data = JSON.stringify(omit(JSON.parse(response.data), 'format'));
  };
  await saveRecord(phone.db, 'customer', aCustomer());
  await assert.rejects(phone.sync(), {code: 'olderServer'});
  assert.deepEqual(phone.requests, ['get /sync']);
  assert.equal((await readSyncCounts(phone.db)).pending, 1);
  phone.afterAnswer = null;
  await phone.sync();
  assert.equal((await readSyncCounts(phone.db)).pending, 0);
});
