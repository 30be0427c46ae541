import FieldMessages from 'common/FieldMessages/FieldMessages';
import {useReveal} from 'common/Screen/Scroller';
import {Small} from 'common/Text/Text';
import strings from 'localization/strings';
import {useEffect, useImperativeHandle, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import styles from './styles';

/**
 * Gives `ref` a `reveal()` that scrolls to the returned anchor, and a `focus()`
 * that also puts the cursor in `input`, if there is one.
 */
export function useAnchor(ref, input) {
  const scrollTo = useReveal();
  const anchor = useRef(null);
  // The keyboard may have covered the field, or the message under it.
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (input?.current?.isFocused()) {
        scrollTo(anchor.current);
      }
    });
    return () => shown.remove();
  }, [scrollTo, input]);
  useImperativeHandle(ref, () => {
    // A form keeps this handle after the field has been folded away.
    const reveal = options =>
      anchor.current && scrollTo(anchor.current, options);
    return {
      reveal,
      focus(options) {
        input?.current?.focus();
        reveal(options);
      },
    };
  }, [scrollTo, input]);
  return anchor;
}

/** A label, a control, and the control's `FieldMessages` under it. */
export default function Field({
  ref,
  input,
  label,
  required,
  children,
  ...messages
}) {
  const anchor = useAnchor(ref, input);
  return (
    <View ref={anchor} collapsable={false} style={styles.field}>
      <View style={styles.labels}>
        <Small>{label}</Small>
        {required ? <Small tone="placeholder">{strings.required}</Small> : null}
      </View>
      {children}
      <FieldMessages {...messages} />
    </View>
  );
}
