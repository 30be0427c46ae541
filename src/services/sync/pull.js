import {toRecordKey, TYPE_NAMES} from 'domain/index';
import difference from 'lodash/difference';
import union from 'lodash/union';
import {selectForAll} from 'services/database/sql';
import {versionStatements} from 'services/storage/versions';
import {twinStatements} from 'services/storage/twins';
import {keepDetailsInUse} from './erased';
import {overlap} from './overlap';
import {checkAnswer, syncStateStatements} from 'services/storage/syncState';

/** A record with an unsent edit is left alone: its push will bring the merged version. */
async function storePage(db, state, {changes}) {
  const unsent = await selectForAll(
    db,
    'SELECT type, id FROM unsent WHERE id IN (?)',
    changes.map(change => change.record.id),
  );
  const edited = new Set(unsent.map(({type, id}) => toRecordKey(type, id)));
  const versions = await keepDetailsInUse(
    db,
    changes.filter(
      ({type, record}) => !edited.has(toRecordKey(type, record.id)),
    ),
  );
  await db.batch(
    [
      ...(await versionStatements(db, versions)),
      ...(state.snapshot ? [] : twinStatements(versions)),
      ...syncStateStatements(state),
    ],
    {unseen: versions.length === 0},
  );
}

/**
 * Stores each page with the sync state, so that a pull can stop anywhere.
 * `advance(page)` moves that state on, and gives the progress if more is to come.
 */
async function pullPages({db, state, onProgress}, request, advance) {
  let next = await request();
  while (next) {
    const page = next;
    await checkAnswer(db, state, page);
    const progress = advance(page);
    [next] = await overlap(progress && request(), async () => {
      await db.exclusively(() => storePage(db, state, page));
      if (progress) {
        onProgress?.(progress);
      }
    });
  }
}

export function pullChanges(context) {
  const {api, state} = context;
  let received = 0;
  function advance({changes, cursor, more}) {
    state.cursor = cursor;
    received += changes.length;
    return more && {received};
  }
  return pullPages(context, () => api.pull(state, TYPE_NAMES), advance);
}

function pullSnapshot(context) {
  const {api, state} = context;
  function advance({changes, cursor, next, total}) {
    const {snapshot} = state;
    if (!snapshot.place && state.types.length === 0) {
      state.cursor = cursor;
    }
    if (!next) {
      state.types = union(state.types, snapshot.types);
    }
    state.snapshot = next && {
      types: snapshot.types,
      place: next,
      total: total ?? snapshot.total,
      received: (snapshot.received ?? 0) + changes.length,
    };
    return state.snapshot;
  }
  return pullPages(context, () => api.readSnapshot(state), advance);
}

/** A new phone starts from a snapshot, as does an updated one for the types that are new to it. */
export async function pullSnapshots(context) {
  const {state} = context;
  if (state.snapshot) {
    await pullSnapshot(context);
  }
  const types = difference(TYPE_NAMES, state.types);
  if (types.length > 0) {
    state.snapshot = {types};
    await pullSnapshot(context);
  }
}
