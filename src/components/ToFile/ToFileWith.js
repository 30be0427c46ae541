import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import {ButtonRow} from 'common/Layout/Layout';
import List from 'common/List/List';
import {useChoice} from 'common/List/useChoice';
import Screen from 'common/Screen/Screen';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import ReportRow from 'containers/ReportRow/ReportRow';
import BulkSendSheet from 'containers/Sending/BulkSendSheet';
import MarkFiledSheet from 'containers/Sending/MarkFiledSheet';
import {ShareManyButton} from 'containers/ShareButton/ShareButton';
import {formatDevice} from 'domain/index';
import {useDatabase} from 'hooks/useDatabase';
import {usePages, useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useMemo, useState} from 'react';
import {tell} from 'services/prompts';
import {
  listToFile,
  listToFileIds,
  readReports,
  readToFile,
} from 'services/records/sending/filing';
import {makeColumns} from './columns';
import DeadlinePill from './DeadlinePill';

const words = strings.filing;

const listWithoutEmail = reports =>
  reports.filter(it => it.delivery.authority === 'none').map(it => it.id);

function OwedReports({authorityId, authority, reports, navigation}) {
  const [sort, setSort] = useState({by: 'tested'});
  const [sheet, setSheet] = useState(null);
  const db = useDatabase();
  const pages = usePages(listToFile, {authorityId, sort});
  const choice = useChoice(
    listToFileIds,
    {authorityId},
    listWithoutEmail(reports),
  );
  const columns = useMemo(() => makeColumns(authority), [authority]);
  const open = ({id}) => navigation.navigate(ROUTES.report, {reportId: id});
  const openSheet = name =>
    readReports(db, choice.ids).then(
      chosen => setSheet({name, reports: chosen}),
      error => tell(strings.notRead, error.message),
    );
  const action = (name, label, kind) => (
    <Button
      kind={kind}
      label={label}
      disabled={choice.ids.length === 0}
      onPress={() => openSheet(name)}
    />
  );
  const byEmail = Boolean(authority?.reportEmail);
  const close = () => setSheet(null);
  return (
    <Screen
      wide
      title={words.toFile}
      subtitle={authority?.name ?? words.noAuthority}>
      <List
        pages={pages}
        renderRow={report => (
          <ReportRow report={report} onPress={() => open(report)}>
            <DeadlinePill report={report} authority={authority} />
          </ReportRow>
        )}
        columns={columns}
        sort={sort}
        onSort={setSort}
        onOpen={open}
        choice={choice}
        nameRow={({device, frozen}) =>
          device ? formatDevice(device) : frozen.number
        }
        actions={
          <ButtonRow>
            {!byEmail && <ShareManyButton reportIds={choice.ids} />}
            {action('mark', words.mark, byEmail ? 'quiet' : 'filled')}
            {byEmail && action('email', strings.email.action, 'filled')}
          </ButtonRow>
        }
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

/** The reports that one authority is owed. The oldest start chosen, but those whose email is on its way. */
export default function ToFileWith({navigation, route: {params}}) {
  const owed = useRead(readToFile, params.authorityId);
  return isReady(owed) ? (
    <OwedReports
      {...owed.data}
      authorityId={params.authorityId}
      navigation={navigation}
    />
  ) : (
    <LoadingOrErrorScreen title={words.toFile} query={owed} />
  );
}
