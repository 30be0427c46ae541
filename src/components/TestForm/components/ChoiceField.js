import Choices from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import {useField} from '../formState';

/** One of the draft's optional choices. */
export default function ChoiceField({name, label, options, edit}) {
  return (
    <Field label={label}>
      <Choices
        optional
        label={label}
        options={options}
        value={useField(name).value}
        onChange={value => edit({[name]: value})}
      />
    </Field>
  );
}
