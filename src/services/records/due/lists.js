import {pageClause} from 'services/database/sql';
import {getDirection} from 'services/database/sorting';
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

/** The id of every site on a due list. */
export async function listDueSiteIds(db, filter) {
  const {sql, params} = await fromDevices(db, filter);
  const rows = await db.select(`SELECT DISTINCT +siteId AS id ${sql}`, params);
  return rows.map(row => row.id);
}

/** The `sort` that a list opens in. */
export const getDateSort = list => ({
  by: isBookingList(list) ? 'visit' : 'due',
});

const SORT_KEYS = {
  customer: `(SELECT c.sortKey FROM sites s CROSS JOIN customers c ON c.id = s.customerId
    WHERE s.id = siteId)`,
  site: '(SELECT sortKey FROM sites WHERE id = siteId)',
  suburb: '(SELECT cityKey FROM sites WHERE id = siteId)',
  devices: 'count(*)',
  // Any letter sorts after every day.
  visit:
    "coalesce((SELECT bookedFor FROM bookings WHERE id = devices.siteId), 'none')",
};

/** What sites are sorted by. By due date, one in `keptDates` keeps that place, whatever its date is now. */
function getSortKey(sort, keptDates = {}) {
  if (sort.by !== 'due') {
    return {sql: SORT_KEYS[sort.by], params: []};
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

function toRow({site, customer, booking, waits, ...row}, sort, today) {
  const place = JSON.parse(site);
  return {
    ...row,
    site: place,
    customer: JSON.parse(customer),
    booking: parseBooking({body: booking, waits}, today),
    suburb: sort.by === 'suburb' ? place.city : null,
  };
}

/**
 * A page of a due list, a row for each site: its `count` of devices on the list,
 * the dates of the one due first, and its `booking`. In suburb order it has a `suburb`.
 */
export async function listDueSites(db, {page, ...filter}) {
  const from = await fromDevices(db, filter);
  const {sort = getDateSort(filter.list), keptDates, today} = filter;
  const sortKey = getSortKey(sort, keptDates);
  const direction = getDirection(sort);
  // Beside min(), SQLite takes `id` from the row that has the least.
  const rows = await db.select(
    `SELECT s.id, s.body AS site, c.body AS customer, b.body AS booking, p.count, p.firstDue,
      f.nextDue, f.lastTestedOn, f.retestBy,
      EXISTS (SELECT 1 FROM ${AWAITED_DEVICES} AND d.id = f.id) AS waits
    FROM (SELECT siteId, id, min(dueKey) AS firstDue, count(*) AS count, ${sortKey.sql} AS sortKey
      ${from.sql} GROUP BY +siteId ORDER BY sortKey ${direction}, siteId ${pageClause(page)}) p
    CROSS JOIN devices f ON f.id = p.id CROSS JOIN sites s ON s.id = p.siteId
    CROSS JOIN customers c ON c.id = s.customerId
    LEFT JOIN bookings b ON b.id = s.id AND b.deleted = 0 ORDER BY p.sortKey ${direction}, p.siteId`,
    [...sortKey.params, ...from.params],
  );
  return rows.map(row => toRow(row, sort, today));
}
