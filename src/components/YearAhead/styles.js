import {StyleSheet} from 'react-native';
import {space} from 'theme/index';

export default StyleSheet.create({
  months: {gap: space.xs, paddingVertical: space.s},
  month: {justifyContent: 'center', gap: space.xs},
});
