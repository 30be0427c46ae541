import {NO_DUE_DATE} from './dueStatus';

export const contacts = {
  columns: ['dueKey', 'contactedOn'],
  copy: ({dueOn, contactedOn, delivery = 'sent'}, deleted) => ({
    // A contact that has told nobody belongs to no round.
    dueKey: deleted || delivery !== 'sent' ? null : (dueOn ?? NO_DUE_DATE),
    contactedOn,
  }),
  indexes: {device: 'deviceId, dueKey'},
};
