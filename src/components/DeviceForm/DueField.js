import DateField from 'common/Field/DateField';
import {makeEnteredDue, printed} from 'domain/index';
import strings from 'localization/strings';
import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {useController} from 'react-hook-form';

const words = strings.device;

/**
 * Shows `nextDue`, which may follow from a test, and writes `enteredDue` only
 * when another date is chosen. Clearing that goes back to the tests.
 */
export default function DueField({nextDue, failed}) {
  const {field, fieldState} = useController({name: 'enteredDue'});
  const [untouched] = useState(field.value);

  function change(dueOn) {
    const entered = dueOn && makeEnteredDue(dueOn);
    field.onChange(dueOn && dueOn === nextDue ? untouched : entered);
  }

  const shown = isEqual(field.value, untouched) ? nextDue : field.value?.dueOn;
  return (
    <DateField
      ref={field.ref}
      label={printed.nextDue}
      hint={failed ? words.nextDueFailedHint : words.nextDueHint}
      error={fieldState.error?.message}
      optional={field.value?.dueOn === shown}
      value={shown}
      onChange={change}
    />
  );
}
