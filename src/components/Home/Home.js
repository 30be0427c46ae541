import Button, {IconButton} from 'common/Button/Button';
import Card from 'common/Card/Card';
import EmptyState from 'common/EmptyState/EmptyState';
import {Wrap} from 'common/Layout/Layout';
import ListRow from 'common/List/ListRow';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import Unready, {isReady} from 'common/Screen/Unready';
import {Body} from 'common/Text/Text';
import {formatDay} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {readHomeCounts} from 'services/records/due';
import ReminderBanner from './ReminderBanner';
import styles from './styles';
import SyncBadge from './SyncBadge';
import Tiles from './Tiles';
import {useTappedNotification} from './useTappedNotification';

export default function Home({navigation}) {
  const today = useToday();
  const counts = useRead(readHomeCounts, today);
  useTappedNotification();
  const go = route => () => navigation.navigate(route);
  return (
    <Screen
      root
      title={strings.product}
      actions={
        <IconButton
          icon="cog-outline"
          label={strings.settings.title}
          onPress={go(ROUTES.settings)}
        />
      }
      footer={
        <Button
          kind={counts.data?.empty ? 'outlined' : 'filled'}
          icon="plus"
          label={strings.newTest}
          onPress={go(ROUTES.pickDevice)}
        />
      }>
      {isReady(counts) ? (
        <Scroller>
          <Wrap style={styles.status}>
            <Body tone="muted">{formatDay(today)}</Body>
            <SyncBadge />
          </Wrap>
          <ReminderBanner />
          {counts.data.empty ? (
            <Card>
              <EmptyState
                icon="account-plus-outline"
                title={strings.home.empty}
                text={strings.home.emptyText}>
                <Button
                  kind="filled"
                  label={strings.customer.add}
                  onPress={go(ROUTES.customerForm)}
                />
                <Button
                  label={strings.sheets.fromHome}
                  onPress={go(ROUTES.importing)}
                />
              </EmptyState>
            </Card>
          ) : null}
          <Tiles counts={counts.data} />
          <ListRow
            icon="account-group-outline"
            title={strings.customer.list}
            onPress={go(ROUTES.customers)}
          />
          <ListRow
            icon="calendar-month-outline"
            title={strings.due.yearAhead}
            onPress={go(ROUTES.yearAhead)}
          />
          <ListRow
            icon="gauge"
            title={strings.gauge.list}
            onPress={go(ROUTES.gauges)}
          />
        </Scroller>
      ) : (
        <Unready query={counts} />
      )}
    </Screen>
  );
}
