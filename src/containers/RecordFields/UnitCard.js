import Card from 'common/Card/Card';
import Choices from 'common/Choices/Choices';
import {Small} from 'common/Text/Text';
import {UNITS} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {updateTester} from 'services/records/settings/tester';

export const UNIT_OPTIONS = UNITS.map(unit => ({value: unit, label: unit}));

export default function UnitCard({unit}) {
  const write = useWrite();
  const {title, first, later} = strings.unit;
  return (
    <Card title={title}>
      <Choices
        label={title}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={chosen => write(updateTester, {unit: chosen})}
      />
      <Small>{unit ? later : first}</Small>
    </Card>
  );
}
