import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  spread: {justifyContent: 'space-between', rowGap: 0},
});
