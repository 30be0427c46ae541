import assert from 'node:assert/strict';
import {test} from 'node:test';
import {listEmails} from 'domain/index';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecord} from 'services/storage/reads';
import {readTester, updateTester} from 'services/records/settings/tester';
import {pruneSyncData} from '../../server/sync/pruning.js';
import {openWatchedPhone, twoPhones} from '../support/twoPhones.js';
import {withClockOff} from './clock.js';
import {inEitherOrder} from './eitherOrder.js';

const DAY = 24 * 3600_000;

const listLost = ({db}) =>
  db.selectFrom('lostVersions').select('body').execute();

inEitherOrder(
  'edits to different fields both survive',
  async ({server, a, b, settle}) => {
    await updateTester(a.db, {name: 'New Name', licenceNo: 'BF-9'});
    await updateTester(b.db, {unit: 'kPa'});
    await settle();
    const {name, licenceNo, unit} = await readTester(b.db);
    assert.deepEqual([name, licenceNo, unit], ['New Name', 'BF-9', 'kPa']);
    assert.deepEqual(await listLost(server), []);
  },
);

inEitherOrder(
  'of two edits to one field the later wins, and the other is kept for 90 days',
  async ({server, a, b, world, settle}, t) => {
    const {id} = world.customer;
    await updateRecord(a.db, 'customer', id, {phone: '111', notes: 'Dog'});
    await withClockOff(t, 60_000, () =>
      updateRecord(b.db, 'customer', id, {phone: '222'}),
    );
    await settle();
    const {phone, notes} = await readRecord(a.db, 'customer', id);
    assert.deepEqual([phone, notes], ['222', 'Dog']);
    assert.deepEqual(
      (await listLost(server)).map(({body}) => JSON.parse(body).phone),
      ['111'],
    );
    await pruneSyncData(server.db, Date.now() + 89 * DAY);
    assert.equal((await listLost(server)).length, 1);
    await pruneSyncData(server.db, Date.now() + 91 * DAY);
    assert.deepEqual(await listLost(server), []);
  },
);

test('a new phone that has pulled nothing overwrites nothing', async t => {
  const {server, tester, a, world} = await twoPhones(t);
  const fresh = await openWatchedPhone(server, tester.session, 'fresh');
  await updateTester(fresh.db, {unit: 'kPa'});
  await fresh.sync();
  await a.sync();
  assert.deepEqual(await readTester(a.db), {...world.tester, unit: 'kPa'});
});

test('a form that was open while an edit arrived does not undo it', async t => {
  const {a, b, world, settle} = await twoPhones(t);
  const opened = world.customer;
  await updateRecord(a.db, 'customer', opened.id, {phone: '555-0100'});
  await settle();
  await saveRecord(b.db, 'customer', {...opened, notes: 'Ring first'}, opened);
  await settle();
  const {phone, notes} = await readRecord(a.db, 'customer', opened.id);
  assert.deepEqual([phone, notes], ['555-0100', 'Ring first']);
});

test('edits made in turn leave no lost versions', async t => {
  const {server, a, b, world} = await twoPhones(t);
  for (let turn = 0; turn < 10; turn++) {
    const {db, sync} = turn % 2 ? a : b;
    await sync();
    await updateRecord(db, 'customer', world.customer.id, {notes: `${turn}`});
    await sync();
  }
  assert.deepEqual(await listLost(server), []);
});

inEitherOrder(
  'edits that are not sound together leave a sound record',
  async ({a, b, world, settle}) => {
    const {id} = world.site;
    await updateRecord(a.db, 'site', id, {label: 'Depot'});
    await a.sync();
    await b.sync();
    await updateRecord(a.db, 'site', id, {label: ''});
    await updateRecord(b.db, 'site', id, {address: ''});
    await settle();
    const {label, address} = await readRecord(a.db, 'site', id);
    assert.equal([label, address].filter(Boolean).length, 1);
  },
);

inEitherOrder(
  'each input of a bypass syncs on its own',
  async ({a, b, world, settle}) => {
    const {id} = world.device;
    const blank = {make: '', model: '', serial: '', sizeMm: null};
    await updateRecord(a.db, 'device', id, {bypass: {...blank, serial: 'B-7'}});
    await updateRecord(b.db, 'device', id, {bypass: {...blank, make: 'Febco'}});
    await settle();
    assert.deepEqual((await readRecord(a.db, 'device', id)).bypass, {
      ...blank,
      serial: 'B-7',
      make: 'Febco',
    });
  },
);

const [X, Y, Z] = ['x', 'y', 'z'].map(name => `${name}@harbor.example`);

for (const [title, before, onA, onB, expected] of [
  ['each phone adds one', [X], [X, Y], [X, Z], [X, Y, Z]],
  ['each phone adds the first', [], [X], [Y], [X, Y]],
  ['one is removed while another is added', [X, Y], [X], [X, Y, Z], [X, Z]],
  [
    'the main one is corrected while another is added',
    [X],
    [Y],
    [X, Z],
    [Y, Z],
  ],
]) {
  test(`each email address syncs on its own: ${title}`, async t => {
    const {a, b, world, settle} = await twoPhones(t);
    const {id} = world.customer;
    const set = ({db}, [email = null, ...otherEmails]) =>
      updateRecord(db, 'customer', id, {email, otherEmails});
    await set(a, before);
    await settle();
    await set(a, onA);
    await set(b, onB);
    await settle();
    assert.deepEqual(
      listEmails(await readRecord(a.db, 'customer', id)).sort(),
      expected,
    );
  });
}

test('a field from a fast clock loses to a later edit, whatever else is written meanwhile', async t => {
  const {a, b, world, settle} = await twoPhones(t);
  const {id} = world.customer;
  const editAt = (minutes, phone, fields) =>
    withClockOff(t, minutes * 60_000, () =>
      updateRecord(phone.db, 'customer', id, fields),
    );
  await editAt(24 * 60, a, {notes: 'Fast'});
  await a.sync();
  await editAt(1, b, {notes: 'Later'});
  await editAt(2, a, {phone: '111'});
  await withClockOff(t, 3 * 60_000, settle);
  assert.equal((await readRecord(a.db, 'customer', id)).notes, 'Later');
});
