import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import {getDueStatus} from '../../due/dueDates.js';
import {makeEnteredDue} from '../../due/nextDue.js';
import {EMPTY_HISTORY} from '../../report/history.js';
import {createChanges} from './changes.js';
import {linkReplacements, toDeviceFields} from './deviceFields.js';
import {findPlacedEntry, toImportKey} from './devices.js';
import {identify} from './identify.js';
import {mapInSlices} from './matching.js';
import {planPlaces} from './places.js';
import {getFillable, getTestUpdates} from './storedDevice.js';

export const NOTHING_STORED = {
  authority: [],
  customer: [],
  site: [],
  device: [],
  testedIds: [],
  merged: [],
};

/**
 * A file may still list both of two merged records, and each has to find a record of its
 * own. So each that was `merged` has a stand-in: its `keeper`, under its own import key.
 */
function withStandIns(stored) {
  const all = {...stored};
  for (const [type, merged] of Object.entries(groupBy(stored.merged, 'type'))) {
    const byId = keyBy(stored[type], 'id');
    const standIns = merged
      .map(({keptId, importKey}) => ({
        ...byId[keptId],
        importKey,
        keeper: byId[keptId],
      }))
      .filter(it => it.keeper);
    all[type] = stored[type].concat(standIns);
  }
  return all;
}

/**
 * What importing entries would do, given the `stored` records by type: the new
 * `records` by type, and stored ones with blanks `filled`, as `{type, base, fields}`.
 * `devices` has each of the file's with its site, customer and due status.
 * It makes no reports.
 */
export async function planImport(entries, stored, {now, newId, onProgress}) {
  const {groups, getGroup} = await identify(entries, withStandIns(stored));
  const changes = createChanges(newId);
  const obtainSite = await planPlaces(groups, getGroup, changes);
  const tested = new Set(stored.testedIds);
  const entered = makeEnteredDue(null, now);

  function addDevice(group, fields) {
    const site = obtainSite(getGroup.site(findPlacedEntry(group)));
    const importKey = toImportKey(group.keys);
    return changes.add('device', {...fields, siteId: site.id, importKey});
  }

  function planDevice(group) {
    const {stored: base, entries: rows} = group;
    const fields = toDeviceFields(group, getGroup, entered);
    const isTested = tested.has(base?.id);
    const device = base
      ? changes.fill(
          'device',
          base,
          getFillable(fields, base, isTested),
          isTested ? {} : getTestUpdates(fields, base),
        )
      : addDevice(group, fields);
    return {
      row: rows[0].row,
      isNew: !base,
      device,
      replacedSerial: rows.find(it => it.replacedSerial)?.replacedSerial,
      dueStatus: isTested ? null : getDueStatus(device, EMPTY_HISTORY),
    };
  }
  const devices = await mapInSlices(groups.device, planDevice, onProgress);
  linkReplacements(devices);

  const {records, filled} = changes;
  const byId = keyBy(
    [stored, records].flatMap(({customer, site}) => [...customer, ...site]),
    'id',
  );
  for (const planned of devices) {
    planned.site = byId[planned.device.siteId];
    planned.customer = byId[planned.site.customerId];
  }
  return {records, filled, devices};
}
