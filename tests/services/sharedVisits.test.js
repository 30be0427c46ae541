import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  bookVisits,
  cancelVisit,
  changeVisit,
} from 'services/records/due/bookingEdits';
import {listOpenVisits} from 'services/records/due/bookings';
import {countDue} from 'services/records/due/lists';
import {saveRecord} from 'services/storage/edits';
import {TODAY as today, TOMORROW} from '../support/dueAccount.js';
import {aDevice} from '../support/samples.js';
import {twoPhones} from '../support/twoPhones.js';

test('a device that joins a visit stays booked, whatever another phone does to the rest', async t => {
  const {a, b, world, settle} = await twoPhones(t);
  const siteId = world.site.id;
  const devices = [world.device, aDevice({siteId}), aDevice({siteId})];
  await saveRecord(a.db, 'device', devices[1]);
  await saveRecord(a.db, 'device', devices[2]);
  const ids = devices.map(it => it.id);
  const book = ({db}, n, bookedFor, note) =>
    bookVisits(db, {devices: [devices[n]], bookedFor, note, today});
  const list = ({db}) => listOpenVisits(db, 'siteId', [siteId], today);
  async function settleAndDescribe() {
    await settle();
    return (await list(b)).map(
      ({booking, awaitedIds}) =>
        `${booking.bookedFor} ${awaitedIds.map(id => ids.indexOf(id)).sort()}`,
    );
  }

  await book(a, 0, TOMORROW);
  await settle();
  await book(a, 1, TOMORROW);
  await book(b, 0, '2027-01-20');
  assert.deepEqual(await settleAndDescribe(), [
    `${TOMORROW} 1`,
    '2027-01-20 0',
  ]);

  const [visit] = await list(a);
  await changeVisit(a.db, visit, {
    bookedFor: TOMORROW,
    deviceIds: ids.slice(1),
    today,
  });
  await cancelVisit(b.db, visit);
  assert.deepEqual(await settleAndDescribe(), [
    `${TOMORROW} 2`,
    '2027-01-20 0',
  ]);

  // What both book for one day is one visit.
  await book(a, 0, TOMORROW, 'Dog');
  await book(b, 0, TOMORROW, 'Gate');
  assert.deepEqual(await settleAndDescribe(), [`${TOMORROW} 0,2`]);
  const [joined] = await list(b);
  assert.deepEqual(joined.booking.note.split('\n').sort(), ['Dog', 'Gate']);
  assert.deepEqual(await countDue(b.db, {list: 'booked', today}), {
    devices: 2,
    sites: 1,
  });
  await cancelVisit(b.db, joined);
  assert.deepEqual(await settleAndDescribe(), []);
});
