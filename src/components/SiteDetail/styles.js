import {StyleSheet} from 'react-native';
import {space} from 'theme/index';

export default StyleSheet.create({
  progress: {gap: space.xs},
  spread: {justifyContent: 'space-between'},
});
