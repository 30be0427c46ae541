import Button from 'common/Button/Button';
import DeviceRow from 'containers/DeviceRow/DeviceRow';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Pill from 'common/Pill/Pill';
import Screen from 'common/Screen/Screen';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import SiteSendRow from 'containers/Sending/SiteSendRow';
import SiteCard from './SiteCard';
import {Heading} from 'common/Text/Text';
import {isDoneInRound, labels} from 'domain/index';
import {usePages, useRead} from 'hooks/useRead';
import {useStartTest} from 'hooks/useStartTest';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {listDevicesByLocation} from 'services/records/due/siteRound';
import {readPlace} from 'services/records/entry/sites';
import SiteProgress from './SiteProgress';

export default function SiteDetail({navigation, route}) {
  const {siteId} = route.params;
  const place = useRead(readPlace, siteId);
  const devices = usePages(listDevicesByLocation, {siteId});
  const today = useToday();
  const startTest = useStartTest();
  if (!isReady(place)) {
    return <LoadingOrErrorScreen title={labels.site} query={place} />;
  }
  const open = (name, params) => () => navigation.push(name, params);
  const header = (
    <>
      <SiteCard {...place.data} />
      <Heading>{strings.device.list}</Heading>
      <SiteProgress siteId={siteId} />
      <SiteSendRow siteId={siteId} />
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
            onTest={() => startTest({deviceId: device.id})}>
            {isDoneInRound(device, today) ? (
              <Pill icon="check-all" label={strings.report.done} />
            ) : null}
          </DeviceRow>
        )}
        empty={<EmptyState icon="pipe-valve" {...strings.device.empty} />}
      />
    </Screen>
  );
}
