import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space, TARGET, type} from 'theme/index';

const hairline = {borderBottomWidth: 1, borderBottomColor: colors.line};

export default StyleSheet.create({
  field: {gap: space.xs},
  labels: {...shapes.wrap, rowGap: 0, justifyContent: 'space-between'},
  pair: {alignItems: 'flex-start', gap: space.m},
  control: {flexGrow: 1, flexShrink: 1},
  text: type.body,
  placeholder: {color: colors.placeholder},
  invalid: shapes.invalid,
  input: {...shapes.input, ...type.body},
  note: {
    minHeight: 96,
    paddingTop: space.m,
    paddingBottom: space.m,
    textAlignVertical: 'top',
  },
  date: {...shapes.input, ...shapes.row},
  captioned: {...shapes.input, paddingVertical: 6},
  dropDown: {...shapes.input, paddingVertical: space.xs},
  compactDropDown: {width: 52},
  loneArrow: {marginLeft: 0},
  options: {...shapes.column, flex: 1, backgroundColor: colors.surface},
  wideOptions: {
    ...shapes.column,
    flexGrow: 0,
    maxHeight: '90%',
    marginVertical: 'auto',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    // The picker's modal has no backdrop, so a shadow dims the screen.
    boxShadow: '0 0 0 2000px rgba(0, 0, 0, 0.5)',
  },
  optionsTitle: type.title,
  optionsHeader: {
    ...hairline,
    paddingVertical: space.s,
    paddingHorizontal: space.l,
  },
  closeOptions: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.quiet,
  },
  option: {
    ...shapes.row,
    ...hairline,
    minHeight: 56,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
  },
  chosenOption: {backgroundColor: colors.ground},
});
