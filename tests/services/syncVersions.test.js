import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {bookingSchema, RECORD_FORMAT} from 'domain/index';
import omit from 'lodash/omit.js';
import {readSyncState, syncStateStatements} from 'services/storage/syncState';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {readSyncCounts} from 'services/storage/unsent';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {aChange, aCustomer, aReport} from '../support/samples.js';
import {codeIn, PASSWORD, submitPage, VERIFIER} from '../support/signUp.js';
import {call} from '../support/signUp.js';
import {openWatchedPhone, twoPhones} from '../support/twoPhones.js';

// `tester` calls the API with no record format, as a program that goes by `updatedAt` does.

const NEWER_APP = {
  'x-device-id': 'newer',
  'x-record-format': RECORD_FORMAT + 1,
};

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

test('a field that a program leaves out of its edit keeps its value', async t => {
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

test('fields that change as one are kept whole when a program writes only one of them', async t => {
  const {tester, a, world, settle} = await twoPhones(t);
  const pastCalibrations = ['2025-06-01'];
  const otherEmails = ['owner@harbor.example'];
  await updateRecord(a.db, 'gauge', world.gauge.id, {pastCalibrations});
  await updateRecord(a.db, 'customer', world.customer.id, {otherEmails});
  await settle();
  async function assertWritesOnly(type, fields) {
    const {record, updatedAt} = await findPulled(tester, world[type].id);
    const edited = {
      ...omit(record, 'pastCalibrations', 'otherEmails'),
      ...fields,
    };
    await tester.push([aChange(type, edited, {updatedAt: updatedAt + 1})]);
    await settle();
    assert.deepEqual(await readRecord(a.db, type, record.id), {
      ...record,
      ...fields,
    });
  }
  await assertWritesOnly('gauge', {make: 'Other'});
  await assertWritesOnly('gauge', {lastCalibrated: '2027-01-04'});
  await assertWritesOnly('customer', {email: 'new@harbor.example'});
});

test('a caller that names no types gets all of them', async t => {
  const {server, tester, a, world, settle} = await twoPhones(t);
  await saveRecord(a.db, 'booking', aBooking(world));
  await settle();
  const {changes} = await call(`${server.url}/sync`, {token: tester.token});
  assert.equal(changes.at(-1).type, 'booking');
});

test('an app of an older format is told to update, changes nothing, and takes no records to another account', async t => {
  const {server, tester} = await twoPhones(t);
  const signUp = await submitPage(server.url, 'sign-up', {
    email: 'next@example.com',
    password: PASSWORD,
  });
  const {cursor} = await tester.pull();
  const older = {'x-record-format': RECORD_FORMAT - 1};
  const changes = [aChange('customer', aCustomer())];
  for (const {code, message} of [
    await tester.post('/sync', {changes}, older),
    await tester.pull(0, older),
    await tester.post('/session', {
      code: codeIn(signUp),
      verifier: VERIFIER,
      earlierId: tester.session.account.id,
    }),
  ]) {
    assert.equal(code, 426);
    assert.match(message, /^Update the app/);
  }
  assert.deepEqual((await tester.pull(cursor)).changes, []);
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
  assert.deepEqual(phone.requests, ['get /sync/snapshot']);
  assert.equal((await readSyncCounts(phone.db)).pending, 1);
  phone.afterAnswer = null;
  await phone.sync();
  assert.equal((await readSyncCounts(phone.db)).pending, 0);
});

test('a field that is added with a default has it on stored records', async () => {
  const before = await openPhoneDatabase();
  const {device} = await storeWorld(before);
  before.sqlite.exec(`UPDATE devices SET body = json_remove(body, '$.protects');
    UPDATE meta SET value = replace(value, '"protects",', '')`);
  const db = await openPhoneDatabase(before.accountId, before.sqlite);
  assert.deepEqual(await readRecord(db, 'device', device.id), device);
});
