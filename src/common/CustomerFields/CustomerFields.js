import Bound from 'common/Form/Bound';
import {getDefaults, labels} from 'domain/index';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import EmailFields from './EmailFields';
import LikeCustomers from './LikeCustomers';

const words = strings.customer;

export const newCustomer = fields => ({
  ...getDefaults('customer'),
  id: newId(),
  name: '',
  ...fields,
});

export function CustomerNameField({autoFocus, onPickLike}) {
  return (
    <>
      <Bound name="name" label={words.name} required autoFocus={autoFocus} />
      <LikeCustomers onPick={onPickLike} />
    </>
  );
}

export const CONTACT_FIELDS = ['contactName', 'phone', 'email', 'otherEmails'];

export function ContactFields() {
  return (
    <>
      <Bound name="contactName" label={words.contactName} />
      <Bound name="phone" label={labels.phone} kind="phone" />
      <EmailFields />
    </>
  );
}
