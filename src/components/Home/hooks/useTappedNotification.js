import {useNavigation} from '@react-navigation/native';
import {ROUTES} from 'navigation/routes';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectReminders, tapHandled} from 'store/reminders/slice';

function screenFor({deviceId, dueBy, licence, unsent}) {
  if (unsent) {
    return [ROUTES.sync];
  }
  if (deviceId) {
    return [ROUTES.device, {deviceId}];
  }
  if (dueBy) {
    return [ROUTES.due, {list: dueBy}];
  }
  return [licence ? ROUTES.settings : ROUTES.gauges];
}

/** Opens what a tapped notification is about, on top of whatever is open. */
export function useTappedNotification() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {tapped} = useSelector(selectReminders);
  useEffect(() => {
    if (tapped) {
      navigation.push(...screenFor(tapped));
      dispatch(tapHandled());
    }
  }, [tapped, navigation, dispatch]);
}
