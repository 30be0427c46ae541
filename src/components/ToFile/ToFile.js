import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ListRow from 'common/List/ListRow';
import Screen from 'common/Screen/Screen';
import {getFilingDeadline} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import sortBy from 'lodash/sortBy';
import {ROUTES} from 'navigation/routes';
import {listAuthoritiesOwed} from 'services/records/sending/filing';
import DeadlinePill from './DeadlinePill';

const words = strings.filing;

const sortByDeadline = rows =>
  sortBy(rows, ({oldest, authority}) => getFilingDeadline(oldest, authority));

/** The authorities that are owed reports, the nearest deadline first. */
export default function ToFile({navigation}) {
  const {data, error, refetch} = useRead(listAuthoritiesOwed);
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
        pages={{data: data && sortByDeadline(data), error, refetch}}
        renderRow={renderRow}
        empty={<EmptyState icon="bank-check" {...words.allFiled} />}
      />
    </Screen>
  );
}
