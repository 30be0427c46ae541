import Icon from 'common/Icon/Icon';
import {Body} from 'common/Text/Text';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {space} from 'theme/index';
import styles from './styles';

const LOOKS = {
  success: ({text1, isVisible}) =>
    isVisible ? (
      <View role="alert" style={styles.toast}>
        <Icon name="check" tone="surface" />
        <Body tone="surface">{text1}</Body>
      </View>
    ) : null,
};

/** Short confirmations. A failure is never a toast, since that could be missed. */
export default function Toasts() {
  const {top} = useSafeAreaInsets();
  return (
    <Toast config={LOOKS} topOffset={top + space.s} visibilityTime={2500} />
  );
}
