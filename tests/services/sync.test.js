import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {newCorrection} from 'domain/index';
import {readDevice, saveDevice} from 'services/records/entry/devices';
import {edit, saveRecord} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {removeRecord} from 'services/records/entry/removal';
import {queueEmail} from 'services/records/sending/sending';
import {readHoldUp} from 'services/sync/outbox';
import {listSyncProblems, reopenRefusedReport} from 'services/sync/problems';
import {readSyncCounts} from 'services/storage/unsent';
import {startNewEpoch} from '../../server/sync/epoch.js';
import {versionsOn} from '../support/phone.js';
import {
  aChange,
  aCustomer,
  aDevice,
  aReport,
  aSite,
  completed,
} from '../support/samples.js';
import {
  NOTHING_WAITS,
  twoPhones as openTwoPhones,
} from '../support/twoPhones.js';
import {withClockOff} from './clock.js';

const HOUR = 3600_000;

async function twoPhones(t) {
  const phones = await openTwoPhones(t);
  const {customer} = phones.world;
  return {
    ...phones,
    rename: ({db}, name) => saveRecord(db, 'customer', {...customer, name}),
    nameOn: async ({db}) =>
      (await readRecord(db, 'customer', customer.id)).name,
  };
}

const email = (recipients = ['office@harbor.example']) => ({
  id: randomUUID(),
  recipients,
  message: '',
});

test('ten changes sync in one request, and do not come back', async t => {
  const {a} = await twoPhones(t);
  await edit(a.db, () =>
    Array.from({length: 10}, () => ({type: 'customer', record: aCustomer()})),
  );
  const revision = a.db.revision();
  a.requests.length = 0;
  await a.sync();
  assert.deepEqual([a.requests, a.db.revision()], [['post /sync'], revision]);
});

test('an edit made before another phone’s last sync still reaches it', async t => {
  const {a, b, rename, nameOn} = await twoPhones(t);
  await rename(a, 'Edited at 09:00');
  await saveRecord(b.db, 'customer', aCustomer());
  for (const phone of [b, a, b]) {
    await phone.sync();
  }
  assert.equal(await nameOn(b), 'Edited at 09:00');
});

test('an edit on a slow clock survives, and a fast clock does not win for ever', async t => {
  const {a, b, settle, rename, nameOn} = await twoPhones(t);
  await withClockOff(t, -HOUR, () => rename(b, 'Slow'));
  await settle();
  assert.equal(await nameOn(a), 'Slow');
  await withClockOff(t, 24 * HOUR, () => rename(a, 'Fast'));
  await a.sync();
  await withClockOff(t, HOUR, () => rename(b, 'Later'));
  await settle();
  assert.equal(await nameOn(a), 'Later');
});

test('an edit made during a push stays unsent', async t => {
  const {a, b, settle, rename, nameOn} = await twoPhones(t);
  await rename(a, 'First');
  a.afterAnswer = () => {
    a.afterAnswer = null;
    return rename(a, 'Second');
  };
  await a.sync();
  assert.deepEqual(
    [await nameOn(a), (await readSyncCounts(a.db)).pending],
    ['Second', 1],
  );
  await settle();
  assert.equal(await nameOn(b), 'Second');
});

for (const order of ['delete first', 'work first']) {
  test(`work under deleted parents brings them back: ${order}`, async t => {
    const {a, b, world, settle} = await twoPhones(t);
    for (const type of ['device', 'site', 'customer']) {
      await removeRecord(a.db, type, world[type].id);
    }
    await saveRecord(b.db, 'report', aReport(world));
    await (order === 'delete first' ? a : b).sync();
    await settle();
    assert.equal(
      (await readDevice(a.db, world.device.id)).nextDue,
      '2027-11-02',
    );
  });
}

