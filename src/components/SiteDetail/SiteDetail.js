import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import DeviceRow from 'common/DeviceRow/DeviceRow';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import {isReady, UnreadyScreen} from 'common/Screen/Unready';
import {formatAddress, formatSite, labels} from 'domain/index';
import {usePages, useRead} from 'hooks/useRead';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {listDevicesByLocation} from 'services/records/siteRound';
import {readPlace} from 'services/records/sites';
import SiteProgress from './SiteProgress';

export default function SiteDetail({navigation, route}) {
  const {siteId} = route.params;
  const place = useRead(readPlace, siteId);
  const devices = usePages(listDevicesByLocation, {siteId});
  const startTest = useStartTest();
  if (!isReady(place)) {
    return <UnreadyScreen title={labels.site} query={place} />;
  }
  const {site, customer, authority} = place.data;
  const open = (name, params) => () => navigation.push(name, params);
  const header = (
    <>
      <Card
        title={formatSite(site)}
        aside={
          <Button
            kind="plain"
            label={strings.edit}
            onPress={open(ROUTES.siteForm, {siteId, customerId: customer.id})}
          />
        }>
        <Fact label={labels.customer}>
          <Button
            kind="plain"
            role="link"
            label={customer.name}
            onPress={open(ROUTES.customer, {customerId: customer.id})}
          />
        </Fact>
        <Fact label={labels.address} value={formatAddress(site)} />
        <Fact
          label={labels.authority}
          value={authority?.name ?? strings.notSet}
        />
        <Fact label={strings.site.accessNotes} value={site.accessNotes} />
        <Button
          kind="plain"
          icon="swap-horizontal"
          label={strings.site.move}
          onPress={open(ROUTES.moveSite, {siteId})}
        />
      </Card>
      <SiteProgress siteId={siteId} />
    </>
  );
  return (
    <Screen
      title={labels.site}
      footer={
        <Button
          kind="filled"
          icon="plus"
          label={strings.device.add}
          onPress={open(ROUTES.deviceForm, {siteId})}
        />
      }>
      <List
        pages={devices}
        header={header}
        renderRow={device => (
          <DeviceRow
            atSite
            device={device}
            onPress={open(ROUTES.device, {deviceId: device.id})}
            onTest={() => startTest({deviceId: device.id})}
          />
        )}
        empty={<EmptyState icon="pipe-valve" {...strings.device.empty} />}
      />
    </Screen>
  );
}
