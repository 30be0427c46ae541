import {useNavigation} from '@react-navigation/native';
import CouldNotTestButton from 'containers/CouldNotTest/CouldNotTestButton';
import SkipRow from 'containers/CouldNotTest/SkipRow';
import EmptyState from 'common/EmptyState/EmptyState';
import {Spread} from 'common/Layout/Layout';
import List from 'common/List/List';
import ReportRow from 'containers/ReportRow/ReportRow';
import {Heading} from 'common/Text/Text';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {listHistoryWithSkips} from 'services/records/reports/reports';
import ImportedTestRow from './ImportedTestRow';

const {noTests} = strings.device;

/** Under `header`: a device's drafts, tests and skips, newest first, and its imported test. */
export default function DeviceHistory({device, header}) {
  const navigation = useNavigation();
  const {data, error, refetch} = useRead(listHistoryWithSkips, device.id);
  const {importedTest} = device;
  const entries =
    data && importedTest ? [...data, {id: 'imported', importedTest}] : data;

  function renderRow({report, skip, importedTest: imported}) {
    if (!report) {
      return skip ? <SkipRow skip={skip} /> : <ImportedTestRow {...imported} />;
    }
    return (
      <ReportRow
        atDevice
        report={report}
        onPress={() => navigation.push(ROUTES.report, {reportId: report.id})}
      />
    );
  }

  return (
    <List
      pages={{data: entries, error, refetch}}
      header={header}
      heading={
        <Spread>
          <Heading>{strings.device.history}</Heading>
          {device.archived ? null : (
            <CouldNotTestButton
              kind="small"
              siteId={device.siteId}
              deviceIds={[device.id]}
            />
          )}
        </Spread>
      }
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="clipboard-text-outline"
          title={noTests.title}
          text={device.archived ? null : noTests.text}
        />
      }
    />
  );
}
