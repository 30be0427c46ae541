import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import Database from 'better-sqlite3';
import {planNotifications} from 'domain/index';
import {readGroups} from 'services/reminders/targets';
import {getSqliteFile} from '../../server/database/sqlite.js';
import {runReminderJob} from '../../server/reminders/job.js';
import {openPhoneDatabase} from '../support/phone.js';
import {serve} from '../support/server.js';
import {newFolder} from '../support/serverProcess.js';

// In release 0.1.0's records, this device is due on 14 March and the gauge on 1 June.
const DEVICE = 'b30de0b2-735e-4d5a-9607-d54d9e6c14ff';
const GAUGE = 'a2d24621-22ca-409e-8c8e-1090e5a5e18a';

const readDump = (name, release = '0.1.0') =>
  readFileSync(
    new URL(`releases/${release}/${name}.sql`, import.meta.url),
    'utf8',
  );

/** What the upgraded server still gives about the two, after 0.1.0 had sent all up to a day. */
async function listOwedAfter(t, lastSentOn) {
  const DATA_DIR = newFolder();
  new Database(getSqliteFile({dataDir: DATA_DIR}))
    .exec(readDump('server'))
    .exec(
      // New lead days made 0.1.0 send an early reminder again, under another id.
      `INSERT INTO reminders SELECT accountId, 'test.' || targetId || '.2027-01-28', kind,
        targetId, dueOn, '2027-01-28', 0 FROM reminders WHERE fireOn = '2027-02-12';
      UPDATE reminders SET sent = 1 WHERE fireOn <= '${lastSentOn}'`,
    )
    .close();
  const {db} = await serve(t, {DATA_DIR});
  const owed = [];
  for (const day of ['2027-03-13', '2027-06-01']) {
    await runReminderJob({
      db,
      now: new Date(`${day}T12:00Z`),
      notifier: {
        getStatus: async () => 'granted',
        schedule: async ({reminders}) => owed.push(...reminders),
      },
    });
  }
  return owed
    .filter(({targetId}) => [DEVICE, GAUGE].includes(targetId))
    .map(({kind, fireOn}) => `${kind} ${fireOn}`)
    .sort();
}

test('the server’s upgrade repeats no reminder and loses none', async t => {
  assert.deepEqual(await listOwedAfter(t, '2027-01-01'), [
    'gauge 2027-05-02',
    'test 2027-02-12',
    'test 2027-03-14',
  ]);
  assert.deepEqual(await listOwedAfter(t, '2027-02-12'), [
    'gauge 2027-05-02',
    'test 2027-03-14',
  ]);
  assert.deepEqual(await listOwedAfter(t, '2027-05-02'), []);
});

test('a phone’s upgrade repeats no reminder, whatever the lead days become', async () => {
  const sqlite = new Database(':memory:').exec(readDump('phone')).exec(
    `INSERT INTO reminded VALUES
      ('${DEVICE}', '2027-03-14', '2027-02-12'), ('${GAUGE}', '2027-06-01', '2027-02-12')`,
  );
  const groups = await readGroups(await openPhoneDatabase(undefined, sqlite));
  const planned = planNotifications({
    groups: groups.filter(({firstId}) => [DEVICE, GAUGE].includes(firstId)),
    leadDays: 10,
    now: new Date(2027, 1, 13, 12),
  });
  assert.deepEqual(
    planned.map(({day}) => day),
    ['2027-03-14'],
  );
});

test('the dates that 0.2.0 worked out are worked out again, on the phone and the server', async t => {
  const WRONG = '2040-06-01';
  const sqlite = new Database(':memory:').exec(readDump('phone', '0.2.0'));
  const dates = sqlite.prepare(
    'SELECT nextDue, dueKey FROM devices ORDER BY id',
  );
  const right = dates.all();
  sqlite.exec(`UPDATE devices SET nextDue = '${WRONG}', dueKey = '${WRONG}'`);
  await openPhoneDatabase(undefined, sqlite);
  assert.deepEqual(dates.all(), right);

  const DATA_DIR = newFolder();
  new Database(getSqliteFile({dataDir: DATA_DIR}))
    .exec(readDump('server', '0.2.0'))
    .exec(
      `DELETE FROM reminders; UPDATE accounts SET plannedStamp = lastStamp;
      INSERT INTO reminders SELECT accountId, id, 'test', id, '${WRONG}', '${WRONG}', 0
        FROM records WHERE type = 'device'`,
    )
    .close();
  const {db} = await serve(t, {DATA_DIR});
  await runReminderJob({db, notifier: {getStatus: async () => 'denied'}});
  const planned = await db
    .selectFrom('reminders')
    .selectAll()
    .where('kind', '=', 'test')
    .execute();
  const days = planned.map(reminder => reminder.dueOn);
  assert.ok(days.includes('2027-12-30'));
  assert.ok(!days.includes(WRONG));
});
