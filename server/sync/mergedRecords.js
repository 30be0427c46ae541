import {randomUUID} from 'node:crypto';
import {
  advanceClock,
  carryEdit,
  combineRecords,
  getDefaults,
  isErased,
  isLocked,
  isMerged,
  listChangedFields,
  listLinksFrom,
  listLinksTo,
  nextUpdatedAt,
  RECORD_TYPES,
  withKeptIds,
} from '../../domain/index.js';

const getRecord = ({type, record}) => ({...getDefaults(type), ...record});

/** Whether one of two versions holds what a merge added, and the other does not. */
const differByMerge = (stored, change) =>
  Boolean(stored && change.clock) &&
  ![stored, change].some(isErased) &&
  (stored.record.mergeId ?? null) !== (change.record.mergeId ?? null);

export const concernsMerge = (stored, change) =>
  isMerged(change) ||
  (stored && isMerged(stored)) ||
  differByMerge(stored, change);

/** An outcome whose version has the `mergedInto` that the server decided, whatever the clocks gave. */
function withMergedInto(mergedInto, stored, change, outcome) {
  const {version = stored, losers = []} = outcome;
  // A merge that is turned down deletes nothing, nor does a deletion that another phone's work overtook.
  const isRemoved = isMerged(change)
    ? stored?.deleted
    : version.deleted && losers.length === 0;
  const deleted = Boolean(mergedInto || isRemoved);
  if (version.deleted === deleted && version.record.mergedInto === mergedInto) {
    return outcome;
  }
  const record = {...stored?.record, ...version.record, mergedInto};
  return {
    losers,
    version: {...version, record, deleted, changeId: randomUUID()},
  };
}

/**
 * The server's side of merged customers, sites and devices (see domain/merging/links.js).
 * It alone decides which of two is kept, and records that any phone made one stay one.
 * `put(version)` stores a version that no phone sent, with any deleted parent brought back.
 */
export class MergedRecords {
  constructor(ledger, put) {
    this.ledger = ledger;
    this.put = put;
  }

  async #load(type, id) {
    return (await this.ledger.load([{type, id}]))[0];
  }

  async #findKeptId(type, id) {
    const ref = {type, id};
    const state =
      this.ledger.getState(ref) ?? (await this.ledger.loadState(ref));
    const next =
      state === 'deleted' && (await this.#load(type, id)).record.mergedInto;
    return next ? this.#findKeptId(type, next) : id;
  }

  /** A version that names kept records. A completed report stays as it is, and is `placed` under its kept device. */
  async withKeptIds(version) {
    const {type, record} = version;
    const keptIds = new Map();
    for (const {field, named} of listLinksFrom(type)) {
      for (const id of [record[field] ?? []].flat()) {
        keptIds.set(id, await this.#findKeptId(named, id));
      }
    }
    const followed = withKeptIds(type, record, id => keptIds.get(id));
    return followed === record
      ? version
      : {...version, [isLocked(type, record) ? 'placed' : 'record']: followed};
  }

  /** Stores the server's own edit of a record, unless it changes nothing. */
  async #edit(stored, edited) {
    const listChanged = record =>
      listChangedFields(stored.type, getRecord(stored), record);
    if (listChanged(edited).length > 0) {
      const deleted = Boolean(edited.mergedInto);
      const record = deleted ? edited : {...edited, mergeId: randomUUID()};
      const updatedAt = nextUpdatedAt(stored, Date.now());
      const version = {
        ...stored,
        record,
        deleted,
        updatedAt,
        changeId: randomUUID(),
      };
      await this.put({
        ...version,
        clock: advanceClock(stored, version, listChanged(record), 'server'),
      });
    }
  }

  /** Puts all that names a merged record under the kept one. */
  async #moveDependants({type, record}) {
    const links = listLinksTo(type).filter(it => it.field !== 'mergedInto');
    for (const link of links) {
      // What names a device without lying under it, as a booking does, is at the same site.
      const isChild = link.field in RECORD_TYPES[link.type].parents;
      const parentId = isChild ? record.id : (record.siteId ?? '');
      for (const stored of await this.ledger.loadChildren(
        link.type,
        parentId,
      )) {
        const version = await this.withKeptIds(stored);
        if (version !== stored) {
          await this.put(version);
        }
      }
    }
  }

  /** Two phones merged one record into two others, so those two are one as well. */
  async #unite(type, ids) {
    const pair = await this.ledger.load(ids.map(id => ({type, id})));
    const [kept, other] = pair[0]?.deleted ? pair.reverse() : pair;
    if (kept && other) {
      if (!kept.deleted && !other.deleted) {
        await this.#edit(
          kept,
          combineRecords(type, getRecord(kept), getRecord(other)),
        );
      }
      await this.#edit(other, {...other.record, mergedInto: kept.record.id});
      await this.#moveDependants(other);
    }
  }

  /** Gives the kept record, which holds `base` already, all in which `versions` differ from that. */
  async #carryEdits(keptId, {base, versions, replacing = false}) {
    const {type} = base;
    for (const {record} of versions) {
      const kept = await this.#load(type, keptId);
      if (kept && !kept.deleted) {
        await this.#edit(
          kept,
          carryEdit(type, getRecord(kept), getRecord(base), record, {
            replacing,
          }),
        );
      }
    }
  }

  async #wouldOrphanChildren({type, id}, keptId) {
    const kept = await this.#load(type, keptId);
    return (!kept || isErased(kept)) && this.ledger.hasChildren({type, id});
  }

  /**
   * Corrects the `outcome` (see resolve.js) of a change that `concernsMerge`, and adds
   * `afterStoring`, which updates the other records. Null if the kept record is needed and missing.
   */
  async resolve(stored, change, outcome) {
    const {type, record} = change;
    const {id} = record;
    const keptId = await this.#findKeptId(type, id);
    const requestedId = await this.#findKeptId(type, record.mergedInto ?? id);
    if (await this.#wouldOrphanChildren({type, id}, requestedId)) {
      return null;
    }
    const {version: reconciled = stored, losers = []} = outcome;
    const versions = [...losers, reconciled];
    // What another merge added is no correction, so it replaces nothing.
    const replacing = !differByMerge(stored, change);

    // Merged before: a late edit goes on to the kept record.
    if (keptId !== id) {
      return {
        ...withMergedInto(keptId, stored, change, outcome),
        afterStoring: async () => {
          await this.#carryEdits(keptId, {base: stored, versions, replacing});
          if (requestedId !== keptId) {
            await this.#unite(type, [keptId, requestedId]);
          }
        },
      };
    }

    // Merged now: the kept record gets the edits and the work that the sender had not seen.
    if (requestedId !== id) {
      return {
        ...withMergedInto(requestedId, stored, change, outcome),
        afterStoring: async () => {
          await this.#carryEdits(requestedId, {
            base: change,
            versions,
            replacing,
          });
          await this.#moveDependants(await this.#load(type, id));
        },
      };
    }

    // Kept: the opposite merge came first, or an edit crossed a merge into this record.
    // Where the two wrote one field, the value that lost is added back.
    return {
      ...withMergedInto(null, stored, change, outcome),
      afterStoring: () => this.#carryEdits(id, {base: reconciled, versions}),
    };
  }
}
