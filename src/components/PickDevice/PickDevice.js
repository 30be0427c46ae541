import Banner from 'common/Banner/Banner';
import Button, {IconButton} from 'common/Button/Button';
import DeviceRow from 'containers/DeviceRow/DeviceRow';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import NoMatches from 'containers/NoMatches/NoMatches';
import SearchBox from 'common/SearchBox/SearchBox';
import {useRead} from 'hooks/useRead';
import {useSearch} from 'hooks/useSearch';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {hasCustomers} from 'services/records/entry/customers';
import {listDevices} from 'services/records/entry/devices';
import {selectArrived} from 'store/sync/slice';

export default function PickDevice({navigation}) {
  const [search, setSearch] = useState('');
  const devices = useSearch(listDevices, {search});
  const startTest = useStartTest();
  const arrived = useSelector(selectArrived);
  const {data: canBrowse} = useRead(hasCustomers);
  const addCustomer = {
    label: strings.customer.add,
    onPress: () => navigation.navigate(ROUTES.quickEntry, {search}),
  };
  const browse = canBrowse && (
    <Button
      label={strings.test.pickCustomer}
      onPress={() => navigation.navigate(ROUTES.customers)}
    />
  );
  const empty = search ? (
    <NoMatches search={search} onAdd={addCustomer.onPress}>
      {browse}
    </NoMatches>
  ) : (
    <EmptyState
      icon="pipe-valve"
      title={strings.device.empty.title}
      text={strings.test.noDevices}>
      <Button kind="filled" {...addCustomer} />
      {browse}
    </EmptyState>
  );
  return (
    <Screen
      title={strings.newTest}
      subtitle={!search && devices.data?.length !== 0 && strings.test.pickHint}
      actions={
        devices.data?.length > 0 && (
          <IconButton icon="account-plus-outline" {...addCustomer} />
        )
      }
      tools={<SearchBox value={search} onChange={setSearch} />}>
      <List
        pages={devices}
        heading={
          arrived === false && (
            <Banner
              tone="caution"
              icon="cloud-download-outline"
              text={strings.sync.first.partial}
            />
          )
        }
        renderRow={device => (
          <DeviceRow
            device={device}
            onPress={() => startTest({deviceId: device.id})}
          />
        )}
        empty={empty}
      />
    </Screen>
  );
}
