import {
  toRecordKey,
  isLocked,
  listChildLinks,
  listNamedReports,
  reopenReport,
  unlinkDraft,
} from 'domain/index';
import {readKeptRecord} from 'services/storage/merges';
import {pageClause, selectValue} from 'services/database/sql';
import {edit} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';
import {CANCELLED, dismissEmail} from 'services/records/sending/sending';
import {compareTwins} from 'services/records/reports/reports';
import {readTwins} from 'services/records/reports/twins';
import {readVersions} from 'services/storage/versions';
import {PROBLEMS} from 'services/storage/unsent';

/** The device that a report, an email or the like is about. */
async function findDevice(db, record) {
  const {reportId} = record;
  const about = reportId ? await readRecord(db, 'report', reportId) : record;
  return about?.deviceId ? readKeptRecord(db, 'device', about.deviceId) : null;
}

export async function listSyncProblems(db, {page}) {
  const rows = await db.select(`${PROBLEMS} ORDER BY 5, 3 ${pageClause(page)}`);
  const versions = await readVersions(db, rows);
  const problems = rows.map(async ({kind, type, id, problem}) => {
    const {record} = versions.get(toRecordKey(type, id));
    const twins = kind === 'conflict' ? await readTwins(db, id) : [];
    return {
      id: `${kind}/${id}`,
      kind,
      type,
      record,
      problem: problem ?? record.error,
      twins:
        twins.length > 0 ? await compareTwins(db, [record, ...twins]) : null,
      device: await findDevice(db, record),
    };
  });
  return Promise.all(problems);
}

/** Takes a problem off the list. A refused record cannot be dismissed. */
export const dismissProblem = (db, {kind, record}) =>
  kind === 'failedSend'
    ? dismissEmail(db, record)
    : db.batch([
        [
          'DELETE FROM conflicts WHERE (SELECT draftId FROM reports WHERE id = reportId) = ?',
          [record.draftId ?? record.id],
        ],
      ]);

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

/** A report, and the corrections and retests that rest on it, drafts too. */
async function readWithFollowers(db, id) {
  const report = await readRecord(db, 'report', id);
  const all = await readRecords(
    db,
    'report',
    'AND deviceId = (SELECT deviceId FROM reports WHERE id = ?)',
    [id],
  );
  const found = new Set([report]);
  for (const each of found) {
    all
      .filter(record =>
        listNamedReports({type: 'report', record}).includes(each.id),
      )
      .forEach(record => found.add(record));
  }
  return [...found];
}

/** Makes drafts of a report that the server has refused, and so has never held, and of those that rest on it. */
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
    const reports = await readWithFollowers(db, id);
    const ids = reports.map(it => it.id);
    const undoing = await Promise.all(ids.map(it => planUndoing(db, it)));
    return [
      ...reports.map(report => ({
        type: 'report',
        record: unlinkDraft(
          isLocked('report', report) ? reopenReport(report) : report,
          ids,
        ),
        reopened: true,
      })),
      ...undoing.flat(),
    ];
  });
