import Icon from 'common/Icon/Icon';
import {Small} from 'common/Text/Text';
import {
  daysUntil,
  DUE_SOON_DAYS,
  formatDay,
  formatShortDay,
  terms,
} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {View} from 'react-native';
import {tones} from 'theme/index';
import styles, {grounds} from './styles';

/**
 * A state, always as an icon and a word as well as a colour. A `bare` one has no
 * ground, and nor has a neutral one, which would look like a button.
 */
export default function Pill({
  label,
  tone = 'neutral',
  icon = tones[tone].icon,
  bare,
}) {
  return (
    <View
      style={[
        styles.label,
        !bare && tone !== 'neutral' && [styles.pill, grounds[tone]],
      ]}>
      <Icon name={icon} size={16} tone={tone} />
      <Small tone={tone}>{label}</Small>
    </View>
  );
}

export const resultLook = result =>
  result === 'incomplete'
    ? {tone: 'neutral', icon: 'progress-clock'}
    : {tone: result, icon: tones[result].icon};

export function ResultPill({result}) {
  return result ? (
    <Pill label={terms.results[result]} {...resultLook(result)} />
  ) : null;
}

export function DraftPill(props) {
  return <Pill label={strings.draft} icon="pencil" {...props} />;
}

function getDueLook(dueOn, today) {
  if (!dueOn) {
    return {label: strings.due.none, icon: 'calendar-blank-outline'};
  }
  const days = daysUntil(dueOn, today);
  if (days > DUE_SOON_DAYS) {
    return {label: strings.due.on(formatDay(dueOn)), icon: 'calendar-outline'};
  }
  const date = formatShortDay(dueOn, today);
  return days < 0
    ? {label: strings.due.late(date, -days), tone: 'caution'}
    : {label: strings.due.near(date, days), icon: 'calendar-clock'};
}

/** A due date; counted in days once it is near or past. */
export function DuePill({dueOn, ...props}) {
  return <Pill {...getDueLook(dueOn, useToday())} {...props} />;
}
