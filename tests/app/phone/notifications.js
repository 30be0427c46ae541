import {DeviceEventEmitter, Platform} from 'react-native';

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const PRESS = 1;
const ALARM_WHILE_IDLE = 1;
const DOZE_MS = 4 * 3600_000;

const pending = new Map();
const channels = new Set();
const settings = async () => ({authorizationStatus: notifications.status});

// Both platforms drop in silence what is not allowed, and Android what has no channel.
function show(notification) {
  if (
    notifications.status === AUTHORIZED &&
    (Platform.OS === 'ios' || channels.has(notification.android.channelId))
  ) {
    notifications.shown.push({...notification, at: Date.now()});
  }
}

/** When a trigger fires on an idle phone that has no permission for exact alarms. */
function findFiringTime({timestamp, alarmManager}) {
  if (Platform.OS === 'ios' || alarmManager?.type === ALARM_WHILE_IDLE) {
    return timestamp;
  }
  const exact = alarmManager?.type > ALARM_WHILE_IDLE;
  return exact ? Infinity : timestamp + DOZE_MS;
}

const cancel = async ids => ids.forEach(id => pending.delete(id));

/** notifee's native module, with each platform's cap on pending notifications. */
export const notifications = {
  pending,

  native: {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    createChannel: async ({id}) => channels.add(id),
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

    async createTriggerNotification(notification, trigger) {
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
        const timestamp = findFiringTime(trigger);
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
    channels.clear();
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
