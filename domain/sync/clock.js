import has from 'lodash/has.js';
import sortBy from 'lodash/sortBy.js';
import {RECORD_TYPES} from '../schemas/recordTypes.js';

// A version's clock says which write each of its fields comes from, and which
// writes its phone knew of. A write is `[time, writer]`. One from a clock that ran
// ahead is still known by that time, but has a third item: when it counts as made.
//
//   base    the last write of the whole record; its writer is that changeId
//   fields  by field, the write that has changed it since
//   seen    by writer, the time of their latest write that is taken in
//
// A writer is one run of the app on one phone.

/** Where a default comes from. Any write is later, and every clock has seen it. */
export const NO_WRITE = [0, ''];

/** A forgotten writer's edits are still ordered, by their time alone. */
export const MAX_WRITERS = 30;

/** A version with no clock was written whole. */
export const getClock = ({clock, updatedAt, changeId}) =>
  clock ?? {base: [updatedAt, changeId], fields: {}, seen: {}};

export const findWrite = ({base, fields}, field) =>
  has(fields, [field]) ? fields[field] : base;

/** Whether `clock` has taken in a write of the clock `source`. */
export function hasSeen(clock, write, source) {
  const [time, writer] = write;
  // The server may have capped a whole write's time, so that goes by its writer alone.
  const since = write === source.base ? 0 : time;
  return (
    time === 0 ||
    clock.base[1] === writer ||
    (has(clock.seen, [writer]) && clock.seen[writer] >= since)
  );
}

/** The latest write of each writer that a clock has taken in, its base first. */
export const listSeenWrites = ({base, seen}) => [
  base,
  ...Object.entries(seen).map(([writer, time]) => [time, writer]),
];

/** Whether the first version has taken in every write of the second. */
export function covers(version, other) {
  const [clock, source] = [version, other].map(getClock);
  return listSeenWrites(source).every(write => hasSeen(clock, write, source));
}

/** A clock's `seen` with further writes taken in. */
export function addToSeen(seen, writes) {
  const latest = new Map(Object.entries(seen));
  for (const [time, writer] of writes.filter(write => write[0] > 0)) {
    latest.set(writer, Math.max(time, latest.get(writer) ?? 0));
  }
  return Object.fromEntries(sortBy([...latest], 1).slice(-MAX_WRITERS));
}

/** The clock of `version`, which `writer` made from `previous` by changing `fields`. */
export function advanceClock(previous, version, fields, writer) {
  if (RECORD_TYPES[version.type].writtenWhole) {
    return undefined;
  }
  const clock = getClock(previous);
  const time = Math.max(version.updatedAt, (clock.seen[writer] ?? 0) + 1);
  const write = [time, writer];
  return {
    base: clock.base,
    fields: {
      ...clock.fields,
      ...Object.fromEntries(fields.map(field => [field, write])),
    },
    seen: addToSeen(clock.seen, [write]),
  };
}
