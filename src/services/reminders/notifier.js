import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import strings from 'localization/strings';
import escape from 'lodash/escape';
import {Linking, Platform} from 'react-native';

const CHANNEL = 'reminders';

// notifee refuses a trigger whose time has passed by the time it is checked.
const TOO_NEAR_MS = 1000;

/** Android reads a notification's text as HTML. */
const asText = text => (Platform.OS === 'android' ? escape(text) : text);

async function toStatus({authorizationStatus}) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  const denied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL));
  return denied ? 'denied' : 'granted';
}

/** A status is 'granted', 'denied', 'unasked' or, in a browser, 'unsupported'. */
export const notifier = {
  requestPermission: async () => toStatus(await notifee.requestPermission()),

  getStatus: async () => toStatus(await notifee.getNotificationSettings()),

  /** Replaces a pending notification with the same id. One whose time has come shows now. */
  async schedule({id, at, title, body, opens}) {
    await notifee.createChannel({id: CHANNEL, name: strings.reminders.title});
    const notification = {
      id,
      title: asText(title),
      body: asText(body),
      data: {opens: JSON.stringify(opens)},
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_notice',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    };
    await (at < Date.now() + TOO_NEAR_MS
      ? notifee.displayNotification(notification)
      : notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp: at,
          // Doze can hold other kinds for hours, and an exact alarm needs a permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        }));
  },

  /** Cancels one pending notification, or all without an id. Resolves with whether there was one. */
  async cancel(id) {
    const pending = await notifee.getTriggerNotificationIds();
    const ids = pending.filter(each => !id || each === id);
    if (ids.length > 0) {
      await notifee.cancelTriggerNotifications(ids);
    }
    return ids.length > 0;
  },
};

export const openNotificationSettings = () => Linking.openSettings();

let listener = null;
let unheard = null;
let lastTapped = null;

// A tap can be reported twice, and before the app has started to listen.
function tapped({id, data}) {
  if (id !== lastTapped) {
    lastTapped = id;
    const opens = JSON.parse(data.opens);
    if (listener) {
      listener(opens);
    } else {
      unheard = opens;
    }
  }
}

async function hear({type, detail}) {
  if (type === EventType.PRESS) {
    tapped(detail.notification);
  }
}

notifee.onBackgroundEvent(hear);
notifee.onForegroundEvent(hear);

/** Calls back with what a tapped notification `opens`, from a cold start too. */
export function watchNotificationTaps(onTap) {
  listener = onTap;
  if (unheard) {
    onTap(unheard);
    unheard = null;
  }
  notifee
    .getInitialNotification()
    .then(first => first && tapped(first.notification));
  return () => {
    listener = null;
  };
}
