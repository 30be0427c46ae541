import {StyleSheet} from 'react-native';
import {shapes, space} from 'theme/index';

export default StyleSheet.create({
  pill: {
    ...shapes.row,
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: space.s,
    borderRadius: 13,
  },
});
