import {StyleSheet} from 'react-native';
import {radius, shapes, space} from 'theme/index';

export default StyleSheet.create({
  scroller: shapes.scrolling,
  list: {
    ...shapes.column,
    marginHorizontal: 'auto',
    gap: space.s,
    padding: space.m,
  },
  underFloating: {paddingBottom: 120},
  card: {...shapes.card, ...shapes.row, gap: 0, padding: 0},
  row: {
    ...shapes.row,
    flex: 1,
    gap: space.m,
    padding: space.l,
    paddingVertical: space.m,
    paddingRight: space.s,
  },
  pills: {gap: 6, marginTop: 6},
  action: {marginLeft: -space.xs, paddingRight: space.s},
  floatingLane: {
    ...shapes.column,
    pointerEvents: 'box-none',
    position: 'absolute',
    bottom: 0,
    alignItems: 'flex-end',
    padding: space.l,
  },
  floating: {
    minHeight: 56,
    paddingHorizontal: space.l,
    borderRadius: radius.round,
    boxShadow: '0 3px 8px rgba(2, 21, 38, 0.25)',
  },
});
