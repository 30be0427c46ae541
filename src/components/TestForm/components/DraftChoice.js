import ChoiceField from 'common/Field/ChoiceField';
import {useField} from '../formState';

/** One of the draft's optional choices. */
export default function DraftChoice({name, edit, ...props}) {
  return (
    <ChoiceField
      optional
      {...props}
      value={useField(name).value}
      onChange={value => edit({[name]: value})}
    />
  );
}
