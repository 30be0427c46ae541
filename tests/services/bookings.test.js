import assert from 'node:assert/strict';
import {test} from 'node:test';
import {bookingFormSchemaOn} from 'domain/index';
import {cancelVisit, changeVisit} from 'services/records/due/bookingEdits';
import {
  countBookedOn,
  countBookings,
  listOpenVisits,
  listTodaysVisits,
} from 'services/records/due/bookings';
import {readDueSite} from 'services/records/due/dueSite';
import {readRound} from 'services/records/due/siteRound';
import {readOpenSkips} from 'services/records/due/skips';
import {upgradeDueRecords} from 'services/records/due/upgrade';
import {readListedDevice, saveDevice} from 'services/records/entry/devices';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {dueOn, FAILING, setUp, TODAY, TOMORROW} from '../support/dueAccount.js';
import {reportingOn, stopClock} from '../support/reporting.js';
import {aDevice} from '../support/samples.js';

stopClock();

const DUE = {device: dueOn('2027-01-10')};
const NONE = {booked: 0, missed: 0};

const replace = (db, {id, siteId}) =>
  saveDevice(db, aDevice({siteId, serial: 'new', replacesId: id}));

test('a booking shows on its day with its progress, and ends when all is tested', async () => {
  const {db, addDevice, record, rows, book, progress} = await setUp();
  const first = await addDevice('first', '2027-01-10');
  const second = await addDevice('second', '2027-01-20');
  await addDevice('in summer', '2027-07-01');
  await book(TOMORROW);
  assert.deepEqual(await rows('soon'), ['first ×2 booked']);
  assert.deepEqual(await rows('soon', {hideBooked: true}), []);
  assert.deepEqual(await rows('2027-07', {hideBooked: true}), ['in summer ×1']);
  assert.deepEqual(await progress(TODAY), []);
  assert.deepEqual(await progress(TOMORROW), [[0, 0, 2]]);
  assert.deepEqual(await countBookedOn(db, TOMORROW), {devices: 2, sites: 1});

  await record(first, {testDate: TOMORROW});
  assert.deepEqual(await progress(TOMORROW), [[1, 0, 1]]);
  await record(second, {testDate: TOMORROW, ...FAILING});
  assert.deepEqual(await progress(TOMORROW), [[2, 0, 0]]);
  assert.deepEqual(await countBookings(db, '2027-01-08'), NONE);
  assert.deepEqual(await rows('failed'), ['second ×1']);
});

test('a booking that passes with a device untested is missed, until it is tested or booked again', async () => {
  const {db, addDevice, record, rows, book} = await setUp();
  const first = await addDevice('first', '2027-01-10');
  const second = await addDevice('second', '2027-01-20');
  await book(TODAY);
  await record(first);
  const today = TOMORROW;
  assert.deepEqual(await rows('missed', {today}), ['second ×1 missed']);
  assert.deepEqual(await rows('soon', {today, hideBooked: true}), [
    'second ×1 missed',
  ]);
  await book('2027-01-15', {today});
  assert.deepEqual(await countBookings(db, today), {booked: 1, missed: 0});
  assert.deepEqual(await countBookings(db, '2027-01-16'), {
    booked: 0,
    missed: 1,
  });
  await record(second, {testDate: '2027-01-16'});
  assert.deepEqual(await countBookings(db, '2027-01-16'), NONE);
});

test('a visit holds when a due date moves, an old test is typed in or the device fails early', async () => {
  const {db, world, record, book, visits} = await setUp(DUE);
  await book('2027-01-20');
  await updateRecord(db, 'device', world.device.id, dueOn('2027-03-10'));
  assert.deepEqual(await visits(), ['2027-01-20 A4471']);
  await record(world.device, {testDate: '2026-01-10'});
  assert.deepEqual(await visits(), ['2027-01-20 A4471']);
  await record(world.device, FAILING);
  assert.deepEqual(await visits(), ['2027-01-20 A4471']);
  await record(world.device, {testDate: TOMORROW});
  assert.deepEqual(await visits(), []);
});

test('a kept visit stays kept when its failed device is replaced, or another is added', async () => {
  const {db, world, addDevice, record, book, progress} = await setUp(DUE);
  await book(TODAY);
  await record(world.device, FAILING);
  await replace(db, world.device);
  await addDevice('added', TOMORROW);
  assert.deepEqual(await progress(TODAY), [[1, 0, 0]]);
  assert.deepEqual(await countBookings(db, TOMORROW), NONE);
});

