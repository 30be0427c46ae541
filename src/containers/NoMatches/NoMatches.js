import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import DeviceRow from 'containers/DeviceRow/DeviceRow';
import EmptyState from 'common/EmptyState/EmptyState';
import {Stack} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {listDevices} from 'services/records/entry/devices';

const words = strings.search;

const SHOWN = 3;

/**
 * For a search that found nothing in service: says so, or shows the archived
 * devices that match. `onAdd` adds a customer, and `children` are other ways on.
 */
export default function NoMatches({search, onAdd, children}) {
  const navigation = useNavigation();
  const {data: archived = []} = useRead(listDevices, {
    search,
    archived: true,
    page: 0,
  });
  const waysOn = onAdd && (
    <>
      <Button
        kind={archived.length > 0 ? 'quiet' : 'filled'}
        label={strings.customer.add}
        onPress={onAdd}
      />
      {children}
    </>
  );
  if (archived.length === 0) {
    return (
      <EmptyState icon="magnify" {...words.nothing}>
        {waysOn}
      </EmptyState>
    );
  }
  return (
    <Stack>
      <Banner
        icon="archive-outline"
        title={words.onlyArchived(archived.length)}
      />
      {archived.slice(0, SHOWN).map(device => (
        <DeviceRow
          key={device.id}
          device={device}
          onPress={() => navigation.push(ROUTES.device, {deviceId: device.id})}
        />
      ))}
      {archived.length > SHOWN ? (
        <Button
          kind="small"
          label={words.allArchived}
          onPress={() =>
            navigation.push(ROUTES.customers, {search, view: 'archived'})
          }
        />
      ) : null}
      {waysOn}
    </Stack>
  );
}
