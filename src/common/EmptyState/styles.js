import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space} from 'theme/index';

export default StyleSheet.create({
  empty: {
    ...shapes.column,
    alignItems: 'center',
    gap: space.s,
    padding: space.l,
  },
  disc: {
    padding: space.l,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  centred: {textAlign: 'center', maxWidth: '100%'},
  actions: {alignSelf: 'stretch', gap: space.s, marginTop: space.s},
});
