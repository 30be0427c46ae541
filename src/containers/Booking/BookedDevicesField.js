import {Toggle} from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import FieldMessages from 'common/FieldMessages/FieldMessages';
import {Body} from 'common/Text/Text';
import {formatDevice, formatShortDay, joinParts} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import map from 'lodash/map';
import xor from 'lodash/xor';
import {useWatch} from 'react-hook-form';
import {listOpenVisits} from 'services/records/due/bookings';
import {listBookable, listSuggested} from 'services/records/due/dueSite';
import {describeLateness, describeMove} from './warnings';

const getDueDay = device => device.retestBy ?? device.nextDue;

function describe(device, today) {
  const dueOn = getDueDay(device);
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
  visit,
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
  const {data: visits = []} = useRead(listOpenVisits, 'siteId', siteIds, today);
  const dueDays = isOneSite
    ? devices.filter(device => chosen.has(device.id)).map(getDueDay)
    : map(suggested, 'dueKey');
  const warnings = [
    describeLateness(dueDays, day, today),
    describeMove(ids, visits, [day, visit?.booking.bookedFor]),
  ];
  return (
    <Field ref={ref} label={label} error={error}>
      <FieldMessages warnings={warnings} />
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
