import {newId} from 'services/ids';
import {saveRecord} from 'services/storage/edits';
import {readKeptIds} from 'services/storage/merges';
import {readRecords} from 'services/storage/reads';

export const markDistinct = (db, customerIds) =>
  saveRecord(db, 'distinctPair', {id: newId(), customerIds});

/** The sorted ids of each two customers that are "Not the same". The answer holds for whom either is merged into. */
export async function readDistinctPairs(db) {
  const [pairs, getKeptId] = await Promise.all([
    readRecords(db, 'distinctPair'),
    readKeptIds(db),
  ]);
  return pairs.map(pair => pair.customerIds.map(getKeptId).sort());
}
