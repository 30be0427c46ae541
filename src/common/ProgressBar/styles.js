import {StyleSheet} from 'react-native';
import {colors, radius} from 'theme/index';

const rounded = {height: 6, borderRadius: radius.round};

export default StyleSheet.create({
  track: {...rounded, backgroundColor: colors.ground},
  bar: {...rounded, backgroundColor: colors.accent},
});
