import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import EmptyState from 'common/EmptyState/EmptyState';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';

/** Home with no customers yet. */
export default function Welcome() {
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        icon="account-plus-outline"
        title={strings.home.empty}
        text={strings.home.emptyText}>
        <Button
          kind="filled"
          label={strings.customer.add}
          onPress={() => navigation.navigate(ROUTES.quickEntry)}
        />
        <Button
          label={strings.spreadsheets.fromHome}
          onPress={() => navigation.navigate(ROUTES.importing)}
        />
      </EmptyState>
    </Card>
  );
}
