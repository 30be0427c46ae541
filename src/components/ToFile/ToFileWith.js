import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import {REPORT_COLUMNS} from 'containers/ReportRow/reportColumns';
import ReportRow from 'containers/ReportRow/ReportRow';
import {formatDevice} from 'domain/index';
import {useChoice} from 'hooks/useChoice';
import {usePages, useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useMemo, useState} from 'react';
import {
  listToFile,
  listToFileIds,
  readToFile,
} from 'services/records/sending/filing';
import FilingActions from './FilingActions';
import OwedPills from './OwedPills';

const words = strings.filing;

const makeColumns = authority => [
  ...REPORT_COLUMNS,
  {
    title: strings.columns.deadline,
    flex: 1.8,
    cell: report => <OwedPills report={report} authority={authority} />,
  },
];

function OwedReports({authorityId, authority, shared, navigation}) {
  const [sort, setSort] = useState({by: 'tested'});
  const pages = usePages(listToFile, {authorityId, sort});
  const choice = useChoice(listToFileIds, {authorityId}, shared);
  const columns = useMemo(() => makeColumns(authority), [authority]);
  const open = ({id}) => navigation.navigate(ROUTES.report, {reportId: id});
  return (
    <Screen
      wide
      title={words.toFile}
      subtitle={authority?.name ?? words.noAuthority}>
      <List
        pages={pages}
        renderRow={report => (
          <ReportRow report={report} resultOnly onPress={() => open(report)}>
            <OwedPills report={report} authority={authority} />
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
          <FilingActions {...{authorityId, authority}} chosenIds={choice.ids} />
        }
        empty={<EmptyState icon="bank-check" {...words.allFiled} />}
      />
    </Screen>
  );
}

/** The reports that one authority is owed. Only those that were last shared start chosen. */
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
