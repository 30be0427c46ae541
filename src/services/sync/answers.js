import {parseVersion, toRecordKey} from 'domain/index';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import {selectForAll} from 'services/database/sql';
import {twinStatements} from 'services/storage/twins';
import {queueStatements, settleStatements} from 'services/storage/unsent';
import {versionStatements} from 'services/storage/versions';
import {keepOwnVersion} from './conflicts';
import {keepDetailsInUse, resendParents} from './erased';

/** Each row that was `sent`, with its result, unless its record was edited in the meantime. */
async function matchAnswers(db, sent, results) {
  const waiting = await selectForAll(
    db,
    'SELECT type, id, changeId, problem FROM unsent WHERE id IN (?)',
    sent.map(row => row.id),
  );
  const byKey = new Map(waiting.map(it => [toRecordKey(it.type, it.id), it]));
  return sent.flatMap((row, place) => {
    const {changeId, problem} = byKey.get(toRecordKey(row.type, row.id)) ?? {};
    return changeId === row.changeId
      ? {row, wasRefused: Boolean(problem), ...results[place]}
      : [];
  });
}

async function storeMatched(db, answers, alongside) {
  const [refused, settled] = partition(answers, {status: 422});
  const adopted = await keepDetailsInUse(
    db,
    settled.flatMap(({version}) => version ?? []),
  );
  const conflicts = await Promise.all(
    settled
      .filter(({status, row}) => status === 409 && !row.deleted)
      .map(({row}) => keepOwnVersion(db, row)),
  );
  const kept = conflicts.flatMap(it => it.versions);
  const versions = [...adopted, ...kept];
  await db.batch(
    [
      ...refused.map(({row, message}) => [
        'UPDATE unsent SET problem = ? WHERE type = ? AND id = ?',
        [message, row.type, row.id],
      ]),
      ...conflicts.flatMap(it => it.statements),
      ...Object.entries(groupBy(settled, 'row.type')).flatMap(
        ([type, ofType]) =>
          settleStatements(
            type,
            ofType.map(({row}) => row.id),
          ),
      ),
      ...(await versionStatements(db, versions)),
      ...twinStatements(versions),
      ...queueStatements(kept),
      ...alongside,
    ],
    {
      unseen: versions.length + refused.length === 0,
      // What a new refusal lacks may have gone in a later request, so sync runs once more.
      edited: kept.length > 0 || refused.some(it => !it.wasRefused),
      moved: conflicts.map(it => it.move),
    },
  );
}

/** Stores the server's `results` for the rows that were `sent`, in one batch with `alongside`. */
export async function storeAnswers(db, sent, results, alongside = []) {
  await db.exclusively(async () =>
    storeMatched(db, await matchAnswers(db, sent, results), alongside),
  );
  const orphans = sent.filter((row, place) => results[place]?.parentErased);
  if (orphans.length > 0) {
    await resendParents(db, orphans.map(parseVersion));
  }
}
