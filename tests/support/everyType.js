import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {TYPE_NAMES} from '../../domain/index.js';
import {aChange, aReport, aWorld, toChanges} from './samples.js';

/** A change of each record type, for one account. */
export function everyType(accountId) {
  const world = aWorld({tester: {id: accountId}});
  const report = aReport(world);
  const send = {
    id: randomUUID(),
    reportId: report.id,
    recipients: ['a@b.example'],
    delivered: [],
    status: 'failed',
    error: 'x',
    requestedAt: report.completedAt,
    sentAt: null,
  };
  const rule = {
    id: 'RPZ.cv1',
    deviceType: 'RPZ',
    field: 'cv1',
    minValue: 6,
    unit: 'psi',
  };
  const changes = [
    ...toChanges(world),
    aChange('passRule', rule),
    aChange('passOption', {id: 'RPZ', deviceType: 'RPZ'}),
    aChange('distinctPair', {
      id: randomUUID(),
      customerIds: [world.customer.id, randomUUID()],
    }),
    aChange('signature', {id: randomUUID(), path: 'M0 0L10 10'}),
    aChange('booking', {id: world.site.id, siteId: world.site.id}),
    aChange('visit', {
      id: randomUUID(),
      deviceId: report.deviceId,
      visitedOn: report.testDate,
      reason: 'Locked gate',
    }),
    aChange('contact', {
      id: randomUUID(),
      deviceId: report.deviceId,
      way: 'text',
      contactedOn: report.testDate,
    }),
    aChange('report', report),
    aChange('withdrawal', {
      id: randomUUID(),
      deviceId: report.deviceId,
      reportId: report.id,
      reason: 'Recorded on the wrong device',
      withdrawnOn: report.testDate,
    }),
    aChange('filing', {
      id: report.id,
      reportId: report.id,
      filedOn: report.testDate,
    }),
    aChange('emailSend', send),
  ];
  assert.deepEqual(changes.map(it => it.type).sort(), [...TYPE_NAMES].sort());
  return {changes, report, send};
}
