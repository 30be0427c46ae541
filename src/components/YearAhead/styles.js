import {StyleSheet} from 'react-native';
import {colors, radius, space} from 'theme/index';

const rounded = {height: 6, borderRadius: radius.round};

export default StyleSheet.create({
  months: {gap: space.xs, paddingVertical: space.s},
  month: {justifyContent: 'center', gap: space.xs},
  track: {...rounded, backgroundColor: colors.ground},
  bar: {...rounded, backgroundColor: colors.accent},
});
