import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {
  buildHistory,
  makeEnteredDue,
  newCorrection,
  plusDays,
} from 'domain/index';
import keyBy from 'lodash/keyBy.js';
import last from 'lodash/last.js';
import times from 'lodash/times.js';
import {readDevice} from 'services/records/entry/devices';
import {edit, saveRecord, updateRecord} from 'services/storage/edits';
import {syncOnce} from 'services/sync/syncOnce';
import {
  haveRecordsArrived,
  readSyncState,
  syncStateStatements,
} from 'services/storage/syncState';
import {storeWorld, versionsOn} from '../support/phone.js';
import {randomFrom} from '../support/random.js';
import {aDevice, aDraft, aReport, completed} from '../support/samples.js';
import {onBothDatabases, serve, until} from '../support/server.js';
import {call} from '../support/signUp.js';
import {openWatchedPhone} from '../support/twoPhones.js';

// Enough for two pages.
const DEVICES = 850;

/** A device with up to five yearly tests, now and then with one that looks back. */
function makeDeviceEdits(place, {below, chance, pick}) {
  const enteredDue = makeEnteredDue('2024-03-31', new Date('2023-06-01'));
  const device = aDevice({
    siteId: place.site.id,
    enteredDue: chance(0.3) ? enteredDue : null,
  });
  const world = {...place, device};
  const reports = times(below(6), year =>
    aReport(world, {
      testDate: plusDays(`${2021 + year}-01-10`, below(200)),
      typed: chance(0.1) ? {cv1: '3.1'} : {},
    }),
  );
  const withHistory = {...world, history: buildHistory(reports)};
  const report = pick(reports);
  const id = randomUUID();
  const toEdit = record => ({type: 'report', record});
  const extras = [
    () => toEdit(newCorrection({id, report})),
    () => toEdit(completed(newCorrection({id, report}), withHistory)),
    () => ({
      type: 'withdrawal',
      record: {
        id,
        deviceId: device.id,
        reportId: report.id,
        reason: 'Wrong device',
        withdrawnOn: report.testDate,
      },
    }),
  ];
  const retest = failed => ({
    ...aDraft(world, {testDate: failed.testDate}),
    retestOfId: failed.id,
  });
  return [
    {type: 'device', record: device},
    ...reports.map(toEdit),
    ...(last(reports)?.result === 'fail' && chance(0.5)
      ? [toEdit(completed(retest(last(reports)), withHistory))]
      : []),
    ...(report && chance(0.1) ? [pick(extras)()] : []),
  ];
}

async function setUp(t, variables) {
  const server = await serve(t, variables);
  const {session} = await server.signUp();
  const [old, fresh] = await Promise.all(
    ['old', 'fresh'].map(name => openWatchedPhone(server, session, name)),
  );
  const places = [
    await storeWorld(old.db),
    await storeWorld(old.db, {authority: {fixedDueDates: true}}),
  ];
  const random = randomFrom(1);
  await edit(old.db, () =>
    times(DEVICES, () => makeDeviceEdits(random.pick(places), random)).flat(),
  );
  await old.sync();
  // A retest that went in an earlier request than its failure is taken the second time.
  await old.sync();
  return {old, fresh};
}

/** Syncs with a signal that goes after each page, and then runs `check`. Gives every change that was stored. */
async function syncByPages(phone, check) {
  const changes = [];
  let done = false;
  while (!done) {
    let pages = 0;
    phone.afterAnswer = ({url}, {data}) => {
      if (url.startsWith('/sync/snapshot')) {
        assert.equal(++pages, 1);
        changes.push(...JSON.parse(data).changes);
      }
    };
    done = await phone.sync().then(
      () => true,
      error => assert.equal(error.code, 'offline'),
    );
    await check(done);
  }
  return changes;
}

const readDueStatuses = ({db}) =>
  db.select(`SELECT id, dueKey, nextDue, lastResult, retestBy,
    (SELECT count(*) FROM reports WHERE deviceId = d.id) AS reports,
    (SELECT count(*) FROM withdrawals WHERE deviceId = d.id) AS withdrawals FROM devices d`);

