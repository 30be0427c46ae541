import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readDevice} from 'services/records/entry/devices';
import {moveSite} from 'services/records/entry/moves';
import {removeRecord} from 'services/records/entry/removal';
import {listHistory} from 'services/records/reports/reports';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {readSyncCounts} from 'services/storage/unsent';
import {runReminderJob} from '../../server/reminders/job.js';
import {startNewEpoch} from '../../server/sync/epoch.js';
import {pruneSyncData} from '../../server/sync/pruning.js';
import {storeWorld, versionsOn} from '../support/phone.js';
import {aDevice, aDraft, aReport} from '../support/samples.js';
import {onBothDatabases} from '../support/server.js';
import {mergeWorlds, storeDuplicate} from '../support/duplicates.js';
import {
  NOTHING_WAITS,
  openWatchedPhone,
  twoPhones,
} from '../support/twoPhones.js';

const YEAR_MS = 365 * 24 * 3600 * 1000;

async function addReport({db}, world, fields) {
  const report = aReport(world, fields);
  await saveRecord(db, 'report', report);
  return report;
}

const listReportIds = async ({db}, {device}) =>
  (await listHistory(db, {deviceId: device.id})).map(it => it.id).sort();

async function checkMerges(t, settings) {
  const {server, tester, a, b, settle} = await twoPhones(t, {settings});

  /** A case with a customer and two duplicates of its own, which both phones hold. */
  const check = (name, run) =>
    t.test(name, async () => {
      const world = await storeWorld(a.db);
      const duplicates = [
        await storeDuplicate(a.db, world, {customer: {phone: '555 0101'}}),
        await storeDuplicate(a.db, world, {customer: {phone: '555 0102'}}),
      ];
      await settle();
      await run(world, ...duplicates);
      for (const {db} of [a, b]) {
        assert.deepEqual(await readSyncCounts(db), NOTHING_WAITS);
      }
    });

  const ORDERS = {
    'the merge arrives first': () => a.sync(),
    'the work arrives first': () => b.sync(),
    'the work arrives a year later': async () => {
      await a.sync();
      await pruneSyncData(server.db, Date.now() + YEAR_MS);
    },
  };
  for (const [order, arrive] of Object.entries(ORDERS)) {
    await check(
      `offline work ends up under the kept records when ${order}`,
      async (world, duplicate) => {
        await mergeWorlds(a.db, 'customer', world, duplicate);
        const report = await addReport(b, duplicate);
        const draft = aDraft(duplicate);
        const added = aDevice({siteId: duplicate.site.id, serial: 'B2'});
        await saveRecord(b.db, 'report', draft);
        await saveRecord(b.db, 'device', added);
        await updateRecord(b.db, 'customer', duplicate.customer.id, {
          otherPhone: '555 0177',
        });
        await updateRecord(b.db, 'device', duplicate.device.id, {
          notes: 'Flooded',
          archived: true,
        });
        await arrive();
        await settle();
        for (const phone of [a, b]) {
          const {nextDue, notes, archived, customer} = await readDevice(
            phone.db,
            world.device.id,
          );
          assert.deepEqual(
            [nextDue, notes, archived, customer.otherPhone],
            ['2027-11-02', 'Flooded', false, '555 0177'],
          );
          assert.deepEqual(
            await listReportIds(phone, world),
            [report.id, draft.id].sort(),
          );
          assert.deepEqual(
            await readRecord(phone.db, 'report', report.id),
            report,
          );
          assert.equal(
            (await readDevice(phone.db, added.id)).siteId,
            world.site.id,
          );
          assert.equal(await readDevice(phone.db, duplicate.device.id), null);
        }
      },
    );
  }

  await check(
    'opposite merges agree on the one that arrived first',
    async (world, duplicate) => {
      const reports = [
        await addReport(a, duplicate),
        await addReport(b, world),
      ];
      await mergeWorlds(a.db, 'customer', world, duplicate);
      await mergeWorlds(b.db, 'customer', duplicate, world);
      await settle();
      const {customer} = await readDevice(b.db, world.device.id);
      assert.deepEqual(
        [customer.id, customer.phone, customer.email],
        [world.customer.id, '555 0101', world.customer.email],
      );
      assert.deepEqual(
        [customer.name, ...customer.aliases],
        ['Harbor Laundry', 'Laundry, Harbor'],
      );
      assert.deepEqual(
        await listReportIds(b, world),
        reports.map(it => it.id).sort(),
      );
    },
  );

  await check(
    'one record merged into two makes the three one',
    async (world, duplicate, third) => {
      const reports = [
        await addReport(a, duplicate),
        await addReport(b, third),
      ];
      await mergeWorlds(a.db, 'customer', world, duplicate);
      await mergeWorlds(b.db, 'customer', third, duplicate);
      await settle();
      const {customer} = await readDevice(b.db, world.device.id);
      assert.deepEqual(
        [customer.phone, customer.otherPhone],
        ['555 0101', '555 0102'],
      );
      assert.deepEqual(
        await listReportIds(b, world),
        reports.map(it => it.id).sort(),
      );
    },
  );

  await check(
    'a chain through records that the server never had reaches a new phone whole',
    async (world, duplicate) => {
      const unsent = await storeDuplicate(a.db, world);
      const reports = [
        await addReport(b, duplicate),
        await addReport(a, unsent),
      ];
      await mergeWorlds(a.db, 'customer', unsent, duplicate);
      await mergeWorlds(a.db, 'customer', world, unsent);
      await settle();
      const fresh = await openWatchedPhone(server, tester.session, 'c');
      await fresh.sync();
      assert.deepEqual(versionsOn(fresh.db), versionsOn(a.db));
      assert.deepEqual(
        await listReportIds(fresh, world),
        reports.map(it => it.id).sort(),
      );
    },
  );

  await check(
    'two merges into one record, and an edit of it, keep all that each added',
    async (world, duplicate, third) => {
      await mergeWorlds(a.db, 'customer', world, duplicate);
      await mergeWorlds(b.db, 'customer', world, third);
      await updateRecord(b.db, 'customer', world.customer.id, {notes: 'Dog'});
      await settle();
      const {phone, otherPhone, notes} = await readRecord(
        a.db,
        'customer',
        world.customer.id,
      );
      assert.deepEqual([phone, otherPhone, notes].sort(), [
        '555 0101',
        '555 0102',
        'Dog',
      ]);
    },
  );

  await check(
    'notes that the server joins are kept whole, however long',
    async (world, duplicate) => {
      const fields = Object.entries({
        customer: 'notes',
        site: 'accessNotes',
        device: 'notes',
      });
      const [first, second] = ['a', 'b'].map(letter => letter.repeat(2000));
      for (const [type, field] of fields) {
        await updateRecord(a.db, type, world[type].id, {[field]: first});
        await updateRecord(b.db, type, duplicate[type].id, {[field]: second});
      }
      await mergeWorlds(a.db, 'customer', world, duplicate);
      await settle();
      await updateRecord(b.db, 'device', world.device.id, {meterNo: 'M7'});
      await settle();
      for (const [type, field] of fields) {
        const kept = await readRecord(a.db, type, world[type].id);
        assert.equal(kept[field], `${first}\n${second}`);
      }
    },
  );

  await check(
    'a later merge does not undo another phone’s sale',
    async (world, duplicate, third) => {
      await moveSite(b.db, duplicate.site.id, third.customer.id);
      await mergeWorlds(a.db, 'customer', world, duplicate, {
        [duplicate.site.id]: {apart: true},
      });
      await settle();
      assert.equal(
        (await readDevice(a.db, duplicate.device.id)).customer.id,
        third.customer.id,
      );
    },
  );

  await check(
    'a duplicate that another phone deleted comes back if the real one is merged into it',
    async (world, duplicate) => {
      const report = await addReport(a, world);
      await settle();
      await mergeWorlds(a.db, 'device', duplicate, world);
      await removeRecord(b.db, 'device', duplicate.device.id);
      await b.sync();
      await settle();
      assert.equal(
        (await readDevice(b.db, duplicate.device.id)).nextDue,
        '2027-11-02',
      );
      assert.deepEqual(await listReportIds(b, duplicate), [report.id]);
    },
  );

  await check(
    'the server stops and resumes the reminders of a former customer or site',
    async world => {
      await addReport(a, world);
      async function countReminders(type, former) {
        await updateRecord(a.db, type, world[type].id, {former});
        await settle();
        await runReminderJob({
          db: server.db,
          now: new Date(),
          notifier: {getStatus: async () => 'denied'},
        });
        const rows = await server.db
          .selectFrom('reminders')
          .select('id')
          .where('targetId', '=', world.device.id)
          .execute();
        return rows.length;
      }
      for (const type of ['customer', 'site']) {
        assert.equal(await countReminders(type, null), 2);
        assert.equal(
          await countReminders(type, {since: '2027-01-06', reason: 'Sold'}),
          0,
        );
        assert.equal(await countReminders(type, null), 2);
      }
    },
  );

  await check(
    'a server that lost everything takes all these merges back',
    async (world, duplicate) => {
      const report = await addReport(a, duplicate);
      await mergeWorlds(a.db, 'customer', world, duplicate);
      await settle();
      const devices = await readRecords(a.db, 'device', 'ORDER BY id');
      await server.db.deleteFrom('records').execute();
      await server.db.deleteFrom('lostVersions').execute();
      await startNewEpoch(server.db);
      await settle();
      const fresh = await openWatchedPhone(server, tester.session, 'd');
      await fresh.sync();
      assert.deepEqual(
        await readRecords(fresh.db, 'device', 'ORDER BY id'),
        devices,
      );
      assert.deepEqual(await listReportIds(fresh, world), [report.id]);
    },
  );
}

onBothDatabases('merges', fresh =>
  test('between two phones', async t => checkMerges(t, await fresh())),
);
