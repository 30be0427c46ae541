import {ROLES, toAddressees} from 'domain/index';
import {formatReached} from './reached';

const listByRole = roles =>
  ROLES.flatMap(role => roles?.[role].map(address => ({address, role})) ?? []);

export const emailSends = {
  // `emailId` is the same for the sends that go in one email.
  columns: [
    'emailId',
    'status',
    'failureKind',
    'dismissed INTEGER',
    'overLimit INTEGER',
    'reportState',
    'reached',
  ],
  copy: send => ({
    emailId: send.batchId ?? send.id,
    status: send.status,
    failureKind: send.failureKind,
    dismissed: Number(send.dismissed),
    overLimit: Number(Boolean(send.overLimit)),
    reportState: send.reportState,
    reached: formatReached(
      toAddressees(send.delivered, send.addressees ?? listByRole(send.roles)),
    ),
  }),
  indexes: {report: 'reportId', status: 'status, emailId'},
};
