import ChoiceField from 'common/Field/ChoiceField';
import {UNIT_OPTIONS} from 'containers/RecordFields/UnitCard';
import {withUnit} from 'domain/index';
import strings from 'localization/strings';
import {useField, useFormPart} from '../formState';

const words = strings.test;

/** The unit of this one test. */
export default function UnitChoice({edit}) {
  const current = useFormPart(state => state.current);
  return (
    <ChoiceField
      {...useField('unit')}
      label={words.unit}
      hint={words.unitHint}
      options={UNIT_OPTIONS}
      onChange={unit => edit(draft => withUnit(draft, unit, current))}
    />
  );
}
