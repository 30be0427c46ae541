import {
  fold,
  formatSite,
  listNational,
  listNotedContacts,
  toAddressKey,
  toRouteKey,
  toSearchColumns,
  toSearchKey,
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
  revision: 5,
  columns: [
    'sortKey',
    'cityKey',
    'townKey',
    'regionKey',
    'addressKey',
    'former INTEGER',
    'searchText',
    'phrases',
  ],
  copy: site => ({
    sortKey: fold(formatSite(site)),
    cityKey: toRouteKey(site),
    townKey: toSearchKey(site.city),
    regionKey: toSearchKey(site.region),
    addressKey: toAddressKey(site.address),
    former: Number(Boolean(site.former)),
    ...toSearchColumns([
      ...SEARCHED.map(field => site[field]),
      ...listNational(site.contactPhone),
      ...site.aliases,
      ...listNotedContacts(site.accessNotes),
    ]),
  }),
  indexes: {
    customer: 'customerId, deleted, id, searchText, phrases',
    address: 'addressKey, deleted, townKey, customerId',
    town: 'townKey, deleted, regionKey, authorityId',
  },
};
