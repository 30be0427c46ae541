import mapValues from 'lodash/mapValues';
import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space, tones} from 'theme/index';

export const fills = StyleSheet.create(
  mapValues(tones, ({color}) => ({backgroundColor: color})),
);

export default StyleSheet.create({
  toggle: {...shapes.row, maxWidth: '100%', paddingVertical: space.xs},
  choices: {gap: 0, maxWidth: '100%'},
  // Its ground shows through the gaps as dividers, however the segments wrap.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.divider,
  },
  invalid: shapes.invalid,
  segment: {
    ...shapes.row,
    flexGrow: 1,
    gap: 6,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 10,
    backgroundColor: colors.ground,
    // The group would clip a keyboard's focus ring.
    outlineOffset: -4,
  },
  large: {
    minHeight: 56,
    minWidth: '40%',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});
