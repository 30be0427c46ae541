import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Banner from 'common/Banner/Banner';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';

const words = strings.report;

/** That the report is withdrawn, replaced or behind its failed test, with the way on. */
export default function HistoryBanners({report, current, description, state}) {
  const {id, deviceId} = report;
  const navigation = useNavigation();
  const startTest = useStartTest({replace: true});
  if (description.notices.length === 0) {
    return null;
  }
  const openStanding = () =>
    navigation.replace(ROUTES.report, {
      reportId: current.history.findTest(id).report.id,
    });
  return (
    <Banner tone="caution" text={description.notices.join('\n')}>
      {state === 'replaced' ? (
        <Button label={words.openReplacement} onPress={openStanding} />
      ) : null}
      {state === 'standing' ? (
        <Button
          label={words.updateRetest}
          onPress={() => startTest({deviceId, corrects: id})}
        />
      ) : null}
    </Banner>
  );
}
