import {listFilings, toSearchKey} from 'domain/index';
import {formatReached} from './reached';

export const filings = {
  columns: ['reached', 'confirmationKey'],
  copy: filing => ({
    reached: formatReached(
      listFilings(filing).map(it => ({
        role: 'authority',
        partyId: it.authorityId,
      })),
    ),
    confirmationKey: listFilings(filing)
      .map(it => toSearchKey(it.confirmation))
      .join(' '),
  }),
  indexes: {parent: 'reportId', confirmation: 'confirmationKey, deleted, id'},
};
