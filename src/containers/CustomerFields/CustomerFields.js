import Button from 'common/Button/Button';
import {useFieldValues} from 'common/Form/FieldScope';
import FormField from 'common/Form/FormField';
import {getDefaults, labels} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';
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

export function CustomerNameField({autoFocus}) {
  return (
    <>
      <FormField
        name="name"
        label={words.name}
        required
        autoFocus={autoFocus}
      />
      <SimilarCustomers reasons={['name']} />
    </>
  );
}

/** The second number is offered once the first is filled in. */
function PhoneFields() {
  const [phone, otherPhone] = useFieldValues('phone', 'otherPhone');
  const [isShown, setShown] = useState(false);
  if (otherPhone && !isShown) {
    setShown(true);
  }
  return (
    <>
      <FormField name="phone" label={labels.phone} kind="phone" />
      {isShown ? (
        <FormField
          name="otherPhone"
          label={labels.otherPhone}
          kind="phone"
          autoFocus={!otherPhone}
        />
      ) : null}
      {phone && !isShown ? (
        <Button
          kind="small"
          icon="plus"
          label={words.addPhone}
          onPress={() => setShown(true)}
        />
      ) : null}
    </>
  );
}

export const CONTACT_FIELDS = [
  'contactName',
  'phone',
  'otherPhone',
  'email',
  'otherEmails',
];

export function ContactFields() {
  return (
    <>
      <FormField name="contactName" label={labels.contactName} />
      <PhoneFields />
      <EmailFields />
      <SimilarCustomers reasons={['phone', 'email']} />
    </>
  );
}
