import {inSlices} from '../../slices.js';

// Both searches go by keys, and look at only so many under one key. The time
// then grows with the rows, even in a file where all have the same name.
const MOST_CANDIDATES = 50;

function addTo(buckets, key, item) {
  (buckets.get(key) ?? buckets.set(key, []).get(key)).push(item);
}

/** Gives a record what it lacks of `fields`. */
export function fillBlanks(record, fields) {
  for (const name of Object.keys(fields)) {
    if (!record[name] && fields[name]) {
      record[name] = fields[name];
    }
  }
  return record;
}

/**
 * Sorts entries into groups, each `{id, keys, entries}`. `describe(entry)` gives its
 * keys, `listClues(keys)` the texts under which a group is looked for, the surest
 * first, and `isSame(keys, groupKeys)` whether it belongs there.
 */
export async function groupEntries(entries, rules) {
  const {describe, listClues, isSame, absorb = fillBlanks} = rules;
  const groups = [];
  const buckets = new Map();
  function add(entry) {
    const keys = describe(entry);
    const clues = listClues(keys);
    let group;
    for (const clue of clues) {
      group ??= buckets.get(clue)?.find(it => isSame(keys, it.keys));
    }
    if (group) {
      absorb(group.keys, keys);
      group.entries.push(entry);
    } else {
      group = {id: groups.length + 1, keys, entries: [entry]};
      groups.push(group);
    }
    for (const clue of clues) {
      const known = buckets.get(clue) ?? [];
      if (known.length < MOST_CANDIDATES && !known.includes(group)) {
        addTo(buckets, clue, group);
      }
    }
  }
  await inSlices(entries, slice => slice.forEach(add));
  return groups;
}

/**
 * Sets `stored` on each group that lacks it and means one of the `candidates`,
 * which are `{keys, record}`. No record is given out twice. Each pass is
 * `{listClues, isSame}`, and the surer ones go first.
 */
export async function matchStored(groups, candidates, passes) {
  const taken = new Set(groups.map(group => group.stored));
  for (const {listClues, isSame = () => true} of passes) {
    const open = groups.filter(group => !group.stored);
    const free = candidates.filter(({record}) => !taken.has(record));
    if (open.length === 0 || free.length === 0) {
      return;
    }
    const buckets = new Map();
    await inSlices(free.reverse(), slice =>
      slice.forEach(it =>
        listClues(it.keys).forEach(clue => addTo(buckets, clue, it)),
      ),
    );
    const take = (group, clue) => {
      const bucket = buckets.get(clue) ?? [];
      const end = Math.max(0, bucket.length - MOST_CANDIDATES);
      for (let at = bucket.length - 1; at >= end && !group.stored; at -= 1) {
        const {keys, record} = bucket[at];
        if (!taken.has(record) && isSame(group.keys, keys)) {
          bucket.splice(at, 1);
          taken.add(record);
          group.stored = record;
        }
      }
    };
    await inSlices(open, slice =>
      slice.forEach(group =>
        listClues(group.keys).forEach(clue => take(group, clue)),
      ),
    );
  }
}

/** `map` with pauses, for a long list. */
export async function mapInSlices(items, convert, onProgress) {
  const converted = [];
  await inSlices(
    items,
    slice => converted.push(...slice.map(convert)),
    onProgress,
  );
  return converted;
}
