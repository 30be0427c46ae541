import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  // On two lines, the button leaves room for the names.
  distinct: {maxWidth: 96},
});
