import {pageClause} from 'services/database/sql';
import {getDirection} from 'services/database/sorting';
import {listOpenVisits} from './bookings';
import {
  DEVICE_BOOKINGS,
  FROM_AWAITED,
  getBookingRanges,
  getListCondition,
  IS_AWAITED,
} from './conditions';
import {selectLastContact} from './contacts';
import {deviceSearch, joinConditions} from 'services/records/search/search';

/** Whether a list holds bookings, and so goes by their days. */
export const isBookingList = list => list === 'booked' || list === 'missed';

/** A list of bookings has a device once for each that waits for it, with that one's `timeKey`. */
function fromList(list, today) {
  if (isBookingList(list)) {
    return {
      sql: `FROM (SELECT d.id, d.siteId, d.dueKey, d.fullText, b.timeKey ${FROM_AWAITED}) devices WHERE 1`,
      params: getBookingRanges(today)[list],
    };
  }
  const {sql, params} = getListCondition(list, today);
  return {sql: `FROM devices WHERE ${sql}`, params};
}

const getDeviceCount = list =>
  isBookingList(list) ? 'count(DISTINCT id)' : 'count(*)';

/** The FROM and WHERE for the devices that a list's filter leaves. */
function fromDevices({list, search = '', hideBooked, told, today}) {
  const parts = [fromList(list, today), deviceSearch(search)];
  if (hideBooked) {
    parts.push({
      sql: `AND +id NOT IN (SELECT d.id ${FROM_AWAITED})`,
      params: getBookingRanges(today).booked,
    });
  }
  if (told !== undefined) {
    parts.push({
      sql: `AND ${told ? '' : 'NOT'} EXISTS (${selectLastContact('devices')})`,
      params: [],
    });
  }
  return joinConditions(parts);
}

/** How many `devices` and `sites` a due list has. */
export async function countDue(db, filter) {
  const {sql, params} = fromDevices(filter);
  const [counts] = await db.select(
    `SELECT ${getDeviceCount(filter.list)} AS devices, count(DISTINCT siteId) AS sites ${sql}`,
    params,
  );
  return counts;
}

const listDistinct = column => async (db, filter) => {
  const {sql, params} = fromDevices(filter);
  const rows = await db.select(
    `SELECT DISTINCT +${column} AS value ${sql}`,
    params,
  );
  return rows.map(row => row.value);
};

export const listDueSiteIds = listDistinct('siteId');
export const listDueDeviceIds = listDistinct('id');

/** The `sort` that a list opens in. */
export const getDateSort = list => ({
  by: isBookingList(list) ? 'visit' : 'due',
});

const SORT_KEYS = {
  customer: `(SELECT c.sortKey FROM sites s CROSS JOIN customers c ON c.id = s.customerId
    WHERE s.id = siteId)`,
  site: '(SELECT sortKey FROM sites WHERE id = siteId)',
  suburb: '(SELECT cityKey FROM sites WHERE id = siteId)',
};

/** The time of the visit that a row shows; see `findVisit`. Any letter sorts after every day. */
function getVisitKey({list, today}) {
  if (isBookingList(list)) {
    return {sql: 'min(timeKey)', params: []};
  }
  // Beside a query's only min(), SQLite takes `devices.id` from the row that has the least.
  const {missed, booked} = getBookingRanges(today);
  return {
    sql: `coalesce((SELECT min(b.timeKey) FROM ${DEVICE_BOOKINGS}
      WHERE d.id = devices.id AND b.bookedFor BETWEEN ? AND ? AND ${IS_AWAITED}), 'none')`,
    params: [missed[0], booked[1]],
  };
}

/** A list of visits shows the site's first one, and any other list that of the device due first. */
const findVisit = (visits, list, deviceId) =>
  visits.find(({state, awaitedIds}) =>
    isBookingList(list) ? state === list : awaitedIds.includes(deviceId),
  ) ?? null;

/** What sites are sorted by. By due date, one in `keptDates` keeps that place, whatever its date is now. */
function getSortKey(sort, {keptDates = {}, ...filter}) {
  if (sort.by === 'visit') {
    return getVisitKey(filter);
  }
  if (sort.by === 'devices') {
    return {sql: getDeviceCount(filter.list), params: []};
  }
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

/**
 * A page of a due list, a row for each site: its `count` of devices on the list, its open `visit`,
 * and the dates and last `contact` of the device due first. In suburb order it has a `suburb`.
 */
export async function listDueSites(db, {page, ...filter}) {
  const from = fromDevices(filter);
  const {list, sort = getDateSort(list), today} = filter;
  const sortKey = getSortKey(sort, filter);
  const direction = getDirection(sort);
  // `first` has the id of the device due first after its date, so that one min() finds both.
  const rows = await db.select(
    `SELECT s.id, s.body AS site, c.body AS customer, p.count, f.dueKey AS firstDue, f.id AS deviceId,
      f.nextDue, f.lastTestedOn, f.retestBy, (${selectLastContact('f')}) AS contact
    FROM (SELECT siteId, min(dueKey || ' ' || id) AS first, ${getDeviceCount(list)} AS count, ${sortKey.sql} AS sortKey
      ${from.sql} GROUP BY +siteId
      ORDER BY sortKey ${direction}, ${SORT_KEYS.suburb}, siteId ${pageClause(page)}) p
    CROSS JOIN devices f ON f.id = substr(p.first, instr(p.first, ' ') + 1)
    CROSS JOIN sites s ON s.id = p.siteId
    CROSS JOIN customers c ON c.id = s.customerId
    ORDER BY p.sortKey ${direction}, s.cityKey, s.id`,
    [...sortKey.params, ...from.params],
  );
  const visits = await listOpenVisits(
    db,
    'siteId',
    rows.map(row => row.id),
    today,
  );
  return rows.map(({deviceId, ...row}) => {
    const site = JSON.parse(row.site);
    const atSite = visits.filter(visit => visit.siteId === site.id);
    return {
      ...row,
      site,
      customer: JSON.parse(row.customer),
      contact: JSON.parse(row.contact),
      visit: findVisit(atSite, list, deviceId),
      suburb: sort.by === 'suburb' ? site.city : null,
    };
  });
}
