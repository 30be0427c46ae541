import {StyleSheet} from 'react-native';
import {shapes, space} from 'theme/index';

export default StyleSheet.create({
  suburb: {padding: space.xs, paddingTop: space.s},
  filters: {rowGap: 0},
  row: {...shapes.card, paddingVertical: 7, paddingHorizontal: space.m},
  line: {justifyContent: 'space-between', rowGap: 0},
  aside: {flexShrink: 0, maxWidth: '45%'},
});
