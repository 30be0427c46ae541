import {fold, formatAddress, formatSite} from 'domain/index';

export const sites = {
  columns: ['sortKey', 'cityKey', 'searchText'],
  copy: site => ({
    sortKey: fold(formatSite(site)),
    cityKey: fold(`${site.city || '~'} ${site.address}`),
    searchText: fold(`${site.label} ${formatAddress(site)}`),
  }),
  indexes: {customer: 'customerId, deleted, id, searchText'},
};
