import {pageClause} from 'services/database/sql';
import {parseBooking} from './bookings';
import {
  AWAITED_DEVICES,
  AWAITED_IDS,
  getBookingRanges,
  getListCondition,
} from './conditions';
import {deviceSearch} from 'services/records/search/search';

/** Whether a list holds bookings, and so goes by their days. */
export const isBookingList = list => list === 'booked' || list === 'missed';

/** The FROM and WHERE for the devices that a list's filter leaves. */
async function fromDevices(db, {list, search = '', hideBooked, today}) {
  const match = await deviceSearch(db, search);
  const parts = [getListCondition(list, today), match];
  if (hideBooked) {
    parts.push({
      sql: `AND +id NOT IN (${AWAITED_IDS})`,
      params: getBookingRanges(today).booked,
    });
  }
  return {
    sql: `FROM devices ${match.index} WHERE ${parts.map(part => part.sql).join(' ')}`,
    params: parts.flatMap(part => part.params),
  };
}

/** How many `devices` and `sites` a due list has. */
export async function countDue(db, filter) {
  const {sql, params} = await fromDevices(db, filter);
  const [counts] = await db.select(
    `SELECT count(*) AS devices, count(DISTINCT siteId) AS sites ${sql}`,
    params,
  );
  return counts;
}

/** What sites are sorted by. One in `keptDates` keeps that place, whatever its date is now. */
function getSortKey({list, order, keptDates = {}}) {
  if (order === 'suburb') {
    return {sql: '(SELECT cityKey FROM sites WHERE id = siteId)', params: []};
  }
  if (isBookingList(list)) {
    return {
      sql: '(SELECT bookedFor FROM bookings WHERE id = devices.siteId)',
      params: [],
    };
  }
  const kept = Object.entries(keptDates);
  return {
    sql:
      kept.length > 0
        ? `CASE siteId ${kept.map(() => 'WHEN ? THEN ?').join(' ')} ELSE min(dueKey) END`
        : 'min(dueKey)',
    params: kept.flat(),
  };
}

function toRow({site, customer, booking, waits, ...row}, {order, today}) {
  const place = JSON.parse(site);
  return {
    ...row,
    site: place,
    customer: JSON.parse(customer),
    booking: parseBooking({body: booking, waits}, today),
    suburb: order === 'suburb' ? place.city : null,
  };
}

/**
 * A page of a due list, a row for each site: its `count` of devices on the list,
 * the dates of the one due first, and its `booking`. In suburb order it has a `suburb`.
 */
export async function listDueSites(db, {page, ...filter}) {
  const from = await fromDevices(db, filter);
  const sortKey = getSortKey(filter);
  // Beside min(), SQLite takes `id` from the row that has the least.
  const rows = await db.select(
    `SELECT s.id, s.body AS site, c.body AS customer, b.body AS booking, p.count, p.firstDue,
      f.nextDue, f.lastTestedOn, f.retestBy,
      EXISTS (SELECT 1 FROM ${AWAITED_DEVICES} AND d.id = f.id) AS waits
    FROM (SELECT siteId, id, min(dueKey) AS firstDue, count(*) AS count, ${sortKey.sql} AS sortKey
      ${from.sql} GROUP BY +siteId ORDER BY sortKey, siteId ${pageClause(page)}) p
    CROSS JOIN devices f ON f.id = p.id CROSS JOIN sites s ON s.id = p.siteId
    CROSS JOIN customers c ON c.id = s.customerId
    LEFT JOIN bookings b ON b.id = s.id AND b.deleted = 0 ORDER BY p.sortKey, p.siteId`,
    [...sortKey.params, ...from.params],
  );
  return rows.map(row => toRow(row, filter));
}
