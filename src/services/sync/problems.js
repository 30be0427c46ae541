import {toRecordKey, listChildLinks, reopenReport} from 'domain/index';
import {pageClause, selectValue} from 'services/database/sql';
import {edit} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {CANCELLED} from 'services/records/sending/sending';
import {readVersions} from 'services/storage/versions';
import {PROBLEMS} from 'services/storage/unsent';

/** The device that a report, an email or the like is about. */
async function findDevice(db, record) {
  const {reportId} = record;
  const about = reportId ? await readRecord(db, 'report', reportId) : record;
  return about?.deviceId ? readRecord(db, 'device', about.deviceId) : null;
}

export async function listSyncProblems(db, {page}) {
  const rows = await db.select(`${PROBLEMS} ORDER BY 5, 3 ${pageClause(page)}`);
  const versions = await readVersions(db, rows);
  const problems = rows.map(async ({kind, type, id, problem}) => {
    const {record} = versions.get(toRecordKey(type, id));
    return {
      id: `${kind}/${id}`,
      kind,
      type,
      record,
      problem: problem ?? record.error,
      device: await findDevice(db, record),
    };
  });
  return Promise.all(problems);
}

const DISMISSALS = {
  conflict: 'DELETE FROM conflicts WHERE reportId = ?',
  failedSend: `INSERT OR IGNORE INTO dismissedSends SELECT changeId FROM emailSends
    WHERE status = 'failed' AND emailId = (SELECT emailId FROM emailSends WHERE id = ?)`,
};

/** Takes a problem off the list, on this phone. A refused record cannot be dismissed. */
export const dismissProblem = (db, {kind, record}) =>
  db.batch([[DISMISSALS[kind], [record.id]]]);

/** The edits that end what was done with a report: its emails, its filing, its withdrawal. */
async function planUndoing(db, reportId) {
  const edits = await Promise.all(
    listChildLinks('report').map(async ({type, field}) =>
      (await readRecords(db, type, `AND ${field} = ?`, [reportId])).map(
        record => ({
          type,
          record: type === 'emailSend' ? {...record, ...CANCELLED} : record,
          deleted: true,
        }),
      ),
    ),
  );
  return edits.flat();
}

/** Makes a draft of a completed report that the server has refused, and so has never held. */
export const reopenRefusedReport = (db, id) =>
  edit(db, async () => {
    const problem = await selectValue(
      db,
      "SELECT problem FROM unsent WHERE id = ? AND type = 'report'",
      [id],
    );
    if (!problem) {
      return [];
    }
    const record = reopenReport(await readRecord(db, 'report', id));
    return [
      {type: 'report', record, reopened: true},
      ...(await planUndoing(db, id)),
    ];
  });
