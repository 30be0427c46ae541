import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import omit from 'lodash/omit.js';
import uniq from 'lodash/uniq.js';
import {
  covers,
  findWrite,
  getClock,
  hasSeen,
  isLocked,
  isSameContent,
  keepOmitted,
  makeCopyId,
  mergeVersions,
  pickLater,
  RECORD_TYPES,
  withId,
} from '../../domain/index.js';
import {parseRecord} from './check.js';
import {refusals} from './wording.js';

// What becomes of a change to a stored record. Each function gives an outcome:
//   version   what to store; with none, the stored version stays
//   conflict  why the phone has to keep its own version as another record
//   copy      the stored version as another record, for it is about to be replaced
//   losers    the versions in which an edit is undone by one that did not know of it

/** Whether `version` holds typed readings that `other` was written without knowing of. */
function hasUnseenWork(version, other) {
  const field = RECORD_TYPES[version.type].neverOverwritten;
  if (!field || version.deleted || !version.clock || !other.clock) {
    return false;
  }
  const write = findWrite(version.clock, field);
  return (
    !hasSeen(other.clock, write, version.clock) &&
    !isDeepStrictEqual(version.record[field], other.record[field])
  );
}

function resolveAgainstLocked(stored, change) {
  const addsNothing = isLocked(change.type, change.record)
    ? isDeepStrictEqual(stored.record, change.record)
    : covers(stored, change);
  return addsNothing ? {} : {conflict: refusals.completedElsewhere};
}

const resolveCompletion = (stored, change) => ({
  version: change,
  copy: hasUnseenWork(stored, change) && {
    ...stored,
    record: withId(stored.record, makeCopyId(stored)),
  },
});

/** The version that holds a merge's result: one of the two where that will do. */
function makeMergedVersion(stored, change, merged) {
  const later = pickLater(stored, change);
  // A write of the whole record needs no clock to stand for the one before it.
  const standsFor = (one, other) =>
    one === later && (!change.clock || covers(one, other));
  if (standsFor(stored, change) && isSameContent(stored, merged)) {
    return undefined;
  }
  if (standsFor(change, stored) && isSameContent(change, merged)) {
    return change;
  }
  return {
    ...omit(change, 'clock'),
    ...merged,
    updatedAt: Math.max(stored.updatedAt, change.updatedAt),
    changeId: randomUUID(),
  };
}

function resolveEdit(stored, change, given) {
  if (change.deleted && hasUnseenWork(stored, change)) {
    return {losers: [change]};
  }
  const edit = {
    ...change,
    record: keepOmitted(change, new Set(given), stored.record),
  };
  const {record, clock, lost} = mergeVersions(stored, edit);
  const {neverOverwritten} = RECORD_TYPES[change.type];
  if (
    change.clock &&
    !change.deleted &&
    lost.some(({fields}) => fields.includes(neverOverwritten))
  ) {
    return {conflict: refusals.typedElsewhere};
  }
  const later = pickLater(stored, change);
  const earlier = later === stored ? change : stored;
  const parsed = parseRecord(change.type, record);
  if (parsed.problem) {
    // Each edit is sound alone, but not with the other.
    return {version: later === change ? change : undefined, losers: [earlier]};
  }
  const deleted = later.deleted && !hasUnseenWork(change, stored);
  const losers = lost.map(({version}) => (version === edit ? change : stored));
  if (deleted !== earlier.deleted && !covers(later, earlier)) {
    losers.push(earlier);
  }
  return {
    version: makeMergedVersion(stored, change, {
      record: parsed.record,
      deleted,
      clock,
    }),
    losers: uniq(losers),
  };
}

/** `given` names the fields that the change's sender wrote out. */
export function resolve(stored, change, given) {
  const {outranks} = RECORD_TYPES[change.type];
  if (
    stored.changeId === change.changeId ||
    outranks?.(stored.record, change.record)
  ) {
    return {};
  }
  if (isLocked(stored.type, stored.record)) {
    return resolveAgainstLocked(stored, change);
  }
  return isLocked(change.type, change.record)
    ? resolveCompletion(stored, change)
    : resolveEdit(stored, change, given);
}

/** A deleted record brought back. Its fields keep their writes. */
export const revive = (tombstone, updatedAt) => ({
  ...tombstone,
  deleted: false,
  clock: getClock(tombstone),
  changeId: randomUUID(),
  updatedAt,
});
