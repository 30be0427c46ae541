import has from 'lodash/has.js';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import pickBy from 'lodash/pickBy.js';
import {RECORD_TYPES} from '../schemas/recordTypes.js';
import {
  addToSeen,
  covers,
  findWrite,
  getClock,
  hasSeen,
  listSeenWrites,
} from './clock.js';
import {differIn, groupFields} from './fields.js';
import {isPart, joinRecord, splitRecord} from './parts.js';

/** Stands for the fields that no write has changed since the base. */
const UNCHANGED = '';

const getTime = ([time, , countsAs = time]) => countsAs;

/** One of the two versions, with the write behind each field. No write counts as later than its version. */
function makeSide(version) {
  const {type, updatedAt} = version;
  const clock = getClock(version);
  const values = splitRecord(type, version.record);
  // A part with no write of its own was last written with its whole value.
  const find = field =>
    isPart(field) && RECORD_TYPES[type].parts && !has(clock.fields, [field])
      ? maxBy(RECORD_TYPES[type].parts.fields.map(find), getTime)
      : findWrite(clock, field);
  const cap = write =>
    getTime(write) > updatedAt ? [write[0], write[1], updatedAt] : write;
  return {
    version,
    clock,
    values,
    /** A part that was removed is in the clock alone. */
    partWrites: pickBy(clock.fields, (write, field) => isPart(field)),
    write: field => cap(find(field)),
    time: field => getTime(cap(find(field))),
    isKnownTo: (other, field) => hasSeen(other.clock, find(field), clock),
    holds: group =>
      group.some(field =>
        isPart(field) ? Object.keys(values).some(isPart) : has(values, [field]),
      ),
  };
}

const isLater = (one, other, field) =>
  one.time(field) === other.time(field)
    ? one.write(field)[1] > other.write(field)[1]
    : one.time(field) > other.time(field);

/** The side whose value of a group of fields stands, and the side whose edit that undoes. */
function decide(stored, change, group) {
  const [field] = group;
  if (!change.holds(group) || !stored.holds(group)) {
    return {winner: change.holds(group) ? change : stored};
  }
  if (change.isKnownTo(stored, field)) {
    return {winner: stored};
  }
  if (stored.isKnownTo(change, field)) {
    return {winner: change};
  }
  const [winner, other] = isLater(change, stored, field)
    ? [change, stored]
    : [stored, change];
  const undone = differIn(group, stored.values, change.values);
  return {winner, loser: undone ? other : undefined};
}

/** Of two versions, the one that came after the other or, failing that, later. */
export function pickLater(stored, change) {
  if (covers(stored, change)) {
    return stored;
  }
  const order =
    change.updatedAt - stored.updatedAt ||
    (change.changeId > stored.changeId ? 1 : -1);
  return covers(change, stored) || order > 0 ? change : stored;
}

function reconcileClocks([stored, change], writes) {
  const [older, newer] =
    change.isKnownTo(stored, UNCHANGED) ||
    !(stored.isKnownTo(change, UNCHANGED) || isLater(change, stored, UNCHANGED))
      ? [change, stored]
      : [stored, change];
  const {base} = newer.clock;
  const fields = writes.filter(([, write]) => write[1] !== base[1]);
  const taken = listSeenWrites(older.clock).filter(
    write => write[1] !== base[1],
  );
  return {
    base,
    fields: Object.fromEntries(fields),
    seen: addToSeen(newer.clock.seen, taken),
  };
}

/**
 * Joins two versions of a record: each field takes its later write. Gives the
 * `record` and its `clock`, and the `losers`: the versions with an edit that was
 * undone by a write that did not know of it.
 */
export function reconcileVersions(stored, change) {
  const sides = [stored, change].map(makeSide);
  const values = [];
  const writes = [];
  const losers = new Set();
  const named = [...sides].reverse().flatMap(it => [it.values, it.partWrites]);
  for (const group of groupFields(change.type, ...named)) {
    const {winner, loser} = decide(...sides, group);
    for (const field of group) {
      writes.push([field, winner.write(group[0])]);
      if (has(winner.values, [field])) {
        values.push([field, winner.values[field]]);
      }
    }
    if (loser) {
      losers.add(loser.version);
    }
  }
  return {
    record: joinRecord(change.type, Object.fromEntries(values)),
    clock: reconcileClocks(sides, writes),
    losers: [...losers],
  };
}

/** Whether `version` holds anything that `other` lacks, and was written without knowing of. */
export function hasUnseenEdits(version, other) {
  const [mine, theirs] = [version, other].map(makeSide);
  return groupFields(version.type, mine.values).some(
    group =>
      !mine.isKnownTo(theirs, group[0]) &&
      differIn(group, mine.values, theirs.values),
  );
}

export const isSameContent = (one, other) =>
  one.deleted === other.deleted && isEqual(one.record, other.record);
