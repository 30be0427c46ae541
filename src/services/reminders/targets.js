// Reminders are not stored: they follow from the due dates, so they change in
// the same write. Only what was given is kept, as one row for each due date.

const TARGETS = {
  test: {table: 'devices', due: 'nextDue', where: '+listed = 1'},
  retest: {
    table: 'devices',
    due: 'retestBy',
    where: "lastResult = 'fail' AND listed = 1",
  },
  gauge: {table: 'gauges', due: 'calDue', where: 'deleted = 0 AND active = 1'},
  licence: {table: 'testers', due: 'licenceExpiry', where: 'deleted = 0'},
};

/** A failed device can be in a group of tests too. These columns say which. */
const TEST_GROUP = `t.nextDue AS testDueOn, coalesce((SELECT remindedOn FROM reminded
  WHERE targetId = t.id AND kind = 'test' AND dueOn = t.nextDue), '') AS testRemindedOn`;

const REMINDED_ON = "coalesce(r.remindedOn, '')";

function fromTargets(kind) {
  const {table, due, where} = TARGETS[kind];
  return `FROM ${table} t
    LEFT JOIN reminded r ON r.targetId = t.id AND r.kind = '${kind}' AND r.dueOn = t.${due}
    WHERE ${where} AND t.${due} > ''`;
}

/** The groups that `planNotifications` takes. `members` changes when one comes or goes. */
export async function readGroups(db) {
  const byKind = Object.entries(TARGETS).map(([kind, {due}]) => {
    const [columns, keys] =
      kind === 'retest'
        ? [`, ${TEST_GROUP}`, ', testDueOn, testRemindedOn']
        : ['', ''];
    return db.select(
      `SELECT '${kind}' AS kind, t.${due} AS dueOn, ${REMINDED_ON} AS remindedOn,
        count(*) AS count, min(t.id) AS firstId, total(t.rowid) AS members ${columns}
      ${fromTargets(kind)} GROUP BY 2, 3 ${keys}`,
    );
  });
  return (await Promise.all(byKind)).flat();
}

/** The statement that notes a group's targets as covered by a day's notification. */
export const coverStatement = (day, {kind, dueOn, remindedOn}) => [
  `INSERT OR REPLACE INTO noticeTargets SELECT '${kind}', t.id, ?, ? ${fromTargets(kind)}
    AND t.${TARGETS[kind].due} = ? AND ${REMINDED_ON} = ?`,
  [dueOn, day, dueOn, remindedOn],
];

export async function hasDueDates(db) {
  const found = Object.keys(TARGETS).map(kind =>
    db.select(`SELECT 1 ${fromTargets(kind)} LIMIT 1`),
  );
  return (await Promise.all(found)).flat().length > 0;
}
