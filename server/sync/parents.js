import {randomUUID} from 'node:crypto';
import omit from 'lodash/omit.js';
import {
  getClock,
  isErased,
  listChildLinks,
  listParents,
  nextUpdatedAt,
  RECORD_TYPES,
} from '../../domain/index.js';
import {refusals} from './wording.js';

// No record is left without its parents: work under a deleted record brings it back.

export const lacksParent = type => ({
  status: 422,
  message: refusals.noParent(type),
});

/** A deleted record brought back. Its fields keep their writes. */
export const revive = (tombstone, updatedAt) => ({
  ...tombstone,
  record: omit(tombstone.record, 'deletedWithParent'),
  deleted: false,
  clock: getClock(tombstone),
  changeId: randomUUID(),
  updatedAt,
});

/** Brings back what was deleted with a record that is back. */
export async function reviveChildren(ledger, {type, record}) {
  for (const link of listChildLinks(type)) {
    if (RECORD_TYPES[link.type].goesWithParent) {
      for (const child of await ledger.loadChildren(link.type, record.id)) {
        if (child.deleted && child.record.deletedWithParent) {
          await reviveWithChildren(ledger, child);
        }
      }
    }
  }
}

async function reviveWithChildren(ledger, tombstone) {
  ledger.putAlongside(revive(tombstone, nextUpdatedAt(tombstone, Date.now())));
  await reviveChildren(ledger, tombstone);
}

/** Brings back a version's deleted ancestors. Returns a refusal if the server lacks one. */
export async function reviveParents(ledger, {type, record, placed = record}) {
  for (const parent of listParents({type, record: placed})) {
    const state = ledger.getState(parent) ?? (await ledger.loadState(parent));
    if (state === 'missing') {
      return lacksParent(parent.type);
    }
    if (state === 'deleted') {
      const [tombstone] = await ledger.load([parent]);
      const refusal = isErased(tombstone)
        ? {...lacksParent(parent.type), parentErased: true}
        : await reviveParents(ledger, tombstone);
      if (refusal) {
        return refusal;
      }
      await reviveWithChildren(ledger, tombstone);
    }
  }
  return null;
}
