import Button, {IconButton} from 'common/Button/Button';
import FormField from 'common/Form/FormField';
import {useFieldPath, useFieldValues} from 'common/Form/FieldScope';
import {Row} from 'common/Layout/Layout';
import {labels, MAX_OTHER_EMAILS} from 'domain/index';
import strings from 'localization/strings';
import {useFormContext} from 'react-hook-form';

const words = strings.customer;

/** The main address and, once that is filled in, room for more. */
export default function EmailFields() {
  const {setValue, clearErrors} = useFormContext();
  const path = useFieldPath()('otherEmails');
  const [email, others] = useFieldValues('email', 'otherEmails');

  function setOthers(addresses) {
    clearErrors(path);
    setValue(path, addresses, {shouldDirty: true});
  }

  return (
    <>
      <FormField name="email" label={labels.email} kind="email" />
      {others.map((address, place) => (
        <FormField
          key={place}
          name={`otherEmails.${place}`}
          label={words.otherEmail(place + 2)}
          kind="email"
          autoFocus={address === ''}
          beside={
            <IconButton
              icon="close"
              label={words.removeEmail(place + 2)}
              onPress={() => setOthers(others.filter((_, at) => at !== place))}
            />
          }
        />
      ))}
      {email && others.length < MAX_OTHER_EMAILS ? (
        <Row>
          <Button
            kind="small"
            icon="plus"
            label={words.addEmail}
            onPress={() => setOthers([...others, ''])}
          />
        </Row>
      ) : null}
    </>
  );
}
