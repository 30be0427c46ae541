import {useNavigation} from '@react-navigation/native';
import Menu, {MenuRow} from 'common/Menu/Menu';
import Card from 'common/Card/Card';
import ExportButtons from 'containers/ExportButtons/ExportButtons';
import AfterFirstSync from 'containers/FirstSync/AfterFirstSync';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';

const words = strings.spreadsheets;

export default function SpreadsheetsCard() {
  const navigation = useNavigation();
  return (
    <AfterFirstSync>
      <Card title={words.title}>
        <Menu inCard>
          <MenuRow
            icon="tray-arrow-down"
            label={words.importTitle}
            onPress={() => navigation.navigate(ROUTES.importing)}
          />
          <ExportButtons />
        </Menu>
      </Card>
    </AfterFirstSync>
  );
}
