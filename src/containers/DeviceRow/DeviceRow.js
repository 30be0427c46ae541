import Button from 'common/Button/Button';
import ListRow from 'common/List/ListRow';
import DevicePills from 'containers/Pills/DevicePills';
import {formatAddress, formatDevice, joinParts} from 'domain/index';
import strings from 'localization/strings';
import CompactDeviceRow from './CompactDeviceRow';

/**
 * A listed device. `atSite` leaves out the place, where the screen gives it.
 * With `onTest`, a device in service has a Test button. `children` are more pills.
 */
export default function DeviceRow({
  device,
  atSite,
  onTest,
  children,
  ...props
}) {
  const {site, customer, locationDesc} = device;
  const test = onTest && !device.archived && (
    <Button
      label={strings.due.test}
      aria-label={strings.due.testDevice(formatDevice(device))}
      onPress={onTest}
    />
  );
  if (atSite) {
    return (
      <CompactDeviceRow device={device} action={test} {...props}>
        {children}
      </CompactDeviceRow>
    );
  }
  const lines = [
    formatAddress(site) || site.label,
    joinParts([formatDevice(device), locationDesc], ' · '),
  ];
  return (
    <ListRow title={customer.name} lines={lines} action={test} {...props}>
      <DevicePills device={device} />
      {children}
    </ListRow>
  );
}
