import {StyleSheet} from 'react-native';
import {colors, radius, shapes, space, tones} from 'theme/index';

export default StyleSheet.create({
  doubt: {
    ...shapes.wrap,
    alignContent: 'center',
    flexGrow: 1,
    gap: space.xs,
    paddingVertical: 2,
    paddingLeft: space.xs,
    paddingRight: 2,
    borderRadius: radius.card,
    backgroundColor: tones.caution.ground,
  },
  question: {flexGrow: 9},
  answers: {flexDirection: 'row', flexGrow: 1, gap: space.xs},
  answer: {
    flex: 1,
    paddingHorizontal: 3,
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.quiet,
  },
  label: {textAlign: 'center'},
});
