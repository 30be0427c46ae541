import {useNavigation} from '@react-navigation/native';
import {Tap} from 'common/Button/Button';
import Pill from 'common/Pill/Pill';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useSelector} from 'react-redux';
import {selectSync} from 'store/sync/slice';
import styles from '../styles';

const words = strings.sync;

/** Failures that waiting will not cure. */
const BLOCKING = ['storageFull', 'olderServer'];

function formatProgress({received, total}) {
  if (!total) {
    return words.receiving(received);
  }
  // A record that changes meanwhile can come twice.
  const percent = Math.min(99, Math.floor((100 * received) / total));
  return words.receivingShare(percent);
}

function chooseLook({counts, synced, progress, failure}) {
  const alert = label => ({tone: 'fail', icon: 'cloud-alert-outline', label});
  if (BLOCKING.includes(failure?.code)) {
    return alert(words.failure(failure.code));
  }
  if (counts.attention > 0) {
    return alert(words.attention(counts.attention));
  }
  if (progress) {
    return {icon: 'cloud-download-outline', label: formatProgress(progress)};
  }
  if (counts.pending > 0) {
    return {
      tone: 'caution',
      icon: 'cloud-upload-outline',
      label: words.pending(counts.pending),
    };
  }
  if (failure) {
    return {icon: 'cloud-off-outline', label: words.failure(failure.code)};
  }
  return synced
    ? {tone: 'pass', icon: 'cloud-check-outline', label: words.synced}
    : {icon: 'cloud-sync-outline', label: words.checking};
}

export default function SyncBadge() {
  const navigation = useNavigation();
  return (
    <Tap style={styles.badge} onPress={() => navigation.navigate(ROUTES.sync)}>
      <Pill {...chooseLook(useSelector(selectSync))} />
    </Tap>
  );
}
