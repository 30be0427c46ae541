import {StyleSheet} from 'react-native';
import {colors, shapes, space, TARGET, type} from 'theme/index';

export default StyleSheet.create({
  box: {justifyContent: 'center'},
  besideTitle: {flexGrow: 1},
  input: {
    ...shapes.input,
    ...type.body,
    paddingHorizontal: TARGET - space.xs,
    backgroundColor: colors.ground,
  },
  entry: {...shapes.input, ...shapes.row, backgroundColor: colors.ground},
  icon: {position: 'absolute', left: space.m, pointerEvents: 'none'},
  clear: {position: 'absolute', right: 0},
});
