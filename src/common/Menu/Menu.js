import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Grow} from 'common/Layout/Layout';
import {Strong} from 'common/Text/Text';
import {View} from 'react-native';
import styles from './styles';

/** Joins `MenuRow`s: as a card of their own, or with `inCard` as the end of one. */
export default function Menu({inCard, children}) {
  return (
    <View style={inCard ? styles.inCard : styles.card}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

/** One of several places to go or things to do, none of them the next step. */
export function MenuRow({icon, label, endIcon = 'chevron-right', ...props}) {
  return (
    <Tap style={styles.row} {...props}>
      <Icon name={icon} tone="muted" />
      <Grow>
        <Strong>{label}</Strong>
      </Grow>
      <Icon name={endIcon} tone="placeholder" />
    </Tap>
  );
}
