import Icon from 'common/Icon/Icon';
import {Body, Small} from 'common/Text/Text';
import {formatDay} from 'domain/index';
import strings from 'localization/strings';
import {View} from 'react-native';
import styles from './styles';

export const formatDateValue = value =>
  value ? formatDay(value) : strings.chooseDate;

/** How a date field looks at rest, on a phone and in a browser. A `caption` puts its label inside it. */
export default function DateDisplay({caption, value, invalid}) {
  return (
    <View
      style={[
        caption ? styles.captioned : styles.date,
        invalid && styles.invalid,
      ]}>
      {caption ? (
        <Small>{caption}</Small>
      ) : (
        <Icon name="calendar-outline" size={20} tone="muted" />
      )}
      <Body tone={value ? 'ink' : 'placeholder'}>{formatDateValue(value)}</Body>
    </View>
  );
}
