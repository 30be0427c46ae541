import {Children} from 'react';
import {View} from 'react-native';
import styles from './styles';

const named = look =>
  function NamedLayout({style, ...props}) {
    return <View {...props} style={[look, style]} />;
  };

/** Side by side. */
export const Row = named(styles.row);
/** Side by side, going on to the next line when there is no room. */
export const Wrap = named(styles.wrap);
/** The same, with the first at one end of the line and the last at the other. */
export const Spread = named(styles.spread);
/** One above the other, with space between. */
export const Stack = named(styles.stack);
/** Takes the room that is left in a row. */
export const Grow = named(styles.grow);

/** Shares a line among its children, and stacks them when their text is large. */
export function ButtonRow({children}) {
  return (
    <View style={styles.buttonRow}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={styles.part}>
          {child}
        </View>
      ))}
    </View>
  );
}
