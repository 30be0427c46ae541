import {NO_DUE_DATE} from 'services/records/tables/standing';

// Reminders are not stored: they follow from the due dates, so they change in
// the same write. Only what was given is kept, as one row for each target.

const TARGETS = {
  test: {
    table: 'devices',
    due: 'dueKey',
    where: `listed = 1 AND dueKey < '${NO_DUE_DATE}'`,
  },
  gauge: {table: 'gauges', due: 'calDue', where: 'deleted = 0 AND active = 1'},
};

const REMINDED_ON = "coalesce(r.remindedOn, '')";

function sourceOf(kind) {
  const {table, due, where} = TARGETS[kind];
  return `FROM ${table} t LEFT JOIN reminded r ON r.targetId = t.id AND r.dueOn = t.${due} WHERE ${where}`;
}

/** The groups that `planNotices` takes. `members` changes when one comes or goes. */
export async function readGroups(db) {
  const byKind = Object.entries(TARGETS).map(([kind, {due}]) =>
    db.select(
      `SELECT '${kind}' AS kind, t.${due} AS dueOn, ${REMINDED_ON} AS remindedOn,
        count(*) AS count, min(t.id) AS firstId, total(t.rowid) AS members
      ${sourceOf(kind)} GROUP BY 2, 3`,
    ),
  );
  return (await Promise.all(byKind)).flat();
}

/** The statement that notes a group's targets as covered by a day's notice. */
export const coverStatement = (day, {kind, dueOn, remindedOn}) => [
  `INSERT OR REPLACE INTO noticeTargets SELECT ?, t.id, ? ${sourceOf(kind)}
    AND t.${TARGETS[kind].due} = ? AND ${REMINDED_ON} = ?`,
  [day, dueOn, dueOn, remindedOn],
];

export async function hasDueDates(db) {
  const found = Object.values(TARGETS).map(({table, where}) =>
    db.select(`SELECT 1 FROM ${table} WHERE ${where} LIMIT 1`),
  );
  return (await Promise.all(found)).flat().length > 0;
}
