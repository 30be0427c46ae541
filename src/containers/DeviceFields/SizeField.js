import SelectField from 'common/Field/SelectField';
import {formatSize, SIZES_MM} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {readTester} from 'services/records/settings/tester';

export default function SizeField(props) {
  const unit = useRead(readTester).data?.unit;
  const options = SIZES_MM.map(mm => ({
    value: mm,
    label: formatSize(mm, unit),
  }));
  return <SelectField {...props} optional options={options} />;
}
