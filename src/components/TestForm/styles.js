import {StyleSheet} from 'react-native';
import {shapes, space, type} from 'theme/index';

export default StyleSheet.create({
  // These cards' fields keep room for a remark, which is space enough.
  tight: {gap: space.xs, paddingBottom: space.xs},
  close: {gap: space.s},
  reading: {...shapes.card, gap: 6, paddingVertical: space.m},
  spread: {justifyContent: 'space-between', rowGap: 0},
  pressure: {
    ...shapes.input,
    ...type.reading,
    flex: 1,
    minWidth: 0,
    minHeight: 60,
  },
  invalid: shapes.invalid,
  unit: {flexShrink: 0},
  next: {minHeight: 60, minWidth: 72},
  outcome: {justifyContent: 'space-between', rowGap: 0, minHeight: 26},
  shrink: {flexShrink: 1},
  actions: {alignItems: 'stretch'},
  saveDraft: {flex: 1},
  complete: {minWidth: '55%'},
});
