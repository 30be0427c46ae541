import {useAnchor} from 'common/Field/Field';
import {Spread, Wrap} from 'common/Layout/Layout';
import {Heading, Small} from 'common/Text/Text';
import {joinParts, READING_LENGTH} from 'domain/index';
import strings from 'localization/strings';
import {useDeferredValue, useRef} from 'react';
import {Platform, TextInput, View} from 'react-native';
import {useTextScale} from 'theme/textScale';
import {useFormPart} from '../formState';
import {
  getEarlierReading,
  getEntry,
  getPressureName,
  isInvalid,
  LINE_PRESSURE,
} from '../readingState';
import styles, {getControlsRoom, getInputRoom, getUnitRoom} from '../styles';
import PressureStatus from './PressureStatus';

const words = strings.test;

function PressureInput({field, style, ...props}) {
  const text = useFormPart(state => getEntry(state, field).text);
  // The warning under it is drawn first, and the red border just after.
  const invalid = useDeferredValue(
    useFormPart(state => isInvalid(state, field)),
  );
  return (
    <TextInput
      {...props}
      aria-invalid={invalid}
      inputMode="decimal"
      submitBehavior="submit"
      autoComplete="off"
      maxLength={READING_LENGTH}
      value={text}
      style={[styles.pressure, style, invalid && styles.invalid]}
    />
  );
}

/**
 * A pressure to type, with its controls (`children`) beside it and its `hint` or
 * warning under it. Without `onType` there is nothing to type.
 */
export default function PressureRow({
  valve,
  hint,
  onType,
  edit,
  flow,
  children,
}) {
  const {field, kind} = valve;
  const {unit, earlier} = useFormPart(state => ({
    unit: state.draft.unit,
    earlier: getEarlierReading(state, field),
  }));
  const scale = useTextScale();
  const input = useRef(null);
  const ref = flow.getAnchor(field);
  const anchor = useAnchor(ref, onType ? input : undefined);
  const name = getPressureName(field);
  const enterKey = valve === LINE_PRESSURE ? 'done' : 'next';
  return (
    <View
      ref={anchor}
      role="group"
      aria-label={words.cardLabel(name)}
      collapsable={false}
      style={styles.reading}>
      <Spread>
        <Heading>{name}</Heading>
        {earlier ? <Small>{earlier}</Small> : null}
      </Spread>
      <Wrap>
        {onType ? (
          <View style={[styles.pressureRoom, getInputRoom(scale)]}>
            <PressureInput
              ref={input}
              field={field}
              aria-label={strings.withUnit(
                joinParts([name, words.readingAt[kind]], ' '),
                unit,
              )}
              // iOS would add a bar with a second Next over its decimal pad.
              enterKeyHint={Platform.OS === 'ios' ? undefined : enterKey}
              style={getUnitRoom(scale)}
              onChangeText={onType}
              onFocus={() => ref.current.reveal({nearest: true})}
              onSubmitEditing={() => flow.next(field)}
            />
            <View style={styles.unit}>
              <Small>{unit}</Small>
            </View>
          </View>
        ) : null}
        <View style={[styles.controls, getControlsRoom(scale)]}>
          {children}
        </View>
      </Wrap>
      <PressureStatus valve={valve} hint={hint} edit={edit} />
    </View>
  );
}
