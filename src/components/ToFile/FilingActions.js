import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import {ButtonRow} from 'common/Layout/Layout';
import MarkFiledSheet from 'containers/Sending/MarkFiledSheet';
import {useBulkSend} from 'containers/Sending/useBulkSend';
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
  const [marking, setMarking] = useState(null);
  const hasChosen = chosenIds.length > 0;
  const byEmail = Boolean(authority?.reportEmail);
  const readIds = async db =>
    hasChosen
      ? chosenIds
      : (await listToFileIds(db, {authorityId})).slice(0, MAX_AT_ONCE);
  const read = async db => readReports(db, await readIds(db));
  const email = useBulkSend(read, GROUPS);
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
            onPress={() => run(async db => setMarking(await read(db)))}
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
            onPress={email.open}
          />
        )}
      </ButtonRow>
      {marking ? (
        <MarkFiledSheet
          reports={marking}
          authorityId={authorityId}
          onClose={() => setMarking(null)}
        />
      ) : null}
      {email.sheet}
    </>
  );
}
