import {MenuRow} from 'common/Menu/Menu';
import {useSaveFile} from 'hooks/useSaveFile';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {
  exportDevices,
  exportReports,
} from 'services/records/spreadsheets/exporting';

const words = strings.spreadsheets;

function ExportButton({kind, readCsv}) {
  const today = useToday();
  const [save, busy] = useSaveFile();
  return (
    <MenuRow
      icon="tray-arrow-up"
      label={busy ? words.exporting : words.exports[kind]}
      disabled={busy}
      onPress={() => save(`backflow-${kind}-${today}.csv`, 'text/csv', readCsv)}
    />
  );
}

export default function ExportButtons() {
  return (
    <>
      <ExportButton kind="devices" readCsv={exportDevices} />
      <ExportButton kind="reports" readCsv={exportReports} />
    </>
  );
}
