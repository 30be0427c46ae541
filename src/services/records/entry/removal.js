import {formatType, listChildLinks, RECORD_TYPES} from 'domain/index';
import strings from 'localization/strings';
import {hasCompletedReport} from './devices';
import {edit} from 'services/storage/edits';
import {readFirst, readRecord, readRecords} from 'services/storage/reads';

const goesWithParent = ({type}) => RECORD_TYPES[type].goesWithParent;

/** A draft stands in a device's way too, but can be discarded. */
const explainChildren = async (db, type, id) =>
  type === 'device' && !(await hasCompletedReport(db, id))
    ? strings.removal.onlyDraft
    : strings.removal.blocked[type];

/** Why a record cannot be deleted, or null. */
export async function removalObstacle(db, type, id) {
  const children = await Promise.all(
    listChildLinks(type)
      .filter(link => !goesWithParent(link))
      .map(link => readFirst(db, link.type, `AND ${link.field} = ?`, [id])),
  );
  return children.some(Boolean) ? explainChildren(db, type, id) : null;
}

/** The archived device that comes back when a record is deleted: the one that only it replaces. */
async function findRestored(db, type, {id, replacesId}) {
  const old = type === 'device' && (await readRecord(db, type, replacesId));
  if (!old?.archived) {
    return null;
  }
  const other = await readFirst(db, type, 'AND replacesId = ? AND id != ?', [
    old.id,
    id,
  ]);
  return other ? null : old;
}

/** What to ask before a record is deleted. */
export async function readRemovalQuestion(db, type, id) {
  const record = await readRecord(db, type, id);
  const restored = record && (await findRestored(db, type, record));
  return restored
    ? strings.removal.confirmReplacement(
        restored.serial || formatType(restored),
      )
    : strings.removal.confirm[type];
}

/** The edits that delete a record, and those that go with it. */
export async function planRemoval(db, type, record) {
  const attached = await Promise.all(
    listChildLinks(type)
      .filter(goesWithParent)
      .map(async link =>
        (
          await readRecords(db, link.type, `AND ${link.field} = ?`, [record.id])
        ).map(child => ({
          type: link.type,
          record: {...child, deletedWithParent: true},
        })),
      ),
  );
  return [{type, record}, ...attached.flat()].map(each => ({
    ...each,
    deleted: true,
  }));
}

/** Leaves a tombstone, so that other phones learn of it. */
export const removeRecord = (db, type, id) =>
  edit(db, async () => {
    const obstacle = await removalObstacle(db, type, id);
    if (obstacle) {
      throw new Error(obstacle);
    }
    const record = await readRecord(db, type, id);
    if (!record) {
      return [];
    }
    const edits = await planRemoval(db, type, record);
    const restored = await findRestored(db, type, record);
    return restored
      ? [...edits, {type, record: {...restored, archived: false}}]
      : edits;
  });
