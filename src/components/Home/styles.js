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
  tiles: {...shapes.wrap, alignItems: 'stretch'},
  // Over a third, so that two share each line equally.
  tile: {
    ...shapes.card,
    flexGrow: 1,
    flexBasis: '40%',
    padding: space.m,
    paddingTop: space.s,
  },
  alone: {flexBasis: '100%'},
  spread: {justifyContent: 'space-between', gap: 0},
  strip: {
    ...shapes.card,
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: '100%',
    gap: 1,
    padding: 0,
    overflow: 'hidden',
    backgroundColor: colors.line,
  },
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: space.s,
    backgroundColor: colors.surface,
    outlineOffset: -4,
  },
  centred: {textAlign: 'center'},
  visit: {...shapes.row, gap: space.m},
  disc: {padding: 6, borderRadius: radius.round},
});
