import {StyleSheet} from 'react-native';
import {radius, shapes, space} from 'theme/index';

export default StyleSheet.create({
  tiles: {...shapes.wrap, alignItems: 'stretch', gap: space.m},
  tile: {...shapes.card, flexGrow: 1, flexShrink: 1, padding: space.m},
  tileTop: {justifyContent: 'space-between'},
  disc: {padding: 7, borderRadius: radius.round},
});
