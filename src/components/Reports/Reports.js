import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import {REPORT_COLUMNS} from 'containers/ReportRow/reportColumns';
import DeliveryPills from 'containers/Sending/DeliveryPills';
import {useBulkSend} from 'containers/Sending/useBulkSend';
import ReportRow from 'containers/ReportRow/ReportRow';
import Screen from 'common/Screen/Screen';
import SearchBox from 'common/SearchBox/SearchBox';
import {usePages} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {NEWEST_FIRST} from 'services/records/reports/reportOrder';
import {listReports, listUnsent} from 'services/records/sending/reportLists';
import ReportFilters from './ReportFilters';

const words = strings.filing;

const COLUMNS = [
  ...REPORT_COLUMNS,
  {
    title: words.title,
    flex: 3.6,
    cell: report => <DeliveryPills report={report} />,
  },
];

export default function Reports({navigation}) {
  const [search, setSearch] = useState('');
  const [sort, setSort] = useState(NEWEST_FIRST);
  const [chosen, setChosen] = useState({});
  const filter = {...chosen, search};
  const pages = usePages(listReports, {...filter, sort});
  const email = useBulkSend(db => listUnsent(db, filter));
  const open = ({id}) => navigation.navigate(ROUTES.report, {reportId: id});
  const renderRow = report => (
    <ReportRow report={report} onPress={() => open(report)} />
  );
  const empty = Object.values(filter).some(Boolean)
    ? words.noMatches
    : words.noReports;
  return (
    <Screen
      wide
      title={words.reports}
      tools={
        <>
          <SearchBox value={search} onChange={setSearch} />
          <ReportFilters value={chosen} onChange={setChosen} />
        </>
      }
      footer={
        pages.data?.length > 0 && (
          <Button
            kind="filled"
            icon="email-multiple-outline"
            label={strings.email.many.unsent}
            onPress={email.open}
          />
        )
      }>
      <List
        pages={pages}
        renderRow={renderRow}
        columns={COLUMNS}
        sort={sort}
        onSort={setSort}
        onOpen={open}
        empty={<EmptyState icon="file-document-outline" {...empty} />}
      />
      {email.sheet}
    </Screen>
  );
}
