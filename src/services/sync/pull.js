import {toRecordKey, TYPE_NAMES} from 'domain/index';
import difference from 'lodash/difference';
import {metaStatements, readMeta} from 'services/database/meta';
import {selectForAll} from 'services/database/sql';
import {versionStatements} from 'services/records/versions';
import {overlap} from './overlap';
import {checkAnswer, syncStateStatements} from './syncState';

/** The types of which this phone has had every record, or null before its first whole pull. */
export const readPulledTypes = db => readMeta(db, 'pulledTypes');

/** A record with an unsent edit is left alone: its push will bring the merged version. */
async function storePage(db, state, changes) {
  const unsent = await selectForAll(
    db,
    'SELECT type, id FROM unsent WHERE id IN (?)',
    changes.map(change => change.record.id),
  );
  const edited = new Set(unsent.map(({type, id}) => toRecordKey(type, id)));
  const versions = changes.filter(
    ({type, record}) => !edited.has(toRecordKey(type, record.id)),
  );
  await db.batch(
    [...(await versionStatements(db, versions)), ...syncStateStatements(state)],
    {unseen: versions.length === 0},
  );
}

/** Pulls page after page. `onCursor` hears of each page's cursor before it is stored. */
async function pullPages(
  {db, api, state, onProgress},
  {types, since, onCursor},
) {
  const request = cursor => api.pull({...state, cursor}, types);
  let received = 0;
  let page = await request(since);
  while (page) {
    await checkAnswer(db, state, page);
    const {changes, cursor, more} = page;
    onCursor?.(cursor);
    [page] = await overlap(more && request(cursor), () =>
      db.exclusively(() => storePage(db, state, changes)),
    );
    received += changes.length;
    if (page) {
      onProgress?.(received);
    }
  }
}

/** Each page is stored with its cursor, so that a pull can stop anywhere. */
export async function pullAll(context) {
  const {db, state} = context;
  const pulled = await readPulledTypes(db);
  const added = difference(TYPE_NAMES, pulled ?? TYPE_NAMES);
  // The cursor has passed the records of types that an earlier release did not ask for.
  if (added.length > 0) {
    await pullPages(context, {types: added, since: 0});
  }
  await pullPages(context, {
    types: TYPE_NAMES,
    since: state.cursor,
    onCursor: cursor => (state.cursor = cursor),
  });
  if (!pulled || added.length > 0) {
    await db.exclusively(() =>
      db.batch(metaStatements('pulledTypes', TYPE_NAMES)),
    );
  }
}
