import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ListRow from 'common/List/ListRow';
import Pill, {DuePill} from 'common/Pill/Pill';
import Screen from 'common/Screen/Screen';
import {getCalibrationDue, formatDay, formatGauge} from 'domain/index';
import {usePages, useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {hasGaugeInUse, listGauges} from 'services/records/settings/gauges';

const words = strings.gauge;

export default function Gauges({navigation, route}) {
  const dueOnly = route.params?.only === 'due';
  const gauges = usePages(listGauges, {dueOnly, today: useToday()});
  const {data: anyInUse} = useRead(hasGaugeInUse);
  const row = gauge => (
    <ListRow
      title={formatGauge(gauge)}
      lines={[words.calibrated(formatDay(gauge.lastCalibrated))]}
      onPress={() =>
        navigation.navigate(ROUTES.gaugeForm, {gaugeId: gauge.id})
      }>
      {gauge.active ? (
        <DuePill dueOn={getCalibrationDue(gauge)} />
      ) : (
        <Pill label={words.retired} icon="archive-outline" />
      )}
    </ListRow>
  );
  return (
    <Screen
      title={dueOnly ? strings.home.tiles.gauges : words.list}
      footer={
        <Button
          kind="filled"
          icon="plus"
          label={words.add}
          onPress={() => navigation.navigate(ROUTES.gaugeForm)}
        />
      }>
      <List
        pages={gauges}
        renderRow={row}
        empty={
          <EmptyState
            icon="gauge"
            {...(dueOnly && anyInUse ? words.noneDue : words.empty)}
          />
        }
      />
    </Screen>
  );
}
