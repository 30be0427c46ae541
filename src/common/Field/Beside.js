import {Wrap} from 'common/Layout/Layout';
import {View} from 'react-native';
import {useTextScale} from 'theme/textScale';
import styles from './styles';

/** A control with a `button` at its side; under it, when large text leaves no room. */
export default function Beside({button, children}) {
  const flexBasis = 150 * useTextScale();
  return (
    <Wrap>
      <View style={[styles.control, {flexBasis}]}>{children}</View>
      {button}
    </Wrap>
  );
}
