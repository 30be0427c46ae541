import {StyleSheet} from 'react-native';
import {colors, shapes, space} from 'theme/index';

const bar = {backgroundColor: colors.surface, borderColor: colors.line};

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.ground},
  header: {...bar, borderBottomWidth: 1},
  headerContent: shapes.column,
  titleRow: {
    ...shapes.row,
    gap: space.xs,
    minHeight: 60,
    padding: space.xs,
  },
  titles: {flex: 1, minWidth: 0},
  titlesAlone: {paddingRight: space.s},
  rootTitleRow: {paddingLeft: space.l},
  titlesBesideTools: {flexShrink: 1, minWidth: 160, maxWidth: '30%'},
  wideTools: {...shapes.wrap, flex: 1, paddingHorizontal: space.s},
  wideTitleRow: {paddingRight: space.m},
  tools: {gap: space.s, padding: space.m, paddingTop: 0},
  main: {flex: 1},
  scroller: shapes.scrolling,
  content: {...shapes.column, gap: space.m, padding: space.m},
  wideContent: shapes.wideColumn,
  footer: {...bar, borderTopWidth: 1},
  footerContent: {
    ...shapes.column,
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  wideFooter: {width: '50%', alignSelf: 'flex-end'},
  spinner: {margin: space.xl},
});
