import {StyleSheet} from 'react-native';
import {colors, tones} from 'theme/index';

export const PLOT = {height: 96, margin: 8, span: 80, column: 48};

export const marks = {
  below: {fill: tones.fail.ground},
  limit: {stroke: tones.fail.color, strokeWidth: 1.5, strokeDasharray: '4 4'},
  line: {stroke: colors.ink, strokeWidth: 2},
  pass: {r: 5, fill: colors.ink},
  fail: {r: 6, fill: tones.fail.color},
};

export default StyleSheet.create({
  plot: {flexGrow: 1, flexDirection: 'column'},
  columns: {flexDirection: 'row'},
  column: {flex: 1, alignItems: 'center'},
});
