import {fold, toEmailKey} from 'domain/index';

export const authorities = {
  name: 'authorities',
  columns: ['sortKey', 'emailKey'],
  copy: ({name, reportEmail}) => ({
    sortKey: fold(name),
    emailKey: reportEmail ? toEmailKey(reportEmail) : null,
  }),
};
