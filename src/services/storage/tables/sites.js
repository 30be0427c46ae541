import {fold, formatSite, toSearchKey, toSearchText} from 'domain/index';

const SEARCHED = [
  'label',
  'address',
  'city',
  'region',
  'postcode',
  'accountNo',
  'contactName',
  'contactPhone',
  'contactEmail',
];

export const sites = {
  revision: 2,
  columns: ['sortKey', 'cityKey', 'townKey', 'regionKey', 'searchText'],
  copy: site => ({
    sortKey: fold(formatSite(site)),
    cityKey: `${fold(site.city) || '~'}\t${fold(site.address)}`,
    townKey: toSearchKey(site.city),
    regionKey: toSearchKey(site.region),
    searchText: toSearchText(SEARCHED.map(field => site[field])),
  }),
  indexes: {
    customer: 'customerId, deleted, id, searchText',
    town: 'townKey, deleted, regionKey, authorityId',
  },
};
