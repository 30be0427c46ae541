import {IconButton} from 'common/Button/Button';
import strings from 'localization/strings';
import DatePicker from './DatePicker';
import Field from './Field';

/** A calendar date. If `optional`, it can be cleared. `below` goes under it. */
export default function DateField({
  ref,
  label,
  value = null,
  optional,
  beside,
  below,
  onChange,
  ...messages
}) {
  const clear = optional && value && (
    <IconButton
      icon="close"
      label={strings.clear(label)}
      onPress={() => onChange(null)}
    />
  );
  return (
    <Field ref={ref} label={label} {...messages}>
      <DatePicker
        label={label}
        value={value}
        invalid={Boolean(messages.error)}
        beside={clear || beside}
        onChange={onChange}
      />
      {below}
    </Field>
  );
}
