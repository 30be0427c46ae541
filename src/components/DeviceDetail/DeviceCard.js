import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import {Fact, FactCard, LinkFact} from 'common/Card/Card';
import {MenuRow} from 'common/Menu/Menu';
import MoreActions from 'common/Menu/MoreActions';
import MergeButton from 'containers/MergeButton/MergeButton';
import {
  describeDevice,
  formatDevice,
  getArchiveWarning,
  getDefaults,
  labels,
} from 'domain/index';
import {useOneAtATime} from 'hooks/useOneAtATime';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {confirm} from 'services/prompts';
import {setArchived} from 'services/records/entry/devices';
import {readTester} from 'services/records/settings/tester';

const words = strings.device;

function DeviceLink({label, device}) {
  const navigation = useNavigation();
  return device ? (
    <LinkFact
      label={label}
      value={formatDevice(device)}
      onPress={() => navigation.push(ROUTES.device, {deviceId: device.id})}
    />
  ) : null;
}

function ArchiveButton({device}) {
  const write = useWrite();
  const concern = getArchiveWarning(device, useToday());
  const archive = useOneAtATime(async () => {
    if (!concern || (await confirm(words.confirmArchive[concern]))) {
      await write(setArchived, device.id, true);
    }
  });
  return (
    <MenuRow icon="archive-outline" label={words.archive} onPress={archive} />
  );
}

/** A device's specifications, with the ways to change it. */
export default function DeviceCard({device}) {
  const navigation = useNavigation();
  const unit = useRead(readTester).data?.unit;
  const {id: deviceId, siteId, intervalMonths} = device;
  const openForm = mode => () =>
    navigation.push(ROUTES.deviceForm, {siteId, deviceId, mode});
  const isYearly = intervalMonths === getDefaults('device').intervalMonths;
  return (
    <FactCard
      {...describeDevice(device, unit)}
      aside={
        <Button kind="small" label={strings.edit} onPress={openForm('edit')} />
      }>
      <Fact label={labels.accountNo} value={device.accountNo} />
      {isYearly ? null : (
        <Fact label={words.interval} value={words.months(intervalMonths)} />
      )}
      <Fact label={labels.deviceNotes} value={device.notes} />
      <DeviceLink label={words.replaces} device={device.replaces} />
      <DeviceLink label={words.replacedBy} device={device.replacedBy} />
      <MoreActions>
        {device.archived ? null : (
          <>
            <MenuRow
              icon="swap-horizontal"
              label={words.replace}
              onPress={openForm('replace')}
            />
            <ArchiveButton device={device} />
          </>
        )}
        <MenuRow
          icon="map-marker-right-outline"
          label={strings.move.device}
          onPress={() => navigation.push(ROUTES.moveDevice, {deviceId})}
        />
        <MergeButton type="device" id={deviceId} />
      </MoreActions>
    </FactCard>
  );
}
