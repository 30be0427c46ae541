import {hasBypass} from '../../devices.js';
import {getDueStatus} from '../../due/dueDates.js';
import {EMPTY_HISTORY} from '../../report/history.js';
import {NOTE_LENGTH} from '../../schemas/fields.js';
import {headings, words} from '../wording.js';
import {mergeDevice} from './devices.js';
import {joinKeys, toSerialKey} from '../../keys.js';
import {listLeftovers} from './leftovers.js';
import {joinNotes} from './merging.js';

function toImportedTest({testDate = null, result = null}, importedOn) {
  if (!testDate && result === 'fail') {
    return {testDate, result, importedOn};
  }
  return testDate || result ? {testDate, result} : null;
}

/** A device's fields from its rows. It adds to their warnings. `entered` is an `enteredDue` of the import's time. */
export function toDeviceFields(group, getGroup, entered) {
  const {latest, fields, dueStatus} = mergeDevice(group);
  const {dueOn, archived} = dueStatus;
  const notes = joinNotes(
    group.entries.flatMap(entry => [
      ...entry.notes,
      ...listLeftovers(entry, getGroup),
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
    importedTest: toImportedTest(dueStatus, entered.enteredOn),
    enteredDue: dueOn && {...entered, dueOn},
    archived,
  };
}

/** Whether the file's date is the one that the device has, by its own interval and by the file's. */
const isDueAlready = (stored, {enteredDue, intervalMonths}) =>
  [stored.intervalMonths, intervalMonths ?? stored.intervalMonths].every(
    months =>
      enteredDue?.dueOn ===
      getDueStatus({...stored, intervalMonths: months}, EMPTY_HISTORY).nextDue,
  );

/**
 * What a file may fill in on a stored device. It never archives one, and once
 * that has a report, its dates follow from it.
 */
export const getFillable = (fields, stored, isTested) => ({
  ...fields,
  archived: null,
  ...(isDueAlready(stored, fields) && {enteredDue: null}),
  ...(isTested && {importedTest: null, enteredDue: null}),
  ...(!hasBypass(stored.type) && {bypass: null}),
});

/** Links each new device to the one at its site whose serial it replaces, or else notes that serial. */
export function linkReplacements(planned) {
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
