import {StyleSheet} from 'react-native';
import {colors, space} from 'theme/index';

export default StyleSheet.create({
  logo: {
    alignSelf: 'flex-start',
    padding: space.m,
    borderRadius: 18,
    backgroundColor: colors.accent,
  },
});
