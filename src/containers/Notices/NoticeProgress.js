import ProgressBar from 'common/ProgressBar/ProgressBar';
import Pill from 'common/Pill/Pill';
import {Wrap} from 'common/Layout/Layout';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useState} from 'react';
import {View} from 'react-native';
import {countNotices} from 'services/records/sending/noticeSends';
import styles from './styles';

const words = strings.notices;

/** How many notices are still to go or have failed, if any. `children` gets `countNotices`. */
export default function NoticeProgress({children}) {
  const {data: counts = {queued: 0, failed: 0}} = useRead(countNotices);
  const {queued, failed} = counts;
  const [most, setMost] = useState(0);
  if (queued > most || (queued === 0 && most > 0)) {
    setMost(queued);
  }
  return queued + failed > 0 ? (
    <View style={styles.progress}>
      <Wrap aria-live="polite">
        {queued > 0 && <Pill icon="clock-outline" label={words.toGo(queued)} />}
        {failed > 0 && <Pill tone="fail" label={words.failed(failed)} />}
        {children(counts)}
      </Wrap>
      {queued > 0 && <ProgressBar share={1 - queued / most} />}
    </View>
  ) : null;
}
