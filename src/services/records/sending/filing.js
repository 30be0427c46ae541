import {listOwedAddresses, plusDays, ROLES} from 'domain/index';
import {pageClause, selectValue} from 'services/database/sql';
import {readDeliveries} from './deliveries';
import {edit} from 'services/storage/edits';
import {readRecordsById} from 'services/storage/bulkReads';
import {parseBody, readRecord} from 'services/storage/reads';
import {NEWEST_FIRST, orderReports} from 'services/records/reports/reportOrder';
import {toReportRows} from 'services/records/reports/reportRows';
import {reportSearch} from 'services/records/search/search';

/** Stands for the authority of a site that has none. */
export const NO_AUTHORITY = 'none';

/** The most reports that start chosen. */
const MAX_AT_ONCE = 200;

/** A site offers to send the reports of this many days back. */
const RECENT_DAYS = 180;

const TO_FILE = "unfiled = 1 AND state = 'standing'";

const TO_FILE_BY_SITE = `FROM reports r CROSS JOIN devices d ON d.id = r.deviceId
  CROSS JOIN sites s ON s.id = d.siteId WHERE ${TO_FILE}`;

const AUTHORITY_ID = `coalesce(s.authorityId, '${NO_AUTHORITY}')`;

const OWED = `${TO_FILE_BY_SITE} AND ${AUTHORITY_ID} = ?`;

/** Whether `r` corrects a report that was filed, as those of 0.1.0 are taken to be. */
const IS_REFILING = `(r.replacesId IS NOT NULL AND EXISTS (
  WITH RECURSIVE earlier (id) AS (
    SELECT r.replacesId UNION SELECT p.replacesId FROM earlier CROSS JOIN reports p USING (id))
  SELECT 1 FROM earlier CROSS JOIN reports p USING (id) WHERE +p.unfiled IS NOT 1))`;

const parseOwed = row => ({
  ...parseBody(row),
  isRefiling: Boolean(row.isRefiling),
});

export const countToFile = db =>
  selectValue(db, `SELECT count(*) FROM reports WHERE ${TO_FILE}`);

/** Each authority that is owed reports, with their `count` and the `oldest`, which comes first. */
export async function listAuthoritiesOwed(db) {
  // With min(), SQLite takes the other columns from the row that has the least.
  const rows = await db.select(
    `SELECT g.id, g.count, a.body AS authority, r.body, ${IS_REFILING} AS isRefiling FROM (
      SELECT ${AUTHORITY_ID} AS id, count(*) AS count, r.id AS reportId,
        min(CASE WHEN ${IS_REFILING} THEN r.completedAt ELSE r.testDate END) AS since
      ${TO_FILE_BY_SITE} GROUP BY 1) g
    CROSS JOIN reports r ON r.id = g.reportId
    LEFT JOIN authorities a ON a.id = g.id ORDER BY g.since, g.id`,
  );
  return rows.map(({id, count, authority, ...row}) => ({
    id,
    count,
    authority: JSON.parse(authority),
    oldest: parseOwed(row),
  }));
}

async function readOwedRows(db, authorityId, sort, limit) {
  const order = orderReports(sort);
  const rows = await db.select(
    `SELECT body, ${IS_REFILING} AS isRefiling
    FROM (SELECT r.id AS reportId ${OWED} ORDER BY ${order} ${limit})
    CROSS JOIN reports r ON id = reportId ORDER BY ${order}`,
    [authorityId],
  );
  return toReportRows(db, rows.map(parseOwed));
}

/** One `authority`, and the oldest `reports` that it is owed. */
export async function readToFile(db, authorityId) {
  const [authority, reports] = await Promise.all([
    readRecord(db, 'authority', authorityId),
    readOwedRows(db, authorityId, {by: 'tested'}, `LIMIT ${MAX_AT_ONCE}`),
  ]);
  return {authority, reports};
}

/** A page of the reports that an authority is owed. */
export const listToFile = (db, {authorityId, sort, page}) =>
  readOwedRows(db, authorityId, sort, pageClause(page));

export async function listToFileIds(db, {authorityId}) {
  const rows = await db.select(
    `SELECT r.id ${OWED} ORDER BY r.testDate, r.completedAt`,
    [authorityId],
  );
  return rows.map(row => row.id);
}

export async function readReports(db, ids) {
  const byId = await readRecordsById(db, 'report', ids);
  return ids.map(id => byId[id]);
}

/** A site's recent, standing reports that could still be emailed to their customer or authority. */
export async function listUnsentAtSite(db, siteId, today) {
  const rows = await db.select(
    `SELECT r.body FROM devices d CROSS JOIN reports r ON r.deviceId = d.id
    WHERE d.siteId = ? AND +r.state = 'standing' AND +r.unfiled IS NOT NULL AND +r.completedAt >= ?
    ORDER BY r.completedAt`,
    [siteId, plusDays(today, -RECENT_DAYS)],
  );
  return (await readDeliveries(db, rows.map(parseBody)))
    .filter(item =>
      ROLES.some(role => listOwedAddresses(item, role).length > 0),
    )
    .map(({report}) => report);
}

/** A page of completed reports. */
export async function listReports(
  db,
  {search = '', sort = NEWEST_FIRST, page},
) {
  const match = await reportSearch(db, search);
  const rows = await db.select(
    `SELECT id FROM reports r ${match.index} WHERE status = 'complete' AND deleted = 0 ${match.sql}
    ORDER BY ${orderReports(sort)} ${pageClause(page)}`,
    match.params,
  );
  return toReportRows(
    db,
    await readReports(
      db,
      rows.map(row => row.id),
    ),
  );
}

export const markFiled = (db, reports, {filedOn, confirmation}) =>
  edit(db, () =>
    reports.map(({id}) => ({
      type: 'filing',
      record: {id, reportId: id, filedOn, confirmation},
    })),
  );
