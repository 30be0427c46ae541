import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space, tones} from 'theme/index';

export default StyleSheet.create({
  doubt: {
    ...shapes.row,
    flexGrow: 1,
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: tones.caution.ground,
  },
  question: {flex: 1},
  answer: {
    width: '23%',
    paddingHorizontal: 3,
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.ink,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  label: {textAlign: 'center'},
});
