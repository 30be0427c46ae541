import Button, {IconButton} from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import {ButtonRow, Stack} from 'common/Layout/Layout';
import List from 'common/List/List';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import BelowTheFold from 'common/Screen/BelowTheFold';
import Screen from 'common/Screen/Screen';
import BookingSheet from 'containers/Booking/BookingSheet';
import CouldNotTestButton from 'containers/CouldNotTest/CouldNotTestButton';
import SiteSendRow from 'containers/Sending/SiteSendRow';
import {
  formatSite,
  formatSiteDetail,
  isFormerPlace,
  joinParts,
  labels,
} from 'domain/index';
import {usePages, useRead} from 'hooks/useRead';
import {useStartTest} from 'hooks/useStartTest';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {listUntestedIds, readDueSite} from 'services/records/due/dueSite';
import {listDevicesByLocation} from 'services/records/due/siteRound';
import {useWide} from 'theme/useWide';
import ContactCard from './ContactCard';
import QuickBooking from './QuickBooking';
import SiteCard from './SiteCard';
import SiteDeviceRow from './SiteDeviceRow';
import SiteProgress from './SiteProgress';
import VisitRow from './VisitRow';

/** Under more devices than this, the site's details are a long way down. */
const DEVICES_IN_VIEW = 6;

/** A site: contact the customer, book a visit, and test. `list` is the due list that it was opened from, if any. */
export default function SiteDetail({navigation, route}) {
  const {siteId, list} = route.params;
  const today = useToday();
  const query = useRead(readDueSite, {siteId, list, today});
  const devices = usePages(listDevicesByLocation, {siteId});
  const startTest = useStartTest();
  const isWide = useWide();
  const [wantsDetails, setWantsDetails] = useState(false);
  const [sheet, setSheet] = useState(null);
  if (!isReady(query)) {
    return <LoadingOrErrorScreen title={labels.site} query={query} />;
  }
  const {site, customer, authority, visits, wanted} = query.data;
  const untestedIds = listUntestedIds(query.data, today);
  const canBook =
    !isFormerPlace({site, customer}) &&
    devices.data?.some(device => !device.archived);
  const isBooked = visits[0]?.state === 'booked';
  const needsBooking = list && canBook && !isBooked && wanted.length > 0;
  const details = (
    <>
      <SiteSendRow siteId={siteId} />
      <SiteCard {...{site, customer, authority}} />
    </>
  );
  const detailsFirst = isWide || wantsDetails;
  const header = (
    <>
      <ContactCard dueSite={query.data}>
        {visits.map(visit => (
          <VisitRow
            key={visit.booking.id}
            visit={visit}
            onPress={() => setSheet({visit})}
          />
        ))}
        {needsBooking ? (
          <QuickBooking filter={{siteIds: [siteId], list, today}} />
        ) : null}
        <SiteProgress siteId={siteId} />
      </ContactCard>
      {detailsFirst ? details : null}
    </>
  );
  const footer = (
    <Stack>
      {untestedIds.length > 0 ? (
        <CouldNotTestButton siteId={siteId} deviceIds={untestedIds} />
      ) : null}
      <BelowTheFold>{detailsFirst ? null : details}</BelowTheFold>
    </Stack>
  );
  return (
    <Screen
      wide
      title={formatSite(site)}
      subtitle={joinParts([customer.name, formatSiteDetail(site)], ' · ')}
      actions={
        !isWide && devices.data?.length > DEVICES_IN_VIEW ? (
          <IconButton
            icon="information-outline"
            label={strings.booking.siteDetails}
            aria-expanded={wantsDetails}
            onPress={() => setWantsDetails(!wantsDetails)}
          />
        ) : null
      }
      footer={
        <ButtonRow>
          <Button
            kind={canBook ? 'quiet' : 'filled'}
            icon="plus"
            label={strings.device.add}
            onPress={() => navigation.push(ROUTES.deviceForm, {siteId})}
          />
          {canBook ? (
            <Button
              kind={isBooked ? 'quiet' : 'filled'}
              icon="calendar-check"
              label={strings.booking.book(1)}
              onPress={() => setSheet({})}
            />
          ) : null}
        </ButtonRow>
      }>
      <List
        // The details come into view at the top.
        key={wantsDetails}
        pages={devices}
        header={header}
        footer={footer}
        renderRow={device => (
          <SiteDeviceRow device={device} onTest={startTest} />
        )}
        empty={<EmptyState icon="pipe-valve" {...strings.device.empty} />}
      />
      {sheet ? (
        <BookingSheet
          siteIds={[siteId]}
          list={list}
          visit={sheet.visit}
          onClose={() => setSheet(null)}
        />
      ) : null}
    </Screen>
  );
}
