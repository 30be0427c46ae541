import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import {ButtonRow} from 'common/Layout/Layout';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import BulkSendSheet from 'containers/Sending/BulkSendSheet';
import MarkFiledSheet from 'containers/Sending/MarkFiledSheet';
import {ShareManyButton} from 'containers/ShareButton/ShareButton';
import {Small} from 'common/Text/Text';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useState} from 'react';
import {readToFile} from 'services/records/sending/filing';
import ChoiceBar from './ChoiceBar';
import ToFileRow from './ToFileRow';

const words = strings.filing;

/** The reports that one authority is owed. All start chosen, but those whose email is on its way. */
export default function ToFileWith({route}) {
  const owed = useRead(readToFile, route.params.authorityId);
  const [choices, setChoices] = useState({});
  const [sheet, setSheet] = useState(null);
  if (!isReady(owed)) {
    return <LoadingOrErrorScreen title={words.toFile} query={owed} />;
  }
  const {authority, reports, total} = owed.data;
  const isChosen = ({id, delivery}) =>
    choices[id] ?? delivery.authority === 'none';
  const chosen = reports.filter(isChosen);
  const choose = (some, value) =>
    setChoices(before => ({
      ...before,
      ...Object.fromEntries(some.map(({id}) => [id, value])),
    }));
  const action = (name, label, kind) => (
    <Button
      kind={kind}
      label={label}
      disabled={chosen.length === 0}
      onPress={() => setSheet({name, reports: chosen})}
    />
  );
  const byEmail = Boolean(authority?.reportEmail);
  const close = () => setSheet(null);
  return (
    <Screen
      title={words.toFile}
      subtitle={authority?.name ?? words.noAuthority}
      tools={
        reports.length > 0 && (
          <ChoiceBar
            chosen={chosen}
            onChooseAll={value => choose(reports, value)}
            all={chosen.length === reports.length}
          />
        )
      }
      footer={
        reports.length > 0 && (
          <ButtonRow>
            {action('mark', words.mark, byEmail ? 'outlined' : 'filled')}
            {byEmail && action('email', strings.email.action, 'filled')}
          </ButtonRow>
        )
      }>
      <List
        ofReports
        pages={{data: reports.map(it => ({...it, chosen: isChosen(it)}))}}
        header={
          <>
            {total > reports.length && (
              <Small>{words.oldest(reports.length, total)}</Small>
            )}
            {!byEmail && chosen.length > 0 && (
              <ShareManyButton reportIds={chosen.map(({id}) => id)} />
            )}
          </>
        }
        renderRow={report => (
          <ToFileRow
            report={report}
            authority={authority}
            onToggle={() => choose([report], !report.chosen)}
          />
        )}
        empty={<EmptyState icon="bank-check" {...words.allFiled} />}
      />
      {sheet?.name === 'mark' ? (
        <MarkFiledSheet reports={sheet.reports} onClose={close} />
      ) : null}
      {sheet?.name === 'email' ? (
        <BulkSendSheet
          reports={sheet.reports}
          roles={['authority']}
          onClose={close}
        />
      ) : null}
    </Screen>
  );
}
