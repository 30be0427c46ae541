import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import {ButtonRow} from 'common/Layout/Layout';
import {Small} from 'common/Text/Text';
import {useRemoval} from 'hooks/useRemoval';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import NextButton, {describeNext} from './NextButton';
import SendSheet from './SendSheet';

const words = strings.report;

export function DraftActions({report: {id: reportId, deviceId}}) {
  const navigation = useNavigation();
  const remove = useRemoval();
  return (
    <ButtonRow>
      <Button
        label={strings.test.discard}
        onPress={() => remove('report', reportId, navigation.goBack)}
      />
      <Button
        kind="filled"
        icon="pencil-outline"
        label={strings.edit}
        onPress={() =>
          navigation.replace(ROUTES.testForm, {reportId, deviceId})
        }
      />
    </ButtonRow>
  );
}

/** Starts another test of the report's device. */
export function NewTestButton({device}) {
  const startTest = useStartTest({replace: true});
  return (
    <Button
      icon="plus"
      label={strings.newTest}
      onPress={() => startTest({deviceId: device.id})}
    />
  );
}

/** A completed report has no Edit. On the day of the test, its main action leads on. */
export function LockedActions({report, description, current, round}) {
  const [sending, setSending] = useState(false);
  const next = round && describeNext(round);
  return (
    <>
      {next ? <Small numberOfLines={2}>{words.next(next)}</Small> : null}
      <ButtonRow>
        {!round && !current.device.archived && (
          <NewTestButton device={current.device} />
        )}
        <Button
          kind={round ? 'quiet' : 'filled'}
          icon="email-outline"
          label={strings.email.action}
          onPress={() => setSending(true)}
        />
        {round ? <NextButton round={round} /> : null}
      </ButtonRow>
      {sending ? (
        <SendSheet
          reportId={report.id}

          notices={description.notices}
          onClose={() => setSending(false)}
        />
      ) : null}
    </>
  );
}
