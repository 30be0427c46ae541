import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {Small} from 'common/Text/Text';
import {printed} from 'domain/index';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {NewTestButton} from './ReportActions';
import WithdrawButton from './WithdrawButton';

const words = strings.report;

/** What can still be done about a completed report. */
export default function LockedCard({report, current, state, round}) {
  const {id} = report;
  const deviceId = current.device.id;
  const navigation = useNavigation();
  const startTest = useStartTest({replace: true});
  return (
    <Card title={printed.states[state] ?? words.lockedTitle}>
      {state === 'standing' ? (
        <>
          <Small>{words.lockedText}</Small>
          <Button
            icon="file-replace-outline"
            label={words.correct}
            onPress={() => startTest({deviceId, corrects: id})}
          />
        </>
      ) : null}
      {round && !current.device.archived ? (
        <NewTestButton device={current.device} />
      ) : null}
      <Button
        icon="pipe-valve"
        label={words.openDevice}
        onPress={() => navigation.push(ROUTES.device, {deviceId})}
      />
      {state === 'standing' ? (
        <WithdrawButton report={report} history={current.history} />
      ) : null}
    </Card>
  );
}
