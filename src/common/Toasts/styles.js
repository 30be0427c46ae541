import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space} from 'theme/index';

export default StyleSheet.create({
  toast: {
    ...shapes.row,
    // Leaves the header's buttons free on both sides.
    maxWidth: '68%',
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
});
