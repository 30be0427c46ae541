import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import {useFieldPath, useFieldValues} from 'common/Form/FieldScope';
import Pill from 'common/Pill/Pill';
import CustomerRow from 'containers/CustomerRow/CustomerRow';
import {combineRecords, customerSchema} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import pick from 'lodash/pick';
import zipObject from 'lodash/zipObject';
import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {findSimilarCustomers} from 'services/records/merging/duplicates';

const words = strings.duplicates;

const FIELDS = Object.keys(customerSchema.shape);

/**
 * Points out likely duplicates, and does not block the save. A tap gives one to `onPick`.
 * Without that, the form goes on as that customer, with what was typed added to them.
 */
export default function SimilarCustomers({onPick}) {
  const {setValue} = useFormContext();
  const toPath = useFieldPath();
  const customer = zipObject(FIELDS, useFieldValues(...FIELDS));
  const [address, city] = useWatch({name: ['site.address', 'site.city']});
  const {data: alike = []} = useRead(
    findSimilarCustomers,
    pick(customer, 'id', 'name', 'phone', 'otherPhone', 'email', 'address'),
    address ? {address, city} : null,
  );
  const [typed, setTyped] = useState(null);

  function fill(values) {
    FIELDS.forEach(field =>
      setValue(toPath(field), values[field], {shouldDirty: true}),
    );
    setTyped(typed ? null : customer);
  }

  if (typed) {
    return (
      <Banner icon="account-check-outline" title={words.using(customer.name)}>
        <Button kind="small" label={words.undo} onPress={() => fill(typed)} />
      </Banner>
    );
  }
  const choose =
    onPick ?? (other => fill(combineRecords('customer', other, customer)));
  return alike.length > 0 ? (
    <Banner tone="caution" title={words.alike} text={!onPick && words.pickHint}>
      {alike.map(other => (
        <CustomerRow
          key={other.id}
          customer={other}
          onPress={() => choose(other)}>
          <Pill icon="content-duplicate" label={words.reasons(other.reasons)} />
        </CustomerRow>
      ))}
    </Banner>
  ) : null;
}
