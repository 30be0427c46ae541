import {fold, listEmails, toNameKey, toSearchText} from 'domain/index';

export const customers = {
  revision: 2,
  columns: ['sortKey', 'nameKey', 'searchText'],
  copy: customer => ({
    sortKey: fold(customer.name),
    nameKey: toNameKey(customer.name),
    searchText: toSearchText([
      customer.name,
      customer.contactName,
      customer.phone,
      customer.address,
      ...listEmails(customer),
    ]),
  }),
  indexes: {
    name: 'nameKey, deleted',
    listed: 'deleted, sortKey, id, searchText',
  },
};
