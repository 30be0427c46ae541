import keyBy from 'lodash/keyBy';
import {forAll, pageClause} from 'services/database/sql';
import {readBookings} from './bookings';
import {readListed} from './devices';
import {AWAITED_IDS, getBookingRanges, getListCondition} from './dueConditions';
import {deviceSearch} from './search';

/** Whether a list holds bookings, and so goes by their days. */
export const isBookingList = list => list === 'booked' || list === 'missed';

/** The FROM and WHERE for the devices that a list's filter leaves. */
function fromDevices({list, search = '', hideBooked, today}) {
  const parts = [getListCondition(list, today), deviceSearch(search)];
  if (hideBooked) {
    parts.push({
      sql: `AND +id NOT IN (${AWAITED_IDS})`,
      params: getBookingRanges(today).booked,
    });
  }
  return {
    sql: `FROM devices WHERE ${parts.map(part => part.sql).join(' ')}`,
    params: parts.flatMap(part => part.params),
  };
}

/** How many `devices` and `sites` a due list has. */
export async function countDue(db, filter) {
  const {sql, params} = fromDevices(filter);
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

/**
 * A page of a due list, a row for each site: its `count` of devices on the list,
 * the one due `first`, and its `booking`. In suburb order it has a `suburb`.
 */
export async function listDueSites(db, {page, ...filter}) {
  const from = fromDevices(filter);
  const sortKey = getSortKey(filter);
  // Beside min(), SQLite takes `id` from the row that has the least.
  const rows = await db.select(
    `SELECT siteId, id AS firstId, min(dueKey) AS firstDue, count(*) AS count
    ${from.sql} GROUP BY +siteId ORDER BY ${sortKey.sql}, siteId ${pageClause(page)}`,
    [...from.params, ...sortKey.params],
  );
  const firstIds = rows.map(row => row.firstId);
  const [bookings, ...devices] = await Promise.all([
    readBookings(db, firstIds, filter.today),
    ...forAll('SELECT id FROM devices WHERE id IN (?)', firstIds).map(query =>
      readListed(db, ...query),
    ),
  ]);
  const firsts = keyBy(devices.flat(), 'id');
  // During a first sync, a device can be here before its site is.
  return rows
    .filter(row => firsts[row.firstId])
    .map(({siteId, firstId, firstDue, count}) => ({
      id: siteId,
      count,
      firstDue,
      first: firsts[firstId],
      booking: bookings[siteId] ?? null,
      suburb: filter.order === 'suburb' ? firsts[firstId].site.city : null,
    }));
}
