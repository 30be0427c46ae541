import assert from 'node:assert/strict';
import {test} from 'node:test';
import {plusDays} from 'domain/index';
import {noteContact} from 'services/records/due/contacts';
import {readDueSite} from 'services/records/due/dueSite';
import {
  readHome,
  readHomeCounts,
  readYearAhead,
} from 'services/records/due/home';
import {countDue, listDueSites} from 'services/records/due/lists';
import {readListedDevice, setArchived} from 'services/records/entry/devices';
import {edit, saveRecord, updateRecord} from 'services/storage/edits';
import {dueOn, FAILING, setUp, TODAY, TOMORROW} from '../support/dueAccount.js';
import {aDevice, aDraft, aSite} from '../support/samples.js';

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
    [1, 3, 2, 0],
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

test('Year ahead counts each device once', async () => {
  const {db, addDevice, rows} = await setUp();
  for (const day of ['2027-01-05', TODAY, '2028-01-31', '2028-02-01']) {
    await addDevice(day, day);
  }
  const {months, ...others} = await readYearAhead(db, TODAY);
  assert.deepEqual(others, {overdue: 1, later: 1, undated: 1});
  assert.deepEqual(
    months.filter(({count}) => count > 0),
    [
      {month: '2027-01', count: 1},
      {month: '2028-01', count: 1},
    ],
  );
  assert.deepEqual(await rows('later'), ['2028-02-01 ×1']);
});

test('a contact belongs to its round', async () => {
  const {db, world, addDevice, record} = await setUp({device: dueOn(TODAY)});
  await addDevice('in July', '2027-07-01');
  const filter = {siteId: world.site.id, today: TODAY, page: 0};
  const {wanted} = await readDueSite(db, {...filter, list: 'soon'});
  await noteContact(db, {devices: wanted, way: 'text', today: TODAY});
  await noteContact(db, {devices: wanted, way: 'letter', today: '2027-01-02'});
  async function assertShown(list, way) {
    const [row] = await listDueSites(db, {...filter, list});
    const site = await readDueSite(db, {...filter, list});
    assert.deepEqual([row.contact?.way, site.contact?.way], [way, way]);
  }
  await assertShown('soon', 'text');
  await assertShown('2027-07', undefined);
  await record(world.device);
  await assertShown('2028-01', undefined);
});

test('Home shows a licence from the lead days before it expires', async () => {
  const {db} = await setUp({tester: {licenceExpiry: plusDays(TODAY, 31)}});
  assert.equal((await readHome(db, TODAY)).licenceExpiry, null);
  assert.equal((await readHome(db, TOMORROW)).licenceExpiry, '2027-02-06');
});
