import {keyOf, parseVersion, withId} from 'domain/index';
import groupBy from 'lodash/groupBy';
import {selectForAll} from 'services/database/sql';
import {idFrom} from 'services/ids';
import {readRecords} from 'services/records/reads';
import {readVersions, versionStatements} from 'services/records/versions';
import {queueStatements, settleStatements} from './unsent';

/**
 * Another phone completed this report first. Ours is kept whole under a new id,
 * the same on any phone that holds it, and its unsent emails go with it.
 */
async function keepOwnCopy(db, row) {
  const own = parseVersion(row);
  const copy = {
    ...own,
    record: withId(own.record, idFrom(`${row.id}/${row.changeId}`)),
  };
  const sends = await readRecords(
    db,
    'emailSend',
    "AND reportId = ? AND status = 'queued' AND id IN (SELECT id FROM unsent WHERE type = 'emailSend')",
    [row.id],
  );
  const stored = await readVersions(db, [
    {type: 'report', id: copy.record.id},
    ...sends.map(({id}) => ({type: 'emailSend', id})),
  ]);
  if (stored.delete(keyOf('report', copy.record.id))) {
    return [];
  }
  const moved = [...stored.values()].map(send => ({
    ...send,
    record: {...send.record, reportId: copy.record.id},
  }));
  return [copy, ...moved];
}

/**
 * Stores the server's `results` for the rows that were `sent`, in one batch
 * with `alongside`. A record that was edited in the meantime stays unsent.
 */
export const storeAnswers = (db, sent, results, alongside = []) =>
  db.exclusively(async () => {
    const waiting = await selectForAll(
      db,
      'SELECT type, id, changeId FROM unsent WHERE id IN (?)',
      sent.map(row => row.id),
    );
    const changeIds = new Map(
      waiting.map(row => [keyOf(row.type, row.id), row.changeId]),
    );
    const settled = [];
    const adopted = [];
    const kept = [];
    const statements = [];
    for (const [place, row] of sent.entries()) {
      const {status, message, version} = results[place];
      if (changeIds.get(keyOf(row.type, row.id)) !== row.changeId) {
        continue;
      }
      if (status === 422) {
        statements.push([
          'UPDATE unsent SET problem = ? WHERE type = ? AND id = ?',
          [message, row.type, row.id],
        ]);
        continue;
      }
      settled.push(row);
      adopted.push(...(version ? [version] : []));
      const copies =
        status === 409 && !row.deleted ? await keepOwnCopy(db, row) : [];
      if (copies.length > 0) {
        kept.push(...copies);
        statements.push([
          'INSERT OR REPLACE INTO conflicts VALUES (?, ?)',
          [copies[0].record.id, message],
        ]);
      }
    }
    await db.batch(
      [
        ...statements,
        ...Object.entries(groupBy(settled, 'type')).flatMap(([type, rows]) =>
          settleStatements(
            type,
            rows.map(row => row.id),
          ),
        ),
        ...(await versionStatements(db, [...adopted, ...kept])),
        ...queueStatements(kept),
        ...alongside,
      ],
      {
        unseen: adopted.length + statements.length === 0,
        edited: kept.length > 0,
      },
    );
  });
