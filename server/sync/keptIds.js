import {isMerged, makeKeptIdFinder} from '../../domain/index.js';

/** Gives a function from one of these ids to that of the record that now stands for it. */
export async function readKeptIds(store, type, ids) {
  const merges = new Map();
  for (let open = ids; open.length > 0;) {
    const versions = await store.readVersions(open.map(id => ({type, id})));
    const merged = versions.filter(isMerged).map(({record}) => record);
    merged.forEach(({id, mergedInto}) => merges.set(id, mergedInto));
    open = merged.map(it => it.mergedInto).filter(id => !merges.has(id));
  }
  return makeKeptIdFinder(merges);
}
