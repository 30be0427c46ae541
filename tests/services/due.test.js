import assert from 'node:assert/strict';
import {test} from 'node:test';
import {plusDays} from 'domain/index';
import {
  bookVisit,
  listTodaysVisits,
  noteContact,
} from 'services/records/due/bookings';
import {readListedDevice, setArchived} from 'services/records/entry/devices';
import {
  readHome,
  readHomeCounts,
  readYearAhead,
} from 'services/records/due/home';
import {countDue, listDueSites} from 'services/records/due/lists';
import {listVisitDevices, readDueSite} from 'services/records/due/dueSite';
import {edit, saveRecord, updateRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {readOpenVisits, saveCouldNotTest} from 'services/records/due/visits';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {aDevice, aDraft, aReport, aSite} from '../support/samples.js';

const TODAY = '2027-01-06';
const TOMORROW = '2027-01-07';
const FAILING = {typed: {cv1: '4'}};

const dueOn = day => ({enteredDue: {dueOn: day, enteredOn: '2026-01-01'}});

async function setUp(fields) {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, fields);
  const add = type => async record => {
    await saveRecord(db, type, record);
    return record;
  };
  return {
    db,
    world,
    addSite: more =>
      add('site')(aSite({customerId: world.customer.id, ...more})),
    addDevice: (serial, day, site = world.site) =>
      add('device')(aDevice({siteId: site.id, serial, ...(day && dueOn(day))})),
    record: (device, more) =>
      add('report')(aReport({...world, device}, {testDate: TODAY, ...more})),

    /** Each row as its first serial, its count and its booking's state. */
    async rows(list, filter) {
      const page = await listDueSites(db, {
        list,
        today: TODAY,
        page: 0,
        ...filter,
      });
      const findFirst = db.sqlite
        .prepare(
          'SELECT body FROM devices WHERE siteId = ? AND dueKey = ? AND listed = 1',
        )
        .pluck();
      return page.map(({id, firstDue, count, booking}) => {
        const {serial} = JSON.parse(findFirst.get(id, firstDue));
        return `${serial} ×${count} ${booking?.state ?? ''}`.trim();
      });
    },

    /** Books a site as its screen does. */
    async book(bookedFor, {list = 'soon', siteId = world.site.id} = {}) {
      const {wanted} = await readDueSite(db, {list, siteId, today: TODAY});
      const dueKeys = wanted.map(device => device.dueKey);
      await bookVisit(db, {siteId, bookedFor, dueKeys, today: TODAY});
    },

    progress: async today =>
      (await listTodaysVisits(db, today)).map(it => [
        it.tested,
        it.skipped,
        it.remaining,
      ]),
  };
}

test('Home’s counts and the due lists agree, to the day', async () => {
  const {db, world, addSite, addDevice, record, rows} = await setUp({
    site: {city: 'Westfield'},
    gauge: {lastCalibrated: '2026-02-05'},
  });
  await addDevice('yesterday', '2027-01-05');
  await addDevice('day 30', '2027-02-05');
  await addDevice('today', TODAY);
  await addDevice('elsewhere', '2027-01-20', await addSite({city: 'Ashby'}));
  await addDevice('day 31', '2027-02-06');
  await addDevice('undated');
  await setArchived(db, (await addDevice('archived', TODAY)).id, true);
  await record(world.device, FAILING);
  await saveRecord(db, 'report', aDraft(world));

  assert.deepEqual(await readHomeCounts(db, TODAY), {
    soon: 4,
    overdue: 1,
    failed: 1,
    undated: 1,
    booked: 0,
    missed: 0,
    gauges: 1,
    toFile: 1,
    drafts: 1,
    empty: false,
  });
  assert.deepEqual(await countDue(db, {list: 'soon', today: TODAY}), {
    devices: 4,
    sites: 2,
  });
  assert.deepEqual(await rows('soon'), ['today ×3', 'elsewhere ×1']);
  assert.deepEqual(await rows('soon', {sort: {by: 'suburb'}}), [
    'elsewhere ×1',
    'today ×3',
  ]);
  assert.deepEqual(await rows('soon', {search: 'ashby'}), ['elsewhere ×1']);
  const lists = ['overdue', 'failed', 'undated', '2027-02', TODAY];
  assert.deepEqual((await Promise.all(lists.map(it => rows(it)))).flat(), [
    'yesterday ×1',
    'A4471 ×1',
    'undated ×1',
    'day 30 ×2',
    'yesterday ×2',
  ]);
  const {overdue, months} = await readYearAhead(db, TODAY);
  assert.deepEqual(
    [overdue, ...months.slice(0, 3).map(({count}) => count)],
    [1, 4, 2, 0],
  );
});

