import Button from 'common/Button/Button';
import DeviceHistory from './DeviceHistory';
import Screen from 'common/Screen/Screen';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {formatDevice, labels} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {readDevice} from 'services/records/entry/devices';
import DeviceSummary from './DeviceSummary';

export default function DeviceDetail({route}) {
  const {deviceId} = route.params;
  const device = useRead(readDevice, deviceId);
  const startTest = useStartTest();
  if (!isReady(device)) {
    return <LoadingOrErrorScreen title={labels.device} query={device} />;
  }
  return (
    <Screen
      wide
      title={formatDevice(device.data)}
      subtitle={device.data.customer.name}
      footer={
        !device.data.archived && (
          <Button
            kind="filled"
            icon="plus"
            label={strings.newTest}
            onPress={() => startTest({deviceId})}
          />
        )
      }>
      <DeviceHistory
        device={device.data}
        header={<DeviceSummary device={device.data} />}
      />
    </Screen>
  );
}
