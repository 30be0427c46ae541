import {
  fold,
  listEmails,
  listPhones,
  toNameKey,
  toNameWordsKey,
  toPhoneKey,
  toSearchText,
} from 'domain/index';

export const customers = {
  revision: 2,
  columns: [
    'sortKey',
    'nameKey',
    'nameWordsKey',
    'phoneKey',
    'otherPhoneKey',
    'emailKey',
    'former INTEGER',
    'searchText',
  ],
  copy: customer => ({
    sortKey: fold(customer.name),
    nameKey: toNameKey(customer.name),
    nameWordsKey: toNameWordsKey(customer.name),
    phoneKey: toPhoneKey(customer.phone),
    otherPhoneKey: toPhoneKey(customer.otherPhone),
    emailKey: fold(customer.email ?? ''),
    former: Number(Boolean(customer.former)),
    searchText: toSearchText([
      customer.name,
      customer.contactName,
      ...customer.aliases,
      ...listPhones(customer),
      customer.address,
      ...listEmails(customer),
    ]),
  }),
  indexes: {
    name: 'nameKey, deleted',
    nameWords: 'nameWordsKey',
    phone: 'phoneKey',
    otherPhone: 'otherPhoneKey',
    email: 'emailKey',
    listed: 'deleted, sortKey, id, searchText, former',
  },
};
