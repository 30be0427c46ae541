import {ChipChoices} from 'common/Choices/Choices';
import CustomerRow from 'containers/CustomerRow/CustomerRow';
import DeviceRow from 'containers/DeviceRow/DeviceRow';
import EmptyState from 'common/EmptyState/EmptyState';
import FloatingButton from 'common/List/FloatingButton';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import NoMatches from 'containers/NoMatches/NoMatches';
import SearchBox from 'common/SearchBox/SearchBox';
import {useSearch} from 'hooks/useSearch';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {listCustomers} from 'services/records/entry/customers';
import {listDevices} from 'services/records/entry/devices';

const EMPTY = {
  customers: strings.customer.empty,
  devices: strings.device.empty,
  archived: strings.device.noneArchived,
};

function Results({view, search, navigation}) {
  const ofCustomers = view === 'customers';
  const pages = useSearch(ofCustomers ? listCustomers : listDevices, {
    search,
    archived: view === 'archived',
  });
  const row = item =>
    ofCustomers ? (
      <CustomerRow
        customer={item}
        onPress={() => navigation.push(ROUTES.customer, {customerId: item.id})}
      />
    ) : (
      <DeviceRow
        device={item}
        onPress={() => navigation.push(ROUTES.device, {deviceId: item.id})}
      />
    );
  const empty =
    search && view !== 'archived' ? (
      <NoMatches search={search} />
    ) : (
      <EmptyState
        icon="account-search-outline"
        {...(search ? strings.search.nothing : EMPTY[view])}
      />
    );
  return <List floating pages={pages} renderRow={row} empty={empty} />;
}

export default function Customers({navigation, route: {params}}) {
  const [search, setSearch] = useState(params?.search ?? '');
  const [view, setView] = useState(params?.view ?? 'customers');
  const {list, show, views, add} = strings.customer;
  const tools = (
    <>
      <SearchBox value={search} onChange={setSearch} />
      <ChipChoices
        label={show}
        options={views}
        value={view}
        onChange={setView}
      />
    </>
  );
  return (
    <Screen title={list} tools={tools}>
      <Results key={view} view={view} search={search} navigation={navigation} />
      <FloatingButton
        label={add}
        onPress={() => navigation.navigate(ROUTES.customerForm, {search})}
      />
    </Screen>
  );
}
