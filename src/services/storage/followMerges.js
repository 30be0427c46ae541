import {
  isLocked,
  isMerged,
  listLinksTo,
  makeKeptIdFinder,
  MERGEABLE_TYPES,
  toRecordKey,
  withKeptIds,
} from 'domain/index';
import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import {selectForAll} from 'services/database/sql';
import {readMerges} from './merges';
import {readVersionsBy} from './bulkReads';

const getKey = ({type, record}) => toRecordKey(type, record.id);

/** The merges as they will be once `versions` are stored. */
async function readMergesAfter(db, versions) {
  const merges = await readMerges(db);
  const getKeptId = makeKeptIdFinder(merges);
  for (const {type, record} of versions) {
    const {id, mergedInto} = record;
    if (MERGEABLE_TYPES.includes(type)) {
      merges.delete(id);
    }
    if (mergedInto && mergedInto !== id) {
      // This phone has merged the two the other way round, and the server's way stands.
      if (getKeptId(mergedInto) === id) {
        merges.delete(mergedInto);
      }
      merges.set(id, mergedInto);
    }
  }
  return merges;
}

/** A booking's list of devices has a table in place of a column. */
async function readNaming(db, type, field, ids) {
  if (field !== 'deviceIds') {
    return readVersionsBy(db, type, field, ids);
  }
  const rows = await selectForAll(
    db,
    'SELECT bookingId FROM bookedDevices WHERE deviceId IN (?)',
    ids,
  );
  return readVersionsBy(
    db,
    type,
    'id',
    rows.map(row => row.bookingId),
  );
}

/** The stored versions that name a record which `versions` merge. */
async function readDependants(db, versions) {
  const merged = versions.filter(isMerged);
  const found = await Promise.all(
    MERGEABLE_TYPES.flatMap(listLinksTo).map(({type, field, named}) =>
      readNaming(
        db,
        type,
        field,
        merged.filter(it => it.type === named).map(it => it.record.id),
      ),
    ),
  );
  return differenceBy(uniqBy(found.flat(), getKey), versions, getKey);
}

/**
 * What to store for `versions`: they and what lay under a record that they merge, each
 * naming kept records. A completed report does so only in its columns: its body is that of its `original`.
 */
export async function followMerges(db, versions) {
  const merges = await readMergesAfter(db, versions);
  if (merges.size === 0) {
    return versions;
  }
  const getKeptId = makeKeptIdFinder(merges);
  return [...versions, ...(await readDependants(db, versions))].map(version => {
    const {type, record} = version;
    return {
      ...version,
      record: withKeptIds(type, record, getKeptId),
      ...(isLocked(type, record) && {original: version}),
    };
  });
}
