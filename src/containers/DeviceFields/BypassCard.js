import Card from 'common/Card/Card';
import TextField from 'common/Field/TextField';
import FormField from 'common/Form/FormField';
import {useFieldValues} from 'common/Form/FieldScope';
import {hasBypass, labels, LINE_LENGTH} from 'domain/index';
import SizeField from './SizeField';

const BLANK = {make: '', model: '', serial: '', sizeMm: null};

// One value for all four, so that a bypass that is left alone stays null.
function BypassFields({value, onChange}) {
  const bypass = value ?? BLANK;
  const bind = (name, label) => ({
    label,
    value: bypass[name],
    onChange: entered => onChange({...bypass, [name]: entered}),
  });
  const code = {kind: 'code', maxLength: LINE_LENGTH};
  return (
    <>
      <TextField {...bind('serial', labels.bypassSerial)} {...code} />
      <TextField {...bind('make', labels.bypassMake)} maxLength={LINE_LENGTH} />
      <TextField {...bind('model', labels.bypassModel)} {...code} />
      <SizeField {...bind('sizeMm', labels.bypassSize)} />
    </>
  );
}

/** Shows only for a type that has a bypass. */
export default function BypassCard() {
  const [type] = useFieldValues('type');
  return type && hasBypass(type) ? (
    <Card title={labels.bypass}>
      <FormField name="bypass" as={BypassFields} />
    </Card>
  ) : null;
}
