import {useNavigation} from '@react-navigation/native';
import {MenuRow} from 'common/Menu/Menu';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';

export default function MergeButton({type, id}) {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="call-merge"
      label={strings.merge.action}
      onPress={() => navigation.push(ROUTES.pickDuplicate, {type, keptId: id})}
    />
  );
}
