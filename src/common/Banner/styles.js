import {StyleSheet} from 'react-native';
import {radius, space} from 'theme/index';

export default StyleSheet.create({
  banner: {gap: space.s, padding: space.m, borderRadius: radius.card},
  message: {alignItems: 'flex-start'},
});
