import {IconButton} from 'common/Button/Button';
import CouldNotTestButton from 'containers/CouldNotTest/CouldNotTestButton';
import DeviceRow from 'containers/DeviceRow/DeviceRow';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Pill from 'common/Pill/Pill';
import Screen from 'common/Screen/Screen';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {formatShortDay} from 'domain/index';
import {usePages, useRead} from 'hooks/useRead';
import {useStartTest} from 'hooks/useStartTest';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {listVisitDevices, readDueSite} from 'services/records/due/dueSite';
import {readOpenVisits} from 'services/records/due/visits';
import BookingCard from './BookingCard';
import ContactCard from './ContactCard';

const words = strings.booking;

function CouldNotTestPill({device}) {
  const visit = useRead(readOpenVisits, device.siteId).data?.[device.id];
  const today = useToday();
  return visit ? (
    <Pill
      icon="cancel"
      label={strings.couldNotTest.on(formatShortDay(visit.visitedOn, today))}
    />
  ) : null;
}

/** One site of a due list: contact the customer, book the visit, and test. */
export default function DueSite({navigation, route}) {
  const {list, siteId} = route.params;
  const filter = {list, siteId, today: useToday()};
  const visit = useRead(readDueSite, filter);
  const devices = usePages(listVisitDevices, filter);
  const startTest = useStartTest();
  if (!isReady(visit)) {
    return <LoadingOrErrorScreen title={words.devices} query={visit} />;
  }
  const {customer, wanted} = visit.data;
  const untested = wanted.filter(it => it.lastTestedOn !== filter.today);
  const renderRow = device => (
    <DeviceRow
      atSite
      device={device}
      onPress={() => navigation.navigate(ROUTES.device, {deviceId: device.id})}
      onTest={() => startTest({deviceId: device.id})}>
      <CouldNotTestPill device={device} />
    </DeviceRow>
  );
  return (
    <Screen
      title={customer.name}
      actions={
        <IconButton
          icon="information-outline"
          label={words.openSite}
          onPress={() => navigation.navigate(ROUTES.site, {siteId})}
        />
      }>
      <List
        pages={devices}
        renderRow={renderRow}
        header={
          <>
            <ContactCard visit={visit.data} />
            <BookingCard visit={visit.data} />
          </>
        }
        footer={
          untested.length > 0 && (
            <CouldNotTestButton
              kind="small"
              siteId={siteId}
              deviceIds={untested.map(device => device.id)}
            />
          )
        }
        empty={
          <EmptyState icon="calendar-check-outline" {...words.nothingDue} />
        }
      />
    </Screen>
  );
}
