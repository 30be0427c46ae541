import FormField from 'common/Form/FormField';
import {getDefaults, labels} from 'domain/index';
import strings from 'localization/strings';
import {newId} from 'services/ids';
import EmailFields from './EmailFields';
import SimilarCustomers from './SimilarCustomers';

const words = strings.customer;

export const newCustomer = fields => ({
  ...getDefaults('customer'),
  id: newId(),
  name: '',
  ...fields,
});

export function CustomerNameField({autoFocus, onPickSimilar}) {
  return (
    <>
      <FormField
        name="name"
        label={words.name}
        required
        autoFocus={autoFocus}
      />
      <SimilarCustomers onPick={onPickSimilar} />
    </>
  );
}

export const CONTACT_FIELDS = ['contactName', 'phone', 'email', 'otherEmails'];

export function ContactFields() {
  return (
    <>
      <FormField name="contactName" label={labels.contactName} />
      <FormField name="phone" label={labels.phone} kind="phone" />
      <EmailFields />
    </>
  );
}
