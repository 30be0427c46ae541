import {fold, nameKeyOf} from 'domain/index';

export const customers = {
  columns: ['sortKey', 'nameKey', 'searchText'],
  copy: ({name, contactName, address}) => ({
    sortKey: fold(name),
    nameKey: nameKeyOf(name),
    searchText: fold([name, contactName, address].join(' ')),
  }),
  indexes: {
    name: 'nameKey, deleted',
    listed: 'deleted, sortKey, id, searchText',
  },
};
