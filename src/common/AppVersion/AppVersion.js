import {Small} from 'common/Text/Text';
import strings from 'localization/strings';
import {appVersion} from 'services/installation';
import styles from './styles';

export default function AppVersion() {
  return (
    <Small tone="muted" selectable style={styles.version}>
      {strings.appVersion(appVersion())}
    </Small>
  );
}
