import {StyleSheet} from 'react-native';
import {colors, shapes, space} from 'theme/index';

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  content: {
    ...shapes.column,
    maxWidth: 440,
    flexGrow: 1,
    gap: space.xl,
    padding: space.xl,
  },
  welcome: {flexGrow: 1, justifyContent: 'center'},
});
