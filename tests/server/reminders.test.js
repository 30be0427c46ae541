import assert from 'node:assert/strict';
import {test} from 'node:test';
import {digestNotifier} from '../../server/reminders/digest.js';
import {runReminderJob} from '../../server/reminders/job.js';
import {
  aChange,
  aDevice,
  aReport,
  aSite,
  aWorld,
  toChanges,
} from '../support/samples.js';
import {onBothDatabases, serveWithMail, until} from '../support/server.js';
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
  await tester.push(toChanges(world));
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
  let updatedAt = Date.now() + 1000;
  const change = (type, fields) =>
    tester.push([
      aChange(type, {...world[type], ...fields}, {updatedAt: ++updatedAt}),
    ]);
  const digests = () =>
    server.smtp.received.filter(mail =>
      /overdue|due today|coming up/.test(mail.subject),
    );
  const mailAt = instant =>
    runAt(instant, digestNotifier(server.context.mailer));
  return {server, tester, world, runAt, mailAt, change, digests};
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

  test('a reminder’s day is that of the tester’s time zone', async t => {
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

  test('new lead days repeat nothing', async t => {
    const {runAt, change} = await setUp(t, await fresh());
    assert.deepEqual(await runAt('2027-01-06'), [['test 2027-01-06']]);
    for (const [leadDays, day] of [
      [45, '2027-01-07'],
      [40, '2027-01-08'],
      [10, '2027-02-04'],
      [0, '2027-02-04'],
    ]) {
      await change('tester', {leadDays});
      assert.deepEqual(await runAt(day), []);
    }
    assert.deepEqual(await runAt('2027-02-05'), [['test 2027-02-05']]);
    await change('tester', {leadDays: 30});
    assert.deepEqual(await runAt('2027-02-06'), []);
  });

  test('a date that is moved on by the lead days has its own early reminder', async t => {
    const {runAt, change} = await setUp(t, await fresh());
    assert.equal((await runAt('2027-02-05')).flat().length, 1);
    await change('device', dueOn('2027-03-07'));
    assert.deepEqual(await runAt('2027-02-06'), [['test 2027-02-05']]);
  });

  test('a retest deadline follows the site’s authority and its days to repair', async t => {
    const {tester, world, runAt, change} = await setUp(t, await fresh());
    const failed = aReport(world, {testDate: '2027-01-04', typed: {cv1: '4'}});
    await tester.push([aChange('report', failed)]);
    assert.deepEqual(await runAt('2027-01-17'), []);
    await change('authority', {repairDays: 21});
    assert.deepEqual(await runAt('2027-01-24'), []);
    await change('site', {authorityId: null});
    assert.deepEqual(await runAt('2027-01-24'), [['retest 2027-01-18']]);
  });

  test('a licence has one reminder, the lead days before it expires', async t => {
    const {runAt, change} = await setUp(t, await fresh(), '2028-01-01');
    await change('tester', {licenceExpiry: '2027-03-01'});
    assert.deepEqual(
      [await runAt('2027-01-30'), await runAt('2027-03-01')],
      [[['licence 2027-01-30']], []],
    );
  });

  test('a digest says what is overdue, due today and coming, and whom to call', async t => {
    const {tester, world, mailAt, change, digests} = await setUp(
      t,
      await fresh(),
    );
    await change('customer', {contactName: 'Dana', phone: '555-0100'});
    const yard = aSite({
      customerId: world.customer.id,
      ...{label: 'North yard', address: '', city: '', postcode: ''},
      contactPhone: '555-0199',
    });
    const device = (serial, day) =>
      aChange('device', aDevice({siteId: yard.id, serial, ...dueOn(day)}));
    await tester.push([
      aChange('site', yard),
      device('B1', '2027-01-02'),
      device('B2', '2027-01-06'),
    ]);
    await mailAt('2027-01-06');
    const [{subject, text}] = digests();
    assert.match(subject, /1 overdue, 1 due today, 1 coming up$/);
    assert.deepEqual(text.split('\n\n').slice(0, -1), [
      'OVERDUE',
      'Harbor Laundry, North yard\nCall 555-0199\n- RPZ · B1, due 2 Jan 2027',
      'DUE TODAY',
      'Harbor Laundry, North yard\nCall 555-0199\n- RPZ · B2, due 6 Jan 2027',
      'COMING UP',
      'Harbor Laundry, 14 Dock St, Eastport 02138\nCall Dana on 555-0100\n- RPZ · A4471, due 5 Feb 2027',
    ]);
  });

  test('a digest names and counts a failed device once, though it is overdue too', async t => {
    const {mailAt, change, digests} = await setUp(t, await fresh());
    await change('device', {
      ...dueOn('2026-11-01'),
      importedTest: {testDate: '2026-11-14', result: 'fail'},
    });
    await mailAt('2027-01-06');
    await mailAt('2027-01-07');
    const [{subject, text}, ...later] = digests();
    assert.match(subject, /: 1 overdue$/);
    assert.deepEqual(text.match(/^- .*/gm), [
      '- RPZ · A4471 failed, retest by 28 Nov 2026',
    ]);
    assert.deepEqual(later, []);
  });

  test('a refused digest is tried less and less often, and goes once it can', async t => {
    const {server, tester, digests} = await setUp(t, await fresh());
    const notifier = digestNotifier(server.context.mailer);
    const quarterHours = [];
    async function runUntil(from, to) {
      for (let step = from; step < to; step++) {
        const now = new Date(Date.parse('2027-01-06') + step * 15 * 60_000);
        const {failures} = await runReminderJob({db: server.db, notifier, now});
        quarterHours.push(...failures.map(() => step));
      }
    }
    server.smtp.refusing.add(tester.account.email);
    await runUntil(0, 100);
    assert.deepEqual(quarterHours, [0, 2, 10, 42]);
    server.smtp.refusing.clear();
    await runUntil(137, 140);
    assert.equal(digests().length, 1);
  });

  test('a digest that the relay took before it hung up is not sent again', async t => {
    const {server, mailAt, digests} = await setUp(t, await fresh());
    server.smtp.fault = 'drop';
    await mailAt('2027-01-06');
    await mailAt('2027-01-08');
    assert.equal(digests().length, 1);
  });

  test('a tester whose digest hangs holds up no other', async t => {
    const {server} = await setUp(t, await fresh());
    const other = await server.signUp('other@firm.example');
    await other.push(
      toChanges(
        aWorld({tester: {id: other.account.id}, device: dueOn('2027-01-10')}),
      ),
    );
    let started = 0;
    const {testers} = await runReminderJob({
      db: server.db,
      now: new Date('2027-01-06'),
      notifier: {
        getStatus: async () => 'granted',
        schedule: () => ++started && until(() => started === 2),
      },
    });
    assert.equal(testers, 2);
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
      /^OVERDUE\n\nHarbor Laundry.*- RPZ · A4471, due 1 Jan 2020.*And 1151 more/s,
    );
  });

  test('the digest can be turned off, and comes at most once a day', async t => {
    const {mailAt, change, digests} = await setUp(t, await fresh());
    const countAfter = async day => {
      await mailAt(day);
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
