import Button, {IconButton} from 'common/Button/Button';
import Card from 'common/Card/Card';
import EmptyState from 'common/EmptyState/EmptyState';
import ListRow from 'common/List/ListRow';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import Unready, {isReady} from 'common/Screen/Unready';
import {formatDay} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {readHomeCounts} from 'services/records/due';
import Tiles from './Tiles';

export default function Home({navigation}) {
  const today = useToday();
  const counts = useRead(readHomeCounts, today);
  const go = route => () => navigation.navigate(route);
  return (
    <Screen
      root
      title={strings.product}
      subtitle={formatDay(today)}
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