test('a replacement takes over the visit that the old device waited for', async () => {
  const {db, world, book, visits} = await setUp(DUE);
  await book(TOMORROW);
  await replace(db, world.device);
  assert.deepEqual(await visits(), [`${TOMORROW} new`]);
});

test('a visit is suggested for what is due within 30 days of its own day', async () => {
  const {addDevice, record, book, progress} = await setUp();
  const first = await addDevice('first', '2027-01-28');
  await addDevice('second', '2027-02-08');
  await book('2027-01-27');
  await record(first, {testDate: '2027-01-27'});
  assert.deepEqual(await progress('2027-01-27'), [[1, 0, 1]]);
});

test('a visit from June’s list leaves out March’s device, and one from no list has what is undated, or else due first', async () => {
  const {world, addDevice, record, book, visits} = await setUp();
  await addDevice('March', '2027-03-20');
  await addDevice('June', '2027-06-20');
  await book('2027-06-15', {list: '2027-06'});
  assert.deepEqual(await visits(), ['2027-06-15 June']);
  await book(TOMORROW, {list: null});
  assert.deepEqual(await visits(), [`${TOMORROW} A4471`, '2027-06-15 June']);
  await record(world.device, {testDate: TODAY});
  await book(TOMORROW, {list: null});
  assert.deepEqual(await visits(), [`${TOMORROW} March`, '2027-06-15 June']);
  await assert.rejects(book(TOMORROW), /Choose at least one device/);
});

test('a retest that is booked for today waits, even through a correction of the failure', async () => {
  const {db, world, book, progress} = await setUp(DUE);
  const {record} = reportingOn(db, world);
  await book(TODAY);
  const failed = await record({testDate: TODAY, ...FAILING});
  await book(TODAY, {list: 'failed'});
  assert.deepEqual(await progress(TODAY), [[0, 0, 1]]);
  await record({corrects: failed, repairs: 'Cleaned'});
  assert.deepEqual(await progress(TODAY), [[0, 0, 1]]);
  await record({testDate: TODAY});
  assert.deepEqual(await progress(TODAY), [[1, 0, 0]]);
});

test('“Couldn’t test” books its return beside the site’s other visit, makes no report and moves no date', async () => {
  const {db, world, addDevice, book, skip, visits} = await setUp(DUE);
  await addDevice('other', '2027-01-25');
  await book('2027-01-20');
  await skip(world.device, TOMORROW);
  assert.deepEqual(await visits(), [
    `${TOMORROW} A4471`,
    '2027-01-20 A4471,other',
  ]);
  assert.deepEqual(await readRecords(db, 'report'), []);
  assert.equal(
    (await readListedDevice(db, world.device.id)).nextDue,
    '2027-01-10',
  );
});

test('“Couldn’t test” ends a visit, unless the tester is to come back today', async () => {
  const {db, world, book, skip, rows, progress} = await setUp(DUE);
  await book(TODAY);
  await skip(world.device, TODAY);
  assert.deepEqual(await progress(TODAY), [[0, 0, 1]]);
  await skip(world.device);
  assert.deepEqual(await progress(TODAY), [[0, 1, 0]]);
  assert.deepEqual(await rows('soon', {hideBooked: true}), ['A4471 ×1']);
  assert.deepEqual(await countBookings(db, TOMORROW), NONE);
  await book(TODAY);
  assert.deepEqual(await progress(TODAY), [[0, 0, 1]]);
});

test('a device keeps its latest skip as a mark until it is tested', async () => {
  const {db, world, record, skip} = await setUp();
  const {site, device} = world;
  await skip(device);
  await skip(device, null, '2027-01-04');
  assert.equal((await readOpenSkips(db, site.id))[device.id].visitedOn, TODAY);
  await record(device);
  assert.deepEqual(await readOpenSkips(db, site.id), {});
});

test('a visit can be changed, moved with its note, and removed', async () => {
  const {db, world, addDevice, record, book, visits, progress} =
    await setUp(DUE);
  const other = await addDevice('other', '2027-01-25');
  const readOpen = async () =>
    (await listOpenVisits(db, 'siteId', [other.siteId], TODAY))[0];
  const change = async fields =>
    changeVisit(db, await readOpen(), {
      ...fields,
      deviceIds: [other.id],
      today: TODAY,
    });
  await book(TODAY, {note: 'Bring the key'});
  await record(world.device, FAILING);
  await change({bookedFor: TODAY, time: '15:00'});
  assert.deepEqual(await progress(TODAY), [[1, 0, 1]]);
  await change({bookedFor: TOMORROW});
  assert.deepEqual(await visits(), [`${TOMORROW} other`]);
  await book('2027-01-09', {list: 'booked'});
  assert.deepEqual(await visits(), ['2027-01-09 A4471,other']);
  assert.equal((await readOpen()).booking.note, 'Bring the key');
  await cancelVisit(db, await readOpen());
  assert.deepEqual(await readRecords(db, 'booking'), []);
});

