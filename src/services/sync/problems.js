import {keyOf} from 'domain/index';
import {pageClause} from 'services/database/sql';
import {readVersions} from 'services/records/versions';

/** A page of the records that need attention: `refused` by the server, or in conflict. */
export async function listSyncProblems(db, {page}) {
  const rows = await db.select(
    `SELECT type, id, problem, 1 AS refused, position FROM unsent WHERE problem IS NOT NULL
    UNION ALL SELECT 'report', reportId, message, 0, -1 FROM conflicts
    ORDER BY 5, 2 ${pageClause(page)}`,
  );
  const versions = await readVersions(db, rows);
  return rows.map(({type, id, problem, refused}) => ({
    id: `${keyOf(type, id)}/${refused}`,
    type,
    record: versions.get(keyOf(type, id)).record,
    problem,
    refused: Boolean(refused),
  }));
}

export const dismissConflict = (db, reportId) =>
  db.batch([['DELETE FROM conflicts WHERE reportId = ?', [reportId]]]);
