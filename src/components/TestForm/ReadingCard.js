import Button from 'common/Button/Button';
import Choices, {Toggle} from 'common/Choices/Choices';
import {useAnchor} from 'common/Field/Field';
import {Row, Wrap} from 'common/Layout/Layout';
import Remark from 'common/Remark/Remark';
import {Heading, Small, Strong} from 'common/Text/Text';
import {
  formatPressure,
  isCheckValve,
  READING_LENGTH,
  terms,
  withDidNotOpen,
  withMark,
  withReading,
} from 'domain/index';
import strings from 'localization/strings';
import {memo, useRef} from 'react';
import {Keyboard, TextInput, View} from 'react-native';
import styles from './styles';

const words = strings.test;

const MARKS = [
  {value: true, label: terms.seals.true, tone: 'pass'},
  {value: false, label: terms.seals.false, tone: 'fail'},
];

function ReadingCard({
  ref,
  next,
  field,
  reading,
  unit,
  limit,
  edit,
  ...verdict
}) {
  const input = useRef(null);
  const anchor = useAnchor(ref, input);
  const name = terms.fields[field];
  const holds = isCheckValve(field);
  const minimum = formatPressure(limit, unit);
  const error =
    verdict.problem ??
    (verdict.failure && words.wouldFail[verdict.failure](minimum));

  // The iOS decimal pad has no return key, so "Next" and the marks go on too.
  const goOn = () => (next ? next.current.focus() : Keyboard.dismiss());

  function mark(closedTight) {
    edit(draft => withMark(draft, field, closedTight));
    // Only a first, clean answer goes on: a warning has to stay in sight.
    const clean = !error && !verdict.unusuallyHigh && !verdict.notBelowCv1;
    if (
      clean &&
      closedTight &&
      reading.closedTight === null &&
      reading.value !== null
    ) {
      goOn();
    }
  }

  return (
    <View
      ref={anchor}
      role="group"
      aria-label={words.cardOf(name)}
      collapsable={false}
      style={styles.reading}>
      <Wrap style={styles.spread}>
        <Heading>{name}</Heading>
        <Small>{words.minimum(minimum)}</Small>
      </Wrap>
      <Row>
        <TextInput
          ref={input}
          aria-label={strings.withUnit(words.readingOf(name, holds), unit)}
          aria-invalid={Boolean(error)}
          inputMode="decimal"
          enterKeyHint={next ? 'next' : 'done'}
          submitBehavior="submit"
          autoComplete="off"
          maxLength={READING_LENGTH}
          value={reading.text}
          onChangeText={text => edit(draft => withReading(draft, field, text))}
          onSubmitEditing={goOn}
          style={[styles.pressure, error && styles.invalid]}
        />
        <Strong tone="muted" style={styles.unit}>
          {unit}
        </Strong>
        <Button
          label={next ? words.next : strings.done}
          style={styles.next}
          onPress={goOn}
        />
      </Row>
      <Remark
        error={error ?? verdict.markProblem}
        warnings={[
          !error &&
            !verdict.markProblem &&
            verdict.unusuallyHigh &&
            words.unusuallyHigh,
          verdict.notBelowCv1 && words.notAboveRelief,
        ]}
        hint={verdict.hint}
        reserve={field === 'relief' ? 2 : 1}
      />
      <Choices
        label={words.markOf(name)}
        options={MARKS}
        value={reading.closedTight}
        optional={!holds}
        invalid={Boolean(verdict.markProblem)}
        onChange={mark}
      />
      {holds ? null : (
        <Toggle
          label={terms.marks.didNotOpen}
          tone="fail"
          checked={reading.didNotOpen}
          onPress={() =>
            edit(draft => withDidNotOpen(draft, field, !reading.didNotOpen))
          }
        />
      )}
    </View>
  );
}

export default memo(ReadingCard);
