import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import {useSaveFile} from 'hooks/useSaveFile';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {exportDevices, exportReports} from 'services/records/sheets';

const words = strings.sheets;

function ExportButton({kind, textOf}) {
  const today = useToday();
  const [save, busy] = useSaveFile();
  return (
    <Button
      icon="tray-arrow-up"
      label={busy ? words.exporting : words.exports[kind]}
      disabled={busy}
      onPress={() => save(`backflow-${kind}-${today}.csv`, 'text/csv', textOf)}
    />
  );
}

export default function SheetsCard() {
  const navigation = useNavigation();
  return (
    <Card title={words.title}>
      <Button
        icon="tray-arrow-down"
        label={words.importTitle}
        onPress={() => navigation.navigate(ROUTES.importing)}
      />
      <ExportButton kind="devices" textOf={exportDevices} />
      <ExportButton kind="reports" textOf={exportReports} />
    </Card>
  );
}
