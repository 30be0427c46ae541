import {useNavigation} from '@react-navigation/native';
import Pill from 'common/Pill/Pill';
import DeviceRow from 'containers/DeviceRow/DeviceRow';
import {formatShortDay, isDoneInRound} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {readOpenSkips} from 'services/records/due/skips';

export default function SiteDeviceRow({device, onTest}) {
  const navigation = useNavigation();
  const today = useToday();
  const skip = useRead(readOpenSkips, device.siteId).data?.[device.id];
  const params = {deviceId: device.id};
  return (
    <DeviceRow
      atSite
      device={device}
      onPress={() => navigation.push(ROUTES.device, params)}
      onTest={() => onTest(params)}>
      {isDoneInRound(device, today) ? (
        <Pill icon="check-all" label={strings.report.done} />
      ) : null}
      {skip ? (
        <Pill
          icon="cancel"
          label={strings.couldNotTest.on(formatShortDay(skip.visitedOn, today))}
        />
      ) : null}
    </DeviceRow>
  );
}
