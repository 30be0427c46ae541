import {StyleSheet} from 'react-native';
import {space} from 'theme/index';

export default StyleSheet.create({
  sample: {gap: space.xs, paddingBottom: space.s},
});
