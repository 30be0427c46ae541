import {StyleSheet} from 'react-native';
import {colors} from 'theme/index';

export default StyleSheet.create({
  screen: {flex: 1, justifyContent: 'center', backgroundColor: colors.ground},
});
