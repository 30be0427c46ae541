import {hasReached} from 'domain/index';

export const emailSends = {
  // `emailId` is the same for the sends that go in one email.
  columns: ['emailId', 'status', 'failureKind', 'reachedAuthority INTEGER'],
  copy: send => ({
    emailId: send.batchId ?? send.id,
    status: send.status,
    failureKind: send.failureKind,
    reachedAuthority: Number(hasReached(send, 'authority')),
  }),
  indexes: {report: 'reportId', status: 'status, emailId'},
};
