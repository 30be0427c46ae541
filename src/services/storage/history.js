import {buildHistory, EMPTY_HISTORY, getReportState} from 'domain/index';
import uniq from 'lodash/uniq';
import {forAll, selectForAll} from 'services/database/sql';
import {readKeptId} from './merges';
import {parseBody, readRecords} from './reads';
import {REPORT_SUMMARY} from './tables/reports';
import {changesHistory} from './unstored';

async function readOwnHistory(db, deviceId) {
  const [reports, withdrawals] = await Promise.all([
    readRecords(db, 'report', "AND deviceId = ? AND +status = 'complete'", [
      deviceId,
    ]),
    readRecords(db, 'withdrawal', 'AND deviceId = ?', [deviceId]),
  ]);
  return buildHistory(reports, withdrawals);
}

/** One device's history (see `buildHistory`), with its reports whole. A merged device has the kept one's. */
export async function readHistory(db, id) {
  // Few devices are merged, so the read does not wait to find out.
  const [keptId, history] = await Promise.all([
    readKeptId(db, id),
    readOwnHistory(db, id),
  ]);
  return keptId === id ? history : readOwnHistory(db, keptId);
}

/** By device id, its records that are not deleted. A later version replaces an earlier one. */
function groupByDevice(versions) {
  const latest = new Map(versions.map(it => [it.record.id, it]));
  const groups = new Map();
  for (const {record, deleted} of latest.values()) {
    if (!deleted) {
      const group = groups.get(record.deviceId) ?? [];
      group.push(record);
      groups.set(record.deviceId, group);
    }
  }
  return groups;
}

/**
 * The histories of many devices, by id, as they will be once what is `unstored`
 * is stored. A stored report has only the fields of `REPORT_SUMMARY`.
 */
export async function readHistories(db, deviceIds, unstored) {
  const [storedReports, storedWithdrawals] = await Promise.all([
    selectForAll(
      db,
      `SELECT id, ${REPORT_SUMMARY} FROM reports WHERE deviceId IN (?)`,
      deviceIds,
    ),
    selectForAll(
      db,
      'SELECT deleted, body FROM withdrawals WHERE deviceId IN (?)',
      deviceIds,
    ),
  ]);
  const added = deviceIds.flatMap(id => unstored?.byDevice.get(id) ?? []);
  const listAdded = type => added.filter(it => it.type === type);
  const reports = groupByDevice([
    ...storedReports.map(row => ({
      record: {...row, knownTestIds: row.knownTestIds?.split(',')},
    })),
    ...listAdded('report').map(({record}) => ({record})),
  ]);
  const withdrawals = groupByDevice([
    ...storedWithdrawals.map(row => ({...row, record: parseBody(row)})),
    ...listAdded('withdrawal'),
  ]);
  return new Map(
    deviceIds.map(id => [
      id,
      reports.has(id)
        ? buildHistory(reports.get(id), withdrawals.get(id))
        : EMPTY_HISTORY,
    ]),
  );
}

/** The statements that bring `reports.state` in line, once the versions are stored. */
export function reportStateStatements(histories) {
  const outdated = {standing: [], replaced: [], withdrawn: []};
  for (const history of histories.values()) {
    // A report that is about to be stored has no column yet, and starts as standing.
    for (const {revisions} of history.tests) {
      for (const {id, state: stored = 'standing'} of revisions) {
        const state = getReportState(history, id);
        if (state !== stored) {
          outdated[state].push(id);
        }
      }
    }
  }
  return Object.entries(outdated).flatMap(([state, ids]) =>
    forAll(`UPDATE reports SET state = '${state}' WHERE id IN (?)`, ids),
  );
}

/** The histories that storing `versions` bears on, as they will be once all that is `unstored` is stored. */
export function readHistoriesAfter(db, versions, unstored) {
  const deviceIds = uniq([
    ...versions.filter(it => it.type === 'device').map(it => it.record.id),
    ...versions.filter(changesHistory).map(it => it.record.deviceId),
  ]);
  return readHistories(db, deviceIds, unstored);
}
