import {StyleSheet} from 'react-native';
import {space} from 'theme/index';

export default StyleSheet.create({
  send: {gap: space.xs},
  spread: {justifyContent: 'space-between', rowGap: 0},
});
