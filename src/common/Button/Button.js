import Icon from 'common/Icon/Icon';
import {Strong} from 'common/Text/Text';
import {Pressable} from 'react-native';
import styles from './styles';

/** Anything that is tapped: large enough for a glove, and dimmed while pressed. */
export function Tap({style, onPress, ...props}) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.tap,
        style,
        (pressed || props.disabled) && styles.pressed,
      ]}
      {...props}
    />
  );
}

const TONES = {filled: 'surface', settled: 'pass'};

/** `kind` is 'filled' (a screen's main action), 'outlined', 'plain' or 'settled'. */
export default function Button({
  label,
  icon,
  kind = 'outlined',
  style,
  ...props
}) {
  const tone = TONES[kind] ?? 'ink';
  const isLink = props.role === 'link';
  // In ink and with no border, only an icon or a line shows that it can be tapped.
  const underlined = isLink || (kind === 'plain' && !icon);
  return (
    <Tap style={[styles.button, styles[kind], style]} {...props}>
      {icon ? <Icon name={icon} size={22} tone={tone} /> : null}
      <Strong
        tone={tone}
        style={[!isLink && styles.label, underlined && styles.underlined]}>
        {label}
      </Strong>
    </Tap>
  );
}

export function IconButton({label, icon, tone, style, ...props}) {
  return (
    <Tap aria-label={label} style={[styles.icon, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
}
