import {StyleSheet} from 'react-native';
import {colors, shapes, space} from 'theme/index';

export default StyleSheet.create({
  card: {...shapes.card, padding: 0, overflow: 'hidden'},
  inCard: {margin: -space.l, marginTop: -space.xs, overflow: 'hidden'},
  underFacts: {marginTop: space.xs},
  // Tucks the first row's hairline out of sight.
  rows: {marginTop: -1},
  row: {
    ...shapes.row,
    gap: space.m,
    minHeight: 52,
    padding: space.s,
    paddingLeft: space.l,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    outlineOffset: -4,
  },
});