const readStates = ({db}) =>
  db.select('SELECT id, state, unfiled FROM reports ORDER BY id');

onBothDatabases('a new phone', fresh => {
  test('has each device with its right due date and all its tests, and gets each record once', async t => {
    const phones = await setUp(t, await fresh());
    const right = keyBy(await readDueStatuses(phones.old), 'id');
    const {db} = phones.fresh;
    const arrived = [];
    const changes = await syncByPages(phones.fresh, async () => {
      const dueStatuses = await readDueStatuses(phones.fresh);
      assert.deepEqual(
        dueStatuses,
        dueStatuses.map(({id}) => right[id]),
      );
      arrived.push(haveRecordsArrived(await readSyncState(db)));
    });
    assert.deepEqual(arrived, [false, true]);
    assert.deepEqual(versionsOn(db), versionsOn(phones.old.db));
    assert.equal(changes.length, versionsOn(db).length);
    assert.deepEqual(
      await readStates(phones.fresh),
      await readStates(phones.old),
    );
  });

  test('misses nothing when both phones work between its pages', async t => {
    const phones = await setUp(t, await fresh());
    const {old} = phones;
    const authorities = await old.db.select('SELECT id FROM authorities');
    await syncByPages(phones.fresh, async () => {
      const [device] = await readDueStatuses(phones.fresh);
      if (device) {
        const notes = randomUUID();
        await updateRecord(phones.fresh.db, 'device', device.id, {notes});
      }
      for (const {id} of authorities) {
        await updateRecord(old.db, 'authority', id, {fixedDueDates: true});
      }
      const {id} = last(await readDueStatuses(old));
      const tested = await readDevice(old.db, id);
      const world = await storeWorld(old.db);
      await saveRecord(old.db, 'report', aReport({...world, device: tested}));
      await old.sync();
    });
    await phones.fresh.sync();
    await old.sync();
    assert.deepEqual(versionsOn(phones.fresh.db), versionsOn(old.db));
  });
});

test('a snapshot that a restore interrupts starts again', async t => {
  const {old, fresh} = await setUp(t);
  fresh.afterAnswer = ({url}) => assert.doesNotMatch(url, /place=/);
  await assert.rejects(fresh.sync(), {code: 'offline'});
  const state = await readSyncState(fresh.db);
  await fresh.db.batch(syncStateStatements({...state, epoch: 'earlier'}));
  fresh.afterAnswer = ({method}) => assert.equal(method, 'get');
  await assert.rejects(fresh.sync(), {code: 'offline'});
  assert.equal(haveRecordsArrived(await readSyncState(fresh.db)), false);
  fresh.afterAnswer = null;
  await fresh.sync();
  assert.deepEqual(versionsOn(fresh.db), versionsOn(old.db));
});

test('a page’s progress is told once it is stored, without waiting for the next page', async t => {
  const {fresh} = await setUp(t);
  let told = 0;
  let pages = 0;
  fresh.afterAnswer = async ({url}) => {
    if (url.startsWith('/sync/snapshot')) {
      await until(() => told === pages);
      pages += 1;
    }
  };
  await syncOnce({...fresh, onProgress: () => (told += 1)});
  assert.ok(told > 0);
});

test('a snapshot gives only the types that are named, and refuses a place that it did not give', async t => {
  const server = await serve(t);
  const {session, token} = await server.signUp();
  const phone = await openWatchedPhone(server, session, 'phone');
  await storeWorld(phone.db);
  await phone.sync();
  const get = query => call(`${server.url}/sync/snapshot?${query}`, {token});
  const {changes, next, total} = await get('types=device,site,invoice');
  assert.deepEqual(
    [changes.map(change => change.type), next, total],
    [['site', 'device'], null, 2],
  );
  const {code, message} = await get('place=1.constructor.');
  assert.equal(code, 400);
  assert.match(message, /place/);
});
