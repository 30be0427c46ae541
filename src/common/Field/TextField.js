import {useRef} from 'react';
import {TextInput} from 'react-native';
import InputWithButton from './InputWithButton';
import Field from './Field';
import styles from './styles';

const SECRET = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
};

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
  password: {...SECRET, autoComplete: 'current-password'},
  newPassword: {...SECRET, autoComplete: 'new-password'},
};

/** `beside` is a control at the end of the line, such as a button; `below` goes under it. */
export default function TextField({
  ref,
  label,
  kind = 'name',
  value,
  onChange,
  onBlur,
  onSubmit,
  maxLength,
  autoFocus,
  beside,
  below,
  ...messages
}) {
  const input = useRef(null);
  return (
    <Field ref={ref} input={input} label={label} {...messages}>
      <InputWithButton button={beside}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(messages.error)}
          aria-required={messages.required}
          value={String(value ?? '')}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
          maxLength={maxLength}
          autoFocus={autoFocus}
          autoComplete="off"
          {...KEYBOARDS[kind]}
          style={[
            styles.input,
            kind === 'note' && styles.note,
            messages.error && styles.invalid,
          ]}
        />
      </InputWithButton>
      {below}
    </Field>
  );
}
