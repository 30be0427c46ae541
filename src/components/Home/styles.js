import {StyleSheet} from 'react-native';
import {radius, shapes, space} from 'theme/index';

export default StyleSheet.create({
  status: {
    justifyContent: 'space-between',
    rowGap: 0,
    marginVertical: -space.m,
    paddingLeft: space.xs,
  },
  badge: {justifyContent: 'center', maxWidth: '100%'},
  tiles: {...shapes.wrap, alignItems: 'stretch', gap: space.m},
  tile: {...shapes.card, flexGrow: 1, flexShrink: 1, padding: space.m},
  tileTop: {justifyContent: 'space-between'},
  disc: {padding: 7, borderRadius: radius.round},
});
