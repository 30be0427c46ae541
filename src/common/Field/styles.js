import {StyleSheet} from 'react-native';
import {colors, shapes, space, TARGET, type} from 'theme/index';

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
  optionsTitle: type.title,
  optionsHeader: {
    ...hairline,
    paddingVertical: space.xs,
    paddingHorizontal: space.l,
  },
  closeOptions: {minHeight: TARGET, minWidth: TARGET, justifyContent: 'center'},
  option: {
    ...shapes.row,
    ...hairline,
    minHeight: 56,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
  },
  chosenOption: {backgroundColor: colors.ground},
});
