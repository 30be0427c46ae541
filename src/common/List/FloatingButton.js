import Button from 'common/Button/Button';
import {View} from 'react-native';
import styles from './styles';

/** Goes after a `List` that has `floating` set, so that it hides no row. */
export default function FloatingButton(props) {
  return (
    <View style={styles.floatingLane}>
      <Button kind="filled" icon="plus" style={styles.floating} {...props} />
    </View>
  );
}
