import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ReportRow from 'containers/ReportRow/ReportRow';
import Screen from 'common/Screen/Screen';
import SearchBox from 'common/SearchBox/SearchBox';
import {usePages} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {listReports} from 'services/records/sending/filing';

const words = strings.filing;

export default function Reports({navigation}) {
  const [search, setSearch] = useState('');
  const pages = usePages(listReports, {search});
  const renderRow = report => (
    <ReportRow
      report={report}
      onPress={() => navigation.navigate(ROUTES.report, {reportId: report.id})}
    />
  );
  const empty = search ? strings.search.nothing : words.noReports;
  return (
    <Screen
      title={words.reports}
      tools={<SearchBox value={search} onChange={setSearch} />}>
      <List
        ofReports
        pages={pages}
        renderRow={renderRow}
        empty={<EmptyState icon="file-document-outline" {...empty} />}
      />
    </Screen>
  );
}
