import {useNavigation} from '@react-navigation/native';
import ListRow from 'common/List/ListRow';
import SiteSendRow from 'containers/Sending/SiteSendRow';
import {formatSite, isRoundUnderWay} from 'domain/index';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useSelector} from 'react-redux';
import {selectArrived} from 'store/sync/slice';

const words = strings.report;

/** Besides the main action: the retest of a failure, and the site's other devices and reports. */
export default function NextSteps({report, current, listedDevice, round}) {
  const {site} = current;
  const navigation = useNavigation();
  const startTest = useStartTest({replace: true});
  // Emails and filings arrive last, and until then every report looks unsent.
  const arrived = useSelector(selectArrived);
  return (
    <>
      {listedDevice && report.result === 'fail' ? (
        <ListRow
          icon="wrench-outline"
          title={words.retest}
          onPress={() => startTest({deviceId: report.deviceId, retest: true})}
        />
      ) : null}
      {round && isRoundUnderWay(round) ? (
        <ListRow
          icon="format-list-checks"
          title={words.progress(round.done, round.total)}
          lines={[formatSite(site)]}
          onPress={() => navigation.push(ROUTES.site, {siteId: site.id})}
        />
      ) : null}
      {arrived && round && !round.nextDevice ? (
        <SiteSendRow siteId={site.id} least={2} />
      ) : null}
    </>
  );
}
