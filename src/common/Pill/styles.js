import {StyleSheet} from 'react-native';
import {shapes, space} from 'theme/index';

export default StyleSheet.create({
  label: {...shapes.row, gap: space.xs, maxWidth: '100%'},
  pill: {
    paddingVertical: 3,
    paddingHorizontal: space.s,
    borderRadius: 13,
  },
});
