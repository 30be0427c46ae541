import Button from 'common/Button/Button';
import ChoiceField from 'common/Field/ChoiceField';
import SelectField from 'common/Field/SelectField';
import {useFieldValues} from 'common/Form/FieldScope';
import FormField from 'common/Form/FormField';
import {
  COMMON_DEVICE_TYPES,
  DEVICE_TYPES,
  isNamedByTester,
  labels,
  terms,
} from 'domain/index';
import strings from 'localization/strings';
import {useState} from 'react';

const words = strings.deviceType;

/** The common types as `options` under these `names`, and `more`, a button that adds the others. */
function useTypeOptions(value, names) {
  const [all, setAll] = useState(
    Boolean(value) && !COMMON_DEVICE_TYPES.includes(value),
  );
  const types = all ? DEVICE_TYPES : COMMON_DEVICE_TYPES;
  return {
    options: types.map(type => ({value: type, label: names[type]})),
    more: !all && {label: words.more, onPress: () => setAll(true)},
  };
}

function TypeList(props) {
  const {options, more} = useTypeOptions(props.value, terms.deviceTypes);
  return (
    <SelectField
      {...props}
      options={more ? [...options, {...more, value: 'more'}] : options}
    />
  );
}

function TypeChoices(props) {
  const {options, more} = useTypeOptions(props.value, terms.shortDeviceTypes);
  return (
    <>
      <ChoiceField {...props} options={options} />
      {more ? <Button kind="small" icon="chevron-down" {...more} /> : null}
    </>
  );
}

/** A device's type: a drop-down, or with `inSight` one tap. */
export default function TypeFields({inSight, hint}) {
  const [type] = useFieldValues('type');
  return (
    <>
      <FormField
        name="type"
        label={labels.type}
        as={inSight ? TypeChoices : TypeList}
        hint={hint}
        required
      />
      {isNamedByTester(type) ? (
        <FormField
          name="typeName"
          label={labels.typeName}
          kind="sentence"
          hint={words.nameHint}
          required
        />
      ) : null}
    </>
  );
}
