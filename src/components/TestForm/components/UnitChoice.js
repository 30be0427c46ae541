import Choices from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import {UNIT_OPTIONS} from 'containers/RecordFields/UnitCard';
import {withUnit} from 'domain/index';
import strings from 'localization/strings';
import {useField, useFormPart} from '../formState';

const words = strings.test;

/** The unit of this one test. */
export default function UnitChoice({edit}) {
  const [unit, current] = useFormPart(state => [
    state.draft.unit,
    state.current,
  ]);
  return (
    <Field
      label={words.unit}
      hint={words.unitHint}
      error={useField('unit').error}>
      <Choices
        label={words.unit}
        options={UNIT_OPTIONS}
        value={unit}
        onChange={chosen => edit(draft => withUnit(draft, chosen, current))}
      />
    </Field>
  );
}
