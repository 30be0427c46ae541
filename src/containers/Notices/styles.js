import {StyleSheet} from 'react-native';
import {shapes, space} from 'theme/index';

export default StyleSheet.create({
  progress: {
    ...shapes.column,
    paddingHorizontal: space.m,
    paddingTop: space.s,
    gap: space.xs,
  },
});
