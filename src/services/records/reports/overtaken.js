import {plusDays} from 'domain/index';
import {metaStatements, readMeta} from 'services/database/meta';
import {readHistory} from 'services/storage/history';
import {readRecord} from 'services/storage/reads';

// Where two phones corrected one report, one correction loses. Each phone says so once.

const TOLD = 'overtakenTold';

/** A new phone is not told of what happened longer ago than this. */
const RECENT_DAYS = 90;

/** The same reports as `listOvertaken` gives, across all devices. */
async function listRecentIds(db, today) {
  const rows = await db.select(
    `SELECT id FROM reports r WHERE state = 'replaced' AND completedAt >= ?
    AND NOT EXISTS (SELECT 1 FROM reports
      WHERE deviceId = r.deviceId AND replacesId = r.id AND +status = 'complete')`,
    [plusDays(today, -RECENT_DAYS)],
  );
  return rows.map(row => row.id);
}

/** An overtaken correction that this phone has not told of, as `{report, standing}`, or null. */
export async function readUntoldOvertaken(db, today) {
  const [ids, told] = await Promise.all([
    listRecentIds(db, today),
    readMeta(db, TOLD),
  ]);
  const id = ids.find(it => !told?.includes(it));
  const report = await readRecord(db, 'report', id);
  if (!report) {
    return null;
  }
  const {findTest} = await readHistory(db, report.deviceId);
  return {report, standing: findTest(id).report};
}

export const markOvertakenTold = (db, reportId) =>
  db.exclusively(async () => {
    const told = (await readMeta(db, TOLD)) ?? [];
    await db.batch(metaStatements(TOLD, [...told, reportId]));
  });
