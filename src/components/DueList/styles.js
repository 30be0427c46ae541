import {StyleSheet} from 'react-native';
import {space} from 'theme/index';

export default StyleSheet.create({
  site: {padding: space.xs, paddingTop: space.s},
});
