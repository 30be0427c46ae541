import {inSlices, listChildLinks, RECORD_TYPES, TYPE_NAMES} from 'domain/index';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import {selectForAll} from 'services/database/sql';
import {readRecordsById} from 'services/storage/bulkReads';
import {edit} from 'services/storage/edits';
import {readImports, readLog, trimStatements} from './importLog';
import {TABLES} from 'services/storage/tables/index';

/** The ids, among `ids`, that another record will still name once `undone` is saved. */
async function findInUse(db, type, ids, undone) {
  const inUse = new Set();
  for (const link of listChildLinks(type)) {
    const children = await selectForAll(
      db,
      `SELECT id, ${link.field} AS parentId FROM ${TABLES[link.type].name}
      WHERE ${link.field} IN (?) AND +deleted = 0`,
      ids,
    );
    for (const {id, parentId} of children) {
      const change = undone.get(`${link.type} ${id}`);
      if (!change || (!change.deleted && change.record[link.field])) {
        inUse.add(parentId);
      }
    }
  }
  return inUse;
}

/** The ids of the devices that a log's entries added, and that were booked since. */
async function findBookedDevices(db, deviceEntries = []) {
  const rows = await selectForAll(
    db,
    'SELECT deviceId FROM bookedDevices WHERE deviceId IN (?)',
    deviceEntries.filter(it => !it.blanks).map(it => it.record.id),
  );
  return new Set(rows.map(row => row.deviceId));
}

const isEdited = (now, {type, record}) =>
  !isEqual(now, RECORD_TYPES[type].schema.parse(record));

/** The ids of the sites that a log's entries added, and that were moved or edited since. */
async function findEditedSites(db, siteEntries = []) {
  const edited = new Set();
  await inSlices(
    siteEntries.filter(it => !it.blanks),
    async slice => {
      const stored = await readRecordsById(db, 'site', map(slice, 'record.id'));
      slice
        .filter(it => isEdited(stored[it.record.id], it))
        .forEach(it => edited.add(it.record.id));
    },
  );
  return edited;
}

/**
 * The `edits` that take back a log's entries, and the count of devices that are
 * `kept`. A record stays if it or its new site was edited since, or if one that stays needs it.
 */
async function planUndo(db, entries) {
  const byType = groupBy(entries, 'type');
  const booked = await findBookedDevices(db, byType.device);
  const editedSites = await findEditedSites(db, byType.site);
  const undone = new Map();
  let kept = 0;

  async function undoSlice(type, slice) {
    const ids = slice.map(entry => entry.record.id);
    const stored = await readRecordsById(db, type, ids);
    const inUse = await findInUse(db, type, ids, undone);
    for (const {record, blanks} of slice) {
      const now = stored[record.id];
      const isChanged =
        isEdited(now, {type, record}) || editedSites.has(record.siteId);
      // A report or a skip relies on all of its device; a site needs only that its customer exists.
      const isNeeded = inUse.has(record.id) && (!blanks || type === 'device');
      const isBooked = booked.has(record.id);
      if (!isChanged && !isNeeded && !isBooked) {
        undone.set(`${type} ${record.id}`, {
          type,
          record: {...now, ...blanks},
          deleted: !blanks,
        });
      } else if (now && type === 'device') {
        kept += 1;
      }
    }
  }

  for (const type of [...TYPE_NAMES].reverse()) {
    await inSlices(byType[type] ?? [], slice => undoSlice(type, slice));
  }
  return {edits: [...undone.values()], kept};
}

/** Takes back an import of this phone's. Resolves with how many devices were `removed` and `kept`. */
export async function undoImport(db, id, onProgress) {
  let plan = {edits: [], kept: 0};
  async function makePlan() {
    const found = (await readImports(db)).find(it => it.id === id);
    plan = found ? await planUndo(db, await readLog(db, found)) : plan;
    return plan.edits;
  }
  await edit(db, makePlan, {onProgress});
  // If this is cut short, undoing again finds nothing left to do.
  await db.exclusively(async () => {
    const others = (await readImports(db)).filter(it => it.id !== id);
    await db.batch(trimStatements(others, [{id}]));
  });
  const removed = plan.edits.filter(it => it.type === 'device' && it.deleted);
  return {removed: removed.length, kept: plan.kept};
}
