import Button from 'common/Button/Button';
import strings from 'localization/strings';
import {useDispatch} from 'react-redux';
import {openNotificationSettings} from 'services/reminders/notifier';
import {permissionRequested} from 'store/reminders/slice';

const words = strings.reminders;

/** Asks for notifications the first time; after that only the system can change them. */
export default function PermissionButton({permission}) {
  const dispatch = useDispatch();
  if (permission === 'unasked') {
    return (
      <Button
        kind="filled"
        label={words.allow}
        onPress={() => dispatch(permissionRequested())}
      />
    );
  }
  return openNotificationSettings ? (
    <Button label={words.openSettings} onPress={openNotificationSettings} />
  ) : null;
}
