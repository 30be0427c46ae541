import Button from 'common/Button/Button';
import {ChipChoices} from 'common/Choices/Choices';
import DeviceRow from 'common/DeviceRow/DeviceRow';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import {formatDay, formatDevice, formatMonth, isDay} from 'domain/index';
import {usePages} from 'hooks/useRead';
import {useStartTest} from 'hooks/useStartTest';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {listDue} from 'services/records/due';
import SiteHeading from './SiteHeading';

const words = strings.due;

const TITLES = {...strings.home.tiles, undated: words.none};

/** `list` is one of those names, a month such as '2027-03', or a day to be due by. */
function titleOf(list) {
  if (isDay(list)) {
    return words.by(formatDay(list));
  }
  return isDay(`${list}-01`) ? words.inMonth(formatMonth(list)) : TITLES[list];
}

export default function DueList({navigation, route}) {
  const {list} = route.params;
  const [order, setOrder] = useState('date');
  const devices = usePages(listDue, {list, order, today: useToday()});
  const startTest = useStartTest();
  const row = (device, previous) => (
    <>
      {device.siteId === previous?.siteId ? null : <SiteHeading {...device} />}
      <DeviceRow
        atSite
        device={device}
        onPress={() =>
          navigation.navigate(ROUTES.device, {deviceId: device.id})
        }
        action={
          <Button
            label={words.test}
            aria-label={words.testDevice(formatDevice(device))}
            onPress={() => startTest({deviceId: device.id})}
          />
        }
      />
    </>
  );
  return (
    <Screen
      title={titleOf(list)}
      tools={
        <ChipChoices
          label={words.order}
          options={words.orders}
          value={order}
          onChange={setOrder}
        />
      }>
      <List
        pages={devices}
        renderRow={row}
        empty={<EmptyState icon="calendar-check-outline" {...words.empty} />}
      />
    </Screen>
  );
}
