import {StyleSheet} from 'react-native';
import {space} from 'theme/index';

export default StyleSheet.create({
  group: {gap: space.xs},
});
