import {Row} from 'common/Layout/Layout';
import {Body} from 'common/Text/Text';
import strings from 'localization/strings';
import {useFormState} from 'react-hook-form';
import {ActivityIndicator} from 'react-native';
import {colors} from 'theme/index';
import styles from './styles';

/** Shows that the tester is waiting for the server. */
export default function Connecting() {
  return (
    <Row role="status" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.action} />
      <Body>{strings.account.connecting}</Body>
    </Row>
  );
}

/** For a form that saves to the server. */
export function ConnectingWhileSaving() {
  return useFormState().isSubmitting ? <Connecting /> : null;
}
