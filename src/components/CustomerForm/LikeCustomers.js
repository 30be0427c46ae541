import {useNavigation} from '@react-navigation/native';
import ListRow from 'common/List/ListRow';
import Notice from 'common/Notice/Notice';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useWatch} from 'react-hook-form';
import {findLikeCustomers} from 'services/records/customers';

/** Points out a likely duplicate. It does not block the save. */
export default function LikeCustomers() {
  const navigation = useNavigation();
  const [id, name] = useWatch({name: ['id', 'name']});
  const {data: alike = []} = useRead(findLikeCustomers, {id, name});
  return alike.length > 0 ? (
    <Notice tone="caution" text={strings.customer.alike}>
      {alike.map(customer => (
        <ListRow
          key={customer.id}
          title={customer.name}
          lines={[customer.address]}
          onPress={() =>
            navigation.push(ROUTES.customer, {customerId: customer.id})
          }
        />
      ))}
    </Notice>
  ) : null;
}
