import {StyleSheet} from 'react-native';
import {colors, shapes, space} from 'theme/index';

const bar = {backgroundColor: colors.surface, borderColor: colors.line};

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.ground},
  header: {...bar, borderBottomWidth: 1},
  titleRow: {
    ...shapes.column,
    ...shapes.row,
    gap: space.xs,
    minHeight: 60,
    padding: space.xs,
  },
  titlesAlone: {paddingRight: space.s},
  rootTitleRow: {paddingLeft: space.l},
  tools: {...shapes.column, gap: space.s, padding: space.m, paddingTop: 0},
  main: {flex: 1},
  scroller: shapes.scrolling,
  content: {...shapes.column, gap: space.m, padding: space.m},
  footer: {...bar, borderTopWidth: 1},
  footerContent: {
    ...shapes.column,
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  spinner: {margin: space.xl},
});
