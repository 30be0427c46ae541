import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {mock, test} from 'node:test';
import {getSendState, plusDays} from 'domain/index';
import map from 'lodash/map.js';
import {bookVisits} from 'services/records/due/bookingEdits';
import {countDue} from 'services/records/due/lists';
import {planNotices, queueNotices} from 'services/records/due/notices';
import {saveSkips} from 'services/records/due/skips';
import {moveSite} from 'services/records/entry/moves';
import {saveMerge} from 'services/records/merging/merge';
import {
  countNotices,
  listNotices,
  retryNotices,
} from 'services/records/sending/noticeSends';
import {
  cancelEmail,
  queueEmail,
  retryEmail,
} from 'services/records/sending/sending';
import {updateTester} from 'services/records/settings/tester';
import {edit, saveRecord, updateRecord} from 'services/storage/edits';
import {readSyncCounts} from 'services/storage/unsent';
import {countHoldUps} from 'services/sync/outbox';
import {deliverNext} from '../../server/mail/delivery.js';
import {dueOn, TODAY, TOMORROW} from '../support/dueAccount.js';
import {makeHouses, summarize} from '../support/notices.js';
import {randomFrom} from '../support/random.js';
import {aDevice, aReport, aSite} from '../support/samples.js';
import {CUSTOMER, to} from '../support/sending.js';
import {onBothDatabases, until} from '../support/server.js';
import {loseReplyOnce, NOTHING_WAITS, twoPhones} from '../support/twoPhones.js';

const DUE = '2027-02-03';
const LIST = {list: '2027-02', today: TODAY};

mock.timers.enable({apis: ['Date']});
const goTo = (day, time = '12:00') =>
  mock.timers.setTime(Date.parse(`${day}T${time}`));

const preview = ({db}, more) =>
  planNotices(db, {...LIST, told: false, ...more});
const notify = async (phone, more) =>
  queueNotices(phone.db, (await preview(phone, more)).email);
const countTold = async ({db}) =>
  (await countDue(db, {...LIST, told: true})).devices;
const listStates = async ({db}) =>
  (await listNotices(db, {page: 0})).map(it => getSendState(it)).sort();

async function setUp(t, count, settings) {
  goTo(TODAY);
  const phones = await twoPhones(t, {settings});
  const {a, server, settle} = phones;
  const edits = makeHouses(count, DUE);
  await edit(a.db, () => edits);
  await settle();
  const [customers, sites, devices] = ['customer', 'site', 'device'].map(type =>
    map(
      edits.filter(it => it.type === type),
      'record',
    ),
  );
  const isIdle = async () =>
    !(await server.db
      .selectFrom('mailQueue')
      .selectAll()
      .where('leasedUntil', '<', Date.now() + 3600_000)
      .executeTakeFirst());

  /** Syncs some phones at once, and resolves with the mails that this brought. */
  async function deliver(senders = [a]) {
    await Promise.all(senders.map(phone => phone.sync()));
    await until(isIdle);
    await settle();
    return server.smtp.received.splice(0);
  }
  const mailed = async senders =>
    (await deliver(senders)).map(summarize).sort();
  return {
    ...phones,
    smtp: server.smtp,
    customers,
    sites,
    devices,
    deliver,
    mailed,
  };
}

onBothDatabases('due notices', fresh => {
  test('two phones that queue overlapping notices tell of each device once', async t => {
    const {a, b, sites, mailed} = await setUp(t, 2, await fresh());
    await notify(a);
    await saveRecord(
      b.db,
      'device',
      aDevice({siteId: sites[0].id, serial: 'New', ...dueOn(DUE)}),
    );
    await notify(b);
    loseReplyOnce(a, '/notices');
    await assert.rejects(a.sync());
    assert.deepEqual(await mailed([a, b]), [
      'owner0@home.example: New',
      'owner0@home.example: S0',
      'owner1@home.example: S1',
    ]);
    assert.deepEqual(await listStates(b), ['dropped', 'sent', 'sent', 'sent']);
    assert.deepEqual(await readSyncCounts(b.db), NOTHING_WAITS);
    await notify(b);
    assert.deepEqual(await mailed([b]), []);
    await notify(a, {told: true});
    await notify(b, {told: true});
    assert.deepEqual(await mailed([a, b]), [
      'owner0@home.example: New,S0',
      'owner1@home.example: S1',
    ]);
  });

  test('what is over the day’s limit waits for the next day, and holds up no report', async t => {
    const {a, server, world, deliver} = await setUp(t, 3, {
      ...(await fresh()),
      MAIL_PER_DAY: '2',
    });
    await notify(a);
    assert.equal((await deliver()).length, 2);
    assert.deepEqual(await countHoldUps(a.db), [{holdUp: 'limit', count: 1}]);
    assert.equal(await countTold(a), 2);
    const report = aReport(world);
    await saveRecord(a.db, 'report', report);
    await queueEmail(a.db, report, to(CUSTOMER));
    assert.deepEqual(map(await deliver(), 'recipients'), [[CUSTOMER]]);
    assert.equal(await deliverNext(server.context), false);
    goTo(TOMORROW, '12:01');
    assert.equal(await deliverNext(server.context), true);
    assert.equal((await deliver()).length, 1);
    assert.equal(await countTold(a), 3);
  });
});

