import {getStanding} from 'domain/index';
import isEqual from 'lodash/isEqual';
import {selectForAll} from 'services/database/sql';
import {readHistoriesAfter} from './history';
import {NO_DUE_DATE} from './tables/standing';

/**
 * The `dueKey` and `lastResult` columns, by device id, of the devices that new
 * versions touch, as they will be once the versions are stored.
 */
export async function standingsAfter(db, versions, known) {
  const histories = known ?? (await readHistoriesAfter(db, versions));
  const devices = new Map(
    versions
      .filter(({type}) => type === 'device')
      .map(({record}) => [record.id, record]),
  );
  const storedDevices = await selectForAll(
    db,
    'SELECT id, dueKey, lastResult, body FROM devices WHERE id IN (?)',
    [...histories.keys()].filter(id => !devices.has(id)),
  );
  storedDevices.forEach(({id, body}) => devices.set(id, JSON.parse(body)));
  const standings = new Map();
  for (const [id, device] of devices) {
    const {nextDue, lastResult} = getStanding(device, histories.get(id));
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
