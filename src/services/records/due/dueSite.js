import {DUE_SOON_DAYS, isDay, plusDays} from 'domain/index';
import {forAll, selectValue} from 'services/database/sql';
import {
  DUE_ORDER,
  readListed,
  readListedByIds,
} from 'services/records/entry/devices';
import {readPlace} from 'services/records/entry/sites';
import {readTester} from 'services/records/settings/tester';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';
import {listOpenVisits} from './bookings';
import {getListCondition} from './conditions';
import {selectLastContact} from './contacts';

/** A message to a customer names this many devices at most. */
const MAX_NAMED = 10;

const selectAtSite = (value, condition = 1) =>
  `(SELECT ${value} FROM devices INDEXED BY devices_site
    WHERE siteId = d.siteId AND listed = 1 AND ${condition})`;

/** What stands in for the list when a site was not opened from one: its undated devices, or else those due first. */
const DUE_FIRST = {
  sql: `dueKey = coalesce(${selectAtSite('dueKey', `dueKey = '${NO_DUE_DATE}'`)}, ${selectAtSite('min(dueKey)')})`,
  params: [],
};

/**
 * The devices to suggest for visits to some sites on a `day`, soonest due first: those on the
 * `list`, and those due within 30 days of the visit. A month's list adds none from before that month.
 */
export async function listSuggested(db, {siteIds, list, today, day = today}) {
  const onList = list ? getListCondition(list, today) : DUE_FIRST;
  const range = [
    isDay(`${list}-01`) ? list : '0',
    plusDays(day, DUE_SOON_DAYS),
  ];
  const found = forAll(
    `SELECT id, siteId, dueKey, lastTestedOn FROM devices d INDEXED BY devices_site
    WHERE siteId IN (?) AND listed = 1 AND ((${onList.sql}) OR dueKey BETWEEN ? AND ?)
    ORDER BY ${DUE_ORDER}`,
    siteIds,
  ).map(([sql, ids]) => db.select(sql, [...ids, ...onList.params, ...range]));
  return (await Promise.all(found)).flat();
}

/** All of a site's devices in service, by location. */
export const listBookable = (db, siteId) =>
  readListed(
    db,
    'SELECT id FROM devices INDEXED BY devices_site WHERE siteId = ? AND listed = 1',
    [siteId],
    'd.locationKey, d.id',
  );

/**
 * A site as its screen shows it, or null: its place and open `visits`, the devices that are
 * `wanted` now in brief, the first of them, which a message has `named`, and the last `contact` about those.
 */
export async function readDueSite(db, {siteId, list, today}) {
  const [place, visits, tester, wanted] = await Promise.all([
    readPlace(db, siteId),
    listOpenVisits(db, 'siteId', [siteId], today),
    readTester(db),
    listSuggested(db, {siteIds: [siteId], list, today}),
  ]);
  const ids = wanted.slice(0, MAX_NAMED).map(device => device.id);
  const [named, contact] = await Promise.all([
    readListedByIds(db, ids),
    selectValue(
      db,
      `SELECT (${selectLastContact('d')}) FROM devices d WHERE id = ?`,
      [ids[0] ?? ''],
    ),
  ]);
  return (
    place && {
      ...place,
      tester,
      visits,
      wanted,
      named,
      contact: JSON.parse(contact),
    }
  );
}

/** Of such a site, the devices that the tester is there for today and has not tested. */
export function listUntestedIds({visits, wanted}, today) {
  const todays = visits.filter(({booking}) => booking.bookedFor === today);
  return todays.length > 0
    ? [...new Set(todays.flatMap(visit => visit.awaitedIds))]
    : wanted.filter(it => it.lastTestedOn !== today).map(it => it.id);
}
