import {
  isLocked,
  isMerged,
  listNamedReports,
  listParents,
  nextUpdatedAt,
} from '../../domain/index.js';
import {concernsMerge, MergedRecords} from './mergedRecords.js';
import {lacksParent, revive, reviveChildren, reviveParents} from './parents.js';
import {resolve} from './resolve.js';

const getRef = ({type, record}) => ({type, id: record.id});

const toReportRef = id => ({type: 'report', id});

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
class Push {
  /** The ids under which the sender has another report than the server. */
  #conflicting = new Set();

  constructor(ledger, {installationId, since}) {
    this.ledger = ledger;
    this.source = installationId;
    this.since = since;
    this.now = Date.now();
    this.merged = new MergedRecords(ledger, async version => {
      if (!version.deleted) {
        await this.#ensureParents(version);
      }
      this.ledger.putAlongside(version);
    });
  }

  /** Returns a refusal if the server lacks a record that the version needs. */
  async #ensureParents(version) {
    for (const id of listNamedReports(version)) {
      const [report] = await this.ledger.load([toReportRef(id)]);
      if (
        !isLocked(report?.type, report?.record) ||
        this.#conflicting.has(id)
      ) {
        return lacksParent('report');
      }
    }
    return reviveParents(this.ledger, version);
  }

  /** With no clock to go by, a phone knew what it wrote itself or had pulled. */
  #knew(stored, change) {
    return (
      !change.clock &&
      (stored.source === this.source || stored.stamp <= this.since)
    );
  }

  /** An outcome, as in resolve.js. */
  async #decide(stored, change, given) {
    if (!stored) {
      return {version: change};
    }
    if (this.ledger.hasLost(change) && !isLocked(change.type, change.record)) {
      return {};
    }
    const knewStored = this.#knew(stored, change);
    const outcome = resolve(stored, change, {given, knewStored});
    const {version, losers = []} = outcome;
    // Where another phone has put work under a record, it stays.
    return version?.deleted &&
      !stored.deleted &&
      !isMerged(change) &&
      (await this.ledger.hasChildren(getRef(change)))
      ? {
          version: revive(
            {...version, record: {...stored.record, ...version.record}},
            version.updatedAt,
          ),
          losers: [...losers, change],
        }
      : outcome;
  }

  #keepLosers(losers, stored, change) {
    losers
      .filter(loser => !(loser === stored && this.#knew(stored, change)))
      .forEach(loser => this.ledger.keepLost({source: this.source, ...loser}));
  }

  async answer({change: sent, given}) {
    const stored = this.ledger.get(getRef(sent));
    const change = capTime(sent, nextUpdatedAt(stored, this.now));
    const decided = await this.#decide(stored, change, given);
    const outcome = concernsMerge(stored, change)
      ? await this.merged.resolve(stored, change, decided)
      : decided;
    if (!outcome) {
      return lacksParent(change.type);
    }
    const {conflict, losers = []} = outcome;
    const version =
      outcome.version && (await this.merged.withKeptIds(outcome.version));
    const copy = outcome.copy && (await this.merged.withKeptIds(outcome.copy));
    if (conflict) {
      if (isLocked(change.type, change.record)) {
        this.#conflicting.add(change.record.id);
      }
      return {status: 409, message: conflict, version: stored};
    }
    for (const written of [version, copy].filter(it => it && !it.deleted)) {
      const refusal = await this.#ensureParents(written);
      if (refusal) {
        return refusal;
      }
    }
    // After a restore the copy may be here already, and have been worked on since.
    if (copy && !(await this.ledger.load([getRef(copy)]))[0]) {
      this.ledger.putAlongside(copy);
    }
    if (version) {
      this.ledger.put({...version, source: this.source});
    }
    await outcome.afterStoring?.();
    // Sent again, a whole write from the future would win again, so it is remembered.
    const remembered = change !== sent && !change.clock ? [change] : [];
    this.#keepLosers([...losers, ...remembered], stored, change);
    const held = this.ledger.get(getRef(sent));
    if (!held.deleted && (change.deleted || stored?.deleted)) {
      await reviveChildren(this.ledger, held);
    }
    return held.changeId === sent.changeId && held.updatedAt === sent.updatedAt
      ? {status: 200}
      : {status: 200, version: held};
  }
}

/** A phone sends its reports in any order, so a correction may come before its original. */
function putNamedReportsFirst(checked) {
  const reports = new Map(
    checked
      .filter(({change}) => change.type === 'report')
      .map(each => [each.change.record.id, each]),
  );
  const ordered = new Set();
  function add(each) {
    for (const id of listNamedReports(each.change)) {
      const named = reports.get(id);
      if (reports.delete(id)) {
        add(named);
      }
    }
    ordered.add(each);
  }
  checked.forEach(add);
  return ordered;
}

/** One answer for each of `checked` (see check.js), in order. */
export async function applyPush(ledger, checked, sender) {
  const changes = checked.flatMap(({change}) => change ?? []);
  await ledger.prepare(
    changes,
    changes.map(getRef),
    changes.flatMap(listParents),
  );
  await ledger.load(changes.flatMap(listNamedReports).map(toReportRef));
  const push = new Push(ledger, sender);
  const answers = new Map();
  for (const each of putNamedReportsFirst(checked.filter(it => it.change))) {
    answers.set(each, await push.answer(each));
  }
  await ledger.save();
  return {
    results: checked.map(
      each => answers.get(each) ?? {status: 422, message: each.problem},
    ),
    sideEffects: ledger.hasSideEffects,
  };
}
