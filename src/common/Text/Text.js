import {Text} from 'react-native';
import {MAX_TITLE_SCALE} from 'theme/index';
import styles, {inks} from './styles';

const named = (look, defaults) =>
  function NamedText({tone, style, ...props}) {
    return <Text {...defaults} {...props} style={[look, inks[tone], style]} />;
  };

export const Figure = named(styles.figure);
export const Title = named(styles.title, {role: 'heading'});
export const ScreenTitle = named(styles.screenTitle, {
  role: 'heading',
  maxFontSizeMultiplier: MAX_TITLE_SCALE,
});
export const Alarm = named(styles.alarm);
export const Heading = named(styles.strong, {role: 'heading', 'aria-level': 2});
export const Strong = named(styles.strong);
export const Body = named(styles.body);
export const Small = named(styles.small);
