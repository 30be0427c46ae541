import {useNavigation} from '@react-navigation/native';
import CustomerRow from 'containers/CustomerRow/CustomerRow';
import {useFieldValues} from 'common/Form/FieldScope';
import Banner from 'common/Banner/Banner';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {findSimilarCustomers} from 'services/records/entry/customers';

/** Points out a likely duplicate, which a tap opens or gives to `onPick`. It does not block the save. */
export default function SimilarCustomers({onPick}) {
  const navigation = useNavigation();
  const [id, name] = useFieldValues('id', 'name');
  const {data: alike = []} = useRead(findSimilarCustomers, {id, name});
  const open = customer =>
    navigation.push(ROUTES.customer, {customerId: customer.id});
  return alike.length > 0 ? (
    <Banner tone="caution" text={strings.customer.alike}>
      {alike.map(customer => (
        <CustomerRow
          key={customer.id}
          customer={customer}
          onPress={() => (onPick ?? open)(customer)}
        />
      ))}
    </Banner>
  ) : null;
}
