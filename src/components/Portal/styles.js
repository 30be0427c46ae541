import {StyleSheet} from 'react-native';
import {colors, space, tones} from 'theme/index';

export default StyleSheet.create({
  values: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.s},
  value: {
    width: '100%',
    justifyContent: 'flex-start',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  wideValue: {width: '20%'},
  copied: {backgroundColor: tones.pass.ground},
});
