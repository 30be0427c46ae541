import DeviceRow from 'containers/DeviceRow/DeviceRow';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import NoMatches from 'containers/NoMatches/NoMatches';
import SearchBox from 'common/SearchBox/SearchBox';
import {Heading} from 'common/Text/Text';
import {splitSearch} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useSearch} from 'hooks/useSearch';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {listDevices} from 'services/records/entry/devices';
import {readTopMatches} from 'services/records/search/matches';
import TopMatches from './TopMatches';

function Results({search, navigation}) {
  const {data: top, error} = useRead(readTopMatches, search);
  const devices = useSearch(listDevices, {search});
  const hasTop = top && top.reports.length + top.customers.length > 0;
  const header = hasTop && (
    <>
      <TopMatches {...top} />
      {devices.data?.length > 0 && <Heading>{strings.device.list}</Heading>}
    </>
  );
  const nothing = (
    <NoMatches
      search={search}
      onAdd={() => navigation.push(ROUTES.quickEntry, {search})}
    />
  );
  return (
    <List
      pages={{...devices, error: devices.error ?? error}}
      header={header}
      renderRow={device => (
        <DeviceRow
          device={device}
          onPress={() => navigation.push(ROUTES.device, {deviceId: device.id})}
        />
      )}
      empty={top && !hasTop ? nothing : null}
    />
  );
}

/** One search over reports, customers and devices. */
export default function Search({navigation}) {
  const [search, setSearch] = useState('');
  return (
    <Screen
      title={strings.search.label}
      tools={<SearchBox autoFocus value={search} onChange={setSearch} />}>
      {splitSearch(search).length > 0 ? (
        <Results search={search} navigation={navigation} />
      ) : (
        <Scroller>
          <EmptyState icon="magnify" {...strings.search.start} />
        </Scroller>
      )}
    </Screen>
  );
}