test('a recipient gets one email for all their sites, in the tester’s words, and sees no other customer', async t => {
  const {a, customers, deliver} = await setUp(t, 2);
  await updateRecord(a.db, 'customer', customers[1].id, {
    email: customers[0].email,
  });
  for (const [serial, contactEmail] of [
    ['Shop', null],
    ['Yard', 'yard@home.example'],
  ]) {
    const site = aSite({
      customerId: customers[0].id,
      address: `1 ${serial}\r\nBcc: x@y.example`,
      contactEmail,
    });
    await saveRecord(a.db, 'site', site);
    await saveRecord(
      a.db,
      'device',
      aDevice({siteId: site.id, serial, ...dueOn('2027-02-20')}),
    );
  }
  await updateTester(a.db, {
    locale: 'en-US',
    noticeOpening: '<b>{name}</b> $& {date}',
  });
  await notify(a);
  const mails = await deliver();
  assert.deepEqual(mails.map(summarize).sort(), [
    'owner0@home.example: S0,Shop',
    'owner0@home.example: S1',
    'yard@home.example: Yard',
  ]);
  const {subject, text, html, replyTo} = mails.find(it =>
    it.text.includes('S0'),
  );
  assert.deepEqual(
    [subject, html, replyTo.text],
    ['Backflow test due at 2 of your sites', false, 'tester@example.com'],
  );
  assert.match(
    text,
    /^<b>Owner 0<\/b> \$& Feb 3, 2027\n.*What day works for you\?.*reply “No notices”/s,
  );
});

test('what is tested, archived, booked, sold or opted out after the preview drops out, and is not told', async t => {
  const {a, b, world, customers, sites, devices, mailed} = await setUp(t, 10);
  await saveRecord(
    a.db,
    'device',
    aDevice({siteId: sites[0].id, serial: 'Left', ...dueOn(DUE)}),
  );
  const {email} = await preview(a);
  await saveRecord(
    b.db,
    'report',
    aReport({...world, device: devices[0]}, {testDate: TODAY}),
  );
  await updateRecord(b.db, 'device', devices[1].id, {archived: true});
  await bookVisits(b.db, {
    devices: [devices[2]],
    bookedFor: TOMORROW,
    today: TODAY,
  });
  await moveSite(b.db, sites[3].id, world.customer.id);
  const former = {since: TODAY, reason: 'Left'};
  await updateRecord(b.db, 'customer', customers[4].id, {former});
  await updateRecord(b.db, 'site', sites[5].id, {former});
  await updateRecord(b.db, 'customer', customers[6].id, {noNotices: true});
  await updateRecord(b.db, 'customer', customers[7].id, {
    email: 'new@home.example',
  });
  await saveMerge(b.db, {
    type: 'customer',
    keptId: world.customer.id,
    otherId: customers[8].id,
  });
  await edit(b.db, () => [{type: 'device', record: devices[9], deleted: true}]);
  await b.sync();
  await queueNotices(a.db, email);
  assert.deepEqual(await mailed(), [
    'new@home.example: S7',
    `${CUSTOMER}: S8`,
    'owner0@home.example: Left',
  ]);
  assert.equal(await countTold(b), 3);
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
});

test('a visit that is over for today does not stop a notice', async t => {
  const {a, devices, mailed} = await setUp(t, 1);
  await bookVisits(a.db, {devices, bookedFor: TODAY, today: TODAY});
  await saveSkips(a.db, {
    siteId: devices[0].siteId,
    deviceIds: [devices[0].id],
    visitedOn: TODAY,
    reason: 'No access',
    returnOn: null,
  });
  await notify(a);
  assert.deepEqual(await mailed(), ['owner0@home.example: S0']);
});

