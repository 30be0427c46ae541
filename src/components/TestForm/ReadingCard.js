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
import {useLatest} from 'hooks/useLatest';
import strings from 'localization/strings';
import {memo, useRef} from 'react';
import {Keyboard, TextInput, View} from 'react-native';
import styles from './styles';

const words = strings.test;

const DOUBLE_TAP_MS = 500;

const MARKS = [
  {value: true, label: terms.seals.true, tone: 'pass'},
  {value: false, label: terms.seals.false, tone: 'fail'},
];

// A key redraws the input and its remark. These parts are left alone.

const Name = memo(function Name({name, minimum}) {
  return (
    <Wrap style={styles.spread}>
      <Heading>{name}</Heading>
      <Small>{words.minimum(minimum)}</Small>
    </Wrap>
  );
});

const UnitAndNext = memo(function UnitAndNext({unit, label, onPress}) {
  return (
    <>
      <Strong tone="muted" style={styles.unit}>
        {unit}
      </Strong>
      <Button label={label} style={styles.next} onPress={onPress} />
    </>
  );
});

const Marks = memo(function Marks({
  field,
  closedTight,
  didNotOpen,
  invalid,
  onMark,
  edit,
}) {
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
});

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
  const arrivedAt = useRef(0);
  const anchor = useAnchor(ref, input);
  const name = terms.fields[field];
  const minimum = formatPressure(limit, unit);
  const error =
    verdict.problem ??
    (verdict.failure && words.wouldFail[verdict.failure](minimum));

  // The iOS decimal pad has no return key, so "Next" and the marks go on too.
  const goOn = useLatest(() =>
    next ? next.current.focus() : Keyboard.dismiss(),
  );

  function bringIntoView() {
    arrivedAt.current = Date.now();
    ref.current.reveal();
  }

  const mark = useLatest(closedTight => {
    // Going on puts this card under the finger. The rest of a double tap is not meant for it.
    if (
      reading.text === '' &&
      Math.abs(Date.now() - arrivedAt.current) < DOUBLE_TAP_MS
    ) {
      return;
    }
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
  });

  return (
    <View
      ref={anchor}
      role="group"
      aria-label={words.cardOf(name)}
      collapsable={false}
      style={styles.reading}>
      <Name name={name} minimum={minimum} />
      <Row>
        <TextInput
          ref={input}
          aria-label={strings.withUnit(
            words.readingOf(name, isCheckValve(field)),
            unit,
          )}
          aria-invalid={Boolean(error)}
          inputMode="decimal"
          enterKeyHint={next ? 'next' : 'done'}
          submitBehavior="submit"
          autoComplete="off"
          maxLength={READING_LENGTH}
          value={reading.text}
          onChangeText={text => edit(draft => withReading(draft, field, text))}
          onFocus={bringIntoView}
          onSubmitEditing={goOn}
          style={[styles.pressure, error && styles.invalid]}
        />
        <UnitAndNext
          unit={unit}
          label={next ? words.next : strings.done}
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
      <Marks
        field={field}
        closedTight={reading.closedTight}
        didNotOpen={reading.didNotOpen}
        invalid={Boolean(verdict.markProblem)}
        onMark={mark}
        edit={edit}
      />
    </View>
  );
}

export default memo(ReadingCard);
