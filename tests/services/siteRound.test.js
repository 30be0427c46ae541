import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {isDoneInRound} from 'domain/index';
import map from 'lodash/map.js';
import {saveRecord} from 'services/storage/edits';
import {
  listDevicesByLocation,
  readSiteProgress,
} from 'services/records/due/siteRound';
import {openPhoneDatabase, storeWorld} from '../support/phone.js';
import {reportingOn, stopClock} from '../support/reporting.js';
import {aDevice} from '../support/samples.js';

stopClock();

const TODAY = '2027-01-06';

/** A site with a device at each location, and an archived one. */
async function setUp(locations) {
  const db = await openPhoneDatabase();
  const world = await storeWorld(db, {
    device: {locationDesc: 'Attic', archived: true},
  });
  const siteId = world.site.id;
  const at = {};
  for (const locationDesc of locations) {
    const device = aDevice({siteId, locationDesc});
    await saveRecord(db, 'device', device);
    at[locationDesc] = {device, ...reportingOn(db, {...world, device})};
  }
  async function testAt(location, testDate = TODAY) {
    const {record, view} = at[location];
    return (await view(await record({testDate}))).round;
  }
  const nextAfter = async location =>
    (await testAt(location)).nextDevice?.locationDesc;
  return {db, siteId, at, testAt, nextAfter};
}

test('a site’s devices go by location, with numbers in their order and archived ones last', async () => {
  const {db, siteId} = await setUp([
    'Room 10',
    '',
    'room 2',
    'Éast pit',
    'Room',
  ]);
  assert.deepEqual(
    map(await listDevicesByLocation(db, {siteId, page: 0}), 'locationDesc'),
    ['Éast pit', 'Room', 'room 2', 'Room 10', '', 'Attic'],
  );
});

test('the next device is the one after this, and then those that were passed over', async () => {
  const {nextAfter} = await setUp(['A', 'B', 'C']);
  assert.deepEqual(
    [await nextAfter('B'), await nextAfter('C'), await nextAfter('A')],
    ['C', 'A', undefined],
  );
});

test('a device that is far from due comes last, and one that could not be tested today not at all', async () => {
  const {db, at, testAt, nextAfter} = await setUp(['A', 'B', 'C', 'D']);
  await testAt('B', '2026-10-01');
  await saveRecord(db, 'visit', {
    id: randomUUID(),
    deviceId: at.C.device.id,
    visitedOn: TODAY,
    reason: 'No access',
  });
  assert.deepEqual(
    [await nextAfter('A'), await nextAfter('D'), await nextAfter('B')],
    ['D', 'B', undefined],
  );
});

test('a device is done for 30 days after its test, unless that is withdrawn', async () => {
  const {db, siteId, at, testAt} = await setUp(['A', 'B', 'C', 'D']);
  await testAt('A', '2026-12-06');
  await testAt('B', '2026-12-07');
  await testAt('C');
  await at.D.withdraw(await at.D.record({testDate: TODAY}));
  assert.deepEqual(await readSiteProgress(db, siteId, TODAY), {
    done: 2,
    total: 4,
  });
});

test('a device that failed on an earlier day is not done, and comes up for its retest', async () => {
  const {db, siteId, at, testAt} = await setUp(['A', 'B', 'C']);
  await at.B.record({testDate: TODAY, typed: {cv1: '4'}});
  await at.C.record({testDate: '2026-12-28', typed: {cv1: '4'}});
  const {done, nextDevice} = await testAt('A');
  assert.deepEqual([done, nextDevice.locationDesc], [2, 'C']);
  const listed = await listDevicesByLocation(db, {siteId, page: 0});
  assert.deepEqual(
    map(
      listed.filter(it => isDoneInRound(it, TODAY)),
      'locationDesc',
    ),
    ['A', 'B'],
  );
});

test('a correction, and a report from another day, lead to no next device', async () => {
  const {at} = await setUp(['A', 'B']);
  const {record, view} = at.A;
  const report = await record({testDate: TODAY});
  assert.equal((await view(report, '2027-01-07')).round, null);
  assert.equal((await view(await record({corrects: report}))).round, null);
});
