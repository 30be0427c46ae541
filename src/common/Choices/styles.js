import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space} from 'theme/index';

export default StyleSheet.create({
  choices: {gap: 0},
  group: {...shapes.wrap, flex: 1, alignItems: 'stretch'},
  toggle: {
    ...shapes.input,
    ...shapes.row,
    flexGrow: 1,
    gap: 6,
    minHeight: 56,
    minWidth: '40%',
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.control,
  },
  invalid: shapes.invalid,
  chips: shapes.wrap,
  chip: {
    ...shapes.row,
    gap: space.xs,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
});
