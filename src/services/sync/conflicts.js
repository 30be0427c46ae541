import {copyVersion, listNamedReports, parseVersion} from 'domain/index';
import {TABLES} from 'services/storage/tables/index';
import {settleStatements} from 'services/storage/unsent';
import {readVersions} from 'services/storage/versions';

/**
 * What is unsent and names a completed report. Only one that an earlier release
 * left unsent can conflict, because it has its draft's id.
 */
async function listFollowers(db, {id, status}) {
  const unsent =
    status === 'complete' ? await db.select('SELECT type, id FROM unsent') : [];
  return [...(await readVersions(db, unsent)).values()].filter(version =>
    listNamedReports(version).includes(id),
  );
}

/**
 * Keeps a row that the server answered with 409 as a record of its own. Gives the
 * `versions` to store and send, the `statements` to run first, and the `move`.
 */
export async function keepOwnVersion(db, row) {
  const own = parseVersion(row);
  const copy = copyVersion(own);
  const move = {from: row.id, to: copy.record.id};
  // Another phone that held the same version may have made the copy already.
  const held = await readVersions(db, [{type: 'report', id: move.to}]);
  const followers = await listFollowers(db, own.record);
  return {
    move,
    versions: [
      ...(held.size > 0 ? [] : [copy]),
      ...followers.map(it =>
        JSON.parse(JSON.stringify(it).split(move.from).join(move.to)),
      ),
    ],
    // A filing has its report's id as its own, so its old row has to go.
    statements: followers.flatMap(({type, record}) => [
      [`DELETE FROM ${TABLES[type].name} WHERE id = ?`, [record.id]],
      ...settleStatements(type, [record.id]),
    ]),
  };
}