test('a suburb’s sites stay together, beside one whose name starts alike', async () => {
  const {addSite, addDevice, rows} = await setUp();
  for (const [city, address] of [
    ['North', 'Tower Rd'],
    ['North Ryde', '1 Oak St'],
    ['north', '9 Elm St'],
  ]) {
    await addDevice(address, TODAY, await addSite({city, address}));
  }
  assert.deepEqual(await rows('soon', {sort: {by: 'suburb'}}), [
    '9 Elm St ×1',
    'Tower Rd ×1',
    '1 Oak St ×1',
  ]);
});

test('a row has the dates of its first device, and a kept site stays in place', async () => {
  const {db, world, addSite, addDevice, record} = await setUp();
  await addDevice('elsewhere', '2027-01-10', await addSite());
  const first = await addDevice('first', TODAY);
  await addDevice('second', '2027-01-20');
  await addDevice('third', '2027-01-25');
  await record(first);
  const dates = async keptDates =>
    (
      await listDueSites(db, {list: 'soon', today: TODAY, page: 0, keptDates})
    ).map(row => row.nextDue);
  assert.deepEqual(await dates(), ['2027-01-10', '2027-01-20']);
  assert.deepEqual(await dates({[world.site.id]: TODAY}), [
    '2027-01-20',
    '2027-01-10',
  ]);
});

test('an authority’s rules, and a site’s authority, move its devices’ dates', async () => {
  const {db, world, record} = await setUp({device: dueOn('2027-01-12')});
  const dates = async () => {
    const {nextDue, retestBy} = await readListedDevice(db, world.device.id);
    return [nextDue, retestBy];
  };
  await record(world.device, FAILING);
  assert.deepEqual(await dates(), ['2028-01-06', '2027-01-20']);
  await updateRecord(db, 'authority', world.authority.id, {
    fixedDueDates: true,
    repairDays: 7,
  });
  assert.deepEqual(await dates(), ['2028-01-12', '2027-01-13']);
  await updateRecord(db, 'site', world.site.id, {authorityId: null});
  assert.deepEqual(await dates(), ['2028-01-06', '2027-01-20']);
});

test('every device of a large write gets the rules of the site that comes with it', async () => {
  const {db, world} = await setUp({authority: {repairDays: 7}});
  const site = aSite({
    customerId: world.customer.id,
    authorityId: world.authority.id,
  });
  const importedTest = {testDate: TODAY, result: 'fail'};
  await edit(db, () => [
    {type: 'site', record: site},
    ...Array.from({length: 450}, () => ({
      type: 'device',
      record: aDevice({siteId: site.id, importedTest}),
    })),
  ]);
  const {devices} = await countDue(db, {list: '2027-01-13', today: TODAY});
  assert.equal(devices, 450);
});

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

  await record(first, {testDate: TOMORROW});
  assert.deepEqual(await progress(TOMORROW), [[1, 0, 1]]);
  await record(second, {testDate: TOMORROW, ...FAILING});
  assert.deepEqual(await progress(TOMORROW), [[2, 0, 0]]);
  const later = await readHomeCounts(db, '2027-01-08');
  assert.deepEqual([later.booked, later.missed], [0, 0]);
  assert.deepEqual(await rows('failed'), ['second ×1']);
});

test('a booking that passes with a device untested is missed, until it is tested or booked again', async () => {
  const {db, addDevice, record, rows, book} = await setUp();
  const first = await addDevice('first', '2027-01-10');
  const second = await addDevice('second', '2027-01-20');
  await book(TODAY);
  await record(first);
  const missed = async () => (await readHomeCounts(db, TOMORROW)).missed;
  assert.equal(await missed(), 1);
  assert.deepEqual(await rows('missed', {today: TOMORROW}), [
    'second ×1 missed',
  ]);
  assert.deepEqual(await rows('soon', {today: TOMORROW, hideBooked: true}), [
    'second ×1 missed',
  ]);
  await book('2027-01-15');
  assert.equal(await missed(), 0);
  await book(TODAY);
  await record(second, {testDate: TOMORROW});
  assert.equal(await missed(), 0);
});

