import {
  isUnsent,
  listOwedAddressees,
  plusDays,
  toSearchKey,
} from 'domain/index';
import map from 'lodash/map';
import {PAGE_SIZE, pageClause} from 'services/database/sql';
import {NEWEST_FIRST, orderReports} from 'services/records/reports/reportOrder';
import {toReportRows} from 'services/records/reports/reportRows';
import {reportSearch} from 'services/records/search/search';
import {parseBody} from 'services/storage/reads';
import {readDeliveries} from './deliveries';
import {readReports} from './filing';

/** The most reports that are emailed in one go, unless the tester chooses more. */
export const MAX_AT_ONCE = 200;

/** A site, or a changed address, offers to send the reports of this many days back. */
export const RECENT_DAYS = 180;

/** Narrows `r` to those of which `isUnsent` may hold. Those of 0.1.0 are taken to be sent. */
const MAY_BE_UNSENT = `CASE r.state WHEN 'standing' THEN r.unfiled IS NOT NULL AND (r.replacesId IS NOT NULL OR
    NOT EXISTS (SELECT 1 FROM emailSends WHERE reportId = r.id AND instr(reached, ' customer:')))
  ELSE r.state = 'withdrawn' END`;

const FILTERS = {
  from: '+r.testDate >= ?',
  to: '+r.testDate <= ?',
  result: '+r.result = ?',
};

const BY_CONFIRMATION =
  'SELECT id FROM filings WHERE instr(confirmationKey, ?) AND +deleted = 0';

/** As `reportSearch`, which also finds the reports with a confirmation number. */
async function matchReports(db, search) {
  const match = reportSearch(search);
  const key = toSearchKey(search);
  const filed = key ? await db.select(`${BY_CONFIRMATION} LIMIT 1`, [key]) : [];
  return filed.length === 0
    ? match
    : {
        sql: `AND (+id IN (${BY_CONFIRMATION}) OR 1 ${match.sql})`,
        params: [key, ...match.params],
      };
}

async function selectReports(
  db,
  {search = '', sort = NEWEST_FIRST, ...filter},
  limit,
) {
  const match = await matchReports(db, search);
  const used = Object.keys(FILTERS).filter(name => filter[name]);
  const conditions = [
    "status = 'complete' AND deleted = 0",
    ...used.map(name => FILTERS[name]),
    ...(filter.unsent ? [MAY_BE_UNSENT] : []),
  ];
  const rows = await db.select(
    `SELECT id FROM reports r WHERE ${conditions.join(' AND ')} ${match.sql}
    ORDER BY ${orderReports(sort)} ${limit}`,
    [...used.map(name => filter[name]), ...match.params],
  );
  return readReports(db, map(rows, 'id'));
}

/** The first of the filtered reports that are unsent. */
export async function listUnsent(db, filter, most = MAX_AT_ONCE) {
  const unsent = [];
  // Each read is twice the last, so that a long run of sent ones is soon passed.
  for (let done = 0, size = most; unsent.length < most; size *= 2) {
    const limit = `LIMIT ${size} OFFSET ${done}`;
    const reports = await selectReports(db, {...filter, unsent: true}, limit);
    const items = await readDeliveries(db, reports);
    items.filter(isUnsent).forEach(item => unsent.push(item.report));
    done += size;
    if (reports.length < size) {
      break;
    }
  }
  return unsent.slice(0, most);
}

/** A page of completed reports. They can be narrowed by `search`, `from`, `to`, `result` and `unsent`. */
export async function listReports(db, {page, ...filter}) {
  const start = page * PAGE_SIZE;
  const reports = filter.unsent
    ? (await listUnsent(db, filter, start + PAGE_SIZE)).slice(start)
    : await selectReports(db, filter, pageClause(page));
  return toReportRows(db, reports);
}

/** A site's recent reports that could still be emailed to someone who is owed them. */
export async function listUnsentAtSite(db, siteId, today) {
  const rows = await db.select(
    `SELECT r.body FROM devices d CROSS JOIN reports r ON r.deviceId = d.id
    WHERE d.siteId = ? AND +r.unfiled IS NOT NULL AND +r.completedAt >= ?
    ORDER BY r.completedAt`,
    [siteId, plusDays(today, -RECENT_DAYS)],
  );
  return (await readDeliveries(db, rows.map(parseBody)))
    .filter(item => listOwedAddressees(item).length > 0)
    .map(({report}) => report);
}
