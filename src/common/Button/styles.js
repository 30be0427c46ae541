import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space, TARGET} from 'theme/index';

const face = {
  ...shapes.row,
  gap: 6,
  maxWidth: '100%',
  justifyContent: 'center',
  paddingVertical: space.xs,
  paddingHorizontal: space.m,
  borderRadius: radius.control,
  backgroundColor: colors.quiet,
};

export default StyleSheet.create({
  tap: {minHeight: TARGET, minWidth: TARGET},
  pressed: {opacity: 0.6},
  button: {...face, minHeight: 52},
  filled: {backgroundColor: colors.action},
  label: {textAlign: 'center'},
  small: {justifyContent: 'center', maxWidth: '100%'},
  smallFace: {...face, minHeight: 40},
  checked: {backgroundColor: colors.ink},
  icon: {alignItems: 'center', justifyContent: 'center'},
});
