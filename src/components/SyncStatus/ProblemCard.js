import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {ButtonRow} from 'common/Layout/Layout';
import Banner from 'common/Banner/Banner';
import {Body, Small} from 'common/Text/Text';
import {
  formatDevice,
  formatGauge,
  formatSite,
  isLocked,
  joinParts,
  labels,
  listParents,
} from 'domain/index';
import {useWrite} from 'hooks/useWrite';
import strings from 'localization/strings';
import startCase from 'lodash/startCase';
import {ROUTES} from 'navigation/routes';
import {confirm} from 'services/prompts';
import {dismissProblem, reopenRefusedReport} from 'services/sync/problems';

const words = strings.sync;

const NAMES = {
  gauge: formatGauge,
  site: formatSite,
  device: formatDevice,
  report: ({frozen}) => frozen.number ?? strings.draft,
  emailSend: ({recipients}) => recipients.join(', '),
};

const SCREENS = {
  passRule: () => [ROUTES.passLimits],
  passOption: () => [ROUTES.passLimits],
  authority: () => [ROUTES.authorities],
  gauge: gaugeId => [ROUTES.gaugeForm, {gaugeId}],
  customer: customerId => [ROUTES.customer, {customerId}],
  site: siteId => [ROUTES.site, {siteId}],
  device: deviceId => [ROUTES.device, {deviceId}],
  report: reportId => [ROUTES.report, {reportId}],
};

/** Where a record is put right: on its own screen, on its parent's, or in Settings. */
function findScreen(type, record) {
  if (record.notice) {
    return [ROUTES.notices];
  }
  const shown = [{type, id: record.id}, ...listParents({type, record})].find(
    each => SCREENS[each.type],
  );
  return shown ? SCREENS[shown.type](shown.id) : [ROUTES.settings];
}

/** The server names the field of a refusal as it is stored: "testDate: …". */
const nameField = problem =>
  problem.replace(/^\w+(?=: )/, field => labels[field] ?? field);

export default function ProblemCard({type, record, device, problem, kind}) {
  const navigation = useNavigation();
  const write = useWrite();
  const refusedReport = kind === 'refused' && isLocked(type, record);
  const title = joinParts(
    [
      words.types[type] ?? startCase(type),
      NAMES[type]?.(record) ?? record.name,
    ],
    ': ',
  );

  async function reopen() {
    const {id: reportId, deviceId} = record;
    if (
      (await confirm(words.confirmReopen)) &&
      (await write(reopenRefusedReport, reportId))
    ) {
      navigation.navigate(ROUTES.testForm, {reportId, deviceId});
    }
  }

  return (
    <Card title={title}>
      {device ? <Body>{formatDevice(device)}</Body> : null}
      <Banner tone="caution" text={nameField(problem)} />
      <Small>
        {refusedReport ? words.help.refusedReport : words.help[kind]}
      </Small>
      <ButtonRow>
        <Button
          label={words.open}
          onPress={() => navigation.navigate(...findScreen(type, record))}
        />
        {refusedReport && <Button label={words.reopen} onPress={reopen} />}
        {kind !== 'refused' && (
          <Button
            label={words.dismiss}
            onPress={() => write(dismissProblem, {kind, record})}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
