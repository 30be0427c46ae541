import {describeReport, previewReport} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {readListed, readListedDevice} from './devices';
import {bodyOf, readFirst, readRecord} from './reads';
import {readCurrent, readLatestReport} from './testing';

/** Whether a correction stands in place of the report `r`. */
export const REPLACED = `EXISTS (SELECT 1 FROM reports WHERE deviceId = r.deviceId
  AND replacesId = r.id AND +status = 'complete')`;

/** A page of a device's reports: drafts, then the newest test first. */
export async function listHistory(db, {deviceId, page}) {
  const rows = await db.select(
    `SELECT body, ${REPLACED} AS replaced
    FROM reports r WHERE deviceId = ? AND deleted = 0
    ORDER BY status DESC, testDate DESC, completedAt DESC, id ${pageClause(page)}`,
    [deviceId],
  );
  return rows.map(row => ({...bodyOf(row), replaced: Boolean(row.replaced)}));
}

/** A page of drafts, the last edited first, each with its listed device. */
export async function listDrafts(db, {page}) {
  const chosen = `FROM reports WHERE status = 'draft' AND deleted = 0
    ORDER BY updatedAt DESC, reports.id ${pageClause(page)}`;
  const [rows, devices] = await Promise.all([
    db.select(`SELECT body ${chosen}`),
    readListed(db, `SELECT deviceId AS id ${chosen}`, []),
  ]);
  return rows.map(bodyOf).map(draft => ({
    ...draft,
    device: devices.find(device => device.id === draft.deviceId),
  }));
}

/** The soonest due device at the site that has had no test since this one's day. */
async function readNextDevice(db, {testDate, deviceId}) {
  const [device] = await readListed(
    db,
    `SELECT id FROM devices d WHERE siteId = (SELECT siteId FROM devices WHERE id = ?)
    AND listed = 1 AND id != ? AND NOT EXISTS (
      SELECT 1 FROM reports WHERE deviceId = d.id AND +status = 'complete' AND testDate >= ?)
    ORDER BY dueKey, id LIMIT 1`,
    [deviceId, deviceId, testDate],
  );
  return device ?? null;
}

/** Where a completed report stands among its device's others, and what comes next. */
async function readSequel(db, report, today) {
  const {id, deviceId} = report;
  const [replacedBy, latest, device, nextDevice] = await Promise.all([
    readFirst(
      db,
      'report',
      "AND deviceId = ? AND replacesId = ? AND +status = 'complete'",
      [deviceId, id],
    ),
    readLatestReport(db, deviceId),
    readListedDevice(db, deviceId),
    report.frozen.completedOn === today ? readNextDevice(db, report) : null,
  ]);
  const isLatest = latest?.id === id;
  return {
    description: describeReport(report, {replacedBy}),
    replacedById: replacedBy?.id ?? null,
    isLatest,
    nextDue: isLatest && device && !device.archived ? device.nextDue : null,
    nextDevice,
  };
}

/** All that the Report view shows and offers, or null. */
export async function readReportView(db, id, today) {
  const report = await readRecord(db, 'report', id);
  if (!report) {
    return null;
  }
  const [current, sequel] = await Promise.all([
    readCurrent(db, report.deviceId),
    report.status === 'complete' && readSequel(db, report, today),
  ]);
  if (!current) {
    return null;
  }
  return sequel
    ? {report, current, ...sequel}
    : {
        report,
        current,
        description: describeReport(previewReport(report, current, today)),
      };
}
