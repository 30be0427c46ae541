import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import ListRow from 'common/List/ListRow';
import Notice from 'common/Notice/Notice';
import {formatDevice, joinParts} from 'domain/index';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';

const words = strings.report;

/** What a tester is likely to do straight after reading a completed report. */
export default function NextSteps({
  report,
  current,
  description,
  replacedById,
  isLatest,
  nextDevice,
}) {
  const navigation = useNavigation();
  const startTest = useStartTest({replace: true});
  if (replacedById) {
    return (
      <Notice tone="caution" text={description.replaced}>
        <Button
          label={words.openReplacement}
          onPress={() =>
            navigation.replace(ROUTES.report, {reportId: replacedById})
          }
        />
      </Notice>
    );
  }
  return (
    <>
      {isLatest && report.result === 'fail' && !current.device.archived ? (
        <ListRow
          icon="wrench-outline"
          title={words.retest}
          onPress={() =>
            startTest({deviceId: report.deviceId, retestOf: report.id})
          }
        />
      ) : null}
      {nextDevice ? (
        <ListRow
          icon="pipe-valve"
          title={words.nextDevice}
          lines={[
            joinParts(
              [formatDevice(nextDevice), nextDevice.locationDesc],
              ' · ',
            ),
          ]}
          onPress={() => startTest({deviceId: nextDevice.id})}
        />
      ) : null}
    </>
  );
}
