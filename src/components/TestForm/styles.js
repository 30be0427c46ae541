import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space, tones, type} from 'theme/index';

/** The least size of a pressure's input. */
export const getInputRoom = scale => ({
  flexBasis: 76 * scale,
  height: 22 + 38 * scale,
});

/** The room under a pressure. Larger text needs taller lines, more of them, and a row for a doubt's answers. */
export const getStatusRoom = scale => ({
  minHeight: 56 * scale ** 2 + (scale > 1 ? space.l : 0),
});

const snug = {paddingHorizontal: space.m, paddingVertical: space.m};

const status = {
  ...shapes.row,
  flexGrow: 1,
  gap: 6,
  paddingHorizontal: space.s,
  borderRadius: radius.card,
};

export default StyleSheet.create({
  snug,
  // This card's fields keep room for a message, which is space enough.
  dates: {...snug, gap: 0, paddingBottom: space.xs},
  gauge: {gap: space.xs},
  gaugeName: {columnGap: 0, rowGap: 0},
  start: {alignSelf: 'flex-start'},
  summary: shapes.row,
  certButton: {minHeight: 60},
  reading: {...shapes.card, ...snug, gap: 6},
  spread: {justifyContent: 'space-between', rowGap: 0},
  withUnit: {flexGrow: 1, flexShrink: 1},
  pressureRoom: {flexGrow: 1, minWidth: 0},
  pressure: {
    ...shapes.input,
    ...shapes.contained,
    ...type.reading,
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingHorizontal: space.s,
  },
  invalid: shapes.invalid,
  next: {minHeight: 60, minWidth: 68},
  status,
  hint: {...status, backgroundColor: colors.ground},
  failure: {
    ...status,
    ...shapes.contained,
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: tones.fail.ground,
    boxShadow: `inset 0 0 0 2px ${tones.fail.color}`,
  },
  unseen: {opacity: 0},
  outcome: {justifyContent: 'space-between', rowGap: 0, minHeight: 26},
  shrink: {flexShrink: 1},
  actions: {alignItems: 'stretch'},
  saveDraft: {flex: 1},
  complete: {minWidth: '55%'},
});
