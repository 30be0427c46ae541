import Icon from 'common/Icon/Icon';
import {Body, Heading} from 'common/Text/Text';
import {View} from 'react-native';
import styles from './styles';

export default function EmptyState({icon, title, text, children}) {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} />
      </View>
      <Heading style={styles.centred}>{title}</Heading>
      {text ? (
        <Body tone="muted" style={styles.centred}>
          {text}
        </Body>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}
