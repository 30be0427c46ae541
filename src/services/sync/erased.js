import {isErased, isLocked, listParents, toRecordKey} from 'domain/index';
import {selectValue} from 'services/database/sql';
import {edit} from 'services/storage/edits';
import {readVersions} from 'services/storage/versions';

// In time the server erases a deleted record's details. A phone that was away
// meanwhile may have work under that record, and then has the only copy of it.

/**
 * Versions from the server, as the phone stores them. A tombstone keeps its details
 * where work may yet bring it back: an open form's, or any that is unsent.
 */
export async function keepDetailsInUse(db, versions) {
  const held = await readVersions(
    db,
    versions
      .filter(it => isErased(it) && it.type !== 'report')
      .map(({type, record}) => ({type, id: record.id})),
  );
  const hasUnsent =
    held.size > 0 && (await selectValue(db, 'SELECT 1 FROM unsent LIMIT 1'));
  return versions.map(version => {
    const own = held.get(toRecordKey(version.type, version.record.id));
    return own && (hasUnsent || !own.deleted)
      ? {...version, record: {...own.record, ...version.record}}
      : version;
  });
}

/** Writes every ancestor of some versions again, which brings back those that were deleted. */
export const resendParents = (db, orphans) =>
  edit(db, async () => {
    const ancestors = new Map();
    let children = orphans;
    while (children.length > 0) {
      const parents = await readVersions(db, children.flatMap(listParents));
      parents.forEach((version, key) => ancestors.set(key, version));
      children = [...parents.values()];
    }
    return [...ancestors.values()]
      .filter(it => !isErased(it) && !isLocked(it.type, it.record))
      .map(({type, record}) => ({
        type,
        record,
        base: record,
        evenUnchanged: true,
      }));
  });
