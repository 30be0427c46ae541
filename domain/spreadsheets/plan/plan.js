import keyBy from 'lodash/keyBy.js';
import {hasBypass} from '../../devices.js';
import {makeEnteredDue, standingOf} from '../../due/index.js';
import {NOTE_LENGTH} from '../../schemas/fields.js';
import {headings, words} from '../wording.js';
import {createChanges} from './changes.js';
import {findPlacedEntry, mergeDevice, toImportKey} from './devices.js';
import {identify} from './identify.js';
import {joinKeys, toSerialKey} from './keys.js';
import {mapInSlices} from './matching.js';
import {joinNotes} from './merging.js';
import {listLeftovers, planPlaces} from './places.js';

export const NOTHING_STORED = {
  authority: [],
  customer: [],
  site: [],
  device: [],
  testedIds: [],
};

/** A device's fields from its rows. It adds to their warnings. */
function toDeviceFields(group, identified, now) {
  const {latest, fields, standing} = mergeDevice(group);
  const {testDate = null, result = null, dueOn, archived} = standing;
  const notes = joinNotes(
    group.entries.flatMap(entry => [
      ...entry.notes,
      ...listLeftovers(entry, identified),
    ]),
  );
  if (notes.length > NOTE_LENGTH) {
    latest.warnings.push(words.row.longNotes(NOTE_LENGTH));
  }
  group.entries
    .filter(entry => entry.device.type !== fields.type)
    .forEach(it =>
      it.warnings.push(words.row.otherType(latest.row, fields.type)),
    );
  return {
    ...fields,
    bypass: hasBypass(fields.type) ? fields.bypass : null,
    notes: notes.slice(0, NOTE_LENGTH),
    importedTest: testDate || result ? {testDate, result} : null,
    enteredDue: dueOn && makeEnteredDue(dueOn, now),
    archived,
  };
}

/** What a file may fill in on a stored device. Once that has a report, its dates follow from it. */
const getFillable = (fields, stored, isTested) => ({
  ...fields,
  ...(isTested && {importedTest: null, enteredDue: null}),
  ...(!hasBypass(stored.type) && {bypass: null}),
});

/** Links each new device to the one at its site whose serial it replaces, or else notes that serial. */
function linkReplacements(planned) {
  const toKey = (device, serial) =>
    joinKeys(device.siteId, toSerialKey(serial));
  const replacing = planned.filter(it => it.isNew && it.replacedSerial);
  const archived = new Map(
    planned
      .filter(({device}) => replacing.length > 0 && device.archived)
      .map(({device}) => [toKey(device, device.serial), device]),
  );
  for (const {device, replacedSerial} of replacing) {
    const old = archived.get(toKey(device, replacedSerial));
    if (old && old !== device) {
      device.replacesId = old.id;
    } else {
      const note = words.note(headings.replacedSerial, replacedSerial);
      device.notes = joinNotes([device.notes, note]).slice(0, NOTE_LENGTH);
    }
  }
}

/**
 * What importing entries would do, given the `stored` records by type: the new
 * `records` by type, and stored ones with blanks `filled`, as `{type, base, fields}`.
 * `devices` has each of the file's with its site, customer and standing.
 * It overwrites nothing and makes no reports.
 */
export async function planImport(entries, stored, {now, newId, onProgress}) {
  const identified = await identify(entries, stored);
  const changes = createChanges(newId);
  const obtainSite = await planPlaces(identified, changes);
  const tested = new Set(stored.testedIds);

  function planDevice(group) {
    const fields = toDeviceFields(group, identified, now);
    const isTested = tested.has(group.stored?.id);
    const device = group.stored
      ? changes.fill(
          'device',
          group.stored,
          getFillable(fields, group.stored, isTested),
        )
      : changes.add('device', {
          ...fields,
          siteId: obtainSite(identified.getGroup.site(findPlacedEntry(group)))
            .id,
          importKey: toImportKey(group.keys),
        });
    return {
      row: group.entries[0].row,
      isNew: !group.stored,
      device,
      replacedSerial: group.entries.find(it => it.replacedSerial)
        ?.replacedSerial,
      standing: isTested ? null : standingOf(device, []),
    };
  }
  const planned = await mapInSlices(
    identified.groups.device,
    planDevice,
    onProgress,
  );
  linkReplacements(planned);

  const {records, filled} = changes;
  const byId = keyBy(
    [stored, records].flatMap(({customer, site}) => [...customer, ...site]),
    'id',
  );
  const devices = planned.map(({row, isNew, device, standing}) => {
    const site = byId[device.siteId];
    return {
      row,
      isNew,
      device,
      standing,
      site,
      customer: byId[site.customerId],
    };
  });
  return {records, filled, devices};
}
