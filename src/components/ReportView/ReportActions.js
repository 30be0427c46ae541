import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {Share} from 'common/Layout/Layout';
import {Small} from 'common/Text/Text';
import {printed, reportHtml} from 'domain/index';
import {useRemoval} from 'hooks/useRemoval';
import {useSaveFile} from 'hooks/useSaveFile';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import SendSheet from './SendSheet';

const words = strings.report;

export function DraftActions({report: {id: reportId, deviceId}}) {
  const navigation = useNavigation();
  const remove = useRemoval();
  return (
    <Share>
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
    </Share>
  );
}

/** A completed report has no Edit. */
export function LockedActions({report: {id, deviceId}, current}) {
  const [sending, setSending] = useState(false);
  const startTest = useStartTest({replace: true});
  return (
    <>
      <Share>
        {!current.device.archived && (
          <Button
            icon="plus"
            label={strings.newTest}
            onPress={() => startTest({deviceId})}
          />
        )}
        <Button
          kind="filled"
          icon="email-outline"
          label={strings.email.action}
          onPress={() => setSending(true)}
        />
      </Share>
      {sending ? (
        <SendSheet
          reportId={id}
          customer={current.customer}
          authority={current.authority}
          onClose={() => setSending(false)}
        />
      ) : null}
    </>
  );
}

export function LockedCard({
  report: {id, deviceId},
  description,
  replacedById,
}) {
  const [save, busy] = useSaveFile();
  const saveCopy = () =>
    save(printed.fileName(description.number), 'text/html', () =>
      reportHtml(description),
    );
  const navigation = useNavigation();
  const startTest = useStartTest({replace: true});
  return (
    <Card title={words.lockedTitle}>
      {replacedById ? null : (
        <>
          <Small>{words.lockedText}</Small>
          <Button
            icon="file-replace-outline"
            label={words.correct}
            onPress={() => startTest({deviceId, corrects: id})}
          />
        </>
      )}
      <Button
        icon="printer-outline"
        label={words.saveFile}
        disabled={busy}
        onPress={saveCopy}
      />
      <Button
        icon="pipe-valve"
        label={words.openDevice}
        onPress={() => navigation.push(ROUTES.device, {deviceId})}
      />
    </Card>
  );
}
