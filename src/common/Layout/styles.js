import {StyleSheet} from 'react-native';
import {shapes, space} from 'theme/index';

export default StyleSheet.create({
  row: shapes.row,
  wrap: shapes.wrap,
  spread: {...shapes.wrap, justifyContent: 'space-between', rowGap: 0},
  stack: {gap: space.m},
  columns: {flexDirection: 'row', alignItems: 'flex-start', gap: space.l},
  grow: {flex: 1, minWidth: 0},
  buttonRow: {...shapes.wrap, alignItems: 'stretch'},
  part: {flexGrow: 1, minWidth: '30%', maxWidth: '100%'},
});
