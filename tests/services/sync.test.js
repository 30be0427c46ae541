import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import axios from 'axios';
import {readDevice, saveDevice} from 'services/records/devices';
import {edit, saveRecord} from 'services/records/edits';
import {readRecord, readRecords} from 'services/records/reads';
import {removeRecord} from 'services/records/removal';
import {queueEmail, readSends, retryEmail} from 'services/sync/outbox';
import {dismissProblem, listSyncProblems} from 'services/sync/problems';
import {readSyncCounts} from 'services/sync/unsent';
import {startNewEpoch} from '../../server/sync/epoch.js';
import {openPhone, storeWorld, versionsOn} from '../support/phone.js';
import {
  aCustomer,
  aDevice,
  aDraft,
  aReport,
  aSite,
} from '../support/samples.js';
import {serveWithMail, until} from '../support/server.js';

const HOUR = 3600_000;
const NOTHING_WAITS = {
  pending: 0,
  attention: 0,
  sending: 0,
  changes: 0,
  emails: 0,
};
const overHttp = axios.getAdapter('http');

/** Two phones that share one device. `afterAnswer` runs once the server has acted. */
async function twoPhones(t) {
  const server = await serveWithMail(t);
  const {session} = await server.signUp(undefined, {verified: true});
  await until(() => server.smtp.received.pop());
  const [a, b] = await Promise.all(
    ['a', 'b'].map(async name => {
      const wire = {requests: []};
      async function adapter(config) {
        wire.requests.push(`${config.method} ${config.url.split('?')[0]}`);
        const response = await overHttp(config);
        await wire.afterAnswer?.(config);
        return response;
      }
      return Object.assign(
        wire,
        await openPhone(session, name, {baseURL: server.url, adapter}),
      );
    }),
  );
  const world = await storeWorld(a.db);
  const settle = async () => {
    for (const phone of [a, b, a, b]) {
      await phone.sync();
    }
    assert.deepEqual(versionsOn(a.db), versionsOn(b.db));
  };
  await settle();
  const rename = (phone, name) =>
    saveRecord(phone.db, 'customer', {...world.customer, name});
  const nameOn = async phone =>
    (await readRecord(phone.db, 'customer', world.customer.id)).name;
  return {server, a, b, world, settle, rename, nameOn};
}

function loseReplyOnce(phone, path) {
  phone.afterAnswer = ({method, url}) => {
    if (method === 'post' && url.includes(path)) {
      phone.afterAnswer = null;
      throw new Error('The reply was lost');
    }
  };
}

/** Runs a phone's edit with its clock off by `ms`. */
async function withClockOff(t, ms, work) {
  const realNow = Date.now;
  const clock = t.mock.method(Date, 'now', () => realNow() + ms);
  await work();
  clock.mock.restore();
}

const email = (recipients = ['office@harbor.example']) => ({
  id: randomUUID(),
  recipients,
  message: '',
});

test('ten changes sync in two requests, and do not come back', async t => {
  const {a} = await twoPhones(t);
  await edit(a.db, () =>
    Array.from({length: 10}, () => ({type: 'customer', record: aCustomer()})),
  );
  const revision = a.db.revision();
  a.requests.length = 0;
  await a.sync();
  assert.deepEqual(
    [a.requests, a.db.revision()],
    [['post /sync', 'get /sync'], revision],
  );
});

test('case 5: a lost reply makes one report and one email', async t => {
  const {server, a, b, world, settle} = await twoPhones(t);
  const report = aReport(world);
  await saveRecord(a.db, 'report', report);
  await queueEmail(a.db, report.id, email());
  for (const path of ['/sync', '/email']) {
    loseReplyOnce(a, path);
    await assert.rejects(a.sync(), /cannot be reached/);
  }
  await settle();
  assert.deepEqual(await readRecords(b.db, 'report'), [report]);
  assert.deepEqual(
    (await readSends(b.db, report.id)).map(send => send.status),
    ['sent'],
  );
  assert.equal(server.smtp.received.length, 1);
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
});

test('case 6: an edit made before another phone’s last sync still reaches it', async t => {
  const {a, b, rename, nameOn} = await twoPhones(t);
  await rename(a, 'Edited at 09:00');
  await saveRecord(b.db, 'customer', aCustomer());
  for (const phone of [b, a, b]) {
    await phone.sync();
  }
  assert.equal(await nameOn(b), 'Edited at 09:00');
});

