import Button from 'common/Button/Button';
import {ChipChoices} from 'common/Choices/Choices';
import CustomerRow from 'containers/CustomerRow/CustomerRow';
import DeviceRow from 'containers/DeviceRow/DeviceRow';
import EmptyState from 'common/EmptyState/EmptyState';
import FloatingButton from 'common/List/FloatingButton';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import TitleButton from 'common/Screen/TitleButton';
import NoMatches from 'containers/NoMatches/NoMatches';
import SearchBox from 'common/SearchBox/SearchBox';
import {useRead} from 'hooks/useRead';
import {useSearch} from 'hooks/useSearch';
import strings from 'localization/strings';
import omit from 'lodash/omit';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {
  hasFormerCustomers,
  listCustomers,
} from 'services/records/entry/customers';
import {listDevices} from 'services/records/entry/devices';
import {useWide} from 'theme/useWide';
import {CUSTOMER_COLUMNS, DEVICE_COLUMNS} from './columns';

const EMPTY = {
  customers: strings.customer.empty,
  devices: strings.device.empty,
  former: strings.former.empty,
  archived: strings.device.noneArchived,
};

// The orders that the lists have until a column is chosen.
const BY_NAME = {by: 'name'};
const BY_DUE = {by: 'due'};
const BY_FIT = {by: 'fit'};

function Results({view, search, navigation}) {
  const ofCustomers = view === 'customers' || view === 'former';
  const [sort, setSort] = useState();
  const usualSort = ofCustomers ? BY_NAME : BY_DUE;
  const pages = useSearch(ofCustomers ? listCustomers : listDevices, {
    search,
    sort,
    archived: view === 'archived',
    former: view === 'former',
  });
  const open = ({id}) =>
    ofCustomers
      ? navigation.push(ROUTES.customer, {customerId: id})
      : navigation.push(ROUTES.device, {deviceId: id});
  const row = item =>
    ofCustomers ? (
      <CustomerRow customer={item} onPress={() => open(item)} />
    ) : (
      <DeviceRow device={item} onPress={() => open(item)} />
    );
  const empty =
    search && (view === 'customers' || view === 'devices') ? (
      <NoMatches search={search} />
    ) : (
      <EmptyState
        icon="account-search-outline"
        {...(search ? strings.search.nothing : EMPTY[view])}
      />
    );
  return (
    <List
      floating
      pages={pages}
      renderRow={row}
      columns={ofCustomers ? CUSTOMER_COLUMNS : DEVICE_COLUMNS}
      sort={sort ?? (search ? BY_FIT : usualSort)}
      onSort={setSort}
      onOpen={open}
      empty={empty}
    />
  );
}

/** Reads for itself, so that its answer does not draw the list again. */
function ViewChoice({view, onChange}) {
  const {show, views} = strings.customer;
  const {data: hasFormer} = useRead(hasFormerCustomers);
  return (
    <ChipChoices
      label={show}
      options={hasFormer || view === 'former' ? views : omit(views, 'former')}
      value={view}
      onChange={onChange}
    />
  );
}

export default function Customers({navigation, route: {params}}) {
  const [search, setSearch] = useState(params?.search ?? '');
  const [view, setView] = useState(params?.view ?? 'customers');
  const {list, add} = strings.customer;
  const isWide = useWide();
  const adding = {
    label: add,
    onPress: () => navigation.navigate(ROUTES.customerForm, {search}),
  };
  const tools = (
    <>
      <SearchBox value={search} onChange={setSearch} />
      <ViewChoice view={view} onChange={setView} />
    </>
  );
  return (
    <Screen
      wide
      title={list}
      tools={tools}
      actions={
        <TitleButton
          minor
          icon="call-merge"
          label={strings.duplicates.open}
          onPress={() => navigation.navigate(ROUTES.duplicates)}
        />
      }
      footer={isWide && <Button kind="filled" icon="plus" {...adding} />}>
      <Results key={view} view={view} search={search} navigation={navigation} />
      {isWide ? null : <FloatingButton {...adding} />}
    </Screen>
  );
}
