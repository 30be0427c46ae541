import {hasBypass} from '../../devices.js';
import {getDueStatus} from '../../due/dueDates.js';
import {EMPTY_HISTORY} from '../../report/history.js';
import {NOTE_LENGTH} from '../../schemas/fields.js';
import {headings, words} from '../wording.js';
import {findPlacedEntry, mergeDevice} from './devices.js';
import {joinKeys, toKey, toSerialKey} from '../../keys.js';
import {listLeftovers} from './leftovers.js';
import {joinNotes} from './merging.js';

function toImportedTest(dueStatus, authority, importedOn) {
  const {lastTestedOn: testDate = null, lastResult: result = null} = dueStatus;
  if (result !== 'fail') {
    return testDate || result ? {testDate, result} : null;
  }
  const importedTest = {testDate, result, ...(!testDate && {importedOn})};
  const usual = getDueStatus({importedTest}, EMPTY_HISTORY, authority).retestBy;
  const {retestBy = usual} = dueStatus;
  return retestBy === usual ? importedTest : {...importedTest, retestBy};
}

/** A device has an account number of its own where its row's is not its site's. */
function getOwnAccountNo({stored}, {device, site: {accountNo}}, site) {
  // After a sale or a move, the file's number is the former owner's.
  if (site.isSold || (stored && stored.siteId !== site.stored?.id)) {
    return '';
  }
  const shared = (!stored && site.stored?.accountNo) || site.fields.accountNo;
  return (
    device.accountNo ?? (toKey(accountNo) === toKey(shared) ? '' : accountNo)
  );
}

/** A device's fields from its rows. It adds to their warnings. `entered` is an `enteredDue` of the import's time. */
export function toDeviceFields(group, getGroup, entered) {
  const {latest, fields, dueStatus} = mergeDevice(group);
  const {nextDue: dueOn, archived} = dueStatus;
  const site = getGroup.site(findPlacedEntry(group));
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
    accountNo: getOwnAccountNo(group, latest, site),
    notes: notes.slice(0, NOTE_LENGTH),
    importedTest: toImportedTest(
      dueStatus,
      latest.authority,
      entered.enteredOn,
    ),
    enteredDue: dueOn && {...entered, dueOn},
    archived,
  };
}

/** Links each new device to the one at its site whose serial it replaces, or else notes that serial. */
export function linkReplacements(planned) {
  const toPlaceKey = (device, serial) =>
    joinKeys(device.siteId, toSerialKey(serial));
  const replacing = planned.filter(it => it.isNew && it.replacedSerial);
  const archived = new Map(
    planned
      .filter(({device}) => replacing.length > 0 && device.archived)
      .map(({device}) => [toPlaceKey(device, device.serial), device]),
  );
  for (const {device, replacedSerial} of replacing) {
    const old = archived.get(toPlaceKey(device, replacedSerial));
    if (old && old !== device) {
      device.replacesId = old.id;
    } else {
      const note = words.note(headings.replacedSerial, replacedSerial);
      device.notes = joinNotes([device.notes, note]).slice(0, NOTE_LENGTH);
    }
  }
}
