import {isLocked, listParents, nextUpdatedAt} from '../../domain/index.js';
import {resolve, revive} from './resolve.js';
import {refusals} from './wording.js';

const getRef = ({type, record}) => ({type, id: record.id});

/** A change from a clock that runs ahead counts as made at `latest`. */
function capTime(change, latest) {
  if (change.updatedAt <= latest) {
    return change;
  }
  const {clock} = change;
  const [time, writer] = clock?.base ?? [];
  return {
    ...change,
    updatedAt: latest,
    ...(clock && {clock: {...clock, base: [Math.min(time, latest), writer]}}),
  };
}

/**
 * Applies each change of one push to one account's records. It knows no
 * database: the `ledger` (see ledger.js) reads and writes for it.
 */
class Merge {
  /** Whether records changed that no answer tells the phone of. */
  sideEffects = false;

  constructor(ledger, {installationId, since}) {
    this.ledger = ledger;
    this.source = installationId;
    this.since = since;
    this.now = Date.now();
  }

  #putAlongside(version) {
    this.ledger.put(version);
    this.sideEffects = true;
  }

  /** Brings back deleted ancestors. Returns the type of one that is not here at all. */
  async #restoreParents(version) {
    for (const parent of listParents(version)) {
      const state =
        this.ledger.getState(parent) ?? (await this.ledger.loadState(parent));
      if (state === 'missing') {
        return parent.type;
      }
      if (state === 'deleted') {
        const [tombstone] = await this.ledger.load([parent]);
        const missing = await this.#restoreParents(tombstone);
        if (missing) {
          return missing;
        }
        this.#putAlongside(
          revive(tombstone, nextUpdatedAt(tombstone, this.now)),
        );
      }
    }
    return null;
  }

  /** An outcome, as in resolve.js. */
  async #decide(stored, change, given) {
    if (!stored) {
      return {version: change};
    }
    if (
      this.ledger.wasSetAside(change) &&
      !isLocked(change.type, change.record)
    ) {
      return {};
    }
    const outcome = resolve(stored, change, given);
    const {version, losers = []} = outcome;
    // Where another phone has put work under a record, it stays.
    return version?.deleted &&
      !stored.deleted &&
      (await this.ledger.hasChildren(getRef(change)))
      ? {
          version: revive(version, version.updatedAt),
          losers: [...losers, change],
        }
      : outcome;
  }

  #keepLosers(losers, stored, change) {
    // With no clock to go by, a phone knew what it wrote itself or had pulled.
    const wasKnown =
      !change.clock &&
      (stored?.source === this.source || stored?.stamp <= this.since);
    losers
      .filter(loser => !(loser === stored && wasKnown))
      .forEach(loser => this.ledger.setAside({source: this.source, ...loser}));
  }

  async answer({change: sent, given}) {
    const stored = this.ledger.get(getRef(sent));
    const change = capTime(sent, nextUpdatedAt(stored, this.now));
    const outcome = await this.#decide(stored, change, given);
    const {version, conflict, copy, losers = []} = outcome;
    if (conflict) {
      return {status: 409, message: conflict, version: stored};
    }
    for (const written of [version, copy].filter(it => it && !it.deleted)) {
      const missing = await this.#restoreParents(written);
      if (missing) {
        return {status: 422, message: refusals.noParent(missing)};
      }
    }
    // After a restore the copy may be here already, and have been worked on since.
    if (copy && !(await this.ledger.load([getRef(copy)]))[0]) {
      this.#putAlongside(copy);
    }
    if (version) {
      this.ledger.put({...version, source: this.source});
    }
    // Sent again, a whole write from the future would win again, so it is remembered.
    const remembered = change !== sent && !change.clock ? [change] : [];
    this.#keepLosers([...losers, ...remembered], stored, change);
    const held = version ?? stored;
    return held.changeId === sent.changeId && held.updatedAt === sent.updatedAt
      ? {status: 200}
      : {status: 200, version: held};
  }
}

/** One answer for each of `checked` (see check.js), in order. */
export async function mergeChanges(ledger, checked, sender) {
  const changes = checked.flatMap(({change}) => change ?? []);
  await ledger.prepare(
    changes,
    changes.map(getRef),
    changes.flatMap(listParents),
  );
  const merge = new Merge(ledger, sender);
  const results = [];
  for (const each of checked) {
    results.push(
      each.change
        ? await merge.answer(each)
        : {status: 422, message: each.problem},
    );
  }
  await ledger.save();
  return {results, sideEffects: merge.sideEffects};
}
