import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ListRow from 'common/List/ListRow';
import Pill, {DraftPill, ResultPill} from 'common/Pill/Pill';
import Screen from 'common/Screen/Screen';
import {isReady, UnreadyScreen} from 'common/Screen/Unready';
import {formatDay, formatDevice, labels} from 'domain/index';
import {usePages, useRead} from 'hooks/useRead';
import {useStartTest} from 'hooks/useStartTest';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {readDevice} from 'services/records/devices';
import {listHistory} from 'services/records/reports';
import DeviceSummary from './DeviceSummary';

const words = strings.report;

function HistoryRow({report, onPress}) {
  return (
    <ListRow
      title={report.testDate ? formatDay(report.testDate) : words.noDate}
      lines={[report.frozen.number]}
      onPress={onPress}>
      {report.result ? <ResultPill result={report.result} /> : <DraftPill />}
      {report.retestOfId ? (
        <Pill label={words.retestPill} icon="wrench-outline" />
      ) : null}
      {report.replaced ? <Pill label={words.replaced} tone="caution" /> : null}
    </ListRow>
  );
}

export default function DeviceDetail({navigation, route}) {
  const {deviceId} = route.params;
  const device = useRead(readDevice, deviceId);
  const history = usePages(listHistory, {deviceId});
  const startTest = useStartTest();
  if (!isReady(device)) {
    return <UnreadyScreen title={labels.device} query={device} />;
  }
  return (
    <Screen
      title={formatDevice(device.data)}
      subtitle={device.data.customer.name}
      footer={
        !device.data.archived && (
          <Button
            kind="filled"
            icon="plus"
            label={strings.newTest}
            onPress={() => startTest({deviceId})}
          />
        )
      }>
      <List
        pages={history}
        header={<DeviceSummary device={device.data} />}
        renderRow={report => (
          <HistoryRow
            report={report}
            onPress={() =>
              navigation.push(ROUTES.report, {reportId: report.id})
            }
          />
        )}
        empty={
          <EmptyState
            icon="clipboard-text-outline"
            {...strings.device.noTests}
          />
        }
      />
    </Screen>
  );
}
