import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {readDevice} from 'services/records/entry/devices';
import {removeRecord} from 'services/records/entry/removal';
import {edit, saveRecord, updateRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {readSyncCounts} from 'services/storage/unsent';
import {pruneSyncData} from '../../server/sync/pruning.js';
import {listLiving} from '../support/importedAccount.js';
import {versionsOn} from '../support/phone.js';
import {aCustomer, aDevice, aReport, aSite} from '../support/samples.js';
import {
  NOTHING_WAITS,
  openWatchedPhone,
  twoPhones,
} from '../support/twoPhones.js';
import {withClockOff} from './clock.js';
import {inEitherOrder} from './eitherOrder.js';

const DAY = 24 * 3600_000;

async function removeBranch({db}, world) {
  for (const type of ['device', 'site', 'customer']) {
    await removeRecord(db, type, world[type].id);
  }
}

const syncInTurn = async phones => {
  for (const phone of phones) {
    await phone.sync();
  }
};

test('a limit, a filing and an import that were undone stay so when a spare phone syncs years later', async t => {
  const {server, a, b, world, settle} = await twoPhones(t);
  const report = aReport(world);
  const customer = aCustomer();
  const site = aSite({customerId: customer.id});
  const mistakes = Object.entries({
    passRule: {
      id: 'RPZ.cv1',
      deviceType: 'RPZ',
      field: 'cv1',
      minValue: 3,
      unit: 'psi',
    },
    filing: {id: report.id, reportId: report.id, filedOn: report.testDate},
    customer,
    site,
    device: aDevice({siteId: site.id}),
  }).map(([type, record]) => ({type, record}));
  await saveRecord(a.db, 'report', report);
  const right = listLiving(a.db);
  await edit(a.db, () => mistakes);
  await settle();
  await edit(a.db, () => mistakes.map(it => ({...it, deleted: true})));
  await a.sync();
  await pruneSyncData(server.db, Date.now() + 1000 * DAY);
  await syncInTurn([b, a, b]);
  assert.deepEqual([listLiving(a.db), listLiving(b.db)], [right, right]);
});

test('a deleted record’s details leave the server and the phones after 90 days, and its tombstone stays', async t => {
  const {server, tester, a, b, world, settle} = await twoPhones(t);
  await removeBranch(a, world);
  await settle();
  const fresh = await openWatchedPhone(server, tester.session, 'fresh');
  async function listKeptAfter(days) {
    await pruneSyncData(server.db, Date.now() + days * DAY);
    await syncInTurn([a, b, fresh]);
    const onServer = await server.db
      .selectFrom('records')
      .selectAll()
      .execute();
    return [onServer, ...[a, b, fresh].map(({db}) => versionsOn(db))].map(
      rows =>
        `${rows.length} ${/Harbor|Dock St|A4471/.test(JSON.stringify(rows))}`,
    );
  }
  assert.deepEqual(await listKeptAfter(89), Array(4).fill('6 true'));
  assert.deepEqual(await listKeptAfter(91), Array(4).fill('6 false'));
});

test('a report on a phone that was away brings back parents whose details were erased', async t => {
  const {server, a, b, world} = await twoPhones(t);
  await removeBranch(a, world);
  await a.sync();
  await saveRecord(b.db, 'report', aReport(world));
  await pruneSyncData(server.db, Date.now() + 400 * DAY);
  await syncInTurn([a, b, b, a]);
  const {nextDue, customer} = await readDevice(a.db, world.device.id);
  assert.deepEqual(
    [nextDue, customer, await readSyncCounts(b.db)],
    ['2027-11-02', world.customer, NOTHING_WAITS],
  );
});

inEitherOrder(
  'a device that an edit brings back has what was deleted with it, and no more',
  async ({a, b, world, settle}, t) => {
    const {site, device} = world;
    const [kept, mistaken] = ['Gate locked', 'Wrong site'].map(reason => ({
      id: randomUUID(),
      deviceId: device.id,
      visitedOn: '2026-11-02',
      reason,
    }));
    await edit(a.db, () => [
      ...[kept, mistaken].map(record => ({type: 'visit', record})),
      {
        type: 'booking',
        record: {
          id: site.id,
          siteId: site.id,
          bookedFor: '2027-02-01',
          deviceIds: [device.id],
        },
      },
    ]);
    await removeRecord(a.db, 'visit', mistaken.id);
    await syncInTurn([a, b]);
    await removeBranch(a, world);
    await withClockOff(t, 60_000, async () => {
      await updateRecord(b.db, 'device', device.id, {notes: 'Still here'});
      await settle();
    });
    assert.deepEqual(
      [
        (await readRecords(a.db, 'visit')).map(it => it.reason),
        (await readRecords(a.db, 'booking')).map(it => it.bookedFor),
      ],
      [['Gate locked'], ['2027-02-01']],
    );
  },
);

test('a report can be marked filed again after its first filing was erased', async t => {
  const {server, a, b, world, settle} = await twoPhones(t);
  const report = aReport(world);
  const {id, testDate: filedOn} = report;
  const filing = {id, reportId: id, filedOn};
  await saveRecord(a.db, 'report', report);
  await saveRecord(a.db, 'filing', filing);
  await removeRecord(a.db, 'filing', id);
  await settle();
  await pruneSyncData(server.db, Date.now() + 91 * DAY);
  await settle();
  await saveRecord(a.db, 'filing', {...filing, confirmation: 'C-2'});
  await settle();
  const [{confirmation}] = await readRecords(b.db, 'filing');
  assert.equal(confirmation, 'C-2');
});
