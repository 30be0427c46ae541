import DeviceRow from 'common/DeviceRow/DeviceRow';
import EmptyState from 'common/EmptyState/EmptyState';
import List from 'common/List/List';
import Screen from 'common/Screen/Screen';
import {usePages} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {listDrafts} from 'services/records/reports';

export default function Drafts({navigation}) {
  const drafts = usePages(listDrafts);
  // During a first sync, a draft can arrive before its device does.
  const row = ({id: reportId, deviceId, device}) =>
    device ? (
      <DeviceRow
        device={device}
        onPress={() =>
          navigation.navigate(ROUTES.testForm, {reportId, deviceId})
        }
      />
    ) : null;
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
