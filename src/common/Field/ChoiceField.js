import Choices from 'common/Choices/Choices';
import Field from './Field';

/** A few options, all in sight, so that choosing is one tap. */
export default function ChoiceField({
  options,
  value,
  optional,
  onChange,
  ...field
}) {
  return (
    <Field {...field}>
      <Choices
        label={field.label}
        options={options}
        value={value}
        optional={optional}
        invalid={Boolean(field.error)}
        onChange={onChange}
      />
    </Field>
  );
}
