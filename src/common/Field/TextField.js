import {useRef} from 'react';
import {TextInput} from 'react-native';
import Beside from './Beside';
import Field from './Field';
import styles from './styles';

/** The keyboard for each kind of text. */
const KEYBOARDS = {
  name: {autoCapitalize: 'words', autoCorrect: false},
  sentence: {autoCapitalize: 'sentences'},
  note: {autoCapitalize: 'sentences', multiline: true},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel'},
  whole: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
};

/** `beside` is a control at the end of the line, such as a button. */
export default function TextField({
  ref,
  label,
  kind = 'name',
  value,
  onChange,
  onBlur,
  maxLength,
  beside,
  ...remark
}) {
  const input = useRef(null);
  return (
    <Field ref={ref} input={input} label={label} {...remark}>
      <Beside button={beside}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(remark.error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          onBlur={onBlur}
          maxLength={maxLength}
          autoComplete="off"
          {...KEYBOARDS[kind]}
          style={[
            styles.input,
            kind === 'note' && styles.note,
            remark.error && styles.invalid,
          ]}
        />
      </Beside>
    </Field>
  );
}