test('a visit booked from a later month, or for undated devices, is for those', async () => {
  const {addDevice, rows, book} = await setUp();
  await addDevice('in March', '2027-03-20');
  await book('2027-02-15', {list: '2027-03'});
  assert.deepEqual(await rows('booked'), ['in March ×1 booked']);
  await book('2027-02-15', {list: 'undated'});
  assert.deepEqual(await rows('booked'), ['in March ×2 booked']);
  await book(null);
  assert.deepEqual(await rows('booked'), []);
});

test('a contact is remembered beside the booking', async () => {
  const {db, world, book} = await setUp({device: dueOn(TODAY)});
  const siteId = world.site.id;
  await noteContact(db, {siteId, way: 'text', today: TODAY});
  await book(TOMORROW);
  const {booking} = await readDueSite(db, {list: 'soon', siteId, today: TODAY});
  assert.deepEqual(
    [booking.contactedBy, booking.contactedOn, booking.state],
    ['text', TODAY, 'booked'],
  );
});

test('“Couldn’t test” books the return, makes no report and moves no due date', async () => {
  const {db, world, addDevice, record, rows, book, progress} = await setUp({
    device: dueOn('2027-01-10'),
  });
  const siteId = world.site.id;
  const other = await addDevice('other', '2027-01-08');
  await book(TODAY);
  await saveCouldNotTest(db, {
    siteId,
    deviceIds: [world.device.id],
    visitedOn: TODAY,
    reason: 'No access',
    returnOn: '2027-01-13',
  });
  assert.deepEqual(await readRecords(db, 'report'), []);
  assert.equal(
    (await readListedDevice(db, world.device.id)).nextDue,
    '2027-01-10',
  );
  assert.deepEqual(await progress(TODAY), [[0, 1, 1]]);

  await record(other);
  assert.deepEqual(await progress(TODAY), [[1, 1, 0]]);
  assert.deepEqual(await progress('2027-01-13'), [[0, 0, 1]]);
  assert.deepEqual(await rows('booked'), ['A4471 ×1 booked']);
  const shown = await listVisitDevices(db, {
    list: 'booked',
    siteId,
    today: TODAY,
    page: 0,
  });
  assert.deepEqual(
    shown.map(device => device.serial),
    ['A4471', 'other'],
  );
});

test('a visit is not done while the tester is to come back the same day', async () => {
  const {db, world, progress} = await setUp({device: dueOn('2027-01-10')});
  const couldNotTest = returnOn =>
    saveCouldNotTest(db, {
      siteId: world.site.id,
      deviceIds: [world.device.id],
      visitedOn: TODAY,
      reason: 'No access',
      returnOn,
    });
  await couldNotTest(TODAY);
  assert.deepEqual(await progress(TODAY), [[0, 0, 1]]);
  await couldNotTest(null);
  assert.deepEqual(await progress(TODAY), [[0, 1, 0]]);
});

test('a device keeps its latest visit as a mark until it is tested', async () => {
  const {db, world, record} = await setUp();
  const {site, device} = world;
  for (const visitedOn of [TODAY, '2027-01-04']) {
    await saveCouldNotTest(db, {
      siteId: site.id,
      deviceIds: [device.id],
      visitedOn,
      reason: 'No access',
      returnOn: null,
    });
  }
  assert.equal((await readOpenVisits(db, site.id))[device.id].visitedOn, TODAY);
  await record(device);
  assert.deepEqual(await readOpenVisits(db, site.id), {});
});

test('Home shows a licence from the lead days before it expires', async () => {
  const {db} = await setUp({tester: {licenceExpiry: plusDays(TODAY, 31)}});
  assert.equal((await readHome(db, TODAY)).licenceExpiry, null);
  assert.equal((await readHome(db, TOMORROW)).licenceExpiry, '2027-02-06');
});
