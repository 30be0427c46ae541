import {dueRefusals, toLocalDay} from 'domain/index';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';
import {selectForAll} from 'services/database/sql';
import {newId} from 'services/ids';
import {edit} from 'services/storage/edits';
import {joinNotes, listOpenVisits, readBookings} from './bookings';
import {listSuggested} from './dueSite';

// A device joins a visit by a new booking, never by an edit of a stored one:
// another phone may be changing or deleting that, and the device would be lost.

const toEdit = record => ({type: 'booking', record});

/** The edit that takes devices off a booking, and deletes one that has no other. */
function planRelease(booking, ids) {
  const deviceIds = difference(booking.deviceIds, ids);
  return deviceIds.length > 0
    ? toEdit({...booking, deviceIds})
    : {...toEdit(booking), deleted: true};
}

const planLeaving = ({bookings, awaitedIds}) =>
  bookings.map(booking => planRelease(booking, awaitedIds));

const readBookingsBySite = async (db, day) =>
  groupBy(await readBookings(db, 'bookedFor', [day]), 'siteId');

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

/** The booking waiting for these devices, whatever `events` they have had so far. */
function awaitDevices(booking, deviceIds, events) {
  const known = deviceIds
    .flatMap(id => events[id] ?? [])
    .filter(({day}) => day >= booking.bookedOn);
  return {
    ...booking,
    deviceIds: union(booking.deviceIds, deviceIds),
    knownIds: union(booking.knownIds, map(known, 'id')),
  };
}

/** A booking at each site of the `{id, siteId}` devices, with the time and notes of its visit on that day. */
export async function makeBookings(
  db,
  {devices, bookedFor, time, note, today},
) {
  const [events, onDay] = await Promise.all([
    readEvents(db, map(devices, 'id')),
    readBookingsBySite(db, bookedFor),
  ]);
  return map(groupBy(devices, 'siteId'), (atSite, siteId) => {
    const joined = onDay[siteId] ?? [];
    const booking = {
      id: newId(),
      siteId,
      bookedFor,
      bookedOn: today,
      time: time ?? joined[0]?.time,
      note: joinNotes([...joined, {note}]),
    };
    return awaitDevices(booking, map(atSite, 'id'), events);
  });
}

/** Books devices for a day; see `makeBookings`. They leave the visits that waited for them, and bring their note. */
export const bookVisits = (db, wanted) =>
  edit(db, async () => {
    const {devices, bookedFor, time, today} = wanted;
    if (devices.length === 0) {
      throw new Error(dueRefusals.noDevice);
    }
    const [bookings, onDay, visits] = await Promise.all([
      makeBookings(db, wanted),
      readBookingsBySite(db, bookedFor),
      listOpenVisits(db, 'id', map(devices, 'id'), today),
    ]);
    const retimed = time ? bookings.flatMap(it => onDay[it.siteId] ?? []) : [];
    const left = visits.filter(({booking}) => booking.bookedFor !== bookedFor);
    const noted = keyBy(
      left.filter(({booking}) => booking.note),
      'siteId',
    );
    return [
      ...left.flatMap(planLeaving),
      ...retimed.map(booking => toEdit({...booking, time})),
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
export const changeVisit = (db, visit, {deviceIds, today, ...fields}) =>
  edit(db, async () => {
    const {siteId, awaitedIds} = visit;
    const open = await readBookings(db, 'id', map(visit.bookings, 'id'));
    const heldIds = open.flatMap(booking => booking.deviceIds);
    const keptIds = intersection(deviceIds, awaitedIds, heldIds);
    const addedIds = difference(deviceIds, keptIds);
    const [onDay, events, left] = await Promise.all([
      readBookingsBySite(db, fields.bookedFor),
      readEvents(db, deviceIds),
      listOpenVisits(db, 'id', addedIds, today),
    ]);
    const {bookedFor: oldDay} = visit.booking;
    const keepsDay = fields.bookedFor === oldDay;
    const change = (booking, ids) =>
      awaitDevices({bookedOn: today, ...booking, ...fields}, ids, events);
    const planChange = booking =>
      planRelease(
        change(booking, intersection(booking.deviceIds, keptIds)),
        difference(keepsDay ? awaitedIds : booking.deviceIds, keptIds),
      );
    const added = change({id: newId(), siteId}, addedIds);
    return [
      ...left
        .filter(it => it.booking.bookedFor !== oldDay)
        .flatMap(planLeaving),
      ...unionBy(open, keepsDay ? onDay[siteId] : [], 'id').map(planChange),
      ...(addedIds.length > 0 ? [toEdit(added)] : []),
    ];
  });

export const cancelVisit = (db, {bookings, awaitedIds}) =>
  edit(db, async () =>
    planLeaving({
      bookings: await readBookings(db, 'id', map(bookings, 'id')),
      awaitedIds,
    }),
  );

/** The edits by which a device's open visits go to `device`: its replacement, or itself at another site. */
export async function planHandOver(db, fromId, {id, siteId}) {
  const visits = await listOpenVisits(
    db,
    'id',
    [fromId],
    toLocalDay(new Date()),
  );
  return visits.flatMap(visit => [
    ...planLeaving(visit),
    toEdit({...visit.booking, id: newId(), siteId, deviceIds: [id]}),
  ]);
}
