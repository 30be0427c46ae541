import {describeReport} from 'domain/index';
import {readHistory} from 'services/storage/history';
import {readRecord} from 'services/storage/reads';

/** What a completed report says, with its history and its signature. */
export async function readDescription(db, reportId) {
  const report = await readRecord(db, 'report', reportId);
  const [history, signature] = await Promise.all([
    readHistory(db, report.deviceId),
    readRecord(db, 'signature', report.signatureId),
  ]);
  return describeReport(report, {history, signature});
}