test('a whole branch deleted offline is deleted everywhere', async t => {
  const {a, b, world, settle} = await twoPhones(t);
  for (const type of ['device', 'site', 'customer']) {
    await removeRecord(a.db, type, world[type].id);
  }
  await settle();
  assert.deepEqual(await readRecords(b.db, 'customer'), []);
});

test('a stale device edit does not roll the due date back', async t => {
  const {a, b, world, settle} = await twoPhones(t);
  await saveRecord(a.db, 'report', aReport(world));
  await saveDevice(b.db, {...world.device, make: 'Febco'});
  await settle();
  for (const {db} of [a, b]) {
    const {make, nextDue} = await readDevice(db, world.device.id);
    assert.deepEqual([make, nextDue], ['Febco', '2027-11-02']);
  }
});

test('a refused record needs attention, holds up no other, and is never dropped', async t => {
  const {a, b, world} = await twoPhones(t);
  const site = aSite({customerId: world.customer.id});
  const orphan = aDevice({siteId: site.id});
  const report = aReport(world, {testDate: '2099-01-01'});
  await edit(a.db, () => [
    {type: 'device', record: orphan},
    {type: 'report', record: report},
    {type: 'customer', record: aCustomer()},
  ]);
  await queueEmail(a.db, report, email());
  await a.sync();
  await b.sync();
  const problems = async () =>
    (await listSyncProblems(a.db, {page: 0})).map(it => it.problem);
  assert.deepEqual(await problems(), [
    'Its site has not reached the server.',
    'testDate: This date is in the future',
  ]);
  assert.equal((await readRecords(b.db, 'customer')).length, 2);
  await saveRecord(a.db, 'site', site);
  await a.sync();
  assert.equal((await problems()).length, 1);
  const [send] = await readRecords(a.db, 'emailSend');
  assert.equal(await readHoldUp(a.db, send), 'report');
});

test('a report that was refused for its date can be reopened, put right and synced', async t => {
  const {server, a, b, world, settle} = await twoPhones(t);
  const report = aReport(world, {testDate: '2099-01-01'});
  await saveRecord(a.db, 'report', report);
  await queueEmail(a.db, report, email());
  await reopenRefusedReport(a.db, report.id);
  assert.equal(
    (await readRecord(a.db, 'report', report.id)).status,
    'complete',
  );
  await a.sync();
  await reopenRefusedReport(a.db, report.id);
  await settle();
  const draft = await readRecord(b.db, 'report', report.id);
  assert.deepEqual([draft.status, draft.readings], ['draft', report.readings]);
  assert.equal((await readDevice(a.db, world.device.id)).nextDue, null);
  await saveRecord(a.db, 'report', aReport(world, {id: report.id}));
  await settle();
  assert.equal((await readDevice(b.db, world.device.id)).nextDue, '2027-11-02');
  assert.deepEqual(
    [await readSyncCounts(a.db), server.smtp.received],
    [NOTHING_WAITS, []],
  );
});

test('a correction waits with its refused original, and is reopened with it', async t => {
  const {a, b, world, settle} = await twoPhones(t);
  const report = aReport(world, {testDate: '2099-01-01'});
  const dates = {testDate: '2026-11-02', gaugeCertDate: '2026-06-01'};
  const correction = completed(
    {...newCorrection({id: randomUUID(), report}), ...dates},
    world,
  );
  await edit(a.db, () =>
    [report, correction].map(record => ({type: 'report', record})),
  );
  for (const phone of [a, a, b]) {
    await phone.sync();
  }
  assert.deepEqual(await readRecords(b.db, 'report'), []);
  await reopenRefusedReport(a.db, report.id);
  await settle();
  assert.deepEqual(
    (await readRecords(b.db, 'report')).map(it => [it.status, it.replacesId]),
    [
      ['draft', null],
      ['draft', null],
    ],
  );
});

