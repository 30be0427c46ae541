import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space} from 'theme/index';

export default StyleSheet.create({
  modal: {margin: 0},
  room: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: space.xl,
    pointerEvents: 'box-none',
  },
  sheet: {
    ...shapes.column,
    flexShrink: 1,
    paddingTop: space.s,
    paddingHorizontal: space.xs,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  wideRoom: {justifyContent: 'center', paddingBottom: space.xl},
  dialog: {borderRadius: radius.sheet},
  footer: {gap: space.s, padding: space.m},
});
