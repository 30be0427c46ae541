import {StyleSheet} from 'react-native';
import {shapes, space} from 'theme/index';

/** Of small text, before the system's text size is applied. */
export const LINE_HEIGHT = 20;

export default StyleSheet.create({
  line: {...shapes.row, gap: space.xs},
});
