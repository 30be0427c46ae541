import Icon from 'common/Icon/Icon';
import {Small} from 'common/Text/Text';
import {daysUntil, DUE_SOON_DAYS, formatDay, terms} from 'domain/index';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {View} from 'react-native';
import {tones} from 'theme/index';
import styles from './styles';

/** A state, always as an icon and a word as well as a colour. */
export default function Pill({
  label,
  tone = 'neutral',
  icon = tones[tone].icon,
}) {
  return (
    <View style={[styles.pill, {backgroundColor: tones[tone].ground}]}>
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

export function DraftPill() {
  return <Pill label={strings.draft} tone="accent" icon="pencil" />;
}

/** A due date; counted in days once it is near or past. */
export function DuePill({dueOn}) {
  const today = useToday();
  if (!dueOn) {
    return <Pill label={strings.due.none} icon="calendar-blank-outline" />;
  }
  const days = daysUntil(dueOn, today);
  const date = formatDay(dueOn);
  if (days < 0) {
    return (
      <Pill
        label={strings.due.late(date, -days)}
        tone="fail"
        icon="calendar-alert"
      />
    );
  }
  return days <= DUE_SOON_DAYS ? (
    <Pill
      label={strings.due.near(date, days)}
      tone="caution"
      icon="calendar-clock"
    />
  ) : (
    <Pill label={strings.due.on(date)} icon="calendar-outline" />
  );
}
