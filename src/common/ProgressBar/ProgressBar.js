import {View} from 'react-native';
import styles from './styles';

/** A bar filled to `share`, from 0 to 1. */
export default function ProgressBar({share, ...props}) {
  return (
    <View style={styles.track} {...props}>
      <View style={[styles.bar, {width: `${100 * share}%`}]} />
    </View>
  );
}
