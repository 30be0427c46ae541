import keyBy from 'lodash/keyBy.js';
import {testerSchema} from '../../domain/index.js';

export async function readTester(store) {
  const [tester] = await store.readRecords('tester', [store.accountId]);
  return tester ?? testerSchema.parse({id: store.accountId});
}

export const readById = async (store, type, ids) =>
  keyBy(await store.readRecords(type, ids.filter(Boolean)), 'id');

/** The records of a type that `field` of these records names, by id. */
export const readParents = (store, type, records, field) =>
  readById(
    store,
    type,
    Object.values(records).map(record => record[field]),
  );
