import ListRow from 'common/List/ListRow';
import Pill, {DraftPill, DuePill, ResultPill} from 'common/Pill/Pill';
import {formatAddress, formatDevice, joinParts} from 'domain/index';
import strings from 'localization/strings';

/** A listed device. `atSite` leaves out the place, where the screen gives it. */
export default function DeviceRow({device, atSite, ...props}) {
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
  return (
    <ListRow {...text} {...props}>
      {device.archived ? (
        <Pill label={strings.device.archived} icon="archive-outline" />
      ) : (
        <DuePill dueOn={device.nextDue} />
      )}
      <ResultPill result={device.lastResult} />
      {device.hasDraft ? <DraftPill /> : null}
    </ListRow>
  );
}
