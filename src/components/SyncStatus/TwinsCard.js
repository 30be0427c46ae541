import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import ListRow from 'common/List/ListRow';
import {Body} from 'common/Text/Text';
import {formatDevice, joinParts, terms} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {dismissProblem} from 'services/sync/problems';

const words = strings.sync;

/** What two phones made of one draft. It goes once only one of them counts. */
export default function TwinsCard({kind, record, twins, device}) {
  const navigation = useNavigation();
  const write = useWrite();
  const reports = [record, ...twins];
  const completed = reports.filter(it => it.status === 'complete').length;
  return (
    <Card
      title={words.twins.title(
        device ? formatDevice(device) : strings.report.title,
      )}>
      <Body>{words.twins.help(completed)}</Body>
      {reports.map(({id, frozen, result}) => (
        <ListRow
          key={id}
          title={joinParts([
            frozen.number ?? strings.draft,
            terms.results[result],
          ])}
          onPress={() => navigation.navigate(ROUTES.report, {reportId: id})}
        />
      ))}
      <Button
        kind="small"
        label={words.twins.keep}
        onPress={() => write(dismissProblem, {kind, record})}
      />
    </Card>
  );
}