test('a chain of corrections goes in one push, whatever the order of their ids', async t => {
  const {a, world} = await twoPhones(t);
  const makeId = digit => digit + randomUUID().slice(1);
  const reports = [aReport(world, {id: makeId('9')})];
  for (const id of ['5', '1'].map(makeId)) {
    reports.push(completed(newCorrection({id, report: reports.at(-1)}), world));
  }
  await edit(a.db, () => reports.map(record => ({type: 'report', record})));
  a.requests.length = 0;
  await a.sync();
  assert.deepEqual(
    [a.requests, await readSyncCounts(a.db)],
    [['post /sync'], NOTHING_WAITS],
  );
});

const PORTAL_ANSWERS = {
  'a page': {status: 200, data: '<html>Log in to Wi-Fi</html>'},
  nothing: {status: 200, data: ''},
  'JSON of its own': {status: 200, data: '{"portal":true}'},
};

for (const [what, answer] of Object.entries(PORTAL_ANSWERS)) {
  test(`a Wi-Fi portal that answers with ${what} is no connection`, async t => {
    const {a, rename} = await twoPhones(t);
    a.afterAnswer = (config, response) => Object.assign(response, answer);
    await assert.rejects(a.sync(), {code: 'offline'});
    await rename(a, 'Unsent');
    await assert.rejects(a.sync(), {code: 'offline'});
    assert.equal((await readSyncCounts(a.db)).pending, 1);
  });
}

test('a long pull shows progress, and resumes where it stopped', async t => {
  const {a, b} = await twoPhones(t);
  await edit(a.db, () =>
    Array.from({length: 3500}, () => ({type: 'customer', record: aCustomer()})),
  );
  await a.sync();
  b.requests.length = 0;
  b.afterAnswer = () => assert.ok(b.requests.length !== 3, 'The signal went');
  await assert.rejects(b.sync());
  const progress = [];
  await b.sync(({received}) => progress.push(received));
  assert.deepEqual([b.requests.length, progress], [5, [1000]]);
  assert.deepEqual(versionsOn(b.db), versionsOn(a.db));
});

test('after a restore the phones send everything again, and no email twice', async t => {
  const {server, a, world, settle} = await twoPhones(t);
  const report = aReport(world);
  await saveRecord(a.db, 'report', report);
  await queueEmail(a.db, report, email());
  await settle();
  const before = versionsOn(a.db);
  await server.db.deleteFrom('records').execute();
  await startNewEpoch(server.db);
  await a.sync();
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
  await settle();
  assert.deepEqual(versionsOn(a.db), before);
  assert.equal(
    (await server.db.selectFrom('records').select('id').execute()).length,
    before.length,
  );
  assert.equal(server.smtp.received.length, 1);
});

test('a restore that nobody announced is noticed, even after another phone has pushed', async t => {
  const {server, a, b, settle} = await twoPhones(t);
  const {db} = server;
  const account = await db
    .selectFrom('accounts')
    .select('lastStamp')
    .executeTakeFirst();
  const lost = aCustomer({name: 'After the snapshot'});
  await saveRecord(a.db, 'customer', lost);
  await a.sync();
  await db
    .deleteFrom('records')
    .where('stamp', '>', account.lastStamp)
    .execute();
  await db
    .deleteFrom('checkpoints')
    .where('stamp', '>=', account.lastStamp)
    .execute();
  await db.updateTable('accounts').set(account).execute();

  await saveRecord(b.db, 'customer', aCustomer());
  await b.sync();
  await settle();
  assert.deepEqual(await readRecord(b.db, 'customer', lost.id), lost);
});

test('a push that was made before a restore and arrives after it changes nothing', async t => {
  const {server, tester} = await twoPhones(t);
  const {epoch, cursor} = await tester.pull();
  await startNewEpoch(server.db);
  const {restored, results} = await tester.post(`/sync?epoch=${epoch}`, {
    changes: [aChange('customer', aCustomer())],
  });
  assert.deepEqual([restored, results], [true, []]);
  assert.deepEqual((await tester.pull(cursor)).changes, []);
});
