import {Text} from 'react-native';
import {colors, tones} from 'theme/index';
import styles from './styles';

/** `tone` is a state such as 'fail', or a colour's name such as 'muted'. */
export const colorOf = tone => tones[tone]?.color ?? colors[tone];

const named = (look, defaults) =>
  function NamedText({tone, style, ...props}) {
    return (
      <Text
        {...defaults}
        {...props}
        style={[look, tone && {color: colorOf(tone)}, style]}
      />
    );
  };

export const Figure = named(styles.figure);
export const Title = named(styles.title, {role: 'heading'});
export const Heading = named(styles.strong, {role: 'heading', 'aria-level': 2});
export const Strong = named(styles.strong);
export const Body = named(styles.body);
export const Small = named(styles.small);
