import {keyOf, makeCopyId, parseVersion, withId} from 'domain/index';
import groupBy from 'lodash/groupBy';
import {selectForAll} from 'services/database/sql';
import {readRecords} from 'services/records/reads';
import {readVersions, versionStatements} from 'services/records/versions';
import {queueStatements, settleStatements} from './unsent';

/**
 * Another phone has completed this report, or typed other readings in it. Ours
 * is kept whole under a new id, and its unsent emails go with it.
 */
async function keepOwnCopy(db, own, id) {
  const sends = await readRecords(
    db,
    'emailSend',
    "AND reportId = ? AND id IN (SELECT id FROM unsent WHERE type = 'emailSend')",
    [own.record.id],
  );
  const stored = await readVersions(db, [
    {type: 'report', id},
    ...sends.map(send => ({type: 'emailSend', id: send.id})),
  ]);
  const copies = stored.delete(keyOf('report', id))
    ? []
    : [{...own, record: withId(own.record, id)}];
  const moved = [...stored.values()]
    .filter(send => send.record.status === 'queued')
    .map(send => ({...send, record: {...send.record, reportId: id}}));
  return [...copies, ...moved];
}

/** Each row that was `sent`, with its result, unless its record was edited in the meantime. */
async function matchAnswers(db, sent, results) {
  const waiting = await selectForAll(
    db,
    'SELECT type, id, changeId FROM unsent WHERE id IN (?)',
    sent.map(row => row.id),
  );
  const changeIds = new Map(
    waiting.map(row => [keyOf(row.type, row.id), row.changeId]),
  );
  return sent
    .map((row, place) => ({row, ...results[place]}))
    .filter(({row}) => changeIds.get(keyOf(row.type, row.id)) === row.changeId);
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
        const own = parseVersion(row);
        const id = makeCopyId(own);
        kept.push(...(await keepOwnCopy(db, own, id)));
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
