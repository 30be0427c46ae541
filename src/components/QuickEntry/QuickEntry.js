import Card from 'common/Card/Card';
import {
  CONTACT_FIELDS,
  ContactFields,
  CustomerNameField,
  newCustomer,
} from 'containers/CustomerFields/CustomerFields';
import SimilarCustomers from 'containers/CustomerFields/SimilarCustomers';
import BypassCard from 'containers/DeviceFields/BypassCard';
import {NameplateFields, newDevice} from 'containers/DeviceFields/DeviceFields';
import TypeFields from 'containers/DeviceFields/TypeFields';
import FormField from 'common/Form/FormField';
import FieldScope from 'common/Form/FieldScope';
import FoldedFields from 'common/Form/FoldedFields';
import FormScreen from 'containers/FormScreen/FormScreen';
import {AddressFields, newSite} from 'containers/SiteFields/SiteFields';
import {guessFromSearch, labels, makeQuickEntrySchema} from 'domain/index';
import {useStartTest} from 'hooks/useStartTest';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {addCustomerWithDevice} from 'services/records/entry/customers';

const words = strings.quickEntry;

function makeValues(search) {
  const guess = guessFromSearch(search);
  const customer = newCustomer(guess.customer);
  const site = newSite({...guess.site, customerId: customer.id});
  const device = newDevice({...guess.device, siteId: site.id});
  return {customer, site, device};
}

/** A customer met on site, their address and their device, in one form that leads to the test. */
export default function QuickEntry({navigation, route}) {
  const today = useToday();
  const startTest = useStartTest({replace: true});
  const [values] = useState(() => makeValues(route.params?.search ?? ''));
  const {name, phone, email} = values.customer;
  const showDevice = ({device}) =>
    navigation.replace(ROUTES.device, {deviceId: device.id});
  return (
    <FormScreen
      title={words.title}
      schema={makeQuickEntrySchema(today)}
      values={values}
      save={addCustomerWithDevice}
      action={words.start}
      onSaved={({device}) => startTest({deviceId: device.id})}
      also={{label: strings.save, onSaved: showDevice}}>
      <Card>
        <FieldScope name="customer">
          <CustomerNameField autoFocus={!name} />
        </FieldScope>
        <FieldScope name="site">
          <AddressFields isNew autoFocus={Boolean(name)}>
            <FieldScope name="customer">
              <SimilarCustomers reasons={['address']} />
            </FieldScope>
          </AddressFields>
        </FieldScope>
      </Card>
      <FieldScope name="device">
        <Card>
          <TypeFields inSight />
          <NameplateFields />
          <FormField
            name="locationDesc"
            label={labels.location}
            kind="sentence"
          />
        </Card>
        <BypassCard />
      </FieldScope>
      <FieldScope name="customer">
        <FoldedFields
          names={CONTACT_FIELDS}
          title={words.contact}
          summary={words.contactSummary}
          startOpen={Boolean(phone || email)}>
          <ContactFields />
        </FoldedFields>
      </FieldScope>
    </FormScreen>
  );
}
