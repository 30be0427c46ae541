import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ListRow from 'common/List/ListRow';
import Screen from 'common/Screen/Screen';
import SearchBox from 'common/SearchBox/SearchBox';
import {Small} from 'common/Text/Text';
import CustomerRow from 'containers/CustomerRow/CustomerRow';
import DeviceRow from 'containers/DeviceRow/DeviceRow';
import {formatSite, formatSiteDetail, isFormerPlace} from 'domain/index';
import {useSearch} from 'hooks/useSearch';
import strings from 'localization/strings';
import {useState} from 'react';

const ROWS = {
  customer: (customer, onPress) => <CustomerRow {...{customer, onPress}} />,
  site: (site, onPress) => (
    <ListRow
      title={formatSite(site)}
      lines={[
        formatSiteDetail(site),
        site.customer.name,
        isFormerPlace({site, customer: site.customer}) && strings.former.action,
      ]}
      onPress={onPress}
    />
  ),
  device: (device, onPress) => <DeviceRow {...{device, onPress}} />,
};

/**
 * A screen that searches `list(db, {search, except, page})` for one customer, site or
 * device. `renderFooter(search)` offers another way on, and `children` are its sheets.
 */
export default function RecordPicker({
  type,
  list,
  except,
  onPick,
  renderFooter,
  children,
  ...screen
}) {
  const [search, setSearch] = useState('');
  const pages = useSearch(list, {search, except});
  const empty = search ? strings.search.nothing : strings.merge.noOthers[type];
  return (
    <Screen
      {...screen}
      tools={<SearchBox value={search} onChange={setSearch} />}
      footer={renderFooter?.(search)}>
      <List
        pages={pages}
        renderRow={record => ROWS[type](record, () => onPick(record))}
        footer={
          pages.data?.[0]?.likely && <Small>{strings.merge.likely}</Small>
        }
        empty={<EmptyState icon="magnify" {...empty} />}
      />
      {children}
    </Screen>
  );
}
