import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import {RECORD_TYPES, TYPE_NAMES} from '../schemas/recordTypes.js';

// A merge is one stored fact: a deleted record whose `mergedInto` names the one
// that was kept. Nothing under it is edited. Instead the phone and the server each
// put the kept id in its place wherever they store a record, so they agree whatever
// the order of arrival, and a merge never overrules another phone's edit.

export const MERGEABLE_TYPES = ['customer', 'site', 'device'];

export const isMerged = ({record}) => Boolean(record.mergedInto);

/** Each `{type, field, named}` by which a record of `type` names one that can be merged. */
export const listLinksFrom = memoize(type => {
  const {parents, references} = RECORD_TYPES[type];
  return Object.entries({...parents, ...references, mergedInto: type})
    .filter(([, named]) => MERGEABLE_TYPES.includes(named))
    .map(([field, named]) => ({type, field, named}));
});

export const listLinksTo = type =>
  TYPE_NAMES.flatMap(listLinksFrom).filter(({named}) => named === type);

/** The record with `getKeptId` of each id that it names, or the same object if none differs. */
export function withKeptIds(type, record, getKeptId) {
  return listLinksFrom(type).reduce((result, {field}) => {
    const value = record[field];
    const kept = Array.isArray(value)
      ? uniq(value.map(getKeptId))
      : value && getKeptId(value);
    return isEqual(kept, value) ? result : {...result, [field]: kept};
  }, record);
}

/** Gives a function from an id to the end of its chain in `merges`, a Map from merged to kept ids. */
export const makeKeptIdFinder = merges => id => {
  let kept = id;
  // A chain is no longer than the map, so even a damaged one ends.
  for (let left = merges.size; left > 0 && merges.has(kept); left -= 1) {
    kept = merges.get(kept);
  }
  return kept;
};