test('case 7: an edit on a slow clock survives, and a fast clock does not win for ever', async t => {
  const {a, b, settle, rename, nameOn} = await twoPhones(t);
  await withClockOff(t, -HOUR, () => rename(b, 'Slow'));
  await settle();
  assert.equal(await nameOn(a), 'Slow');
  await withClockOff(t, 24 * HOUR, () => rename(a, 'Fast'));
  await a.sync();
  await new Promise(resolve => setTimeout(resolve, 100));
  await rename(b, 'Later');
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

test('a report completed on two phones is kept twice, and the email goes with the right one', async t => {
  const {server, a, b, world, settle} = await twoPhones(t);
  const {id} = aDraft(world);
  await saveRecord(a.db, 'report', aReport(world, {id}));
  await saveRecord(b.db, 'report', aReport(world, {id, typed: {cv1: '7.7'}}));
  await queueEmail(b.db, id, email());
  await a.sync();
  await b.sync();
  await settle();
  const [problem] = await listSyncProblems(b.db, {page: 0});
  const first = await readRecord(b.db, 'report', id);
  assert.deepEqual(
    [
      first.readings.cv1.value,
      problem.record.readings.cv1.value,
      problem.record.status,
    ],
    [6, 7.7, 'complete'],
  );
  assert.notEqual(problem.record.frozen.number, first.frozen.number);
  assert.match(server.smtp.received[0].text, /7\.7 psi/);
  await dismissProblem(b.db, problem);
  assert.deepEqual(await readSyncCounts(b.db), NOTHING_WAITS);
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
  await queueEmail(a.db, report.id, email());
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
  assert.equal((await readSends(a.db, report.id))[0].status, 'queued');
});

test('Retry goes only to those who did not get it', async t => {
  const {server, a, world} = await twoPhones(t);
  const report = aReport(world);
  const request = email(['good@a.example', 'bad@b.example']);
  server.smtp.refusing.add('bad@b.example');
  await saveRecord(a.db, 'report', report);
  await queueEmail(a.db, report.id, request);
  await a.sync();
  assert.match(
    (await readSends(a.db, report.id))[0].error,
    /^bad@b.example: 550 No such mailbox/,
  );
  const [problem] = await listSyncProblems(a.db, {page: 0});
  assert.equal(problem.kind, 'failedSend');
  await dismissProblem(a.db, problem);
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
  server.smtp.refusing.clear();
  await retryEmail(a.db, request.id);
  await a.sync();
  assert.deepEqual(
    server.smtp.received.map(mail => mail.recipients),
    [['good@a.example'], ['bad@b.example']],
  );
  assert.equal((await readSends(a.db, report.id))[0].status, 'sent');
});

test('a first sync shows progress, brings settings first, and resumes where it stopped', async t => {
  const {a, b, world} = await twoPhones(t);
  await edit(a.db, () =>
    Array.from({length: 2500}, () => ({type: 'customer', record: aCustomer()})),
  );
  await a.sync();
  await saveRecord(a.db, 'tester', {...world.tester, company: 'Newest'});
  await a.sync();
  b.db.sqlite.exec('DELETE FROM meta; DELETE FROM testers');
  b.requests.length = 0;
  b.afterAnswer = () => assert.ok(b.requests.length !== 3, 'The signal went');
  await assert.rejects(b.sync());
  assert.equal((await readRecords(b.db, 'tester'))[0].company, 'Newest');
  const progress = [];
  await b.sync(received => progress.push(received));
  assert.deepEqual([b.requests.length, progress], [5, [1000]]);
  assert.deepEqual(versionsOn(b.db), versionsOn(a.db));
});

test('after a restore the phones send everything again, and no email twice', async t => {
  const {server, a, world, settle} = await twoPhones(t);
  const report = aReport(world);
  await saveRecord(a.db, 'report', report);
  await queueEmail(a.db, report.id, email());
  await settle();
  const before = versionsOn(a.db);
  await server.db.deleteFrom('records').execute();
  await startNewEpoch(server.db);
  await settle();
  assert.deepEqual(versionsOn(a.db), before);
  assert.equal(
    (await server.db.selectFrom('records').select('id').execute()).length,
    before.length,
  );
  assert.equal(server.smtp.received.length, 1);
});
