import {keyOf} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {readVersions} from 'services/records/versions';

/** All that waits for the tester, each with its `kind` and its cause. */
export const PROBLEMS = `
  SELECT 'refused' AS kind, type, id, problem, position FROM unsent WHERE problem IS NOT NULL
  UNION ALL SELECT 'conflict', 'report', reportId, message, -2 FROM conflicts
    WHERE EXISTS (SELECT 1 FROM reports WHERE id = reportId AND deleted = 0)
  UNION ALL SELECT 'failedSend', 'emailSend', id, NULL, -1 FROM emailSends
    WHERE status = 'failed' AND changeId NOT IN (SELECT changeId FROM dismissedSends)`;

export async function listSyncProblems(db, {page}) {
  const rows = await db.select(`${PROBLEMS} ORDER BY 5, 3 ${pageClause(page)}`);
  const versions = await readVersions(db, rows);
  return rows.map(({kind, type, id, problem}) => {
    const {record} = versions.get(keyOf(type, id));
    return {
      id: `${kind}/${id}`,
      kind,
      type,
      record,
      problem: problem ?? record.error,
    };
  });
}

const DISMISSALS = {
  conflict: 'DELETE FROM conflicts WHERE reportId = ?',
  failedSend:
    'INSERT OR IGNORE INTO dismissedSends SELECT changeId FROM emailSends WHERE id = ?',
};

/** Takes a problem off the list, on this phone. A refused record cannot be dismissed. */
export const dismissProblem = (db, {kind, record}) =>
  db.batch([[DISMISSALS[kind], [record.id]]]);
