import {fold} from 'domain/index';

export const authorities = {
  name: 'authorities',
  columns: ['sortKey'],
  copy: ({name}) => ({sortKey: fold(name)}),
};
