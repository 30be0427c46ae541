import {Wrap} from 'common/Layout/Layout';
import Meter from 'common/Meter/Meter';
import {Heading, Strong} from 'common/Text/Text';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {View} from 'react-native';
import {readSiteProgress} from 'services/records/siteRound';
import styles from './styles';

/** The heading of a site's devices and, once a round has begun, how far it has come. */
export default function SiteProgress({siteId}) {
  const {done, total} =
    useRead(readSiteProgress, siteId, useToday()).data ?? {};
  const hasBegun = total > 1 && done > 0;
  return (
    <View style={styles.progress}>
      <Wrap style={styles.spread}>
        <Heading>{strings.device.list}</Heading>
        {hasBegun ? (
          <Strong>{strings.report.progress(done, total)}</Strong>
        ) : null}
      </Wrap>
      {hasBegun ? <Meter share={done / total} aria-hidden /> : null}
    </View>
  );
}
