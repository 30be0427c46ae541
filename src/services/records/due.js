import {DUE_SOON_DAYS, isDay, plusDays, plusMonths} from 'domain/index';
import {pageClause, selectValue} from 'services/database/sql';
import {readListed} from './devices';
import {gaugeHorizon} from './gauges';
import {readTester} from './tester';
import {NO_DUE_DATE} from './tables/standing';

const between = (from, to) => [
  'listed = 1 AND dueKey BETWEEN ? AND ?',
  [from, to],
];

/** The condition on `devices` for a named list, a month, or all that is due by a day. */
function conditionOf(list, today) {
  switch (list) {
    case 'soon':
      return between(today, plusDays(today, DUE_SOON_DAYS));
    case 'overdue':
      return between('0', plusDays(today, -1));
    case 'undated':
      return between(NO_DUE_DATE, NO_DUE_DATE);
    case 'failed':
      return ["lastResult = 'fail' AND listed = 1", []];
    default:
      return isDay(list)
        ? between('0', list)
        : between(`${list}-01`, `${list}-31`);
  }
}

function countDevices(db, list, today) {
  const [condition, params] = conditionOf(list, today);
  return selectValue(
    db,
    `SELECT count(*) FROM devices WHERE ${condition}`,
    params,
  );
}

export async function readHomeCounts(db, today) {
  const tester = await readTester(db);
  const [soon, overdue, failed, gauges, drafts, anyCustomer] =
    await Promise.all([
      ...['soon', 'overdue', 'failed'].map(list =>
        countDevices(db, list, today),
      ),
      selectValue(
        db,
        'SELECT count(*) FROM gauges WHERE deleted = 0 AND active = 1 AND calDue <= ?',
        [gaugeHorizon(tester, today)],
      ),
      selectValue(
        db,
        "SELECT count(*) FROM reports WHERE status = 'draft' AND deleted = 0",
      ),
      selectValue(db, 'SELECT 1 FROM customers WHERE deleted = 0 LIMIT 1'),
    ]);
  return {soon, overdue, failed, gauges, drafts, empty: !anyCustomer};
}

/** How many devices fall due in this month and each of the next 12, or never. */
export async function readYearAhead(db, today) {
  const months = Array.from({length: 13}, (_, ahead) =>
    plusMonths(today, ahead).slice(0, 7),
  );
  const [undated, ...counts] = await Promise.all(
    ['undated', ...months].map(list => countDevices(db, list, today)),
  );
  return {
    undated,
    months: months.map((month, i) => ({month, count: counts[i]})),
  };
}

const SITE_ORDER = {
  date: 'min(dueKey)',
  suburb: '(SELECT cityKey FROM sites WHERE id = siteId)',
};

/** A page of a due list. A site's devices stay together, in `order` of sites. */
export function listDue(db, {list, order, today, page}) {
  const [condition, params] = conditionOf(list, today);
  return readListed(
    db,
    `SELECT id, siteKey FROM (SELECT siteId AS dueSite, ${SITE_ORDER[order]} AS siteKey
      FROM devices WHERE ${condition} GROUP BY +siteId)
    CROSS JOIN devices INDEXED BY devices_site ON siteId = dueSite WHERE ${condition}
    ORDER BY siteKey, siteId, dueKey, id ${pageClause(page)}`,
    [...params, ...params],
    'p.siteKey, d.siteId, d.dueKey, d.id',
  );
}
