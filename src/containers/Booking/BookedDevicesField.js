import {Toggle} from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import {Body} from 'common/Text/Text';
import {formatDevice, formatShortDay, joinParts} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import map from 'lodash/map';
import xor from 'lodash/xor';
import {useWatch} from 'react-hook-form';
import {listBookable, listSuggested} from 'services/records/due/dueSite';

function describe(device, today) {
  const dueOn = device.retestBy ?? device.nextDue;
  const due = dueOn && strings.due.on(formatShortDay(dueOn, today));
  return joinParts([device.locationDesc, formatDevice(device), due], ' · ');
}

/** The devices of a visit. They follow its day until one is ticked or unticked, which several sites' cannot be. */
export default function BookedDevicesField({
  ref,
  label,
  error,
  value,
  filter,
  onChange,
}) {
  const {siteIds, today} = filter;
  const day = useWatch({name: 'bookedFor'}) ?? today;
  const {data: suggested = []} = useRead(listSuggested, {...filter, day});
  const isOneSite = siteIds.length === 1;
  const {data: devices = []} = useRead(
    listBookable,
    isOneSite ? siteIds[0] : '',
  );
  const ids = value ?? map(suggested, 'id');
  const chosen = new Set(ids);
  return (
    <Field ref={ref} label={label} error={error}>
      {isOneSite ? null : (
        <Body>
          {strings.due.count({devices: ids.length, sites: siteIds.length})}
        </Body>
      )}
      {devices.map(device => (
        <Toggle
          key={device.id}
          label={describe(device, today)}
          checked={chosen.has(device.id)}
          onPress={() => onChange(xor(ids, [device.id]))}
        />
      ))}
    </Field>
  );
}
