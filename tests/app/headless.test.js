import {AppRegistry, Platform} from 'react-native';
import {notifications} from './phone/notifications';

// A release bundle loads App only when a screen is drawn.
jest.mock('../../src/app', () => () => null);

test('a tap on a reminder before any screen has loaded is kept until the app listens', async () => {
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('../../index');
  const opens = {deviceId: 'the device'};
  const notification = {id: 'one', data: {opens: JSON.stringify(opens)}};
  if (Platform.OS === 'android') {
    const [, makeTask] = register.mock.calls.find(
      ([name]) => name === 'app.notifee.notification-event',
    );
    await makeTask()({type: 1, detail: {notification}});
  } else {
    notifications.tap(notification);
  }

  const onTap = jest.fn();
  require('services/reminders/notifier').watchNotificationTaps(onTap)();
  expect(onTap.mock.calls).toEqual([[opens]]);
});
