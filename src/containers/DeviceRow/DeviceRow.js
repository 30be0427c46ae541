import Button from 'common/Button/Button';
import ListRow from 'common/List/ListRow';
import DevicePills from 'containers/Pills/DevicePills';
import {formatAddress, formatDevice, joinParts} from 'domain/index';
import strings from 'localization/strings';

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
  const text = atSite
    ? {
        title: formatDevice(device),
        lines: [joinParts([device.make, device.model], ' '), locationDesc],
      }
    : {
        title: customer.name,
        lines: [
          formatAddress(site) || site.label,
          joinParts([formatDevice(device), locationDesc], ' · '),
        ],
      };
  const test = onTest && !device.archived && (
    <Button
      label={strings.due.test}
      aria-label={strings.due.testDevice(formatDevice(device))}
      onPress={onTest}
    />
  );
  return (
    <ListRow {...text} action={test} {...props}>
      <DevicePills device={device} />
      {children}
    </ListRow>
  );
}
