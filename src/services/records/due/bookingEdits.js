import {dueRefusals, joinParts, toLocalDay} from 'domain/index';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import union from 'lodash/union';
import {selectForAll} from 'services/database/sql';
import {newId} from 'services/ids';
import {edit} from 'services/storage/edits';
import {listOpenVisits, readBookings} from './bookings';
import {listSuggested} from './dueSite';

const toEdit = record => ({type: 'booking', record});

/** The edit that takes devices off a booking, and deletes one that has no other. */
function planRelease(booking, ids) {
  const deviceIds = difference(booking.deviceIds, ids);
  return deviceIds.length > 0
    ? toEdit({...booking, deviceIds})
    : {...toEdit(booking), deleted: true};
}

/** By device id, the `{id, day}` of its tests and skips. */
async function readEvents(db, deviceIds) {
  const found = await Promise.all(
    [
      "SELECT id, deviceId, testDate AS day FROM reports WHERE deviceId IN (?) AND +status = 'complete'",
      'SELECT id, deviceId, visitedOn AS day FROM visits WHERE deviceId IN (?)',
    ].map(sql => selectForAll(db, sql, deviceIds)),
  );
  return groupBy(found.flat(), 'deviceId');
}

/** The booking waiting for these devices too, whatever `events` they have had so far. */
function addDevices(booking, deviceIds, events) {
  const known = deviceIds
    .flatMap(id => events[id] ?? [])
    .filter(({day}) => day >= booking.bookedOn);
  return {
    ...booking,
    deviceIds: union(booking.deviceIds, deviceIds),
    knownIds: union(booking.knownIds, map(known, 'id')),
  };
}

/** A booking at each site of the `{id, siteId}` devices. They join one that the site has on that day. */
export async function makeBookings(
  db,
  {devices, bookedFor, time, note, today},
) {
  const [events, onDay] = await Promise.all([
    readEvents(db, map(devices, 'id')),
    readBookings(db, 'bookedFor', [bookedFor]),
  ]);
  const bySite = keyBy(onDay, 'siteId');
  return map(groupBy(devices, 'siteId'), (atSite, siteId) => {
    const booking = {
      id: newId(),
      siteId,
      bookedFor,
      bookedOn: today,
      ...bySite[siteId],
      ...(time && {time}),
      note: joinParts(union([bySite[siteId]?.note, note]), '\n'),
    };
    return addDevices(booking, map(atSite, 'id'), events);
  });
}

/** Books devices for a day; see `makeBookings`. They leave the visits that waited for them, and bring their note. */
export const bookVisits = (db, wanted) =>
  edit(db, async () => {
    const {devices, today} = wanted;
    if (devices.length === 0) {
      throw new Error(dueRefusals.noDevice);
    }
    const [bookings, visits] = await Promise.all([
      makeBookings(db, wanted),
      listOpenVisits(db, 'id', map(devices, 'id'), today),
    ]);
    const made = keyBy(bookings, 'id');
    const left = visits.filter(({booking}) => !made[booking.id]);
    const noted = keyBy(
      left.filter(({booking}) => booking.note),
      'siteId',
    );
    return [
      ...left.map(({booking, awaitedIds}) => planRelease(booking, awaitedIds)),
      ...bookings.map(booking =>
        toEdit({
          ...booking,
          note: booking.note || noted[booking.siteId]?.booking.note,
        }),
      ),
    ];
  });

/** Books the devices that `listSuggested` gives for the `filter` on the visit's day. */
export async function bookSuggested(db, filter, visit) {
  const devices = await listSuggested(db, {...filter, day: visit.bookedFor});
  return bookVisits(db, {...visit, devices, today: filter.today});
}

/** Changes an open visit. While its day stays, so do the devices that are done. */
export const changeVisit = (
  db,
  {booking: {id}, awaitedIds},
  {deviceIds, today, ...fields},
) =>
  edit(db, async () => {
    const [[booking], events, visits] = await Promise.all([
      readBookings(db, 'id', [id]),
      readEvents(db, deviceIds),
      listOpenVisits(db, 'id', difference(deviceIds, awaitedIds), today),
    ]);
    const dropped =
      fields.bookedFor === booking.bookedFor ? awaitedIds : booking.deviceIds;
    const changed = {
      bookedOn: today,
      ...booking,
      ...fields,
      deviceIds: difference(booking.deviceIds, difference(dropped, deviceIds)),
    };
    return [
      ...visits
        .filter(other => other.booking.id !== id)
        .map(other => planRelease(other.booking, other.awaitedIds)),
      toEdit(addDevices(changed, deviceIds, events)),
    ];
  });

export const cancelVisit = (db, {booking, awaitedIds}) =>
  edit(db, async () =>
    (await readBookings(db, 'id', [booking.id])).map(stored =>
      planRelease(stored, awaitedIds),
    ),
  );

/** The edits by which a device's open visits go to `device`: its replacement, or itself at another site. */
export async function planHandOver(db, fromId, {id, siteId}) {
  const visits = await listOpenVisits(
    db,
    'id',
    [fromId],
    toLocalDay(new Date()),
  );
  return visits.flatMap(({booking}) => {
    const deviceIds = booking.deviceIds.map(each =>
      each === fromId ? id : each,
    );
    return booking.siteId === siteId
      ? [toEdit({...booking, deviceIds})]
      : [
          planRelease(booking, [fromId]),
          toEdit({...booking, id: newId(), siteId, deviceIds: [id]}),
        ];
  });
}
