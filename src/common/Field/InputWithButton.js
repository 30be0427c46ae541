import {Wrap} from 'common/Layout/Layout';
import {View} from 'react-native';
import {useTextScale} from 'theme/textScale';
import styles from './styles';

/** This still leaves room for an icon button on the narrowest phone. */
const MAX_BASIS = 240;

/** A control with a `button` at its side; under it, when large text leaves no room. */
export default function InputWithButton({button, children}) {
  const flexBasis = Math.min(150 * useTextScale(), MAX_BASIS);
  return (
    <Wrap>
      <View style={[styles.control, {flexBasis}]}>{children}</View>
      {button}
    </Wrap>
  );
}
