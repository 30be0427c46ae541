import Choices, {Toggle} from 'common/Choices/Choices';
import Remark from 'common/Remark/Remark';
import {
  isCheckValve,
  READING_LENGTH,
  terms,
  withDidNotOpen,
  withReading,
} from 'domain/index';
import strings from 'localization/strings';
import pick from 'lodash/pick';
import {TextInput} from 'react-native';
import {useFormPart} from './formState';
import {errorOf, markProblemOf, readingOf, remarksOf} from './readingState';
import styles from './styles';

const words = strings.test;

const MARKS = [
  {value: true, label: terms.seals.true, tone: 'pass'},
  {value: false, label: terms.seals.false, tone: 'fail'},
];

export function ReadingInput({field, edit, ...props}) {
  const {text, invalid} = useFormPart(state => ({
    text: readingOf(state, field).text,
    invalid: Boolean(errorOf(state, field)),
  }));
  return (
    <TextInput
      {...props}
      aria-invalid={invalid}
      inputMode="decimal"
      submitBehavior="submit"
      autoComplete="off"
      maxLength={READING_LENGTH}
      value={text}
      onChangeText={typed => edit(draft => withReading(draft, field, typed))}
      style={[styles.pressure, invalid && styles.invalid]}
    />
  );
}

export function ReadingRemark({field, hint}) {
  const {error, high, aboveCv1} = useFormPart(state => remarksOf(state, field));
  return (
    <Remark
      error={error}
      warnings={[high, aboveCv1]}
      hint={hint}
      reserve={field === 'relief' ? 2 : 1}
    />
  );
}

export function ReadingMarks({field, edit, onMark}) {
  const {closedTight, didNotOpen, invalid} = useFormPart(state => ({
    ...pick(readingOf(state, field), ['closedTight', 'didNotOpen']),
    invalid: Boolean(markProblemOf(state, field)),
  }));
  const opens = !isCheckValve(field);
  return (
    <>
      <Choices
        label={words.markOf(terms.fields[field])}
        options={MARKS}
        value={closedTight}
        optional={opens}
        invalid={invalid}
        onChange={onMark}
      />
      {opens ? (
        <Toggle
          label={terms.marks.didNotOpen}
          tone="fail"
          checked={didNotOpen}
          onPress={() =>
            edit(draft => withDidNotOpen(draft, field, !didNotOpen))
          }
        />
      ) : null}
    </>
  );
}
