import {useWideScreen} from 'common/Screen/WideScreen';
import {View} from 'react-native';
import styles from './styles';

/** Puts each `Column` beside the last on a wide `Screen`, and otherwise under it. */
export function Columns({children}) {
  return (
    <View style={useWideScreen() ? styles.columns : styles.stack}>
      {children}
    </View>
  );
}

export function Column({children}) {
  return (
    <View style={[styles.stack, useWideScreen() && styles.grow]}>
      {children}
    </View>
  );
}
