import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {isLocked, RECORD_TYPES} from '../../domain/index.js';
import {errors} from '../wording.js';

const parentsOf = ({type, record}) =>
  Object.entries(RECORD_TYPES[type].parents)
    .filter(([field]) => record[field])
    .map(([field, parentType]) => ({type: parentType, id: record[field]}));

const selfOf = ({type, record}) => ({type, id: record.id});

/**
 * Decides each change of one push against one account's records. It knows no
 * database: the `ledger` (see ledger.js) reads and writes for it.
 */
class Merge {
  /** Whether records changed that no answer tells the phone of. */
  sideEffects = false;

  constructor(ledger, source) {
    this.ledger = ledger;
    this.source = source;
    this.now = Date.now();
  }

  #revive(version) {
    const updatedAt = Math.max(this.now, version.updatedAt + 1);
    const revived = {
      ...version,
      deleted: false,
      changeId: randomUUID(),
      updatedAt,
    };
    this.ledger.put(revived);
    this.sideEffects = true;
    return revived;
  }

  /** Brings back deleted ancestors. Returns the type of one that is not here at all. */
  async #restoreParents(version) {
    for (const parent of parentsOf(version)) {
      const state =
        this.ledger.stateOf(parent) ?? (await this.ledger.loadState(parent));
      if (state === 'missing') {
        return parent.type;
      }
      if (state === 'deleted') {
        const [tombstone] = await this.ledger.load([parent]);
        const missing = await this.#restoreParents(tombstone);
        if (missing) {
          return missing;
        }
        this.#revive(tombstone);
      }
    }
    return null;
  }

  /** The answer to a change that does not replace the stored version, or null. */
  #turnDown(change, stored) {
    if (stored.changeId === change.changeId) {
      return stored.updatedAt === change.updatedAt
        ? {status: 200}
        : {status: 200, version: stored};
    }
    if (isLocked(stored.type, stored.record)) {
      if (isDeepStrictEqual(stored.record, change.record)) {
        return {status: 200, version: stored};
      }
      if (
        this.ledger.wasSetAside(change) &&
        !isLocked(change.type, change.record)
      ) {
        return {status: 200, version: stored};
      }
      return {status: 409, message: errors.completedElsewhere, version: stored};
    }
    if (isLocked(change.type, change.record)) {
      return null;
    }
    const later =
      change.updatedAt - stored.updatedAt ||
      (change.changeId > stored.changeId ? 1 : -1);
    if (later > 0 && !this.ledger.wasSetAside(change)) {
      return null;
    }
    this.ledger.setAside({...change, source: this.source});
    return {status: 200, version: stored};
  }

  async answer(change) {
    const stored = this.ledger.get(selfOf(change));
    const refusal = stored && this.#turnDown(change, stored);
    if (refusal) {
      return refusal;
    }
    if (
      change.deleted &&
      stored &&
      (await this.ledger.hasChildren(selfOf(change)))
    ) {
      // Another phone has put work under it, so it stays.
      this.ledger.setAside({...change, source: this.source});
      return {status: 200, version: stored};
    }
    const missing = !change.deleted && (await this.#restoreParents(change));
    if (missing) {
      return {status: 422, message: errors.noParent(missing)};
    }
    const latest = Math.max(this.now, (stored?.updatedAt ?? 0) + 1);
    const version = {
      ...change,
      updatedAt: Math.min(change.updatedAt, latest),
      source: this.source,
    };
    if (stored && stored.source !== this.source) {
      this.ledger.setAside(stored);
    }
    this.ledger.put(version);
    if (version.updatedAt === change.updatedAt) {
      return {status: 200};
    }
    // Sent again, a stamp from the future would win again, so it is remembered.
    this.ledger.setAside({...change, source: this.source});
    return {status: 200, version};
  }
}

/** One answer for each of `checked` (see check.js), in order. */
export async function mergeChanges(ledger, checked, source) {
  const changes = checked.flatMap(({change}) => change ?? []);
  await ledger.prepare(
    changes,
    changes.map(selfOf),
    changes.flatMap(parentsOf),
  );
  const merge = new Merge(ledger, source);
  const results = [];
  for (const {change, problem} of checked) {
    results.push(
      change ? await merge.answer(change) : {status: 422, message: problem},
    );
  }
  await ledger.save();
  return {results, sideEffects: merge.sideEffects};
}
