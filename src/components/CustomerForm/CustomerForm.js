import Card from 'common/Card/Card';
import {
  ContactFields,
  CustomerNameField,
  newCustomer,
} from 'containers/CustomerFields/CustomerFields';
import SimilarCustomers from 'containers/CustomerFields/SimilarCustomers';
import FormField from 'common/Form/FormField';
import FormScreen from 'containers/FormScreen/FormScreen';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {customerFormSchema, guessFromSearch, labels} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useResendOffer} from 'hooks/useResendOffer';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {saveCustomer} from 'services/records/entry/customers';
import {readRecord} from 'services/storage/reads';

const words = strings.customer;

/** Edits `customerId`, or adds a customer that starts from a `search` that did not find it. */
export default function CustomerForm({navigation, route}) {
  const {customerId, search = ''} = route.params ?? {};
  const stored = useRead(readRecord, 'customer', customerId);
  const offerResend = useResendOffer();
  const title = customerId ? words.edit : words.add;
  if (customerId && !isReady(stored)) {
    return <LoadingOrErrorScreen title={title} query={stored} />;
  }
  function showSaved(saved) {
    offerResend(stored.data, saved);
    return customerId
      ? navigation.goBack()
      : navigation.replace(ROUTES.customer, {customerId: saved.id});
  }
  return (
    <FormScreen
      title={title}
      schema={customerFormSchema}
      values={stored.data ?? newCustomer(guessFromSearch(search).customer)}
      save={saveCustomer}
      onSaved={showSaved}
      removable={customerId && {type: 'customer', label: words.remove}}>
      <Card>
        <CustomerNameField />
        <ContactFields />
        <FormField name="address" label={labels.billingAddress} kind="note" />
        <SimilarCustomers reasons={['address']} />
        <FormField name="notes" label={words.notes} kind="note" />
      </Card>
    </FormScreen>
  );
}
