import {useNavigation} from '@react-navigation/native';
import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import {useFieldPath, useFieldValues} from 'common/Form/FieldScope';
import Pill from 'common/Pill/Pill';
import CustomerRow from 'containers/CustomerRow/CustomerRow';
import {combineRecords, customerSchema} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import get from 'lodash/get';
import pick from 'lodash/pick';
import zipObject from 'lodash/zipObject';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {findSimilarCustomers} from 'services/records/merging/duplicates';
import {readRecord} from 'services/storage/reads';

const words = strings.duplicates;

const FIELDS = Object.keys(customerSchema.shape);

/**
 * Points out likely duplicates, each under the first field in which it is alike: those here are
 * alike in `reasons`. It does not block the save. In a new customer's form, a tap on one goes on
 * as that customer, with what was typed added to them.
 */
export default function SimilarCustomers({reasons}) {
  const navigation = useNavigation();
  const {setValue, formState} = useFormContext();
  const toPath = useFieldPath();
  const customer = zipObject(FIELDS, useFieldValues(...FIELDS));
  const [address, city] = useWatch({name: ['site.address', 'site.city']});
  const {data: found = []} = useRead(
    findSimilarCustomers,
    pick(customer, 'id', 'name', 'phone', 'otherPhone', 'email', 'address'),
    address ? {address, city} : null,
  );
  const {data: stored} = useRead(readRecord, 'customer', customer.id);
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
  const choose = other =>
    stored
      ? navigation.push(ROUTES.customer, {customerId: other.id})
      : fill(combineRecords('customer', other, customer));
  const isChosen = customer.id !== get(formState.defaultValues, toPath('id'));
  const alike = found.filter(other => reasons.includes(other.reasons[0]));
  return alike.length > 0 && !isChosen ? (
    <Banner tone="caution" title={words.alike} text={!stored && words.pickHint}>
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
