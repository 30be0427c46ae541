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
  async follow(version) {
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

  /** What names a record without lying under it, as a booking does a device, is at the same site. */
  async #moveDependants({type, record}) {
    for (const link of listLinksTo(type).filter(
      it => it.field !== 'mergedInto',
    )) {
      const isChild = link.field in RECORD_TYPES[link.type].parents;
      const parentId = isChild ? record.id : record.siteId;
      for (const stored of await this.ledger.loadChildren(
        link.type,
        parentId ?? '',
      )) {
        const version = await this.follow(stored);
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

  /** Gives the kept record all in which `versions` differ from the one that it took in. */
  async #carryEdits(keptId, takenIn, versions, options) {
    const {type} = takenIn;
    for (const {record} of versions) {
      const kept = await this.#load(type, keptId);
      if (kept && !kept.deleted) {
        await this.#edit(
          kept,
          carryEdit(type, getRecord(kept), getRecord(takenIn), record, options),
        );
      }
    }
  }

  /**
   * The `outcome` (see resolve.js) of a change that `concernsMerge`. It gains `finish`, to run once
   * its version is stored. It is null if the kept record is needed and is not here.
   */
  async settle(stored, change, outcome) {
    const {
      type,
      record: {id},
    } = change;
    const {version: joined = stored, losers = []} = outcome;
    const ownId = await this.#findKeptId(type, id);
    const wantedId = await this.#findKeptId(
      type,
      change.record.mergedInto ?? id,
    );
    const wanted = await this.#load(type, wantedId);
    if (
      (!wanted || isErased(wanted)) &&
      (await this.ledger.hasChildren({type, id}))
    ) {
      return null;
    }
    // The opposite of an earlier merge leads back to the record itself, which then stays.
    const mergedInto = [ownId, wantedId].find(it => it !== id) ?? null;
    const isRemoved = isMerged(change)
      ? stored?.deleted
      : joined.deleted && losers.length === 0;
    const deleted = Boolean(mergedInto || isRemoved);
    const record = {...stored?.record, ...joined.record, mergedInto};
    const isSettled =
      joined.deleted === deleted && joined.record.mergedInto === mergedInto;
    const finish = async () => {
      const merging = ownId === id ? change : stored;
      await this.#carryEdits(
        mergedInto ?? id,
        mergedInto ? merging : joined,
        [...losers, joined],
        {
          replacing: Boolean(mergedInto) && !differByMerge(stored, change),
        },
      );
      if (ownId !== wantedId) {
        await (ownId === id
          ? this.#moveDependants({type, record})
          : this.#unite(type, [ownId, wantedId]));
      }
    };
    return isSettled
      ? {...outcome, finish}
      : {
          losers,
          finish,
          version: {...joined, record, deleted, changeId: randomUUID()},
        };
  }
}
