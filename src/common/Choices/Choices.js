import {IconButton, Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Row} from 'common/Layout/Layout';
import {Small, Strong} from 'common/Text/Text';
import strings from 'localization/strings';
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
  tone = 'chosen',
  role = 'checkbox',
  invalid,
  onPress,
}) {
  const [empty, ticked] =
    role === 'radio'
      ? ['circle-outline', 'check-circle']
      : ['checkbox-blank-outline', 'checkbox-marked'];
  const icon = tone === 'chosen' ? ticked : tones[tone].icon;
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
        name={checked ? icon : empty}
        size={20}
        tone={checked ? tone : 'placeholder'}
      />
      <Strong tone={checked ? tone : 'ink'}>{label}</Strong>
    </Tap>
  );
}

/**
 * One of a few `{value, label, tone}`. A second tap on it changes nothing, as
 * a glove often taps twice; an `optional` choice has a button that clears it.
 */
export default function Choices({
  label,
  options,
  value,
  optional,
  invalid,
  onChange,
}) {
  return (
    <Row style={styles.choices}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => (
          <Toggle
            key={option.label}
            role="radio"
            {...option}
            invalid={invalid}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {optional ? (
        <IconButton
          icon="close"
          tone="muted"
          label={strings.clear(label)}
          disabled={!options.some(option => option.value === value)}
          onPress={() => onChange(null)}
        />
      ) : null}
    </Row>
  );
}

/** A small pill to tap: a filter, a quick pick or a recipient. */
export function Chip({label, icon, checked, ...props}) {
  return (
    <Tap
      aria-checked={checked}
      style={[styles.chip, checked && chosenLook('chosen')]}
      {...props}>
      {icon ? <Icon name={icon} size={18} /> : null}
      <Small tone="ink">{label}</Small>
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
