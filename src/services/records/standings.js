import {isLocked, standingOf} from 'domain/index';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import {selectForAll} from 'services/database/sql';
import {REPORT_SUMMARY} from './tables/reports';
import {NO_DUE_DATE} from './tables/standing';

/**
 * The `dueKey` and `lastResult` columns, by device id, of the devices that new
 * versions touch, as they will be once the versions are stored.
 */
export async function standingsAfter(db, versions) {
  const devices = new Map(
    versions
      .filter(({type}) => type === 'device')
      .map(({record}) => [record.id, record]),
  );
  const newReports = versions
    .filter(({type, record}) => isLocked(type, record))
    .map(({record}) => record);
  const others = new Set(
    newReports.map(report => report.deviceId).filter(id => !devices.has(id)),
  );
  const [storedDevices, storedReports] = await Promise.all([
    selectForAll(
      db,
      'SELECT id, dueKey, lastResult, body FROM devices WHERE id IN (?)',
      [...others],
    ),
    selectForAll(
      db,
      `SELECT id, ${REPORT_SUMMARY} FROM reports WHERE deviceId IN (?)`,
      [...devices.keys(), ...others],
    ),
  ]);
  storedDevices.forEach(({id, body}) => devices.set(id, JSON.parse(body)));
  const reports = groupBy(
    uniqBy([...newReports, ...storedReports], 'id'),
    'deviceId',
  );
  const standings = new Map();
  for (const [id, device] of devices) {
    const {nextDue, lastResult} = standingOf(device, reports[id] ?? []);
    standings.set(id, {dueKey: nextDue ?? NO_DUE_DATE, lastResult});
  }
  // An older report changes nothing, and its device need not be written.
  for (const {id, dueKey, lastResult} of storedDevices) {
    if (isEqual(standings.get(id), {dueKey, lastResult})) {
      standings.delete(id);
    }
  }
  return standings;
}
