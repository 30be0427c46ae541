import omit from 'lodash/omit.js';
import {latestDayOnEarth, versionJson} from '../../domain/index.js';
import {checkChange} from './check.js';
import {Ledger} from './ledger.js';
import {mergeChanges} from './merge.js';

const PULL_SIZE = 1000;

/** Checks pushed changes. It reads nothing, so it runs before the account is locked. */
export function checkChanges(changes, accountId) {
  const context = {accountId, today: latestDayOnEarth(Date.now())};
  return changes.map(change => checkChange(change, context));
}

/**
 * Applies checked changes to a locked store. A phone that was up to date at
 * `since` gets a `cursor` past its own changes, and so need not pull them back.
 */
export async function push(store, {checked, since, source}) {
  const wasCurrent = store.lastStamp === since;
  const {results, sideEffects} = await mergeChanges(
    new Ledger(store),
    checked,
    source,
  );
  return {
    results: results.map(result =>
      result.version
        ? {...result, version: omit(result.version, 'source')}
        : result,
    ),
    cursor: wasCurrent && !sideEffects ? store.lastStamp : null,
  };
}

/** A page of what changed after `since`, as JSON, with the `extra` fields. */
export async function pullJson(store, since, extra) {
  const rows = await store.readAfter(since, PULL_SIZE);
  const more = rows.length === PULL_SIZE;
  const head = JSON.stringify({
    ...extra,
    more,
    cursor: rows.at(-1)?.stamp ?? since,
  });
  const versions = rows.map(versionJson);
  // Settings come first too, so that a new phone never edits blank ones.
  if (since === 0 && more && !rows.some(row => row.type === 'tester')) {
    const settings = await store.readVersions([
      {type: 'tester', id: store.accountId},
    ]);
    versions.push(
      ...settings.map(version => JSON.stringify(omit(version, 'source'))),
    );
  }
  return `${head.slice(0, -1)},"changes":[${versions.join(',')}]}`;
}
