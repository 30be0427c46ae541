import Card from 'common/Card/Card';
import Choices, {Chip} from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import TextField from 'common/Field/TextField';
import {Wrap} from 'common/Layout/Layout';
import {
  labels,
  NOTE_LENGTH,
  READING_LENGTH,
  SHUT_OFFS,
  terms,
  withLinePressure,
  withRepair,
} from 'domain/index';
import strings from 'localization/strings';
import {problemOf, useFormPart} from './formState';
import styles from './styles';

const words = strings.test;

const SHUT_OFF_MARKS = [
  {value: 'held', label: terms.marks.held, tone: 'pass'},
  {value: 'leaked', label: terms.marks.leaked, tone: 'caution'},
];

function LinePressure({ref, edit}) {
  const {unit, ...typed} = useFormPart(state => ({
    unit: state.draft.unit,
    value: state.draft.linePressure.text,
    error: problemOf(state, 'linePressure', true),
  }));
  return (
    <TextField
      ref={ref}
      {...typed}
      kind="decimal"
      label={strings.withUnit(labels.linePressure, unit)}
      maxLength={READING_LENGTH}
      reserve={1}
      onChange={text => edit(draft => withLinePressure(draft, text))}
    />
  );
}

function ShutOff({name, edit}) {
  const value = useFormPart(({draft}) => draft[name]);
  const label = terms.shutOffs[name];
  return (
    <Field label={label}>
      <Choices
        optional
        label={label}
        options={SHUT_OFF_MARKS}
        value={value}
        onChange={mark => edit({[name]: mark})}
      />
    </Field>
  );
}

function Repairs({edit}) {
  return (
    <TextField
      kind="note"
      label={labels.repairs}
      maxLength={NOTE_LENGTH}
      value={useFormPart(({draft}) => draft.repairs)}
      onChange={repairs => edit({repairs})}
    />
  );
}

/** The fields that Complete does not need. */
export default function Extras({edit, anchorOf}) {
  return (
    <Card title={words.optional} style={styles.close}>
      <LinePressure ref={anchorOf('linePressure')} edit={edit} />
      {SHUT_OFFS.map(name => (
        <ShutOff key={name} name={name} edit={edit} />
      ))}
      <Repairs edit={edit} />
      <Wrap>
        {words.repairPicks.map(repair => (
          <Chip
            key={repair}
            icon="plus"
            label={repair}
            onPress={() => edit(draft => withRepair(draft, repair))}
          />
        ))}
      </Wrap>
    </Card>
  );
}
