import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  version: {textAlign: 'center'},
});
