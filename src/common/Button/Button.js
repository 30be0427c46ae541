import {guardLastTouch} from 'common/DoubleTapGuard/doubleTap';
import Icon from 'common/Icon/Icon';
import {Small, Strong} from 'common/Text/Text';
import {Pressable, View} from 'react-native';
import styles from './styles';

/** Anything that is tapped: large enough for a glove, and dimmed while pressed. */
export function Tap({style, onPress, ...props}) {
  return (
    <Pressable
      role="button"
      onPress={() => {
        guardLastTouch();
        onPress();
      }}
      style={({pressed}) => [
        styles.tap,
        style,
        (pressed || props.disabled) && styles.pressed,
      ]}
      {...props}
    />
  );
}

/** Its face is lower than its target, so that it weighs less than what it stands beside. */
function SmallButton({label, icon, checked, style, ...props}) {
  const tone = checked ? 'surface' : 'ink';
  return (
    <Tap aria-checked={checked} style={[styles.small, style]} {...props}>
      <View style={[styles.smallFace, checked && styles.checked]}>
        {icon ? <Icon name={icon} size={18} tone={tone} /> : null}
        <Small tone={tone}>{label}</Small>
      </View>
    </Tap>
  );
}

function FullButton({label, icon, filled, style, ...props}) {
  const ink = filled ? 'surface' : 'ink';
  return (
    <Tap style={[styles.button, filled && styles.filled, style]} {...props}>
      {icon ? <Icon name={icon} size={22} tone={ink} /> : null}
      <Strong tone={ink} style={styles.label}>
        {label}
      </Strong>
    </Tap>
  );
}

/**
 * `kind` is 'filled' for the one main action of a screen or sheet, 'quiet' for
 * any other step, and 'small' for what acts on one card, row or field.
 */
export default function Button({kind = 'quiet', ...props}) {
  return kind === 'small' ? (
    <SmallButton {...props} />
  ) : (
    <FullButton filled={kind === 'filled'} {...props} />
  );
}

export function IconButton({label, icon, tone, style, ...props}) {
  return (
    <Tap aria-label={label} style={[styles.icon, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
}
