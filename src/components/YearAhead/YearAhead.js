import {Tap} from 'common/Button/Button';
import Card from 'common/Card/Card';
import {Grow, Row} from 'common/Layout/Layout';
import ListRow from 'common/List/ListRow';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {Body, Strong} from 'common/Text/Text';
import {formatMonth} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {readYearAhead} from 'services/records/due/home';
import styles from './styles';

function Month({month, count, most, onPress}) {
  const name = formatMonth(month);
  return (
    <Tap
      aria-label={`${name}: ${strings.deviceCount(count)}`}
      style={styles.month}
      onPress={onPress}>
      <Row>
        <Grow>
          <Body>{name}</Body>
        </Grow>
        <Strong>{strings.count(count)}</Strong>
      </Row>
      <ProgressBar share={count / most} />
    </Tap>
  );
}

export default function YearAhead({navigation}) {
  const year = useRead(readYearAhead, useToday());
  if (!isReady(year)) {
    return <LoadingOrErrorScreen title={strings.due.yearAhead} query={year} />;
  }
  const {months, overdue, later, undated} = year.data;
  const most = Math.max(1, ...months.map(({count}) => count));
  const open = list => () => navigation.navigate(ROUTES.due, {list});
  return (
    <Screen title={strings.due.yearAhead} subtitle={strings.due.byMonth}>
      <Scroller>
        <ListRow
          icon="calendar-alert"
          title={strings.home.tiles.overdue}
          lines={[strings.deviceCount(overdue)]}
          onPress={open('overdue')}
        />
        {undated > 0 ? (
          <ListRow
            icon="calendar-blank-outline"
            title={strings.due.none}
            lines={[strings.deviceCount(undated)]}
            onPress={open('undated')}
          />
        ) : null}
        <Card style={styles.months}>
          {months.map(each => (
            <Month
              key={each.month}
              {...each}
              most={most}
              onPress={open(each.month)}
            />
          ))}
        </Card>
        {later > 0 ? (
          <ListRow
            icon="calendar-outline"
            title={strings.home.tiles.later}
            lines={[strings.deviceCount(later)]}
            onPress={open('later')}
          />
        ) : null}
      </Scroller>
    </Screen>
  );
}
