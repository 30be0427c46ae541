import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ListRow from 'common/List/ListRow';
import Screen from 'common/Screen/Screen';
import {getFilingDeadline} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import sortBy from 'lodash/sortBy';
import {ROUTES} from 'navigation/routes';
import {
  listAuthoritiesOwed,
  listWithdrawalsOwed,
} from 'services/records/sending/filing';
import DeadlinePill from './DeadlinePill';

const words = strings.filing;

/** Withdrawals, and then the authorities that are owed reports, the nearest deadline first. */
const listOwed = async db => [
  ...(await listWithdrawalsOwed(db)),
  ...sortBy(await listAuthoritiesOwed(db), ({oldest, authority}) =>
    getFilingDeadline(oldest, authority),
  ),
];

export default function ToFile({navigation}) {
  const {data, error, refetch} = useRead(listOwed);
  const renderWithdrawal = ({id, untold, frozen}) => (
    <ListRow
      icon="cancel"
      title={untold.map(it => it.name).join(', ')}
      lines={[words.withdrawal.owed, frozen.header.customer.name]}
      onPress={() => navigation.navigate(ROUTES.report, {reportId: id})}
    />
  );
  const renderAuthority = ({id, authority, count, oldest}) => (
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
        pages={{data, error, refetch}}
        renderRow={row =>
          row.untold ? renderWithdrawal(row) : renderAuthority(row)
        }
        empty={<EmptyState icon="bank-check" {...words.allFiled} />}
      />
    </Screen>
  );
}
