import groupBy from 'lodash/groupBy.js';
import {getCalibrationDue, standingOf} from '../../domain/index.js';
import {readParents} from './records.js';

async function readDeviceDates(store, ids) {
  const devices = (await store.readRecords('device', ids)).filter(
    device => !device.archived,
  );
  const readByDevice = async type =>
    groupBy(await store.readRecords(type, ids, 'parentId'), 'deviceId');
  const reports = await readByDevice('report');
  const withdrawals = await readByDevice('withdrawal');
  const sites = await readParents(store, 'site', devices, 'siteId');
  const authorities = await readParents(
    store,
    'authority',
    sites,
    'authorityId',
  );
  return devices.flatMap(device => {
    const {nextDue, retestBy} = standingOf(
      device,
      reports[device.id] ?? [],
      withdrawals[device.id],
      authorities[sites[device.siteId]?.authorityId],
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
