import {useNavigation} from '@react-navigation/native';
import {IconButton} from 'common/Button/Button';
import ReportRow from 'containers/ReportRow/ReportRow';
import {formatDevice} from 'domain/index';
import {ROUTES} from 'navigation/routes';
import DeadlinePill from './DeadlinePill';

export default function ToFileRow({report, authority, onToggle}) {
  const navigation = useNavigation();
  const {id, chosen, device} = report;
  return (
    <ReportRow
      report={report}
      onPress={() => navigation.navigate(ROUTES.report, {reportId: id})}
      action={
        <IconButton
          role="checkbox"
          aria-checked={chosen}
          icon={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
          label={formatDevice(device)}
          onPress={onToggle}
        />
      }>
      <DeadlinePill report={report} authority={authority} />
    </ReportRow>
  );
}
