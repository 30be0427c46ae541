import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import {ButtonRow} from 'common/Layout/Layout';
import BulkSendSheet from 'containers/Sending/BulkSendSheet';
import MarkFiledSheet from 'containers/Sending/MarkFiledSheet';
import {ShareManyButton} from 'containers/ShareButton/ShareButton';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {
  listToFileIds,
  readReports,
  rememberShared,
} from 'services/records/sending/filing';
import {MAX_AT_ONCE} from 'services/records/sending/reportLists';

const words = strings.filing;

const GROUPS = ['authority', 'holders'];

/** With nothing chosen, Email takes the oldest. Only what is chosen can be marked filed. */
export default function FilingActions({authorityId, authority, chosenIds}) {
  const navigation = useNavigation();
  const run = useWrite();
  const [sheet, setSheet] = useState(null);
  const hasChosen = chosenIds.length > 0;
  const byEmail = Boolean(authority?.reportEmail);
  const readIds = async db =>
    hasChosen
      ? chosenIds
      : (await listToFileIds(db, {authorityId})).slice(0, MAX_AT_ONCE);
  const openSheet = async (db, name) =>
    setSheet({name, reports: await readReports(db, await readIds(db))});
  const close = () => setSheet(null);
  return (
    <>
      <ButtonRow>
        {hasChosen && (
          <ShareManyButton
            reportIds={chosenIds}
            onShare={() => run(rememberShared, authorityId, chosenIds)}
          />
        )}
        {hasChosen && (
          <Button
            kind={byEmail ? 'quiet' : 'filled'}
            label={words.mark}
            onPress={() => run(openSheet, 'mark')}
          />
        )}
        {!hasChosen && (
          <Button
            kind={byEmail ? 'quiet' : 'filled'}
            label={words.portal.open}
            onPress={() => navigation.navigate(ROUTES.portal, {authorityId})}
          />
        )}
        {byEmail && (
          <Button
            kind="filled"
            label={hasChosen ? strings.email.action : words.emailAll}
            onPress={() => run(openSheet, 'email')}
          />
        )}
      </ButtonRow>
      {sheet?.name === 'mark' ? (
        <MarkFiledSheet reports={sheet.reports} onClose={close} />
      ) : null}
      {sheet?.name === 'email' ? (
        <BulkSendSheet
          reports={sheet.reports}
          groups={GROUPS}
          onClose={close}
        />
      ) : null}
    </>
  );
}
