import {listFilings, MAX_EARLIER_FILINGS} from 'domain/index';
import {metaStatements, readMeta} from 'services/database/meta';
import {pageClause, selectValue} from 'services/database/sql';
import {addDeliveries, readDeliveries} from './deliveries';
import {edit} from 'services/storage/edits';
import {readRecordsById} from 'services/storage/bulkReads';
import {parseBody, readRecord} from 'services/storage/reads';
import {orderReports} from 'services/records/reports/reportOrder';
import {toReportRows} from 'services/records/reports/reportRows';

/** Stands for the authority of a site that has none. */
const NO_AUTHORITY = 'none';

/** A site's new authority is owed only each device's latest report, of those that the old one has. */
const TO_FILE = `r.state = 'standing' AND r.unfiled > 0 AND (+r.unfiled = 1 OR NOT EXISTS (
  SELECT 1 FROM reports p WHERE p.deviceId = r.deviceId AND +p.state = 'standing' AND p.testDate > r.testDate))`;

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

/** The withdrawn reports of which some authorities are still `untold`. */
export async function listWithdrawalsOwed(db) {
  const rows = await db.select(
    "SELECT body FROM reports WHERE state = 'withdrawn'",
  );
  const reports = await addDeliveries(db, rows.map(parseBody));
  return reports.filter(it => it.untold.length > 0);
}

/** Reports and withdrawals. None for a tester who has entered no authority. */
export async function countToFile(db) {
  const [count, withdrawals] = await Promise.all([
    selectValue(
      db,
      `SELECT count(*) FROM reports r
      WHERE EXISTS (SELECT 1 FROM authorities WHERE deleted = 0) AND ${TO_FILE}`,
    ),
    listWithdrawalsOwed(db),
  ]);
  return count + withdrawals.length;
}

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

/** A page of the reports that an authority is owed. */
export async function listToFile(db, {authorityId, sort, page}) {
  const order = orderReports(sort);
  const rows = await db.select(
    `SELECT body, ${IS_REFILING} AS isRefiling
    FROM (SELECT r.id AS reportId ${OWED} ORDER BY ${order} ${pageClause(page)})
    CROSS JOIN reports r ON id = reportId ORDER BY ${order}`,
    [authorityId],
  );
  return toReportRows(db, rows.map(parseOwed));
}

const getSharedName = authorityId => `shared/${authorityId}`;

/** One `authority`, and the ids of the reports that were last `shared` for it on this phone. */
export async function readToFile(db, authorityId) {
  const [authority, shared] = await Promise.all([
    readRecord(db, 'authority', authorityId),
    readMeta(db, getSharedName(authorityId)),
  ]);
  return {authority, shared: shared ?? []};
}

/** A phone may close the app while the tester is at the portal. */
export const rememberShared = (db, authorityId, reportIds) =>
  db.batch(metaStatements(getSharedName(authorityId), reportIds));

const selectOwed = (db, authorityId) =>
  db.select(
    `SELECT r.id, r.retestOfId ${OWED} ORDER BY r.testDate, r.completedAt`,
    [authorityId],
  );

export const listToFileIds = async (db, {authorityId}) =>
  (await selectOwed(db, authorityId)).map(row => row.id);

/** The same for a portal, where a failure goes in with its retest. */
export async function listToEnter(db, authorityId) {
  const rows = await selectOwed(db, authorityId);
  const retested = new Set();
  for (const {id, retestOfId} of [...rows].reverse()) {
    if (!retested.has(id)) {
      retested.add(retestOfId);
    }
  }
  return rows.map(row => row.id).filter(id => !retested.has(id));
}

export async function readReports(db, ids) {
  const byId = await readRecordsById(db, 'report', ids);
  return ids.map(id => byId[id]);
}

/** Marks each report filed with the authority whose list it was on, or else its site's. */
export const markFiled = (
  db,
  reports,
  {filedOn, confirmation},
  listId = NO_AUTHORITY,
) =>
  edit(db, async () => {
    const items = await readDeliveries(db, reports);
    return items.map(({report: {id}, parties, filing}) => {
      const authorityId =
        listId === NO_AUTHORITY ? (parties.authority?.id ?? null) : listId;
      const earlier = listFilings(filing)
        .filter(it => it.authorityId !== authorityId)
        .slice(0, MAX_EARLIER_FILINGS);
      return {
        type: 'filing',
        record: {id, reportId: id, authorityId, filedOn, confirmation, earlier},
      };
    });
  });

/** Takes back a report's latest filing. */
export function unmarkFiled(db, filing) {
  const [before, ...earlier] = filing.earlier;
  const record = {...filing, ...before, earlier};
  return edit(db, () => [{type: 'filing', record, deleted: !before}]);
}
