import strings from 'localization/strings';
import InputWithButton from './InputWithButton';
import DropDown from './DropDown';
import Field from './Field';

const NOT_SET = {value: '', label: strings.notSet};

/** If `optional`, a choice can be taken back. */
export default function SelectField({
  ref,
  label,
  options,
  value,
  optional,
  beside,
  onChange,
  ...messages
}) {
  return (
    <Field ref={ref} label={label} {...messages}>
      <InputWithButton button={beside}>
        <DropDown
          label={label}
          options={optional && value ? [...options, NOT_SET] : options}
          value={value}
          invalid={Boolean(messages.error)}
          onChange={chosen =>
            onChange(chosen === NOT_SET.value ? null : chosen)
          }
        />
      </InputWithButton>
    </Field>
  );
}
