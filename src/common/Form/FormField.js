import TextField from 'common/Field/TextField';
import {useController} from 'react-hook-form';
import {useFieldPath} from './FieldScope';

/** Ties a field (`as`, a text field by default) to a value of the form around it. */
export default function FormField({name, as: Control = TextField, ...props}) {
  const toPath = useFieldPath();
  const {field, fieldState} = useController({name: toPath(name)});
  return (
    <Control
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
