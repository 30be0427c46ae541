import {describeReport, previewReport} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {readDevice, readListed} from './devices';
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
async function readNextDevice(db, {testDate, deviceId}, siteId) {
  const [device] = await readListed(
    db,
    `SELECT id FROM devices d WHERE siteId = ? AND listed = 1 AND id != ? AND NOT EXISTS (
      SELECT 1 FROM reports WHERE deviceId = d.id AND +status = 'complete' AND testDate >= ?)
    ORDER BY dueKey, id LIMIT 1`,
    [siteId, deviceId, testDate],
  );
  return device ?? null;
}

/** All that the Report view shows and offers, or null. */
export async function readReportView(db, id, today) {
  const report = await readRecord(db, 'report', id);
  const current = report && (await readCurrent(db, report.deviceId));
  if (!current) {
    return null;
  }
  if (report.status === 'draft') {
    const description = describeReport(previewReport(report, current, today));
    return {report, current, description};
  }
  const [replacedBy, latest, device, nextDevice] = await Promise.all([
    readFirst(
      db,
      'report',
      "AND deviceId = ? AND replacesId = ? AND +status = 'complete'",
      [report.deviceId, id],
    ),
    readLatestReport(db, report.deviceId),
    readDevice(db, report.deviceId),
    readNextDevice(db, report, current.site.id),
  ]);
  const isLatest = latest?.id === id;
  return {
    report,
    current,
    description: describeReport(report, {replacedBy}),
    replacedById: replacedBy?.id ?? null,
    isLatest,
    nextDue: isLatest && !device.archived ? device.nextDue : null,
    nextDevice: report.frozen.completedOn === today ? nextDevice : null,
  };
}
