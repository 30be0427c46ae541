import Button from 'common/Button/Button';
import {useAnchor} from 'common/Field/Field';
import {Row, Wrap} from 'common/Layout/Layout';
import {Heading, Small, Strong} from 'common/Text/Text';
import {joinParts, READING_LENGTH} from 'domain/index';
import strings from 'localization/strings';
import {useDeferredValue, useRef} from 'react';
import {TextInput, View} from 'react-native';
import {useTextScale} from 'theme/textScale';
import {useFormPart} from '../formState';
import {
  getEarlierReading,
  getEntry,
  getPressureName,
  isInvalid,
} from '../readingState';
import styles, {getInputRoom} from '../styles';
import PressureStatus from './PressureStatus';

const words = strings.test;

function PressureInput({field, ...props}) {
  const text = useFormPart(state => getEntry(state, field).text);
  // The warning under it is drawn first, and the red border just after.
  const invalid = useDeferredValue(
    useFormPart(state => isInvalid(state, field)),
  );
  return (
    <View style={[styles.pressureRoom, getInputRoom(useTextScale())]}>
      <TextInput
        {...props}
        aria-invalid={invalid}
        inputMode="decimal"
        submitBehavior="submit"
        autoComplete="off"
        maxLength={READING_LENGTH}
        value={text}
        style={[styles.pressure, invalid && styles.invalid]}
      />
    </View>
  );
}

/**
 * A pressure to type, after its `prompt`, with its `hint` or warning under it.
 * Without `onType` there is nothing to type. `children` are its marks.
 */
export default function PressureCard({
  valve,
  prompt,
  hint,
  isLast,
  onType,
  edit,
  flow,
  children,
}) {
  const {field} = valve;
  const {unit, earlier} = useFormPart(state => ({
    unit: state.draft.unit,
    earlier: getEarlierReading(state, field),
  }));
  const input = useRef(null);
  const ref = flow.getAnchor(field);
  const anchor = useAnchor(ref, onType ? input : undefined);
  const name = getPressureName(field);
  // The iOS decimal pad has no return key, so there is a button for it.
  const next = () => flow.next(field);
  return (
    <View
      ref={anchor}
      role="group"
      aria-label={words.cardLabel(name)}
      collapsable={false}
      style={styles.reading}>
      <Wrap style={styles.spread}>
        <Heading>{name}</Heading>
        {earlier ? <Small>{earlier}</Small> : null}
      </Wrap>
      {onType ? (
        <Wrap>
          {prompt ? <Small>{prompt}</Small> : null}
          <Row style={styles.withUnit}>
            <PressureInput
              ref={input}
              field={field}
              aria-label={strings.withUnit(
                joinParts([name, prompt?.toLowerCase()], ' '),
                unit,
              )}
              enterKeyHint={isLast ? 'done' : 'next'}
              onChangeText={onType}
              onFocus={() => ref.current.reveal()}
              onSubmitEditing={next}
            />
            <Strong tone="muted">{unit}</Strong>
          </Row>
          <Button
            label={isLast ? strings.done : words.next}
            style={styles.next}
            tabIndex={-1}
            onPress={next}
          />
        </Wrap>
      ) : null}
      <PressureStatus valve={valve} hint={hint} edit={edit} />
      {children}
    </View>
  );
}
