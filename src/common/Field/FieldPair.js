import {Wrap} from 'common/Layout/Layout';
import {Children} from 'react';
import {View} from 'react-native';
import {useTextScale} from 'theme/textScale';
import styles from './styles';

/** Two short fields side by side; one under the other when the text is large. */
export default function FieldPair({children}) {
  const flexBasis = 130 * useTextScale();
  return (
    <Wrap style={styles.pair}>
      {Children.map(children, child => (
        <View style={[styles.control, {flexBasis}]}>{child}</View>
      ))}
    </Wrap>
  );
}
