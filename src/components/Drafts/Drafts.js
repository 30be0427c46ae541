import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import ReportRow from 'containers/ReportRow/ReportRow';
import Screen from 'common/Screen/Screen';
import {usePages} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {listDrafts} from 'services/records/reports/reports';

export default function Drafts({navigation}) {
  const drafts = usePages(listDrafts);
  const open = ({id: reportId, deviceId}) =>
    navigation.navigate(ROUTES.testForm, {reportId, deviceId});
  const row = draft => (
    <ReportRow resultOnly report={draft} onPress={() => open(draft)} />
  );
  return (
    <Screen title={strings.home.tiles.drafts}>
      <List
        pages={drafts}
        renderRow={row}
        empty={<EmptyState icon="pencil-outline" {...strings.test.noDrafts} />}
      />
    </Screen>
  );
}
