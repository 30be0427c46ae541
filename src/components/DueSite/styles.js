import {StyleSheet} from 'react-native';
import {space} from 'theme/index';

export default StyleSheet.create({
  card: {gap: space.s, padding: space.m},
  spread: {justifyContent: 'space-between', rowGap: 0},
  way: {flexGrow: 1, paddingHorizontal: space.s},
});
