import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space} from 'theme/index';

export default StyleSheet.create({
  status: {
    justifyContent: 'space-between',
    rowGap: 0,
    marginVertical: -space.m,
    paddingLeft: space.xs,
  },
  badge: {justifyContent: 'center', maxWidth: '100%'},
  tiles: {...shapes.wrap, alignItems: 'stretch', gap: space.m},
  tile: {...shapes.card, flexGrow: 1, flexShrink: 1, padding: space.m},
  spread: {justifyContent: 'space-between'},
  smallTiles: shapes.wrap,
  smallTile: {
    ...shapes.row,
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'space-between',
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
  },
  visit: {...shapes.row, gap: space.m},
  disc: {padding: 7, borderRadius: radius.round},
});
