import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space, tones, type} from 'theme/index';

/** Of the line under a pressure, before the system's text size is applied. */
export const STATUS_HEIGHT = 56;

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
  // This card's fields keep room for a remark, which is space enough.
  dates: {...snug, gap: 0, paddingBottom: space.xs},
  gauge: {gap: space.xs},
  gaugeName: {columnGap: 0, rowGap: 0},
  start: {alignSelf: 'flex-start'},
  summary: shapes.row,
  certButton: {minHeight: 60},
  reading: {...shapes.card, ...snug, gap: 6},
  spread: {justifyContent: 'space-between', rowGap: 0},
  prompt: {flexShrink: 0, textAlign: 'right'},
  pressure: {
    ...shapes.input,
    ...type.reading,
    flex: 1,
    minWidth: 0,
    minHeight: 60,
    paddingHorizontal: space.s,
  },
  invalid: shapes.invalid,
  unit: {flexShrink: 0},
  next: {minHeight: 60, minWidth: 68},
  status,
  hint: {...status, backgroundColor: colors.ground},
  failure: {
    ...status,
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
