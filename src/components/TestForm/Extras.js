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
import pick from 'lodash/pick';
import {memo} from 'react';
import styles from './styles';

const words = strings.test;

const SHUT_OFF_MARKS = [
  {value: 'held', label: terms.marks.held, tone: 'pass'},
  {value: 'leaked', label: terms.marks.leaked, tone: 'caution'},
];

function LinePressure({unit, edit, ...props}) {
  return (
    <TextField
      {...props}
      kind="decimal"
      label={strings.withUnit(labels.linePressure, unit)}
      maxLength={READING_LENGTH}
      reserve={1}
      onChange={text => edit(draft => withLinePressure(draft, text))}
    />
  );
}

function ShutOff({name, value, edit}) {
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

function Repairs({value, edit}) {
  return (
    <>
      <TextField
        kind="note"
        label={labels.repairs}
        maxLength={NOTE_LENGTH}
        value={value}
        onChange={repairs => edit({repairs})}
      />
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
    </>
  );
}

const Fields = memo(function Fields({
  unit,
  linePressure,
  error,
  anchor,
  repairs,
  edit,
  ...shutOffs
}) {
  return (
    <Card title={words.optional} style={styles.close}>
      <LinePressure
        ref={anchor}
        value={linePressure.text}
        unit={unit}
        error={error}
        edit={edit}
      />
      {SHUT_OFFS.map(name => (
        <ShutOff key={name} name={name} value={shutOffs[name]} edit={edit} />
      ))}
      <Repairs value={repairs} edit={edit} />
    </Card>
  );
});

/** The fields that Complete does not need. */
export default function Extras({draft, edit, problemOf, anchorOf}) {
  return (
    <Fields
      {...pick(draft, ['unit', 'linePressure', 'repairs', ...SHUT_OFFS])}
      error={problemOf('linePressure', true)}
      anchor={anchorOf('linePressure')}
      edit={edit}
    />
  );
}
