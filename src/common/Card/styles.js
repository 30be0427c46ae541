import {StyleSheet} from 'react-native';
import {colors, shapes, space} from 'theme/index';

export default StyleSheet.create({
  card: {...shapes.card, gap: space.m},
  top: {
    ...shapes.row,
    paddingBottom: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  largeTop: {justifyContent: 'space-between', rowGap: 0},
  // A button is taller than the title, and must not make the card so.
  aside: {marginVertical: -space.m, maxWidth: '50%'},
  // A value with no room beside its label drops below it.
  fact: {...shapes.wrap, rowGap: 0, columnGap: space.l},
  label: {flexGrow: 1},
  // Its target reaches into the gaps, so that its row is little taller than the others.
  link: {
    ...shapes.row,
    maxWidth: '100%',
    marginVertical: -space.m / 2,
    paddingVertical: space.m / 2,
  },
});
