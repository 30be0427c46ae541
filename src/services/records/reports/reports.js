import {
  toLocalDay,
  describeReport,
  getReportState,
  listDistinctFacts,
  previewReport,
} from 'domain/index';
import compact from 'lodash/compact';
import last from 'lodash/last';
import {pageClause} from 'services/database/sql';
import {newId} from 'services/ids';
import {readListedDevice} from 'services/records/entry/devices';
import {edit} from 'services/storage/edits';
import {readHistory} from 'services/storage/history';
import {readRecord, readRecords} from 'services/storage/reads';
import {toReportRows} from './reportRows';
import {planCancelling} from 'services/records/sending/sending';
import {readRound} from 'services/records/due/siteRound';
import {readCurrent, readDrafts} from './testing';
import {readCompletion, readTwins} from './twins';

/** A device's reports as rows: drafts, then the newest test first, each above what it replaced. */
export async function listHistory(db, {deviceId}) {
  const [drafts, {tests}] = await Promise.all([
    readDrafts(db, deviceId),
    readHistory(db, deviceId),
  ]);
  const completed = tests.flatMap(test => test.revisions).reverse();
  return toReportRows(db, [...drafts, ...completed]);
}

/** The same with its skips, each `{id, report}` or `{id, skip}`. */
export async function listHistoryWithSkips(db, deviceId) {
  const [reports, skips] = await Promise.all([
    listHistory(db, {deviceId}),
    readRecords(db, 'visit', 'AND deviceId = ? ORDER BY visitedOn, id', [
      deviceId,
    ]),
  ]);
  const entries = [];
  const addSkipsAfter = day => {
    while (last(skips)?.visitedOn > day) {
      const skip = skips.pop();
      entries.push({id: skip.id, skip});
    }
  };
  for (const report of reports) {
    if (['standing', 'withdrawn'].includes(report.state)) {
      addSkipsAfter(report.testDate);
    }
    entries.push({id: report.id, report});
  }
  addSkipsAfter('');
  return entries;
}

/** A page of drafts as rows, the last edited first. */
export const listDrafts = async (db, {page}) =>
  toReportRows(
    db,
    await readRecords(
      db,
      'report',
      `AND status = 'draft' ORDER BY updatedAt DESC, id ${pageClause(page)}`,
    ),
  );

/** Where a completed report stands among its device's others, and what comes next. */
async function readFollowUp(db, report, {device, history}, today) {
  const state = getReportState(history, report.id);
  const isFresh =
    state === 'standing' &&
    !report.replacesId &&
    report.frozen.completedOn === today;
  const isLatest = history.latest?.id === report.id && !device.archived;
  const [signature, listedDevice, round] = await Promise.all([
    readRecord(db, 'signature', report.signatureId),
    isLatest ? readListedDevice(db, device.id) : null,
    isFresh ? readRound(db, report, device, today) : null,
  ]);
  return {
    description: describeReport(report, {history, signature}),
    state,
    listedDevice,
    round,
  };
}

/**
 * All that the Report view shows and offers, or null. `listedDevice` is there
 * while the report gives a device in service its result, and `round` on the day
 * that a test is completed. The id of a completed draft leads to its report.
 */
export async function readReportView(db, id, today) {
  const report =
    (await readRecord(db, 'report', id)) ?? (await readCompletion(db, id));
  const current = report && (await readCurrent(db, report.deviceId));
  if (!current) {
    return null;
  }
  const twins = await readTwins(
    db,
    (current.history.findTest(report.id) ?? report).id,
  );
  if (report.status === 'complete') {
    return {
      report,
      current,
      twins,
      ...(await readFollowUp(db, report, current, today)),
    };
  }
  const preview = previewReport(report, current, today);
  const description = describeReport(preview, {history: current.history});
  return {report, current, twins, description, state: 'draft'};
}

/** Each of some twins as it stands now, corrected or not, with the `facts` that tell it from the others. */
export async function compareTwins(db, twins) {
  const {findTest} = await readHistory(db, twins[0].deviceId);
  const today = toLocalDay(new Date());
  const views = compact(
    await Promise.all(
      twins.map(({id}) =>
        readReportView(db, findTest(id)?.report.id ?? id, today),
      ),
    ),
  );
  const facts = listDistinctFacts(views.map(it => it.description));
  const rows = await toReportRows(
    db,
    views.map(it => it.report),
  );
  return rows.map((row, place) => ({...row, facts: facts[place]}));
}

/** A withdrawal of the report's test, which still needs its reason. */
export const newWithdrawal = ({id: reportId, deviceId}) => ({
  id: newId(),
  deviceId,
  reportId,
  reason: '',
  withdrawnOn: toLocalDay(new Date()),
  owedToHolders: true,
});

export const saveWithdrawal = (db, withdrawal) =>
  edit(db, async () => [
    {type: 'withdrawal', record: withdrawal},
    ...(await planCancelling(db, withdrawal.reportId)),
  ]);
