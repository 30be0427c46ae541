import Icon from 'common/Icon/Icon';
import {Grow, Row} from 'common/Layout/Layout';
import {Small, Strong} from 'common/Text/Text';
import {View} from 'react-native';
import {tones} from 'theme/index';
import styles from './styles';

/** A tinted message. `children` are the ways out of it. */
export default function Banner({
  title,
  text,
  tone = 'neutral',
  icon = tones[tone].icon,
  children,
}) {
  return (
    <View
      role={tone === 'fail' ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: tones[tone].ground}]}>
      <Row style={styles.message}>
        <Icon name={icon} size={22} tone={tone} />
        <Grow>
          {title ? <Strong tone={tone}>{title}</Strong> : null}
          {text ? <Small tone={title ? 'ink' : tone}>{text}</Small> : null}
        </Grow>
      </Row>
      {children}
    </View>
  );
}
