import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Small, Strong} from 'common/Text/Text';
import {View} from 'react-native';
import {tones} from 'theme/index';
import styles from './styles';

const chosenLook = tone => ({
  backgroundColor: tones[tone].ground,
  borderColor: tones[tone].color,
  boxShadow: `0 0 0 1px ${tones[tone].color}`,
});

/** A big button that stays down. It keeps its size, so its neighbours stay put. */
export function Toggle({
  label,
  checked,
  tone = 'accent',
  role = 'checkbox',
  invalid,
  onPress,
}) {
  const empty = role === 'radio' ? 'circle-outline' : 'checkbox-blank-outline';
  const full = tone === 'accent' ? 'check-circle' : tones[tone].icon;
  return (
    <Tap
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[
        styles.toggle,
        invalid && styles.invalid,
        checked && chosenLook(tone),
      ]}>
      <Icon
        name={checked ? full : empty}
        size={20}
        tone={checked ? tone : 'placeholder'}
      />
      <Strong tone={checked ? tone : 'ink'}>{label}</Strong>
    </Tap>
  );
}

/** One of a few `{value, label, tone}`. If `optional`, a second tap clears it. */
export default function Choices({
  label,
  options,
  value,
  optional,
  invalid,
  onChange,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Toggle
          key={option.label}
          role="radio"
          {...option}
          invalid={invalid}
          checked={option.value === value}
          onPress={() =>
            onChange(optional && option.value === value ? null : option.value)
          }
        />
      ))}
    </View>
  );
}

/** A small pill to tap: a filter, a quick pick or a recipient. */
export function Chip({label, icon, checked, ...props}) {
  const tone = checked ? 'accent' : 'ink';
  return (
    <Tap
      aria-checked={checked}
      style={[styles.chip, checked && chosenLook('accent')]}
      {...props}>
      {icon ? <Icon name={icon} size={18} tone={tone} /> : null}
      <Small tone={tone}>{label}</Small>
    </Tap>
  );
}

/** A row of chips that sorts or narrows a list. `options` maps value to label. */
export function ChipChoices({label, options, value, onChange}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {Object.entries(options).map(([key, name]) => (
        <Chip
          key={key}
          role="radio"
          label={name}
          checked={key === value}
          onPress={() => onChange(key)}
        />
      ))}
    </View>
  );
}
