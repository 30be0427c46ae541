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

const TONES = {
  filled: 'surface',
  outlined: 'link',
  plain: 'link',
  danger: 'fail',
  settled: 'pass',
};

/** `kind` is 'filled' (a screen's main action), 'outlined', 'plain', 'danger' or 'settled'. */
export default function Button({
  label,
  icon,
  kind = 'outlined',
  style,
  ...props
}) {
  return (
    <Tap style={[styles.button, styles[kind], style]} {...props}>
      {icon ? <Icon name={icon} size={22} tone={TONES[kind]} /> : null}
      <Strong tone={TONES[kind]} style={props.role !== 'link' && styles.label}>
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
