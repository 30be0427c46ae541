import omit from 'lodash/omit.js';
import {inSlices, latestDayOnEarth, versionJson} from '../../domain/index.js';
import {checkChange} from './check.js';
import {Ledger} from './ledger.js';
import {applyPush} from './applyPush.js';

const PULL_SIZE = 1000;

/** A version without what only the server needs of it. */
export const presentVersion = version => omit(version, ['source', 'stamp']);

/** Checks pushed changes. It reads nothing, so it runs before the account is locked. */
export async function checkChanges(changes, {accountId, format}) {
  const context = {accountId, format, today: latestDayOnEarth(Date.now())};
  const checked = [];
  await inSlices(changes, slice =>
    checked.push(...slice.map(change => checkChange(change, context))),
  );
  return checked;
}

/**
 * Applies checked changes to a locked store. A phone that was up to date at
 * `since` gets a `cursor` past its own changes, and so need not pull them back.
 */
export async function push(store, {checked, since, installationId}) {
  const wasCurrent = store.lastStamp === since;
  const {results, sideEffects} = await applyPush(new Ledger(store), checked, {
    installationId,
    since,
  });
  return {
    results: results.map(result =>
      result.version
        ? {...result, version: presentVersion(result.version)}
        : result,
    ),
    cursor: wasCurrent && !sideEffects ? store.lastStamp : null,
  };
}

/** A page of what changed after `since`. */
export async function pull(store, {since, types}) {
  const rows = await store.readAfter(since, PULL_SIZE, types);
  const cursor = rows.at(-1)?.stamp ?? since;
  return {more: rows.length === PULL_SIZE, cursor, rows};
}

/** A page as JSON, with the fields of `state`. Its rows become `changes` without being parsed. */
export function pageJson({rows, ...page}, state) {
  const changes = rows.map(versionJson);
  return `${JSON.stringify({...state, ...page}).slice(0, -1)},"changes":[${changes.join(',')}]}`;
}
