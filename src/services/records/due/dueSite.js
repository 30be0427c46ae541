import {DUE_SOON_DAYS, plusDays} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {readBooking} from './bookings';
import {DUE_ORDER, readListed} from 'services/records/entry/devices';
import {AWAITED_IDS, getBookingRanges, getListCondition} from './conditions';
import {readPlace} from 'services/records/entry/sites';
import {readTester} from 'services/records/settings/tester';

/** A message to a customer names this many devices at most. */
const MAX_NAMED = 10;

/** A visit is for the site's devices that are on the list, due soon, or booked already. */
function getWanted({siteId, list, today}) {
  const onList = getListCondition(list, today);
  const {missed, booked} = getBookingRanges(today);
  return {
    sql: `((${onList.sql}) OR dueKey <= ? OR id IN (${AWAITED_IDS} AND b.id = ?))`,
    params: [
      ...onList.params,
      plusDays(today, DUE_SOON_DAYS),
      missed[0],
      booked[1],
      siteId,
    ],
  };
}

const AT_SITE =
  'FROM devices d INDEXED BY devices_site WHERE siteId = ? AND listed = 1';

/** A page of the devices that a visit is for, and then those tested today. */
export function listVisitDevices(db, {page, ...filter}) {
  const wanted = getWanted(filter);
  return readListed(
    db,
    `SELECT id, lastTestedOn IS ? AS done ${AT_SITE} AND (done OR ${wanted.sql})
    ORDER BY done, ${DUE_ORDER} ${pageClause(page)}`,
    [filter.today, filter.siteId, ...wanted.params],
    `p.done, ${DUE_ORDER}`,
  );
}

/**
 * A site as a due list opens it, or null: its place, its `booking`, the `wanted`
 * devices in brief, and the first of them, which a message has `named`, in full.
 */
export async function readDueSite(db, filter) {
  const {siteId} = filter;
  const {sql, params} = getWanted(filter);
  const from = `${AT_SITE} AND ${sql} ORDER BY ${DUE_ORDER}`;
  const [place, booking, tester, wanted, named] = await Promise.all([
    readPlace(db, siteId),
    readBooking(db, siteId, filter.today),
    readTester(db),
    db.select(`SELECT id, dueKey, lastTestedOn ${from}`, [siteId, ...params]),
    readListed(db, `SELECT id ${from} LIMIT ${MAX_NAMED}`, [siteId, ...params]),
  ]);
  return place && {...place, tester, booking, wanted, named};
}
