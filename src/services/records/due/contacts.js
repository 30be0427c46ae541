import {newId} from 'services/ids';
import {edit} from 'services/storage/edits';
import {NO_DUE_DATE} from 'services/storage/tables/dueStatus';

/** A query for the body of the latest contact about the round that a row of `devices` is in. */
export const selectLastContact = devices => `SELECT body FROM contacts
  WHERE contacts.deviceId = ${devices}.id AND contacts.dueKey = ${devices}.dueKey
  ORDER BY contactedOn DESC, contacts.updatedAt DESC, contacts.rowid DESC LIMIT 1`;

/** The edits that note a contact, in one of `CONTACT_WAYS`, about some `{id, dueKey}` devices. */
export const planContacts = ({devices, way, today}) =>
  devices.map(({id, dueKey}) => ({
    type: 'contact',
    record: {
      id: newId(),
      deviceId: id,
      dueOn: dueKey === NO_DUE_DATE ? null : dueKey,
      way,
      contactedOn: today,
    },
  }));

export const noteContact = (db, contact) =>
  edit(db, () => planContacts(contact));
