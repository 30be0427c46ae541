import {bookVisits} from 'services/records/due/bookingEdits';
import {listOpenVisits, listTodaysVisits} from 'services/records/due/bookings';
import {listSuggested} from 'services/records/due/dueSite';
import {listDueSites} from 'services/records/due/lists';
import {saveSkips} from 'services/records/due/skips';
import {saveRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {openPhoneDatabase, storeWorld} from './phone.js';
import {aDevice, aReport, aSite} from './samples.js';

export const TODAY = '2027-01-06';
export const TOMORROW = '2027-01-07';
export const FAILING = {typed: {cv1: '4'}};

export const dueOn = day => ({
  enteredDue: {dueOn: day, enteredOn: '2026-01-01'},
});

export async function setUp(fields) {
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

    /** Each row as its first serial, its count and its visit's state. */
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
      return page.map(({id, firstDue, count, visit}) => {
        const {serial} = JSON.parse(findFirst.get(id, firstDue));
        return `${serial} ×${count} ${visit?.state ?? ''}`.trim();
      });
    },

    /** Books the devices that the sheet suggests. */
    async book(
      bookedFor,
      {list = 'soon', siteIds = [world.site.id], today = TODAY, ...more} = {},
    ) {
      const devices = await listSuggested(db, {
        list,
        siteIds,
        today,
        day: bookedFor,
      });
      await bookVisits(db, {devices, bookedFor, today, ...more});
    },

    skip: ({id, siteId}, returnOn = null, visitedOn = TODAY) =>
      saveSkips(db, {
        siteId,
        deviceIds: [id],
        visitedOn,
        reason: 'No access',
        returnOn,
      }),

    /** A site's open visits, each as its day and its devices' serials. */
    async visits(today = TODAY, site = world.site) {
      const open = await listOpenVisits(db, 'siteId', [site.id], today);
      const devices = await readRecords(db, 'device');
      return open.map(({booking, awaitedIds}) => {
        const serials = devices
          .filter(it => awaitedIds.includes(it.id))
          .map(it => it.serial);
        return `${booking.bookedFor} ${serials.sort()}`;
      });
    },

    progress: async today =>
      (await listTodaysVisits(db, today)).map(it => [
        it.tested,
        it.skipped,
        it.remaining,
      ]),
  };
}
