import Card from 'common/Card/Card';
import {ChipChoices} from 'common/Choices/Choices';
import ChoiceField from 'common/Field/ChoiceField';
import {
  GAP_UNITS,
  hasGap,
  labels,
  printed,
  READING_LENGTH,
  terms,
  withGap,
} from 'domain/index';
import keyBy from 'lodash/keyBy';
import TextField from 'common/Field/TextField';
import strings from 'localization/strings';
import {getProblem, useField, useFormPart} from '../formState';
import styles from '../styles';
import DraftText from './DraftText';

const words = strings.test;

const RESULTS = ['pass', 'fail'].map(value => ({
  value,
  label: terms.results[value],
  tone: value,
}));

/** A length is not wrong for being half typed, so its error waits for Complete. */
function Gap({ref, edit}) {
  return (
    <TextField
      ref={ref}
      value={useField('gap').value}
      error={useFormPart(state => getProblem(state, 'gap'))}
      kind="decimal"
      label={labels.gap}
      hint={words.optional}
      maxLength={READING_LENGTH}
      onChange={text => edit(draft => withGap(draft, text))}
      beside={
        <ChipChoices
          label={words.gapUnit}
          options={keyBy(GAP_UNITS)}
          value={useField('gapUnit').value}
          onChange={gapUnit => edit({gapUnit})}
        />
      }
    />
  );
}

/** What stands for the readings where a device is only looked at. */
export default function Inspection({device, edit, flow}) {
  return (
    <Card style={styles.snug}>
      <ChoiceField
        ref={flow.getAnchor('inspectionResult')}
        {...useField('inspectionResult')}
        label={labels.inspection}
        options={RESULTS}
        reserve={1}
        onChange={inspectionResult => edit({inspectionResult})}
      />
      {hasGap(device.type) ? (
        <Gap ref={flow.getAnchor('gap')} edit={edit} />
      ) : null}
      <DraftText
        name="comments"
        kind="note"
        label={printed.comments}
        edit={edit}
      />
    </Card>
  );
}
