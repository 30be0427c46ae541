import {StyleSheet} from 'react-native';
import {shapes, space} from 'theme/index';

export default StyleSheet.create({
  card: {gap: 0, paddingVertical: space.s, paddingHorizontal: space.m},
  way: {flexGrow: 1},
  caption: {marginTop: space.s},
  visit: shapes.row,
});
