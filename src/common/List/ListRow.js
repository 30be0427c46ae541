import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Grow, Wrap} from 'common/Layout/Layout';
import {Small, Strong} from 'common/Text/Text';
import {View} from 'react-native';
import {useLargeText} from 'theme/useLargeText';
import styles from './styles';

/** By this, a browser's arrow keys find the rows. */
export const ROW_MARK = {row: true};

/** A card that opens something, if it has `onPress`. `children` are its pills; `action` sits beside it. */
export default function ListRow({
  icon,
  title,
  lines = [],
  action,
  onPress,
  children,
}) {
  const Content = onPress ? Tap : View;
  const factor = useLargeText() ? 2 : 1;
  return (
    <View dataSet={ROW_MARK} style={styles.card}>
      <Content style={styles.row} onPress={onPress}>
        {icon ? <Icon name={icon} /> : null}
        <Grow>
          <Strong numberOfLines={3 * factor}>{title}</Strong>
          {lines.filter(Boolean).map((line, place) => (
            <Small key={place} numberOfLines={2 * factor}>
              {line}
            </Small>
          ))}
          {children ? <Wrap style={styles.pills}>{children}</Wrap> : null}
        </Grow>
        {action ? null : <Icon name="chevron-right" tone="placeholder" />}
      </Content>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}
