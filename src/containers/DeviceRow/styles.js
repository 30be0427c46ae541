import {StyleSheet} from 'react-native';
import {shapes, space} from 'theme/index';

export default StyleSheet.create({
  card: {...shapes.card, padding: 0},
  oneLine: {flexDirection: 'row', alignItems: 'center'},
  device: {
    ...shapes.row,
    paddingVertical: space.s,
    paddingLeft: space.m,
    paddingRight: space.xs,
  },
  beside: {flex: 1},
  line: {rowGap: 0},
  action: {padding: 6},
});
