import {DeviceEventEmitter, Platform} from 'react-native';

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const PRESS = 1;

const pending = new Map();
const settings = async () => ({authorizationStatus: notifications.status});
const show = notification =>
  notifications.shown.push({...notification, at: Date.now()});

const cancel = async ids => ids.forEach(id => pending.delete(id));

/** notifee's native module, with each platform's cap on pending notifications. */
export const notifications = {
  pending,

  native: {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    createChannel: async () => {},
    isChannelBlocked: async () => false,
    getNotificationSettings: settings,
    getInitialNotification: async () =>
      notifications.launchedBy && {notification: notifications.launchedBy},
    getTriggerNotificationIds: async () => [...pending.keys()],
    cancelTriggerNotificationsWithIds: cancel,
    cancelAllNotificationsWithIds: cancel,
    displayNotification: async notification => show(notification),

    requestPermission() {
      notifications.status = notifications.willAllow ? AUTHORIZED : DENIED;
      return settings();
    },

    async createTriggerNotification(notification, {timestamp}) {
      notifications.created += 1;
      if (Platform.OS === 'android' && pending.size >= 500) {
        throw new Error('Maximum limit of concurrent alarms 500 reached');
      }
      // iOS drops what does not fit, and says nothing.
      if (
        Platform.OS === 'android' ||
        pending.size < 64 ||
        pending.has(notification.id)
      ) {
        pending.set(notification.id, {notification, timestamp});
      }
    },
  },

  allow() {
    notifications.status = AUTHORIZED;
  },

  /** Lets time pass, with the phone on or off. Needs Jest's fake clock. */
  passTimeTo(instant, {off = false} = {}) {
    const due = [...pending.values()].filter(
      ({timestamp}) => timestamp > Date.now() && timestamp <= instant,
    );
    for (const {notification, timestamp} of off
      ? []
      : due.sort((one, other) => one.timestamp - other.timestamp)) {
      jest.setSystemTime(timestamp);
      pending.delete(notification.id);
      show(notification);
    }
    jest.setSystemTime(instant);
  },

  tap: notification =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type: PRESS,
      detail: {notification},
    }),

  reset() {
    pending.clear();
    // Android says "denied" before anyone was asked.
    const status = Platform.OS === 'android' ? DENIED : NOT_DETERMINED;
    Object.assign(notifications, {
      shown: [],
      created: 0,
      status,
      willAllow: true,
      launchedBy: null,
    });
  },
};
