import groupBy from 'lodash/groupBy.js';
import {
  getCalibrationDue,
  isFormerPlace,
  standingOf,
} from '../../domain/index.js';
import {
  readAuthorityFinder,
  readParents,
  readWithdrawals,
} from '../sync/reads.js';

async function readListedDevices(store, ids) {
  const devices = await store.readRecords('device', ids);
  const sites = await readParents(store, 'site', devices, 'siteId');
  const customers = await readParents(store, 'customer', sites, 'customerId');
  return devices
    .map(device => {
      const site = sites[device.siteId];
      return {...device, site, customer: customers[site?.customerId]};
    })
    .filter(device => !device.archived && !isFormerPlace(device));
}

/** The devices in service among these ids, each with its due status, `site` and `customer`. */
export async function readDueDevices(store, ids) {
  const devices = await readListedDevices(store, ids);
  const reports = groupBy(await store.readSummaries(ids), 'deviceId');
  const withdrawals = await readWithdrawals(store, ids);
  const findAuthority = await readAuthorityFinder(store, devices);
  return devices.map(device => ({
    ...device,
    ...standingOf(
      device,
      reports[device.id] ?? [],
      withdrawals[device.id],
      findAuthority(device),
    ),
  }));
}

/** The `{kind, targetId, dueOn}` of the devices, gauges and tester among these ids. */
export async function readDueDates(store, ids, tester) {
  const gauges = await store.readRecords('gauge', ids);
  return [
    ...(await readDueDevices(store, ids)).flatMap(({id, nextDue, retestBy}) => [
      {kind: 'test', targetId: id, dueOn: nextDue},
      {kind: 'retest', targetId: id, dueOn: retestBy},
    ]),
    ...gauges.map(gauge => ({
      kind: 'gauge',
      targetId: gauge.id,
      dueOn: gauge.active && getCalibrationDue(gauge),
    })),
    {
      kind: 'licence',
      targetId: tester.id,
      dueOn: ids.includes(tester.id) && tester.licenceExpiry,
    },
  ].filter(target => target.dueOn);
}
