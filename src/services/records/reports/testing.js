import {
  makeRetest,
  completeReport,
  findOpenFailure,
  followFailure,
  isOldFailure,
  labels,
  listTestIds,
  newCorrection,
  newTest,
  suggestGauge,
  toLocalDay,
  withTodaysDetails,
} from 'domain/index';
import {selectValue} from 'services/database/sql';
import {newId} from 'services/ids';
import {edit} from 'services/storage/edits';
import {readHistory} from 'services/storage/history';
import {readKeptId, readKeptRecord} from 'services/storage/merges';
import {readRecord, readRecords} from 'services/storage/reads';
import {planCancelling} from 'services/records/sending/sending';
import {readTester} from 'services/records/settings/tester';
import {readPlace} from 'services/records/entry/sites';

/** The part of `readCurrent` that is the same for every device. */
export async function readTestSettings(db) {
  const [tester, gauges, passRules, passOptions] = await Promise.all([
    readTester(db),
    readRecords(db, 'gauge', 'ORDER BY sortKey, id'),
    readRecords(db, 'passRule'),
    readRecords(db, 'passOption'),
  ]);
  return {tester, gauges, passRules, passOptions};
}

/** By id, the authorities that a device's reports name and that are no longer its site's. */
async function readPastAuthorities(db, {standing}, authority) {
  const past = {};
  for (const named of standing.map(it => it.frozen.header.authority)) {
    if (named?.id && named.id !== authority?.id) {
      past[named.id] ??=
        (await readKeptRecord(db, 'authority', named.id)) ?? named;
    }
  }
  return past;
}

/**
 * `current`: the records that a draft of this device reads until it is completed, or null.
 * They are its `customer`, `site`, `authority`, `pastAuthorities`, `device`, `predecessor` and
 * `history`, and the `tester`, `gauges`, `passRules` and `passOptions`.
 */
export async function readCurrent(db, deviceId) {
  const device = await readKeptRecord(db, 'device', deviceId);
  const [place, settings, history] = await Promise.all([
    readPlace(db, device?.siteId),
    readTestSettings(db),
    readHistory(db, deviceId),
  ]);
  // Only a device's first report names the one that it replaced.
  const predecessor = history.latest
    ? null
    : await readRecord(db, 'device', device?.replacesId);
  const pastAuthorities = await readPastAuthorities(
    db,
    history,
    place?.authority,
  );
  const own = {device, predecessor, history, pastAuthorities};
  return place && {...place, ...settings, ...own};
}

/** A device's drafts, the last edited first. */
export const readDrafts = (db, deviceId) =>
  readRecords(
    db,
    'report',
    "AND deviceId = ? AND +status = 'draft' ORDER BY updatedAt DESC, id",
    [deviceId],
  );

/** The last edited draft of the same work: a test of the device, or a correction of that test. */
export async function findDraft(db, {deviceId, corrects}) {
  const drafts = await readDrafts(db, await readKeptId(db, deviceId));
  if (drafts.length === 0) {
    return null;
  }
  const history = await readHistory(db, deviceId);
  const draft = drafts.find(({replacesId}) =>
    corrects
      ? history.findTest(replacesId) === history.findTest(corrects)
      : !replacesId,
  );
  return draft ? followFailure(draft, history) : null;
}

/** A correction if one is asked for, the retest of a recent failure, or else a plain test. */
function makeTemplate(start, current, lastUsedGaugeId) {
  const {reportId: id, corrects, forAuthority, retest} = start;
  const {device, history, tester, gauges} = current;
  const corrected = history.findTest(corrects);
  if (corrected) {
    const draft = newCorrection({id, report: corrected.report});
    return forAuthority
      ? withTodaysDetails(draft, [labels.authority], current)
      : draft;
  }
  const lastReport = history.latest;
  const activeGauges = gauges.filter(gauge => gauge.active);
  const gaugeId = suggestGauge({activeGauges, lastReport, lastUsedGaugeId});
  const {unit} = tester;
  const test = {
    ...newTest({id, deviceId: device.id, device, unit, gaugeId, lastReport}),
    knownTestIds: listTestIds(history),
  };
  const failed = findOpenFailure(history);
  const today = toLocalDay(new Date());
  return failed &&
    (retest || !isOldFailure(failed.testDate, today, device.intervalMonths))
    ? makeRetest(failed, test)
    : test;
}

/**
 * What the test form starts from, or null: the device's `current` records, and
 * the `report` that is `stored` under this id or, until one is, its template.
 */
export async function readTestStart(db, start) {
  const [stored, current, lastUsedGaugeId] = await Promise.all([
    readRecord(db, 'report', start.reportId),
    readCurrent(db, start.deviceId ?? ''),
    selectValue(
      db,
      `SELECT gaugeId FROM reports WHERE status = 'complete' AND deleted = 0
      AND +gaugeId IS NOT NULL ORDER BY completedAt DESC LIMIT 1`,
    ),
  ]);
  return (
    current && {
      current,
      report: stored ?? makeTemplate(start, current, lastUsedGaugeId),
      stored: Boolean(stored),
    }
  );
}

/**
 * Adds the report under a new `id`, against the history as it then is, and removes
 * its draft in the same write. Resolves with the report.
 */
export async function completeDraft(db, draft, current, id = newId()) {
  async function plan() {
    const [history, stored] = await Promise.all([
      readHistory(db, draft.deviceId),
      readRecord(db, 'report', draft.id),
    ]);
    const record = completeReport(
      {draftId: draft.id, ...draft, id},
      {...current, history},
      new Date(),
    );
    return [
      {type: 'report', record},
      ...(stored ? [{type: 'report', record: draft, deleted: true}] : []),
      ...(await planCancelling(db, record.replacesId)),
    ];
  }
  const [{record}] = await edit(db, plan, {ofDraft: true});
  return record;
}
