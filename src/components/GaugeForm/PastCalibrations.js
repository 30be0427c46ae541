import {Chip} from 'common/Choices/Choices';
import ChoiceField from 'common/Field/ChoiceField';
import Field from 'common/Field/Field';
import {useFieldValues} from 'common/Form/FieldScope';
import FormField from 'common/Form/FormField';
import {Wrap} from 'common/Layout/Layout';
import {formatDay} from 'domain/index';
import strings from 'localization/strings';
import without from 'lodash/without';

const words = strings.gauge;

const REASONS = [
  {value: true, label: words.recalibrated},
  {value: false, label: words.mistyped},
];

function PastDates({value = [], onChange}) {
  return value.length > 0 ? (
    <Field label={words.past}>
      <Wrap>
        {value.map(day => (
          <Chip
            key={day}
            icon="close"
            label={words.removePast(formatDay(day))}
            onPress={() => onChange(without(value, day))}
          />
        ))}
      </Wrap>
    </Field>
  ) : null;
}

/** A gauge's earlier dates, and whether the `stored` one joins them when another is entered. */
export default function PastCalibrations({stored}) {
  const [entered, recalibrated] = useFieldValues(
    'lastCalibrated',
    'recalibrated',
  );
  return (
    <>
      {stored && entered !== stored && (
        <FormField
          name="recalibrated"
          label={words.whyChanged}
          as={ChoiceField}
          options={REASONS}
          hint={words.oldDate[recalibrated]?.(formatDay(stored))}
          required
        />
      )}
      <FormField name="pastCalibrations" as={PastDates} />
    </>
  );
}