test('booking refuses a past day, a time that is none, and no devices', () => {
  const schema = bookingFormSchemaOn(TODAY);
  const {error} = schema.safeParse({
    bookedFor: '2027-01-05',
    time: '25:00',
    deviceIds: [],
  });
  assert.deepEqual(
    error.issues.flatMap(issue => issue.path),
    ['bookedFor', 'time', 'deviceIds'],
  );
  assert.equal(
    schema.parse({bookedFor: TODAY, time: '930', deviceIds: null}).time,
    '09:30',
  );
});

test('the day goes by time, then town, street and house number, and a report leads along it', async () => {
  const {db, addSite, addDevice, record, rows, book} = await setUp();
  const route = [
    ['Ashby', '9 Bluebonnet Lane'],
    ['Ashby', 'Unit 300, 112 Bluebonnet Ln'],
    ['Ashby', '124 Bluebonnet Ln, Suite 2'],
    ['Ashby', '1/130 Bluebonnet Ln'],
    ['Ashby', '100 Sage St'],
    ['Barton', '80 9th Ave'],
    ['Barton', '2 10th Ave'],
  ];
  const devices = [];
  for (const [city, address] of route) {
    const site = await addSite({city, address});
    devices.push(await addDevice(address, TODAY, site));
    await addDevice('not booked', '2027-05-01', site);
  }
  const siteIds = devices.map(device => device.siteId);
  assert.deepEqual(
    await rows('soon'),
    devices.map(it => `${it.serial} ×1`),
  );

  await book(TODAY, {siteIds});
  await book(TODAY, {siteIds: siteIds.slice(-1), time: '08:30'});
  devices.unshift(devices.pop());
  assert.deepEqual(
    await rows('booked'),
    devices.map(it => `${it.serial} ×1 booked`),
  );
  assert.deepEqual(
    (await listTodaysVisits(db, TODAY)).map(({site}) => site.id),
    devices.map(device => device.siteId),
  );
  for (const [place, device] of devices.entries()) {
    const {nextDevice, nextVisit} = await readRound(
      db,
      await record(device),
      device,
      TODAY,
    );
    assert.deepEqual(
      [nextDevice, nextVisit?.site.id],
      [null, devices[place + 1]?.siteId],
    );
  }
});

test('a booking of 0.2.0 keeps its day and its devices, and its contact gets a round', async () => {
  const {db, world, addDevice, visits} = await setUp(DUE);
  const siteId = world.site.id;
  const other = await addDevice('other', '2027-01-20');
  await addDevice('in July', '2027-07-01');
  await saveRecord(db, 'booking', {
    id: siteId,
    siteId,
    bookedFor: TOMORROW,
    dueBy: '2027-02-05',
    contactedOn: TODAY,
    contactedBy: 'text',
  });
  await updateRecord(db, 'device', other.id, dueOn('2027-03-01'));
  assert.deepEqual(await visits(), [`${TOMORROW} A4471,other`]);

  assert.equal(await upgradeDueRecords(db), true);
  const {deviceIds} = await readRecord(db, 'booking', siteId);
  assert.deepEqual(deviceIds.sort(), [world.device.id, other.id].sort());
  const readWay = async list =>
    (await readDueSite(db, {siteId, list, today: TODAY})).contact?.way;
  assert.deepEqual(
    [await readWay('soon'), await readWay('2027-07')],
    ['text', undefined],
  );
  assert.equal(await upgradeDueRecords(db), false);
});

test('a replacement of 0.2.0 gets the old device’s fixed date', async () => {
  const {db, world, record} = await setUp({
    authority: {fixedDueDates: true},
    device: dueOn('2026-11-15'),
  });
  const device = aDevice({
    siteId: world.site.id,
    replacesId: world.device.id,
    enteredDue: {dueOn: '2027-01-04', enteredOn: '2027-01-04'},
  });
  await saveRecord(db, 'device', device);
  await record(device);
  await upgradeDueRecords(db);
  assert.equal((await readListedDevice(db, device.id)).nextDue, '2027-11-15');
});
