import has from 'lodash/has.js';
import isEqual from 'lodash/isEqual.js';
import {addToSeen, covers, findWrite, getClock, hasSeen} from './clock.js';
import {differIn, groupFields} from './fields.js';

/** Stands for the fields that no write has changed since the base. */
const UNCHANGED = Symbol('unchanged');

/** One version as the merge sees it. No write counts as later than its version. */
function makeSide(version) {
  const clock = getClock(version);
  return {
    version,
    clock,
    write: field => findWrite(clock, field),
    time: field => Math.min(findWrite(clock, field)[0], version.updatedAt),
    knows: (other, field) => hasSeen(clock, other.write(field), other.clock),
    holds: group => group.some(field => has(version.record, [field])),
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
  if (stored.knows(change, field)) {
    return {winner: stored};
  }
  if (change.knows(stored, field)) {
    return {winner: change};
  }
  const [winner, other] = isLater(change, stored, field)
    ? [change, stored]
    : [stored, change];
  const undone = differIn(group, stored.version.record, change.version.record);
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

function mergeClocks([stored, change], writes) {
  const [older, newer] =
    stored.knows(change, UNCHANGED) ||
    !(change.knows(stored, UNCHANGED) || isLater(change, stored, UNCHANGED))
      ? [change, stored]
      : [stored, change];
  const {base} = newer.clock;
  const fields = writes.filter(([, write]) => write[1] !== base[1]);
  const taken = Object.entries(older.clock.seen).map(([writer, time]) => [
    time,
    writer,
  ]);
  return {
    base,
    fields: Object.fromEntries(fields),
    seen: addToSeen(newer.clock.seen, [
      ...taken,
      ...(older.clock.base[1] === base[1] ? [] : [older.clock.base]),
    ]),
  };
}

/**
 * Joins two versions of a record: each field takes its later write. Gives the
 * `record` and its `clock`, and the `lost` edits: each a `version` and the
 * `fields` in which a write that did not know of it has undone it.
 */
export function mergeVersions(stored, change) {
  const sides = [stored, change].map(makeSide);
  const values = [];
  const writes = [];
  const lost = [];
  for (const group of groupFields(change.type, stored.record, change.record)) {
    const {winner, loser} = decide(...sides, group);
    const {record} = winner.version;
    for (const field of group.filter(name => has(record, [name]))) {
      values.push([field, record[field]]);
      writes.push([field, winner.write(group[0])]);
    }
    if (loser) {
      lost.push({version: loser.version, fields: group});
    }
  }
  return {
    record: Object.fromEntries(values),
    clock: mergeClocks(sides, writes),
    lost,
  };
}

export const isSameContent = (one, other) =>
  one.deleted === other.deleted && isEqual(one.record, other.record);
