import {plusMonths} from 'domain/index';
import zipObject from 'lodash/zipObject';
import {selectValue} from 'services/database/sql';
import {countBookings, listTodaysVisits} from './bookings';
import {getListCondition, MONTHS_AHEAD} from './conditions';
import {hasCustomers} from 'services/records/entry/customers';
import {countToFile} from 'services/records/sending/filing';
import {getRenewalHorizon} from 'services/records/settings/gauges';
import {readTester} from 'services/records/settings/tester';

/** How many devices are on each of the lists, by name. */
async function countDevices(db, lists, today) {
  const counts = lists.map(list => {
    const {sql, params} = getListCondition(list, today);
    return selectValue(db, `SELECT count(*) FROM devices WHERE ${sql}`, params);
  });
  return zipObject(lists, await Promise.all(counts));
}

/** What Home's tiles count. `empty` means that there is no customer yet. */
export async function readHomeCounts(db, today) {
  const horizon = getRenewalHorizon(await readTester(db), today);
  const [devices, bookings, toFile, anyCustomer, [others]] = await Promise.all([
    countDevices(db, ['soon', 'overdue', 'failed', 'undated'], today),
    countBookings(db, today),
    countToFile(db),
    hasCustomers(db),
    db.select(
      `SELECT
        (SELECT count(*) FROM gauges WHERE deleted = 0 AND active = 1 AND calDue <= ?) AS gauges,
        (SELECT count(*) FROM reports WHERE status = 'draft' AND deleted = 0) AS drafts`,
      [horizon],
    ),
  ]);
  return {...devices, ...bookings, ...others, toFile, empty: !anyCustomer};
}

/** All that Home shows, in one read so that nothing moves after it is drawn. */
export async function readHome(db, today) {
  const [counts, visits, tester, tested] = await Promise.all([
    readHomeCounts(db, today),
    listTodaysVisits(db, today),
    readTester(db),
    selectValue(db, "SELECT 1 FROM reports WHERE status = 'complete' LIMIT 1"),
  ]);
  const expiring =
    tester.licenceExpiry &&
    tester.licenceExpiry <= getRenewalHorizon(tester, today);
  return {
    counts,
    visits,
    licenceExpiry: expiring ? tester.licenceExpiry : null,
    hasReports: Boolean(tested),
  };
}

/** How many devices are overdue, fall due in this month and each of the next 12, later, or never. */
export async function readYearAhead(db, today) {
  const months = Array.from({length: MONTHS_AHEAD}, (_, ahead) =>
    plusMonths(today, ahead).slice(0, 7),
  );
  const {overdue, later, undated, ...byMonth} = await countDevices(
    db,
    ['overdue', 'later', 'undated', ...months],
    today,
  );
  return {
    overdue,
    later,
    undated,
    months: months.map(month => ({month, count: byMonth[month]})),
  };
}
