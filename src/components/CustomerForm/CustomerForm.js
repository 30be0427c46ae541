import Card from 'common/Card/Card';
import Bound from 'common/Form/Bound';
import FormScreen from 'common/Form/FormScreen';
import {isReady, UnreadyScreen} from 'common/Screen/Unready';
import {customerSchema, labels} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {newId} from 'services/ids';
import {saveRecord} from 'services/records/edits';
import {readRecord} from 'services/records/reads';
import LikeCustomers from './LikeCustomers';

const words = strings.customer;

const BLANK = {
  name: '',
  contactName: '',
  email: '',
  phone: '',
  address: '',
  notes: '',
};

export default function CustomerForm({navigation, route}) {
  const {customerId} = route.params ?? {};
  const stored = useRead(readRecord, 'customer', customerId);
  const title = customerId ? words.edit : words.add;
  if (customerId && !isReady(stored)) {
    return <UnreadyScreen title={title} query={stored} />;
  }
  const showSaved = ({id}) =>
    customerId
      ? navigation.goBack()
      : navigation.replace(ROUTES.customer, {customerId: id});
  return (
    <FormScreen
      title={title}
      schema={customerSchema}
      values={stored.data ?? {id: newId(), ...BLANK}}
      save={(db, record, base) => saveRecord(db, 'customer', record, base)}
      onSaved={showSaved}
      removable={
        customerId && {type: 'customer', label: words.remove, screens: 2}
      }>
      <Card>
        <Bound name="name" label={words.name} />
        <LikeCustomers />
        <Bound name="contactName" label={words.contactName} />
        <Bound name="email" label={labels.email} kind="email" />
        <Bound name="phone" label={labels.phone} kind="phone" />
        <Bound name="address" label={labels.billingAddress} kind="note" />
        <Bound name="notes" label={words.notes} kind="note" />
      </Card>
    </FormScreen>
  );
}
