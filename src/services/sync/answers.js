import {toRecordKey, makeCopyId, parseVersion} from 'domain/index';
import groupBy from 'lodash/groupBy';
import {selectForAll} from 'services/database/sql';
import {versionStatements} from 'services/storage/versions';
import {moveReport} from './reportLinks';
import {queueStatements, settleStatements} from 'services/storage/unsent';

/** Each row that was `sent`, with its result, unless its record was edited in the meantime. */
async function matchAnswers(db, sent, results) {
  const waiting = await selectForAll(
    db,
    'SELECT type, id, changeId FROM unsent WHERE id IN (?)',
    sent.map(row => row.id),
  );
  const changeIds = new Map(
    waiting.map(row => [toRecordKey(row.type, row.id), row.changeId]),
  );
  return sent
    .map((row, place) => ({row, ...results[place]}))
    .filter(
      ({row}) => changeIds.get(toRecordKey(row.type, row.id)) === row.changeId,
    );
}

/** Stores the server's `results` for the rows that were `sent`, in one batch with `alongside`. */
export const storeAnswers = (db, sent, results, alongside = []) =>
  db.exclusively(async () => {
    const answers = await matchAnswers(db, sent, results);
    const settled = answers.filter(({status}) => status !== 422);
    const adopted = settled.flatMap(({version}) => version ?? []);
    const kept = [];
    const moved = [];
    const flags = [];
    for (const {row, status, message} of answers) {
      if (status === 422) {
        flags.push([
          'UPDATE unsent SET problem = ? WHERE type = ? AND id = ?',
          [message, row.type, row.id],
        ]);
      } else if (status === 409 && !row.deleted) {
        // Another phone has completed this report, or typed other readings in it.
        const own = parseVersion(row);
        const id = makeCopyId(own);
        const {versions, statements} = await moveReport(db, own, id);
        kept.push(...versions);
        flags.push(...statements);
        moved.push({from: row.id, to: id, cause: message});
        flags.push([
          'INSERT OR REPLACE INTO conflicts VALUES (?, ?)',
          [id, message],
        ]);
      }
    }
    await db.batch(
      [
        ...flags,
        ...Object.entries(groupBy(settled, 'row.type')).flatMap(
          ([type, ofType]) =>
            settleStatements(
              type,
              ofType.map(({row}) => row.id),
            ),
        ),
        ...(await versionStatements(db, [...adopted, ...kept])),
        ...queueStatements(kept),
        ...alongside,
      ],
      {
        unseen: adopted.length + flags.length === 0,
        edited: kept.length > 0,
        ...(moved.length > 0 && {moved}),
      },
    );
  });
