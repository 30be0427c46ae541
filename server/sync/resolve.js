import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {
  addToSeen,
  copyVersion,
  covers,
  getClock,
  hasUnseenEdits,
  isErased,
  isLocked,
  isSameContent,
  keepOmitted,
  listSeenWrites,
  pickLater,
  reconcileVersions,
  RECORD_TYPES,
} from '../../domain/index.js';
import {parseRecord} from './check.js';
import {refusals} from './wording.js';

// What becomes of a change to a stored record. Each function gives an outcome:
//   version   what to store; with none, the stored version stays
//   conflict  why the phone has to keep its own version as another record
//   copy      a draft's version as another record, for it would otherwise be lost
//   losers    the versions in which an edit is undone by one that did not know of it

function resolveAgainstLocked(stored, change) {
  const addsNothing = isLocked(change.type, change.record)
    ? isDeepStrictEqual(stored.record, change.record)
    : covers(stored, change);
  return addsNothing ? {} : {conflict: refusals.completedElsewhere};
}

/** The version that holds what was reconciled: one of the two where that will do. */
function makeReconciledVersion(stored, change, reconciled) {
  const later = pickLater(stored, change);
  // A write of the whole record needs no clock to stand for the one before it.
  const standsFor = (one, other) =>
    one === later && (!change.clock || covers(one, other));
  if (standsFor(stored, change) && isSameContent(stored, reconciled)) {
    return undefined;
  }
  if (standsFor(change, stored) && isSameContent(change, reconciled)) {
    return change.clock ? {...change, clock: reconciled.clock} : change;
  }
  return {
    ...change,
    ...reconciled,
    updatedAt: Math.max(stored.updatedAt, change.updatedAt),
    changeId: randomUUID(),
  };
}

function resolveEdit(stored, change, given) {
  const later = pickLater(stored, change);
  const earlier = later === stored ? change : stored;
  const edit = {...change, record: keepOmitted(change, given, stored.record)};
  const reconciled = reconcileVersions(stored, edit);
  const {record, problem} = isErased(later)
    ? later
    : parseRecord(change.type, reconciled.record);
  // Two edits may each be sound alone, but not together.
  if (problem) {
    return {version: later === change ? change : undefined, losers: [earlier]};
  }
  const losers = reconciled.losers.map(it => (it === edit ? change : stored));
  if (later.deleted !== earlier.deleted && !covers(later, earlier)) {
    losers.push(earlier);
  }
  const content = {record, deleted: later.deleted, clock: reconciled.clock};
  return {version: makeReconciledVersion(stored, change, content), losers};
}

/** A draft that stays despite a deletion. What only the deleted one held stays deleted. */
function outlive(draft, tombstone) {
  const clock = getClock(draft);
  const seen = addToSeen(clock.seen, listSeenWrites(getClock(tombstone)));
  return {...draft, clock: {...clock, seen}, changeId: randomUUID()};
}

/** Nothing that is typed in a draft gives way to a write that did not know of it. */
function resolveDraft(stored, change, given) {
  if (stored.deleted !== change.deleted) {
    const [draft, tombstone] = stored.deleted
      ? [change, stored]
      : [stored, change];
    if (covers(change, stored)) {
      return {version: change};
    }
    if (hasUnseenEdits(draft, tombstone)) {
      return {version: outlive(draft, tombstone)};
    }
    return change.deleted ? {version: change} : {};
  }
  const outcome = resolveEdit(stored, change, given);
  const [loser] = outcome.losers;
  if (!loser || loser.deleted) {
    return outcome;
  }
  // A caller with no clocks expects the last write to win, so the copy is made for it.
  return change.clock
    ? {conflict: refusals.typedElsewhere}
    : {...outcome, copy: copyVersion(loser)};
}

/**
 * `given` names the fields that the change's sender wrote out. `knewStored` says
 * that a sender with no clock had the stored version.
 */
export function resolve(stored, change, {given, knewStored}) {
  const {type} = change;
  if (
    stored.changeId === change.changeId ||
    RECORD_TYPES[type].outranks?.(stored.record, change.record)
  ) {
    return {};
  }
  if (isLocked(type, stored.record)) {
    return resolveAgainstLocked(stored, change);
  }
  // The API lets a report be completed under its draft's id, as earlier releases did.
  if (isLocked(type, change.record)) {
    const unseen =
      !knewStored && !stored.deleted && hasUnseenEdits(stored, change);
    return {version: change, copy: unseen && copyVersion(stored)};
  }
  if (covers(stored, change)) {
    return {};
  }
  return type === 'report' && !knewStored
    ? resolveDraft(stored, change, given)
    : resolveEdit(stored, change, given);
}
