import {Chip, Toggle} from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import {useFieldValues} from 'common/Form/FieldScope';
import {Wrap} from 'common/Layout/Layout';
import {formatDay, PAST_CALIBRATIONS_KEPT} from 'domain/index';
import strings from 'localization/strings';
import without from 'lodash/without';
import xor from 'lodash/xor';

const words = strings.gauge;

/** A new date only fixes the `stored` one, unless the tester says that both were calibrations. */
export default function PastCalibrations({stored, value = [], onChange}) {
  const [entered] = useFieldValues('lastCalibrated');
  const earlier = without(value, stored);
  const toggle = day =>
    onChange(xor(value, [day]).sort().slice(-PAST_CALIBRATIONS_KEPT));
  return (
    <>
      {entered > stored && (
        <Toggle
          label={words.recalibrated(formatDay(stored))}
          checked={value.includes(stored)}
          onPress={() => toggle(stored)}
        />
      )}
      {earlier.length > 0 && (
        <Field label={words.past}>
          <Wrap>
            {earlier.map(day => (
              <Chip
                key={day}
                icon="close"
                label={words.removePast(formatDay(day))}
                onPress={() => toggle(day)}
              />
            ))}
          </Wrap>
        </Field>
      )}
    </>
  );
}
