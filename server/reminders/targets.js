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
  return devices.filter(({archived, siteId}) => {
    const site = sites[siteId];
    return (
      !archived && !isFormerPlace({site, customer: customers[site?.customerId]})
    );
  });
}

async function readDeviceDates(store, ids) {
  const devices = await readListedDevices(store, ids);
  const reports = groupBy(await store.readSummaries(ids), 'deviceId');
  const withdrawals = await readWithdrawals(store, ids);
  const findAuthority = await readAuthorityFinder(store, devices);
  return devices.flatMap(device => {
    const {nextDue, retestBy} = standingOf(
      device,
      reports[device.id] ?? [],
      withdrawals[device.id],
      findAuthority(device),
    );
    return [
      {kind: 'test', targetId: device.id, dueOn: nextDue},
      {kind: 'retest', targetId: device.id, dueOn: retestBy},
    ];
  });
}

/** The `{kind, targetId, dueOn}` of the devices, gauges and tester among these ids. */
export async function readDueDates(store, ids, tester) {
  const gauges = await store.readRecords('gauge', ids);
  return [
    ...(await readDeviceDates(store, ids)),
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
