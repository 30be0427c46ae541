import Icon from 'common/Icon/Icon';
import {View} from 'react-native';
import styles from './styles';

export default function Logo() {
  return (
    <View style={styles.logo}>
      <Icon name="gauge" size={52} tone="surface" />
    </View>
  );
}
