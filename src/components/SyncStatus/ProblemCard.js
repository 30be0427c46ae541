import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {Share} from 'common/Layout/Layout';
import Notice from 'common/Notice/Notice';
import {Small} from 'common/Text/Text';
import {formatDevice, formatGauge, formatSite, joinParts} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {dismissProblem} from 'services/sync/problems';

const words = strings.sync;

/** For each type: a record's name, and the screen on which it is put right. */
const PLACES = {
  tester: ({name}) => [name, ROUTES.settings],
  passRule: ({id}) => [id, ROUTES.passLimits],
  authority: ({name}) => [name, ROUTES.authorities],
  gauge: gauge => [formatGauge(gauge), ROUTES.gaugeForm, {gaugeId: gauge.id}],
  customer: ({id, name}) => [name, ROUTES.customer, {customerId: id}],
  site: site => [formatSite(site), ROUTES.site, {siteId: site.id}],
  device: device => [
    formatDevice(device),
    ROUTES.device,
    {deviceId: device.id},
  ],
  report: ({id, frozen}) => [
    frozen.number ?? strings.draft,
    ROUTES.report,
    {reportId: id},
  ],
  emailSend: ({reportId, recipients}) => [
    recipients.join(', '),
    ROUTES.report,
    {reportId},
  ],
};

export default function ProblemCard({type, record, problem, kind}) {
  const navigation = useNavigation();
  const write = useWrite();
  const [name, ...screen] = PLACES[type](record);
  return (
    <Card title={joinParts([words.types[type], name], ': ')}>
      <Notice tone="caution" text={problem} />
      <Small>{words.help[kind]}</Small>
      <Share>
        <Button
          label={words.open}
          onPress={() => navigation.navigate(...screen)}
        />
        {kind !== 'refused' && (
          <Button
            label={words.dismiss}
            onPress={() => write(dismissProblem, {kind, record})}
          />
        )}
      </Share>
    </Card>
  );
}