test('a failed notice has told nobody, and Retry goes to the corrected address', async t => {
  const {a, smtp, customers, mailed} = await setUp(t, 2);
  smtp.refusing.add(customers[0].email);
  await notify(a);
  await updateRecord(a.db, 'customer', customers[1].id, {email: null});
  assert.deepEqual([await mailed(), await countTold(a)], [[], 0]);
  assert.deepEqual(await listStates(a), ['failed', 'failed']);
  assert.match(
    map(await listNotices(a.db, {page: 0}), 'error')
      .sort()
      .join(),
    /no longer has an email address.*No such mailbox/,
  );
  await updateRecord(a.db, 'customer', customers[0].id, {
    email: 'right@home.example',
  });
  await retryNotices(a.db);
  assert.deepEqual(await mailed(), ['right@home.example: S0']);
  await updateRecord(a.db, 'customer', customers[1].id, {
    email: 'found@home.example',
  });
  await notify(a);
  assert.deepEqual(
    [await mailed(), await countTold(a)],
    [['found@home.example: S1'], 2],
  );
  assert.deepEqual(await readSyncCounts(a.db), NOTHING_WAITS);
});

test('one that may have arrived is not told, and goes again only when the tester says so', async t => {
  const {a, b, smtp, mailed} = await setUp(t, 1);
  smtp.fault = 'drop';
  await notify(a);
  await notify(b);
  assert.equal((await mailed([a, b])).length, 1);
  smtp.fault = null;
  await retryNotices(a.db);
  assert.deepEqual(
    [await listStates(a), await countTold(a)],
    [['dropped', 'mayHaveArrived'], 0],
  );
  await retryEmail(a.db, (await listNotices(a.db, {page: 0}))[0]);
  assert.deepEqual([(await mailed()).length, await countTold(b)], [1, 1]);
});

test('nothing goes until the tester sends it; queued offline, it is not offered again and can be cancelled', async t => {
  const {a, mailed} = await setUp(t, 2);
  await preview(a);
  assert.deepEqual(await mailed(), []);
  await notify(a);
  await notify(a);
  assert.deepEqual(await countNotices(a.db), {
    queued: 2,
    failed: 0,
  });
  for (const send of await listNotices(a.db, {page: 0})) {
    await cancelEmail(a.db, send);
  }
  assert.deepEqual([await mailed(), await countTold(a)], [[], 0]);
  assert.equal((await preview(a)).email.length, 2);
});

test('a notice cannot name another account’s device', async t => {
  const {server, customers, devices, deliver} = await setUp(t, 1);
  const other = await server.signUp('other@example.com', {verified: true});
  await until(() => server.smtp.received.pop());
  const notice = {
    customerId: customers[0].id,
    devices: [{id: devices[0].id, dueOn: DUE}],
  };
  const {code} = await other.post('/notices', {
    notices: [
      {
        id: randomUUID(),
        requestId: randomUUID(),
        recipients: ['other@example.com'],
        notice,
      },
    ],
  });
  assert.deepEqual([code, await deliver()], [200, []]);
  assert.equal((await other.post('/notices', {notices: []})).code, 400);
});

// The model is a card for each house: when it is due, and whether it was told.
for (
  let seed = 0;
  seed < Math.ceil(Number(process.env.SEEDS ?? 1) / 100);
  seed++
) {
  test(`three years of notices from two phones agree with a card index, seed ${seed}`, async t => {
    const {a, b, server, smtp, world, devices, mailed} = await setUp(t, 6);
    await server.db
      .updateTable('sessions')
      .set({issuedAt: Date.parse('2031-01-01')})
      .execute();
    const {chance} = randomFrom(`notices ${seed}`);
    const cards = devices.map((device, n) => ({
      device,
      due: DUE,
      address: `owner${n}@home.example`,
    }));
    let total = 0;
    for (let today = TODAY; today < '2030-01-06'; today = plusDays(today, 70)) {
      goTo(today);
      const filter = {list: plusDays(today, 200), today};
      const wanted = cards.filter(it => it.due <= filter.list && !it.told);
      await notify(a, filter);
      await notify(b, filter);
      smtp.refusing = new Set(
        map(
          cards.filter(() => chance(0.2)),
          'address',
        ),
      );
      const changed = cards.filter(it => it.due <= filter.list && chance(0.45));
      for (const card of changed) {
        if (chance(0.3)) {
          await bookVisits(a.db, {
            devices: [card.device],
            bookedFor: plusDays(today, 3),
            today,
          });
        } else {
          await saveRecord(
            a.db,
            'report',
            aReport({...world, device: card.device}, {testDate: today}),
          );
          Object.assign(card, {
            due: Number(today.slice(0, 4)) + 1 + today.slice(4),
            told: false,
          });
        }
      }
      await a.sync();
      const reached = wanted.filter(
        it => !changed.includes(it) && !smtp.refusing.has(it.address),
      );
      reached.forEach(it => (it.told = true));
      assert.deepEqual(
        await mailed([b]),
        reached.map(it => `${it.address}: ${it.device.serial}`),
        today,
      );
      assert.equal(
        (await countDue(b.db, {...filter, told: true})).devices,
        cards.filter(it => it.told).length,
        today,
      );
      total += reached.length;
    }
    assert.ok(total > cards.length);
  });
}
