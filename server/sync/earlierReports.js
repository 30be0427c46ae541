import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import {buildHistory, getDueStatus} from '../../domain/index.js';
import {readAuthorityFinder, readWithdrawals} from './reads.js';
import {toRecords, toSummaries} from './recordRows.js';

/**
 * The reports of a device that neither its due date nor its next test depends on.
 * Drafts, corrections, withdrawals and retests all look back, so with them there are none.
 */
function listEarlier(device, reports, authority) {
  if (reports.some(it => it.status !== 'complete' || it.replacesId)) {
    return [];
  }
  const history = buildHistory(reports);
  const {latest, standing} = history;
  return latest?.result === 'pass' &&
    !latest.retestOfId &&
    isEqual(
      getDueStatus(device, history, authority),
      getDueStatus(device, buildHistory([latest]), authority),
    )
    ? standing.slice(0, -1)
    : [];
}

/** The ids of the reports that a new phone can wait for, given some devices' rows and all of their reports'. */
export async function findEarlierReports(store, deviceRows, reportRows) {
  const devices = toRecords('device', deviceRows);
  const reports = groupBy(toSummaries(reportRows), 'deviceId');
  const withdrawals = await readWithdrawals(store, Object.keys(reports));
  const findAuthority = await readAuthorityFinder(store, devices);
  const earlier = devices
    .filter(({id}) => reports[id] && !withdrawals[id])
    .flatMap(it => listEarlier(it, reports[it.id], findAuthority(it)));
  return new Set(earlier.map(report => report.id));
}
