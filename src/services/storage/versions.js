import {
  fillDefaults,
  isErased,
  MERGEABLE_TYPES,
  toRecordKey,
  parseVersion,
  serializeVersion,
} from 'domain/index';
import groupBy from 'lodash/groupBy';
import reject from 'lodash/reject';
import {replaceRows} from 'services/database/sql';
import {
  forEachPage,
  PAGE_LIMIT,
  readVersionsBy,
  VERSION_COLUMNS,
} from './bulkReads';
import {followMerges} from './followMerges';
import {inheritedStatements} from './inherited';
import {readHistoriesAfter, reportStateStatements} from './history';
import {bookedDeviceStatements} from './bookedDevices';
import {computeDueStatuses} from './dueStatuses';
import {TABLES} from './tables/index';
import {unfiledStatements} from './unfiled';
import {indexUnstored} from './unstored';

const byType = items => Object.entries(groupBy(items, 'type'));

/** The stored versions of `{type, id}` pairs, tombstones too, by `toRecordKey`. */
export async function readVersions(db, wanted) {
  const versions = new Map();
  for (const [type, items] of byType(wanted)) {
    const ids = items.map(item => item.id);
    for (const version of await readVersionsBy(db, type, 'id', ids)) {
      versions.set(toRecordKey(type, version.record.id), version);
    }
  }
  return versions;
}

/** Runs `work` on every stored version of a type, tombstones too, a page at a time. */
export const forEachVersionPage = (db, type, work) =>
  forEachPage(
    id =>
      db.select(
        `SELECT id, ${VERSION_COLUMNS} FROM ${TABLES[type].name} WHERE id > ? ORDER BY id ${PAGE_LIMIT}`,
        [id],
      ),
    rows => work(rows.map(row => parseVersion({...row, type}))),
  );

const makeErasedRow = version => ({
  ...serializeVersion(version),
  ...(MERGEABLE_TYPES.includes(version.type) && {
    mergedInto: version.record.mergedInto ?? null,
  }),
});

function makeRow(version, dueStatus) {
  const {type, record, deleted} = version;
  const {parentColumns, copy} = TABLES[type];
  const row = serializeVersion(version.original ?? version);
  parentColumns.forEach(column => (row[column] = record[column] ?? null));
  return Object.assign(row, copy?.(record, deleted), dueStatus);
}

/**
 * The statements that store versions, and the columns that follow from them.
 * They are a part of what `followMerges` gave for a batch, and `unstored` is the index of all of it.
 */
export async function partStatements(db, given, unstored) {
  const versions = reject(given, isErased).map(fillDefaults);
  const histories = await readHistoriesAfter(db, versions, unstored);
  const dueStatuses = await computeDueStatuses(
    db,
    versions,
    histories,
    unstored,
  );
  const inserts = byType(versions).flatMap(([type, ofType]) =>
    replaceRows(
      TABLES[type].name,
      ofType.map(version =>
        makeRow(
          version,
          type === 'device' && dueStatuses.get(version.record.id),
        ),
      ),
    ),
  );
  versions.forEach(
    ({type, record}) => type === 'device' && dueStatuses.delete(record.id),
  );
  const updates = [...dueStatuses].map(([id, columns]) => [
    `UPDATE devices SET ${Object.keys(columns).map(name => `${name} = ?`)} WHERE id = ?`,
    [...Object.values(columns), id],
  ]);
  return [
    ...inserts,
    ...byType(given.filter(isErased)).flatMap(([type, ofType]) =>
      replaceRows(TABLES[type].name, ofType.map(makeErasedRow)),
    ),
    ...updates,
    ...reportStateStatements(histories),
    ...bookedDeviceStatements(given),
    ...inheritedStatements(versions),
    ...unfiledStatements(given),
  ];
}

/** The same for all the versions of a batch. */
export async function versionStatements(db, given) {
  const versions = await followMerges(db, given);
  return partStatements(
    db,
    versions,
    indexUnstored(reject(versions, isErased)),
  );
}
