import mapValues from 'lodash/mapValues';
import {StyleSheet} from 'react-native';
import {shapes, space, tones} from 'theme/index';

export const grounds = StyleSheet.create(
  mapValues(tones, ({ground}) => ({backgroundColor: ground})),
);

export default StyleSheet.create({
  label: {...shapes.row, gap: space.xs, maxWidth: '100%'},
  pill: {
    paddingVertical: 3,
    paddingLeft: space.s,
    paddingRight: space.s,
    borderRadius: 13,
  },
});
