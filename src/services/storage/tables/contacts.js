import {NO_DUE_DATE} from './dueStatus';

export const contacts = {
  columns: ['dueKey', 'contactedOn'],
  copy: ({dueOn, contactedOn}, deleted) => ({
    dueKey: deleted ? null : (dueOn ?? NO_DUE_DATE),
    contactedOn,
  }),
  indexes: {device: 'deviceId, dueKey'},
};
