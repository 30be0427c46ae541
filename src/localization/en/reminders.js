import {counted} from './numbers';

function when(days) {
  if (days < 0) {
    return 'overdue';
  }
  return days === 0 ? 'due today' : `due in ${counted(days, 'day')}`;
}

export default {
  reminders: {
    title: 'Reminders',
    edit: 'Edit reminders',
    leadDays: 'Reminder lead days',
    leadDaysHint: 'How many days before a due date the first reminder comes.',
    lead: 'First reminder',
    leadValue: days => (days ? `${counted(days, 'day')} before` : 'On the day'),
    notifications: 'Notifications',
    statuses: {
      granted: 'On, at 08:00',
      denied: 'Off',
      unasked: 'Not turned on',
      unsupported: 'Not in a browser',
    },
    inBrowser:
      'A browser cannot notify you. Home shows what is due, and the phone app can remind you.',
    allow: 'Turn on reminders',
    openSettings: 'Open system settings',
    notScheduled: 'Reminders could not be scheduled',
    banners: {
      unasked: {
        title: 'Never miss a due date',
        text: 'Get a notification, at most once a day, when tests and calibrations are coming due.',
      },
      denied: {
        title: 'Notifications are off',
        text: 'This phone cannot remind you. Home still shows what is due.',
      },
    },
    digest: 'Email me what is due',
    digestHint: 'At most one email a day.',
    unreachable: 'No reminder can reach you here',
    noNotifications: {
      denied: 'Notifications are off.',
      unsupported: 'A browser cannot notify you.',
    },
    obstacles: {
      noMail: 'This server sends no email, so there is no daily email.',
      unconfirmed: 'The daily email starts once you confirm your address.',
    },
  },
  notifications: {
    subjects: {
      test: 'Test',
      retest: 'Retest',
      gauge: 'Gauge calibration',
      licence: 'Licence renewal',
    },
    one: (subject, days) => `${subject} ${when(days)}`,
    first: place => `First: ${place}`,
    gauges: count => `${counted(count, 'gauge')} to recalibrate`,
    retests: count => `${counted(count, 'failed device')} to retest`,
    openApp: 'Open the app to keep reminders coming',
    unsent: {
      title: 'Some work has not been sent',
      body: 'Open the app where there is a signal, so that your records and emails can go.',
    },
  },
};
