import assert from 'node:assert/strict';
import {test} from 'node:test';
import {digestNotifier} from '../../server/reminders/digest.js';
import {runReminderJob} from '../../server/reminders/job.js';
import {
  aChange,
  aDevice,
  aReport,
  aWorld,
  changesOf,
} from '../support/samples.js';
import {onBothDatabases, serveWithMail} from '../support/server.js';
import {runCommand} from '../support/serverProcess.js';

const dueOn = day => ({enteredDue: {dueOn: day, enteredOn: '2026-01-01'}});

async function setUp(t, settings, due = '2027-02-05') {
  const server = await serveWithMail(t, settings);
  const tester = await server.signUp(undefined, {verified: true});
  const world = aWorld({
    tester: {id: tester.account.id},
    device: dueOn(due),
    gauge: {intervalMonths: 60},
  });
  await tester.push(changesOf(world));
  const calls = [];
  const recording = {
    getStatus: async () => 'granted',
    schedule: async ({reminders}) =>
      calls.push(reminders.map(it => `${it.kind} ${it.fireOn}`).sort()),
  };
  /** Runs the job at an instant, and gives what the notifier was handed. */
  async function runAt(instant, notifier = recording) {
    await runReminderJob({db: server.db, notifier, now: new Date(instant)});
    return calls.splice(0);
  }
  const change = (type, fields) =>
    tester.push([
      aChange(
        type,
        {...world[type], ...fields},
        {updatedAt: Date.now() + 1000},
      ),
    ]);
  const digests = () =>
    server.smtp.received.filter(mail => mail.subject.includes('coming due'));
  return {server, tester, world, runAt, change, digests};
}

onBothDatabases('the reminder job', fresh => {
  test('check 9: a device due in 30 days makes one call, and its reminder is marked sent', async t => {
    const {server, runAt} = await setUp(t, await fresh());
    assert.deepEqual(await runAt('2027-01-05'), []);
    assert.deepEqual(await runAt('2027-01-06'), [['test 2027-01-06']]);
    const sent = await server.db
      .selectFrom('reminders')
      .select('fireOn')
      .where('sent', '=', 1)
      .execute();
    assert.deepEqual(sent, [{fireOn: '2027-01-06'}]);
    assert.deepEqual(
      [
        await runAt('2027-01-06'),
        await runAt('2027-01-07'),
        await runAt('2027-02-05'),
      ],
      [[], [], [['test 2027-02-05']]],
    );
  });

  test('a reminder is marked sent only after the notifier took it, and catches up', async t => {
    const {runAt} = await setUp(t, await fresh());
    await runAt('2027-01-06', {
      getStatus: async () => 'granted',
      schedule: () => Promise.reject(new Error('down')),
    });
    assert.deepEqual(await runAt('2027-01-20'), [['test 2027-01-06']]);
  });

  test('it goes by the tester’s time zone', async t => {
    const {tester, runAt} = await setUp(t, await fresh());
    await tester.pull(0, {'x-time-zone': 'America/Los_Angeles'});
    await tester.pull(0, {'x-time-zone': 'Not/AZone'});
    assert.deepEqual(await runAt('2027-01-06T07:59Z'), []);
    assert.deepEqual(await runAt('2027-01-06T08:00Z'), [['test 2027-01-06']]);
  });

  test('a test, new lead days, archiving and recalibrating replace what is pending', async t => {
    const {tester, world, runAt, change} = await setUp(t, await fresh());
    await runAt('2027-01-01');
    await tester.push([aChange('report', aReport(world))]);
    await change('tester', {leadDays: 10});
    await change('gauge', {lastCalibrated: '2026-10-01', intervalMonths: 12});
    assert.deepEqual(await runAt('2027-10-23'), [
      ['gauge 2027-09-21', 'test 2027-10-23'],
    ]);
    await change('device', {archived: true});
    assert.deepEqual(await runAt('2027-11-02'), []);
  });

  test('1,200 overdue devices and three processes make one digest', async t => {
    const {server, tester, world, digests} = await setUp(
      t,
      await fresh(),
      '2020-01-01',
    );
    for (let batch = 0; batch < 3; batch++) {
      await tester.push(
        Array.from({length: 400}, () =>
          aChange(
            'device',
            aDevice({siteId: world.site.id, ...dueOn('2021-01-01')}),
          ),
        ),
      );
    }
    const runs = await Promise.all(
      [1, 2, 3].map(() => runCommand(['reminders'], server.env)),
    );
    assert.deepEqual(
      runs.map(run => run.code),
      [0, 0, 0],
    );
    assert.equal(digests().length, 1);
    assert.match(
      digests()[0].text,
      /^1 Jan 2020 \(overdue\): RPZ · A4471, Harbor Laundry, 14 Dock St.*And 1101 more/s,
    );
  });

  test('the digest can be turned off, and comes at most once a day', async t => {
    const {server, runAt, change, digests} = await setUp(t, await fresh());
    const countAfter = async day => {
      await runAt(day, digestNotifier(server.context.mailer));
      return digests().length;
    };
    await change('tester', {emailDigest: false});
    assert.equal(await countAfter('2027-01-06'), 0);
    await change('tester', {emailDigest: true});
    assert.equal(await countAfter('2027-01-06'), 1);
    await change('device', dueOn('2027-01-20'));
    assert.deepEqual(
      [await countAfter('2027-01-06'), await countAfter('2027-01-07')],
      [1, 2],
    );
  });
});
