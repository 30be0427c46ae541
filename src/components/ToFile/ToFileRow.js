import {useNavigation} from '@react-navigation/native';
import {IconButton} from 'common/Button/Button';
import ListRow from 'common/List/ListRow';
import Pill, {ResultPill} from 'common/Pill/Pill';
import {formatDay, formatDevice, formatSite, joinParts} from 'domain/index';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import DeadlinePill from './DeadlinePill';

export default function ToFileRow({report, authority, onToggle}) {
  const navigation = useNavigation();
  const {id, chosen, result, testDate, delivery, frozen} = report;
  const {customer, site, device} = frozen.header;
  const title = formatDevice(device);
  return (
    <ListRow
      title={title}
      lines={[
        joinParts([customer.name, formatSite(site)], ' · '),
        formatDay(testDate),
      ]}
      onPress={() => navigation.navigate(ROUTES.report, {reportId: id})}
      action={
        <IconButton
          role="checkbox"
          aria-checked={chosen}
          icon={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
          label={title}
          onPress={onToggle}
        />
      }>
      <ResultPill result={result} />
      {delivery.authority === 'waiting' ? (
        <Pill
          tone="caution"
          icon="clock-outline"
          label={strings.filing.states.authority.waiting}
        />
      ) : null}
      <DeadlinePill report={report} authority={authority} />
    </ListRow>
  );
}
