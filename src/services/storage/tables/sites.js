import {
  fold,
  formatSite,
  toAddressKey,
  toRouteKey,
  toSearchKey,
  toSearchText,
} from 'domain/index';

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
  revision: 3,
  columns: [
    'sortKey',
    'cityKey',
    'townKey',
    'regionKey',
    'addressKey',
    'former INTEGER',
    'searchText',
  ],
  copy: site => ({
    sortKey: fold(formatSite(site)),
    cityKey: toRouteKey(site),
    townKey: toSearchKey(site.city),
    regionKey: toSearchKey(site.region),
    addressKey: toAddressKey(site.address),
    former: Number(Boolean(site.former)),
    searchText: toSearchText([
      ...SEARCHED.map(field => site[field]),
      ...site.aliases,
    ]),
  }),
  indexes: {
    customer: 'customerId, deleted, id, searchText',
    address: 'addressKey, deleted, townKey, customerId',
    town: 'townKey, deleted, regionKey, authorityId',
  },
};
