import ListRow from 'common/List/ListRow';
import {DuePill} from 'common/Pill/Pill';
import {joinParts} from 'domain/index';
import strings from 'localization/strings';

export default function CustomerRow({customer, onPress}) {
  const {name, contactName, deviceCount, nextDue} = customer;
  return (
    <ListRow
      title={name}
      lines={[
        joinParts([contactName, strings.deviceCount(deviceCount)], ' · '),
      ]}
      onPress={onPress}>
      {nextDue && <DuePill dueOn={nextDue} />}
    </ListRow>
  );
}
