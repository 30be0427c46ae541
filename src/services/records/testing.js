import {
  asRetestOf,
  completeReport,
  newCorrection,
  newTest,
  suggestGauge,
} from 'domain/index';
import {selectValue} from 'services/database/sql';
import {hasCompletedReport} from './devices';
import {edit} from './edits';
import {readHistory} from './history';
import {readFirst, readRecord, readRecords} from './reads';
import {readTester} from './tester';
import {readPlace} from './sites';

export const readLatestReport = async (db, deviceId) =>
  (await readHistory(db, deviceId)).latest;

/** The records that a draft of this device reads until it is completed. */
export async function readCurrent(db, deviceId) {
  const device = await readRecord(db, 'device', deviceId);
  const [place, tester, gauges, passRules, tested] = await Promise.all([
    readPlace(db, device?.siteId),
    readTester(db),
    readRecords(db, 'gauge', 'ORDER BY sortKey, id'),
    readRecords(db, 'passRule'),
    hasCompletedReport(db, deviceId),
  ]);
  // Only a device's first report names the one that it replaced.
  const predecessor = tested
    ? null
    : await readRecord(db, 'device', device?.replacesId);
  return place && {...place, device, predecessor, tester, gauges, passRules};
}

export const findDraft = (db, deviceId) =>
  readFirst(
    db,
    'report',
    "AND deviceId = ? AND +status = 'draft' ORDER BY updatedAt DESC",
    [deviceId],
  );

async function readTemplate(
  db,
  {reportId: id, deviceId, retestOf, corrects},
  lastReport,
) {
  const earlier = await readRecord(db, 'report', corrects ?? retestOf);
  if (earlier && corrects) {
    return newCorrection({id, report: earlier});
  }
  const [{unit}, activeGauges, lastUsedGaugeId] = await Promise.all([
    readTester(db),
    readRecords(db, 'gauge', 'AND active = 1'),
    selectValue(
      db,
      `SELECT gaugeId FROM reports WHERE status = 'complete' AND deleted = 0
      ORDER BY completedAt DESC LIMIT 1`,
    ),
  ]);
  const gaugeId = suggestGauge({activeGauges, lastReport, lastUsedGaugeId});
  const test = newTest({id, deviceId, unit, gaugeId, lastReport});
  return earlier ? asRetestOf(earlier, test) : test;
}

/** The stored report with this id or, until one is saved, its template. */
export async function readTestStart(db, start) {
  const [stored, lastReport] = await Promise.all([
    readRecord(db, 'report', start.reportId),
    readLatestReport(db, start.deviceId),
  ]);
  const report = stored ?? (await readTemplate(db, start, lastReport));
  return {report, stored: Boolean(stored), lastReport};
}

/** Runs at every key, so it is marked as `typing` for those who would react too often. */
export const saveDraft = (db, record) =>
  edit(db, () => [{type: 'report', record}], {ofDraft: true, typing: true});

/** Locks the report and moves the due date in one write. */
export const completeDraft = (db, draft, current) =>
  edit(
    db,
    () => [
      {type: 'report', record: completeReport(draft, current, new Date())},
    ],
    {ofDraft: true},
  );
