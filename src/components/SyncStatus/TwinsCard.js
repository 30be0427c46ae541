import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import ListRow from 'common/List/ListRow';
import {Body, Small} from 'common/Text/Text';
import ReportPills from 'containers/ReportRow/ReportPills';
import {formatDevice} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import {formatReportTitle} from 'localization/reportTitle';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {dismissProblem} from 'services/sync/problems';

const words = strings.sync;

/** What two phones made of one draft. It goes once only one of them counts. */
export default function TwinsCard({kind, record, twins, device}) {
  const navigation = useNavigation();
  const write = useWrite();
  const completed = twins.filter(it => it.status === 'complete').length;
  return (
    <Card
      title={words.twins.title(
        device ? formatDevice(device) : strings.report.title,
      )}>
      <Body>{words.twins.help(completed)}</Body>
      {twins.every(it => it.facts.length === 0) && (
        <Small>{words.twins.same}</Small>
      )}
      {twins.map(report => (
        <ListRow
          key={report.id}
          title={report.frozen.number ?? formatReportTitle(report)}
          lines={report.facts.map(({label, value}) => `${label}: ${value}`)}
          onPress={() => navigation.push(ROUTES.report, {reportId: report.id})}>
          <ReportPills report={report} />
        </ListRow>
      ))}
      {completed === twins.length && (
        <Button
          kind="small"
          label={words.twins.keep}
          onPress={() => write(dismissProblem, {kind, record})}
        />
      )}
    </Card>
  );
}
