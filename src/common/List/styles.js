import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space, TARGET} from 'theme/index';

const ROW_HEIGHT = 44;

const choiceContent = {paddingHorizontal: space.m, paddingBottom: space.s};

export default StyleSheet.create({
  scroller: shapes.scrolling,
  list: {
    ...shapes.column,
    marginHorizontal: 'auto',
    gap: space.s,
    padding: space.m,
  },
  centred: {alignSelf: 'center'},
  fill: {flex: 1},
  split: {...shapes.wideColumn, flex: 1, flexDirection: 'row'},
  side: {width: '50%'},
  besideHeader: {maxWidth: '100%'},
  item: {flexDirection: 'row'},
  checkbox: {marginLeft: -space.s},
  table: shapes.wideColumn,
  tableNote: {...shapes.wideColumn, padding: space.m},
  tableRow: {
    ...shapes.row,
    gap: space.m,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: space.l,
    backgroundColor: colors.surface,
    // A border would add to the height of the buttons inside.
    boxShadow: `inset 0 -1px 0 ${colors.line}`,
  },
  tableHead: {backgroundColor: colors.ground},
  chosenRow: {backgroundColor: colors.ground},
  cell: {...shapes.wrap, gap: space.xs, minWidth: 0},
  cellButton: {...shapes.row, flex: 1, gap: space.xs, minHeight: ROW_HEIGHT},
  tableCheckbox: {
    width: TARGET,
    minHeight: ROW_HEIGHT,
    marginHorizontal: -space.m,
  },
  choiceBar: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderTopWidth: 1,
  },
  choiceContent: {...shapes.column, ...choiceContent},
  wideChoiceContent: {
    ...shapes.wideColumn,
    ...shapes.row,
    ...choiceContent,
    justifyContent: 'space-between',
    paddingTop: space.s,
  },
  choiceCount: {
    justifyContent: 'space-between',
    rowGap: 0,
    columnGap: space.l,
    paddingLeft: space.xs,
  },
  wideActions: {width: '55%'},
  underFloating: {paddingBottom: 120},
  card: {...shapes.card, ...shapes.row, gap: 0, padding: 0},
  row: {
    ...shapes.row,
    flex: 1,
    gap: space.m,
    padding: space.l,
    paddingVertical: space.m,
    paddingRight: space.s,
  },
  pills: {gap: 6, marginTop: 6},
  action: {marginLeft: -space.xs, paddingRight: space.s},
  floatingLane: {
    ...shapes.column,
    pointerEvents: 'box-none',
    position: 'absolute',
    bottom: 0,
    alignItems: 'flex-end',
    padding: space.l,
  },
  floating: {
    minHeight: 56,
    paddingHorizontal: space.l,
    borderRadius: radius.round,
    boxShadow: '0 3px 8px rgba(2, 21, 38, 0.25)',
  },
});
