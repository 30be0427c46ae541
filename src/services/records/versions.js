import {keyOf, versionOf} from 'domain/index';
import groupBy from 'lodash/groupBy';
import {replaceRows, selectForAll} from 'services/database/sql';
import {standingsAfter} from './standings';
import {TABLES} from './tables';

// A version is a record with what sync needs to know of it:
// {type, record, updatedAt, changeId, deleted}. A tombstone keeps its record.

const byType = items => Object.entries(groupBy(items, 'type'));

/** The stored versions of `{type, id}` pairs, tombstones too, by `keyOf`. */
export async function readVersions(db, wanted) {
  const versions = new Map();
  for (const [type, items] of byType(wanted)) {
    const rows = await selectForAll(
      db,
      `SELECT id, updatedAt, changeId, deleted, body FROM ${TABLES[type].name} WHERE id IN (?)`,
      items.map(item => item.id),
    );
    rows.forEach(row =>
      versions.set(keyOf(type, row.id), versionOf({...row, type})),
    );
  }
  return versions;
}

const rowOf = ({type, record, updatedAt, changeId, deleted}, standing) => ({
  id: record.id,
  updatedAt,
  changeId,
  deleted: Number(deleted),
  ...TABLES[type].columns?.(record, deleted),
  ...standing,
  body: JSON.stringify(record),
});

/** The statements that store versions, and the due dates that follow from them. */
export async function versionStatements(db, versions) {
  const standings = await standingsAfter(db, versions);
  const inserts = byType(versions).flatMap(([type, ofType]) =>
    replaceRows(
      TABLES[type].name,
      ofType.map(version =>
        rowOf(version, type === 'device' && standings.get(version.record.id)),
      ),
    ),
  );
  versions.forEach(
    ({type, record}) => type === 'device' && standings.delete(record.id),
  );
  const updates = [...standings].map(([id, {dueKey, lastResult}]) => [
    'UPDATE devices SET dueKey = ?, lastResult = ? WHERE id = ?',
    [dueKey, lastResult, id],
  ]);
  return [...inserts, ...updates];
}
