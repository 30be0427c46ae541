import {StyleSheet} from 'react-native';
import {shapes, space} from 'theme/index';

export default StyleSheet.create({
  frame: {gap: space.m},
  toggle: shapes.row,
  // The card's padding is part of the target.
  inCard: {margin: -space.l, padding: space.l},
});
