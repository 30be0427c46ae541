import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space, TARGET, tones} from 'theme/index';

const boxed = {minHeight: 52, paddingHorizontal: space.m, borderWidth: 1};

export default StyleSheet.create({
  tap: {minHeight: TARGET, minWidth: TARGET},
  pressed: {opacity: 0.6},
  button: {
    ...shapes.row,
    gap: 6,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: {textAlign: 'center'},
  underlined: {textDecorationLine: 'underline'},
  filled: {
    ...boxed,
    backgroundColor: colors.action,
    borderColor: colors.action,
  },
  outlined: {
    ...boxed,
    backgroundColor: colors.surface,
    borderColor: colors.ink,
  },
  settled: {
    ...boxed,
    backgroundColor: tones.pass.ground,
    borderColor: tones.pass.color,
  },
  plain: {paddingHorizontal: space.xs},
  icon: {alignItems: 'center', justifyContent: 'center'},
});
