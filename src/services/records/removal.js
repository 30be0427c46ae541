import strings from 'localization/strings';
import {edit} from './edits';
import {readFirst, readRecord} from './reads';

/** What keeps a record from being deleted: children of a type, by a column. */
const GUARDS = {
  customer: ['site', 'customerId'],
  site: ['device', 'siteId'],
  device: ['report', 'deviceId'],
  gauge: ['report', 'gaugeId'],
  authority: ['site', 'authorityId'],
};

/** Why a record cannot be deleted, or null. */
export async function removalObstacle(db, type, id) {
  const [childType, column] = GUARDS[type] ?? [];
  const child =
    childType && (await readFirst(db, childType, `AND ${column} = ?`, [id]));
  return child ? strings.removal.blocked[type] : null;
}

/** Leaves a tombstone, so that other phones learn of it. */
export const removeRecord = (db, type, id) =>
  edit(db, async () => {
    const obstacle = await removalObstacle(db, type, id);
    if (obstacle) {
      throw new Error(obstacle);
    }
    const record = await readRecord(db, type, id);
    return record ? [{type, record, deleted: true}] : [];
  });
