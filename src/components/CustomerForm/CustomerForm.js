import Card from 'common/Card/Card';
import {
  ContactFields,
  CustomerNameField,
  newCustomer,
} from 'common/CustomerFields/CustomerFields';
import Bound from 'common/Form/Bound';
import FormScreen from 'common/Form/FormScreen';
import {isReady, UnreadyScreen} from 'common/Screen/Unready';
import {customerFormSchema, guessFromSearch, labels} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {saveRecord} from 'services/records/edits';
import {readRecord} from 'services/records/reads';

const words = strings.customer;

/** Edits `customerId`, or adds a customer that starts from a `search` that did not find it. */
export default function CustomerForm({navigation, route}) {
  const {customerId, search = ''} = route.params ?? {};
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
      schema={customerFormSchema}
      values={stored.data ?? newCustomer(guessFromSearch(search).customer)}
      save={(db, record, base) => saveRecord(db, 'customer', record, base)}
      onSaved={showSaved}
      removable={customerId && {type: 'customer', label: words.remove}}>
      <Card>
        <CustomerNameField />
        <ContactFields />
        <Bound name="address" label={labels.billingAddress} kind="note" />
        <Bound name="notes" label={words.notes} kind="note" />
      </Card>
    </FormScreen>
  );
}
