import mapValues from 'lodash/mapValues';
import {StyleSheet} from 'react-native';
import {colors, INKS, type} from 'theme/index';

// Text gives way in a row, so that a long name wraps and pushes nothing out.
const wraps = {flexShrink: 1, minWidth: 0};

export const inks = StyleSheet.create(mapValues(INKS, color => ({color})));

export default StyleSheet.create({
  figure: type.figure,
  alarm: {...type.alarm, ...wraps},
  title: {...type.title, ...wraps},
  screenTitle: {...type.screenTitle, ...wraps},
  strong: {...type.strong, ...wraps},
  body: {...type.body, ...wraps},
  small: {...type.small, ...wraps, color: colors.muted},
});
