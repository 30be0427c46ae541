import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';

export default function MergeButton({type, id}) {
  const navigation = useNavigation();
  return (
    <Button
      kind="small"
      icon="call-merge"
      label={strings.merge.action}
      onPress={() => navigation.push(ROUTES.pickDuplicate, {type, keptId: id})}
    />
  );
}
