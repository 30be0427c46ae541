import {useNavigation} from '@react-navigation/native';
import {ROUTES} from 'navigation/routes';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectReminders, tapHandled} from 'store/reminders/slice';

function screenFor({deviceId, dueBy}) {
  if (deviceId) {
    return [ROUTES.device, {deviceId}];
  }
  return dueBy ? [ROUTES.due, {list: dueBy}] : [ROUTES.gauges];
}

/** Opens what a tapped notice is about, on top of whatever is open. */
export function useTappedNotice() {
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
