import {toRecordKey, listChildLinks, withId} from 'domain/index';
import uniq from 'lodash/uniq';
import {TABLES} from 'services/storage/tables/index';
import {readVersions} from 'services/storage/versions';
import {OUTBOX, settleStatements} from 'services/storage/unsent';

// Until the server has taken a report, a conflict may give it a new id. So what
// names it waits, and moves with it.

const LINKS = [
  ...listChildLinks('report'),
  {type: 'report', field: 'replacesId'},
  {type: 'report', field: 'retestOfId'},
];

const joinUnsent = type =>
  `FROM unsent u CROSS JOIN ${TABLES[type].name} r ON r.id = u.id WHERE u.type = '${type}'`;

const listLinkColumns = type =>
  LINKS.filter(link => link.type === type).map(({field}) => `r.${field}`);

/** The SQL condition under which the row `r` of a type's table has to wait. */
export function waitsForReport(type) {
  const conditions = listLinkColumns(type).map(
    column =>
      `${column} IS NOT NULL AND EXISTS (SELECT 1 FROM unsent w WHERE w.id = ${column} AND w.type = 'report' AND w.problem IS NULL)`,
  );
  return `(${conditions.join(' OR ') || 0})`;
}

/** Whether a record is being held back from a push. A waiting email is in none. */
export async function isAnyWaiting(db) {
  const queries = uniq(LINKS.map(link => link.type)).map(
    type =>
      `SELECT 1 ${joinUnsent(type)} AND u.position < ${OUTBOX} AND ${waitsForReport(type)}`,
  );
  return (await db.select(`${queries.join(' UNION ALL ')} LIMIT 1`)).length > 0;
}

/** A record with the id and number of one report replaced by another's, wherever they stand. */
function rename(record, from, to) {
  const pairs = [
    [from.id, to.id],
    [from.frozen.number, to.frozen.number],
  ];
  const names = new Map(pairs.filter(([old]) => old));
  return JSON.parse(JSON.stringify(record), (key, value) =>
    names.has(value) ? names.get(value) : value,
  );
}

/**
 * This phone's version of a report under a new id, with all that is unsent and
 * names it. Gives the `versions` to store, and `statements` to run before that.
 */
export async function moveReport(db, own, id) {
  const record = withId(own.record, id);
  const found = await Promise.all(
    LINKS.map(({type, field}) =>
      db.select(
        `SELECT u.type, u.id ${joinUnsent(type)} AND r.${field} = ? AND r.deleted = 0`,
        [own.record.id],
      ),
    ),
  );
  const stored = await readVersions(db, [
    {type: 'report', id},
    ...found.flat(),
  ]);
  // Another phone that held the same version may have moved it already.
  const copies = stored.delete(toRecordKey('report', id))
    ? []
    : [{...own, record}];
  const linked = [...stored.values()];
  // A filing has its report's id as its own.
  const renamed = linked.filter(it => it.record.id === own.record.id);
  return {
    versions: [
      ...copies,
      ...linked.map(it => ({
        ...it,
        record: rename(it.record, own.record, record),
      })),
    ],
    statements: renamed.flatMap(({type, record: it}) => [
      [`DELETE FROM ${TABLES[type].name} WHERE id = ?`, [it.id]],
      ...settleStatements(type, [it.id]),
    ]),
  };
}
