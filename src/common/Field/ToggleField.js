import {Toggle} from 'common/Choices/Choices';
import {Small} from 'common/Text/Text';

export default function ToggleField({label, hint, value, onChange}) {
  return (
    <>
      <Toggle label={label} checked={value} onPress={() => onChange(!value)} />
      {hint ? <Small>{hint}</Small> : null}
    </>
  );
}
