import assert from 'node:assert/strict';
import {mock, test} from 'node:test';
import {makeEnteredDue} from 'domain/index';
import {readListedDevice, saveDevice} from 'services/records/entry/devices';
import {updateRecord} from 'services/storage/edits';
import {
  listUnplannedAccounts,
  planAccount,
} from '../../server/reminders/planning.js';
import {importInto} from '../support/importedAccount.js';
import {FAILING, reportingOn, stopClock} from '../support/reporting.js';
import {aDevice} from '../support/samples.js';
import {twoPhones} from '../support/twoPhones.js';

stopClock();

const TODAY = '2027-01-06';
const HOUR_MS = 3600e3;

async function anHourFast(work) {
  const now = Date.now();
  mock.timers.setTime(now + HOUR_MS);
  await work();
  mock.timers.setTime(now);
}

test('two phones and the server agree on what came first', async t => {
  const {server, a, b, world, settle} = await twoPhones(t);
  const record = ({db}, device, typed) =>
    reportingOn(db, {...world, device}).record({testDate: TODAY, typed});

  async function add(serial, fields) {
    const device = aDevice({siteId: world.site.id, serial, ...fields});
    await saveDevice(a.db, device);
    await settle();
    return device;
  }

  async function assertDue({id}, nextDue, retestBy = null) {
    await settle();
    for (const {db} of [a, b]) {
      const shown = await readListedDevice(db, id);
      assert.deepEqual([shown.nextDue, shown.retestBy], [nextDue, retestBy]);
    }
    for (const account of await listUnplannedAccounts(server.db)) {
      await planAccount(server.db, account);
    }
    const planned = await server.db
      .selectFrom('reminders')
      .selectAll()
      .where('targetId', '=', id)
      .execute();
    assert.deepEqual(
      ['test', 'retest'].map(
        kind => planned.find(it => it.kind === kind)?.dueOn ?? null,
      ),
      [nextDue, retestBy],
    );
  }

  await t.test(
    'a pass made offline moves an old date that is imported later',
    async () => {
      const device = await add('IMPORTED');
      await record(b, device);
      mock.timers.tick(60_000);
      await importInto(a.db, [
        'Customer,Address,City,Type,Serial,Next due',
        'Harbor Laundry,14 Dock St,Eastport,RPZ,IMPORTED,2026-12-01',
      ]);
      assert.equal(
        (await readListedDevice(a.db, device.id)).nextDue,
        '2026-12-01',
      );
      await assertDue(device, '2028-01-06');
    },
  );

  await t.test(
    'a failure follows the pass of a phone that is an hour fast',
    async () => {
      const device = await add('FAST');
      await anHourFast(() => record(a, device));
      await settle();
      await record(b, device, FAILING);
      await assertDue(device, '2028-01-06', '2027-01-20');
    },
  );

  await t.test('so does an entered date', async () => {
    const device = await add('ENTERED');
    await anHourFast(() => record(a, device));
    await settle();
    await saveDevice(
      b.db,
      {...device, enteredDue: makeEnteredDue('2027-09-01')},
      device,
    );
    await assertDue(device, '2027-09-01');
  });

  await t.test(
    'a failed device’s replacement takes over its fixed date',
    async () => {
      await updateRecord(a.db, 'authority', world.authority.id, {
        fixedDueDates: true,
      });
      const old = await add('OLD', {enteredDue: makeEnteredDue('2026-06-01')});
      await record(a, old, FAILING);
      const device = await add('NEW', {replacesId: old.id});
      await assertDue(device, TODAY);
      await record(b, device);
      await assertDue(device, '2027-06-01');
    },
  );
});
