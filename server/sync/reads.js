import groupBy from 'lodash/groupBy.js';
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

/** By device id. */
export const readWithdrawals = async (store, deviceIds) =>
  groupBy(
    await store.readRecords('withdrawal', deviceIds, 'parentId'),
    'deviceId',
  );

/** Gives a function from one of these devices to its authority, if it has one. */
export async function readAuthorityFinder(store, devices) {
  const sites = await readParents(store, 'site', devices, 'siteId');
  const authorities = await readParents(
    store,
    'authority',
    sites,
    'authorityId',
  );
  return device => authorities[sites[device.siteId]?.authorityId];
}
