import FieldPair from 'common/Field/FieldPair';
import FormField from 'common/Form/FormField';
import {useFieldValues} from 'common/Form/FieldScope';
import {getDefaults, labels} from 'domain/index';
import {newId} from 'services/ids';
import AuthorityField from './AuthorityField';

export const newSite = fields => ({
  ...getDefaults('site'),
  id: newId(),
  ...fields,
});

/** A site's address and the authority that serves it, which is suggested if the site `isNew`. `children` go under the street. */
export function AddressFields({isNew, autoFocus, children}) {
  const [label] = useFieldValues('label');
  return (
    <>
      <FormField
        name="address"
        label={labels.streetAddress}
        required={!label.trim()}
        autoFocus={autoFocus}
      />
      {children}
      <FormField name="city" label={labels.city} />
      <FieldPair>
        <FormField name="region" label={labels.region} />
        <FormField name="postcode" label={labels.postcode} kind="code" />
      </FieldPair>
      <FormField name="authorityId" as={AuthorityField} suggest={isNew} />
    </>
  );
}
