import Button from 'common/Button/Button';
import {useAnchor} from 'common/Field/Field';
import {Row, Wrap} from 'common/Layout/Layout';
import {Heading, Small, Strong} from 'common/Text/Text';
import {isCheckValve, terms, withMark} from 'domain/index';
import strings from 'localization/strings';
import {useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {useFormPart, useFormStore} from './formState';
import {ReadingInput, ReadingMarks, ReadingRemark} from './ReadingParts';
import {hintOf, minimumOf, readingOf, remarksOf} from './readingState';
import styles from './styles';

const words = strings.test;

const DOUBLE_TAP_MS = 500;

export default function ReadingCard({ref, next, field, lastReport, edit}) {
  const form = useFormStore();
  const {unit, minimum, hint} = useFormPart(state => ({
    unit: state.draft.unit,
    minimum: minimumOf(state, field),
    hint: hintOf(state, field, lastReport),
  }));
  const input = useRef(null);
  const arrivedAt = useRef(0);
  const anchor = useAnchor(ref, input);
  const name = terms.fields[field];

  // The iOS decimal pad has no return key, so "Next" and the marks go on too.
  const goOn = () => (next ? next.current.focus() : Keyboard.dismiss());

  function bringIntoView() {
    arrivedAt.current = Date.now();
    ref.current.reveal();
  }

  function mark(closedTight) {
    const before = readingOf(form.getState(), field);
    // Going on puts this card under the finger. The rest of a double tap is not meant for it.
    if (
      before.text === '' &&
      Math.abs(Date.now() - arrivedAt.current) < DOUBLE_TAP_MS
    ) {
      return;
    }
    edit(draft => withMark(draft, field, closedTight));
    // Only a first, clean answer goes on: a warning has to stay in sight.
    const remarks = Object.values(remarksOf(form.getState(), field));
    if (
      before.closedTight === null &&
      before.value !== null &&
      !remarks.some(Boolean)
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
        <ReadingInput
          ref={input}
          field={field}
          edit={edit}
          aria-label={strings.withUnit(
            words.readingOf(name, isCheckValve(field)),
            unit,
          )}
          enterKeyHint={next ? 'next' : 'done'}
          onFocus={bringIntoView}
          onSubmitEditing={goOn}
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
      <ReadingRemark field={field} hint={hint} />
      <ReadingMarks field={field} edit={edit} onMark={mark} />
    </View>
  );
}
