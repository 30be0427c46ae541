import {Tap} from 'common/Button/Button';
import Icon from 'common/Icon/Icon';
import {Grow, Wrap} from 'common/Layout/Layout';
import {Small, Strong} from 'common/Text/Text';
import DevicePills from 'containers/Pills/DevicePills';
import {formatDevice} from 'domain/index';
import {View} from 'react-native';
import {useLargeText} from 'theme/useLargeText';
import styles from './styles';

/** A device at its site, where the tester first has to find it. */
export default function CompactDeviceRow({device, action, onPress, children}) {
  const name = formatDevice(device);
  const large = useLargeText();
  return (
    <View style={[styles.card, !large && styles.oneLine]}>
      <Tap style={[styles.device, !large && styles.beside]} onPress={onPress}>
        <Grow>
          <Wrap style={styles.line}>
            <Strong numberOfLines={large ? 4 : 2}>
              {device.locationDesc || name}
            </Strong>
            {device.locationDesc ? <Small>{name}</Small> : null}
          </Wrap>
          <Wrap style={styles.line}>
            <DevicePills bare device={device} />
            {children}
          </Wrap>
          {device.notes ? (
            <Small tone="ink" numberOfLines={large ? 4 : 2}>
              {device.notes}
            </Small>
          ) : null}
        </Grow>
        {action ? null : <Icon name="chevron-right" tone="placeholder" />}
      </Tap>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}
