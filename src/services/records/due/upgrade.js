import {plusDays, RECORD_TYPES, toLocalDay} from 'domain/index';
import min from 'lodash/min';
import {metaStatements, readMeta} from 'services/database/meta';
import {edit} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';
import {readBookings} from './bookings';
import {getBookingRanges} from './conditions';
import {planContacts, selectLastContact} from './contacts';
import {readInheritedDue} from './enteredDue';

const DONE = 'dueFactsStored';

/** A contact of 0.2.0 is taken to be about the devices that were due within this many days. */
const CONTACT_REACH_DAYS = 90;

async function planContact(db, {siteId, contactedOn, contactedBy}) {
  const devices = await db.select(
    `SELECT id, dueKey FROM devices d INDEXED BY devices_site WHERE siteId = ? AND listed = 1
    AND ifnull(lastTestedOn, '') < ? AND (dueKey <= ? OR dueKey = '${NO_DUE_DATE}')
    AND NOT EXISTS (${selectLastContact('d')})`,
    [siteId, contactedOn, plusDays(contactedOn, CONTACT_REACH_DAYS)],
  );
  return planContacts({
    devices,
    way: contactedBy ?? 'call',
    today: contactedOn,
  });
}

async function planBookings(db, today) {
  const rows = await db.select(
    'SELECT id FROM bookings WHERE bookedOn IS NULL AND deleted = 0',
  );
  const [since] = getBookingRanges(today).missed;
  const edits = [];
  for (const booking of await readBookings(
    db,
    'id',
    rows.map(row => row.id),
  )) {
    if (booking.bookedFor >= since) {
      const bookedOn = min([today, booking.bookedFor]);
      edits.push({type: 'booking', record: {...booking, bookedOn}});
    }
    if (booking.contactedOn) {
      edits.push(...(await planContact(db, booking)));
    }
  }
  return edits;
}

/** 0.2.0 made a replacement due on the day that it was entered, and kept no more. */
const lacksInheritedDue = ({enteredDue: due}) =>
  due &&
  !due.knownTestIds &&
  !due.inheritedDueOn &&
  due.dueOn === due.enteredOn;

async function planReplacements(db) {
  const devices = await readRecords(db, 'device', "AND replacesId > ''");
  const edits = [];
  for (const device of devices.filter(lacksInheritedDue)) {
    const old = await readRecord(db, 'device', device.replacesId);
    const inheritedDueOn = old && (await readInheritedDue(db, old));
    if (inheritedDueOn) {
      const enteredDue = {...device.enteredDue, inheritedDueOn};
      edits.push({type: 'device', record: {...device, enteredDue}});
    }
  }
  return edits;
}

/** A record that an edit would refuse is left as it is, since it must not stop sync. */
const isStorable = ({type, record}) =>
  RECORD_TYPES[type].schema.safeParse(record).success;

/**
 * Stores, once, what 0.2.0 left to be inferred: a booking's devices, a contact's round and a
 * replacement's fixed date. It belongs right after a pull, or an edit of a stale
 * record could undo another phone's. Resolves with whether it wrote anything.
 */
export async function upgradeDueRecords(db) {
  if (await readMeta(db, DONE)) {
    return false;
  }
  const written = await edit(db, async () =>
    [
      ...(await planBookings(db, toLocalDay(new Date()))),
      ...(await planReplacements(db)),
    ].filter(isStorable),
  );
  await db.exclusively(() =>
    db.batch(metaStatements(DONE, true), {unseen: true}),
  );
  return written.length > 0;
}
