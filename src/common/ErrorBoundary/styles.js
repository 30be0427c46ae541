import {StyleSheet} from 'react-native';
import {colors, space} from 'theme/index';

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.ground},
  content: {flexGrow: 1, justifyContent: 'center'},
  details: {textAlign: 'center', marginTop: space.m},
});
