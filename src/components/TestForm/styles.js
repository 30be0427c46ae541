import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space, tones, type} from 'theme/index';

/** The least size of a pressure's input. */
export const getInputRoom = scale => ({
  flexBasis: 116 * scale,
  height: 22 + 38 * scale,
});

export const getUnitRoom = scale => ({paddingRight: 8 + 28 * scale});

/** Beside a pressure, or with large text under it. */
export const getControlsRoom = scale => ({flexBasis: 184 * scale});

/** The room under a pressure. Larger text needs taller lines, more of them, and a row for a doubt's answers. */
export const getStatusRoom = scale => ({
  minHeight: scale > 1 ? 56 * scale ** 2 + space.l : 52,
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
  block: {gap: space.s},
  spread: {justifyContent: 'space-between', rowGap: 0},
  header: {...shapes.card, ...snug, paddingVertical: space.s},
  editCue: {
    gap: space.xs,
    alignSelf: 'flex-start',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.card,
    backgroundColor: colors.quiet,
  },
  facts: {columnGap: space.m, rowGap: 0},
  notes: {
    alignItems: 'flex-start',
    marginTop: 6,
    paddingTop: 6,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  // The room for a message is space enough under the dates.
  dates: {gap: 2, marginBottom: -space.s},
  gauge: {
    ...shapes.input,
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.s,
  },
  lapsed: {
    backgroundColor: tones.caution.ground,
    borderColor: tones.caution.color,
  },
  gaugeCard: {...snug, gap: space.xs, paddingBottom: space.xs},
  today: {flexGrow: 1, alignSelf: 'stretch'},
  certButton: {flexGrow: 99, minHeight: 56, paddingHorizontal: space.xs},
  assembly: {padding: 0, gap: 0, overflow: 'hidden'},
  // Each has a line above it, and the card clips the first.
  reading: {
    gap: space.xs,
    marginTop: -1,
    paddingHorizontal: space.m,
    paddingTop: space.s,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  pressureRoom: {flexGrow: 1, flexShrink: 1, justifyContent: 'center'},
  pressure: {
    ...shapes.input,
    ...shapes.contained,
    ...type.reading,
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingHorizontal: space.s,
  },
  unit: {alignSelf: 'flex-end', marginRight: space.s, pointerEvents: 'none'},
  invalid: shapes.invalid,
  controls: {...shapes.row, flexGrow: 1, flexShrink: 1, alignItems: 'stretch'},
  mark: {flexDirection: 'column', gap: 2, minHeight: 58, paddingHorizontal: 6},
  loneMark: {
    flexGrow: 0,
    minWidth: 98,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.quiet,
  },
  next: {flexGrow: 1, minHeight: 60},
  status,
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
