import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ListRow from 'common/List/ListRow';
import Screen from 'common/Screen/Screen';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {listAuthoritiesOwed} from 'services/records/filing';
import DeadlinePill from './DeadlinePill';

const words = strings.filing;

/** The authorities that are owed reports. */
export default function ToFile({navigation}) {
  const owed = useRead(listAuthoritiesOwed);
  const renderRow = ({id, authority, count, oldest}) => (
    <ListRow
      icon="bank-outline"
      title={authority?.name ?? words.noAuthority}
      lines={[words.owed(count)]}
      onPress={() => navigation.navigate(ROUTES.toFileWith, {authorityId: id})}>
      {authority?.filingDays ? (
        <DeadlinePill report={oldest} authority={authority} />
      ) : null}
    </ListRow>
  );
  return (
    <Screen title={words.toFile}>
      <List
        pages={owed}
        renderRow={renderRow}
        empty={<EmptyState icon="bank-check" {...words.allFiled} />}
      />
    </Screen>
  );
}
