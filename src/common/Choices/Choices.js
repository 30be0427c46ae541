import Button, {IconButton, Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Row} from 'common/Layout/Layout';
import {Body, Small, Strong} from 'common/Text/Text';
import strings from 'localization/strings';
import {View} from 'react-native';
import {tones} from 'theme/index';
import {useTextScale} from 'theme/textScale';
import styles, {fills} from './styles';

const TOGGLE_ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
};

/** A tick box, or with the `role` 'radio' one of several long answers, and its words. The whole line is the target. */
export function Toggle({
  label,
  checked,
  tone = 'chosen',
  role = 'checkbox',
  onPress,
}) {
  return (
    <Tap
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={styles.toggle}>
      <Icon
        name={TOGGLE_ICONS[role][checked ? 1 : 0]}
        size={28}
        tone={checked ? tone : 'placeholder'}
      />
      <Body tone={checked ? tone : 'ink'}>{label}</Body>
    </Tap>
  );
}

/** It keeps its size when chosen, so its neighbours stay put. */
function Segment({label, checked, tone = 'chosen', compact, onPress}) {
  const flexBasis = 120 * useTextScale();
  const Label = compact ? Small : Strong;
  return (
    <Tap
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[
        styles.segment,
        !compact && [styles.large, {flexBasis}],
        checked && fills[tone],
      ]}>
      {compact ? null : (
        <Icon
          name={checked ? tones[tone].icon : 'circle-outline'}
          size={20}
          tone={checked ? 'surface' : 'placeholder'}
        />
      )}
      <Label tone={checked ? 'surface' : 'ink'}>{label}</Label>
    </Tap>
  );
}

/**
 * One of a few `{value, label, tone}`, as one joined control. A second tap changes
 * nothing, as a glove often taps twice; an `optional` choice has a button that clears it.
 */
export default function Choices({
  label,
  options,
  value,
  optional,
  invalid,
  compact,
  onChange,
}) {
  return (
    <Row style={styles.choices}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, invalid && styles.invalid]}>
        {options.map(option => (
          <Segment
            key={option.label}
            {...option}
            compact={compact}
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

/** A quick pick, a filter or a recipient: a small button that is ink while it is `checked`. */
export function Chip(props) {
  return <Button kind="small" {...props} />;
}

/** Compact `Choices` that sort or narrow a list. `options` maps value to label. */
export function ChipChoices({options, ...props}) {
  return (
    <Choices
      compact
      options={Object.entries(options).map(([value, label]) => ({
        value,
        label,
      }))}
      {...props}
    />
  );
}
